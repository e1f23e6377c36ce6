import { createContext, use, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { Button } from './Button';
import { Meter } from './charts/Meter';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Prompt {
  title: string;
  body: string;
  confirm: string;
  /** Without it the dialog only informs. */
  cancel?: string;
  danger?: boolean;
}

export interface Dialogs {
  /** Resolves to whether the user confirmed. */
  ask(prompt: Prompt): Promise<boolean>;
  /** Holds the screen with a progress bar until the work ends. */
  during<T>(title: string, work: (onProgress: (share: number) => void) => Promise<T>): Promise<T>;
}

type Shown =
  { prompt: Prompt; answer(confirmed: boolean): void } | { title: string; share: number };

const DialogContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  return use(DialogContext)!;
}

function createDialogs(setShown: (shown: Shown | null) => void): Dialogs {
  let latest: Shown | null = null;
  const show = (shown: Shown): void => setShown((latest = shown));
  // A dialog that follows at once takes over the open sheet: iOS cannot open one while one closes.
  const close = (closing = latest): void =>
    void setTimeout(() => latest === closing && setShown(null));
  return {
    ask: (prompt) => new Promise<boolean>((answer) => show({ prompt, answer })).finally(close),
    during(title, work) {
      show({ title, share: 0 });
      return work((share) => show({ title, share })).finally(close);
    },
  };
}

function Dialog({ shown }: { shown: Shown }): ReactElement {
  if ('share' in shown) {
    const percent = Math.round(shown.share * 100);
    return (
      <Sheet title={shown.title} onClose={() => {}}>
        <Meter
          role="progressbar"
          aria-label={shown.title}
          aria-valuenow={percent}
          parts={[{ share: shown.share, colour: 'accent' }]}
        />
        <Text variant="note" colour="muted">{`${percent}%`}</Text>
      </Sheet>
    );
  }
  const { prompt, answer } = shown;
  const actions = (
    <>
      <Button
        testID="confirm"
        kind={prompt.danger ? 'danger' : 'primary'}
        label={prompt.confirm}
        onPress={() => answer(true)}
      />
      {prompt.cancel !== undefined && (
        <Button
          testID="cancel"
          kind="secondary"
          label={prompt.cancel}
          onPress={() => answer(false)}
        />
      )}
    </>
  );
  return (
    <Sheet title={prompt.title} onClose={() => answer(false)} actions={actions}>
      <Text>{prompt.body}</Text>
    </Sheet>
  );
}

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [shown, setShown] = useState<Shown | null>(null);
  const dialogs = useMemo(() => createDialogs(setShown), []);
  return (
    <DialogContext value={dialogs}>
      {children}
      {shown && <Dialog shown={shown} />}
    </DialogContext>
  );
}
