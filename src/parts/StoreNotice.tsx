import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { useApp } from '../context/app';
import { useObserved } from '../context/useObserved';
import type { StoreNotice as Kind } from '../premium/storefront';
import { useStrings } from '../strings/strings';
import { Notice, type Tone } from '../ui/Notice';
import { Text } from '../ui/Text';

const TONES: Partial<Record<Kind, Tone>> = {
  purchased: 'good',
  restored: 'good',
  pending: 'plain',
  'nothing-to-restore': 'plain',
  'restore-needed': 'plain',
};

/** How the last purchase or restore ended. It goes when the user leaves the screen. */
export function StoreNotice(): ReactElement | null {
  const { storefront } = useApp();
  const { notice } = useObserved(storefront.state);
  const t = useStrings();
  useFocusEffect(useCallback(() => storefront.dismissNotice, [storefront]));
  if (!notice) return null;
  return (
    <Notice tone={TONES[notice] ?? 'bad'} text={t.premium.notices[notice]}>
      {notice === 'pending' && Platform.OS === 'android' && (
        <Text variant="note">{t.premium.pendingOnAndroid}</Text>
      )}
    </Notice>
  );
}
