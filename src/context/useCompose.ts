import { useStrings } from '../strings/strings';
import { useDialogs } from '../ui/Dialog';
import { useApp } from './app';

/** Hands a message for the app's owner to mail or the share sheet, or says that nothing took it. */
export function useCompose(): (subject: string, body?: string) => void {
  const { mail, owner } = useApp().services;
  const dialogs = useDialogs();
  const t = useStrings();
  return (subject, body = '') => {
    const to = owner.contactEmail;
    mail.compose({ to, subject, body }).catch(() =>
      dialogs.ask({
        title: t.report.failedTitle,
        body: [t.report.failed(subject), to].filter(Boolean).join('\n'),
        confirm: t.common.ok,
      }),
    );
  };
}
