import { Linking } from 'react-native';

import type { Draft } from '../src/services/mail';

export async function openMailApp({ to, subject, body }: Draft): Promise<void> {
  await Linking.openURL(
    `mailto:${to ?? ''}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`,
  );
}
