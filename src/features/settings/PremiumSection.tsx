import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useApp } from '../../context/app';
import { useStack } from '../../context/routes';
import { useObserved } from '../../context/useObserved';
import { StoreNotice } from '../../parts/StoreNotice';
import { useStrings } from '../../strings/strings';
import { LabelRow } from '../../ui/Row';
import { Section } from '../../ui/Section';

export function PremiumSection(): ReactElement {
  const { records, storefront } = useApp();
  const { premium, source } = useObserved(records.entitlement);
  const { activity, checked } = useObserved(storefront.state);
  const stack = useStack();
  const t = useStrings();
  return (
    <Section title={t.common.premium}>
      <View>
        <LabelRow
          icon="premium"
          label={premium ? t.premium.active : t.premium.purchase}
          note={premium ? undefined : t.premium.free}
          onPress={() => stack.navigate('Premium')}
        />
        <LabelRow
          testID="restore"
          icon="retry"
          label={activity === 'restoring' ? t.premium.waiting : t.premium.restore}
          trail={null}
          disabled={activity !== 'idle'}
          onPress={storefront.restore}
        />
        {checked && source === 'cache' && (
          <LabelRow
            icon="info"
            label={t.premium.checkAgain}
            note={t.premium.cached}
            trail={null}
            onPress={storefront.check}
          />
        )}
      </View>
      <StoreNotice />
    </Section>
  );
}
