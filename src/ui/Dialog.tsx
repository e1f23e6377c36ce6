import { createContext, use, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Meter } from './charts/Meter';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { layout } from './theme';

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
  /** Shows a sheet of the caller's own. */
  present(sheet: (close: () => void) => ReactElement): void;
}

const DialogContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  return use(DialogContext)!;
}

function PromptSheet({
  prompt,
  answer,
}: {
  prompt: Prompt;
  answer(confirmed: boolean): void;
}): ReactElement {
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

function ProgressSheet({ title, share }: { title: string; share: number }): ReactElement {
  const percent = Math.round(share * 100);
  return (
    <Sheet title={title} onClose={() => {}}>
      <Meter
        role="progressbar"
        aria-label={title}
        aria-valuenow={percent}
        parts={[{ share, colour: 'accent' }]}
      />
      <Text variant="note" colour="muted">{`${percent}%`}</Text>
    </Sheet>
  );
}

function createDialogs(show: (sheet: ReactElement | null) => void): Dialogs {
  const close = (): void => show(null);
  return {
    present: (sheet) => show(sheet(close)),
    ask: (prompt) =>
      new Promise<boolean>((answer) =>
        show(<PromptSheet prompt={prompt} answer={answer} />),
      ).finally(close),
    during(title, work) {
      const onProgress = (share: number): void =>
        show(<ProgressSheet title={title} share={share} />);
      onProgress(0);
      return work(onProgress).finally(close);
    },
  };
}

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [sheet, setSheet] = useState<ReactElement | null>(null);
  const dialogs = useMemo(() => createDialogs(setSheet), []);
  return (
    <DialogContext value={dialogs}>
      <View
        collapsable={false}
        importantForAccessibility={sheet ? 'no-hide-descendants' : 'auto'}
        style={layout.fill}
      >
        {children}
      </View>
      {sheet}
    </DialogContext>
  );
}
