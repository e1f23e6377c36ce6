import { Share } from 'react-native';

import type { Draft, MailService } from '../../src/services/mail';
import { openMailApp } from '../mailto';

async function openShareSheet({ to, subject, body }: Draft): Promise<void> {
  await Share.share({ message: [to, subject, body].filter(Boolean).join('\n') });
}

/** The share sheet serves where there is no address to write to, or no mail app. */
export const mail: MailService = {
  compose: (draft) =>
    draft.to ? openMailApp(draft).catch(() => openShareSheet(draft)) : openShareSheet(draft),
};
