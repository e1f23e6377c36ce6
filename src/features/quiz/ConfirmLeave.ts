import { usePreventRemove } from '@react-navigation/native';

import { useStack } from '../../context/routes';
import { useStrings } from '../../strings/strings';
import { usePainted } from '../../ui/afterPaint';
import { useDialogs } from '../../ui/Dialog';

/** Asks before going back, whether by Close, Android's back button or a swipe on iOS. */
export function ConfirmLeave({ active }: { active: boolean }): null {
  const dialogs = useDialogs();
  const stack = useStack();
  const { quiz } = useStrings();
  // The navigator redraws when it is told, so it is told once the tap's result is on screen.
  usePreventRemove(usePainted(active) ?? active, async ({ data: { action } }) => {
    const toSummary = action.type === 'REPLACE';
    const prompt = {
      title: quiz.closeTitle,
      body: quiz.closeBody,
      confirm: quiz.closeConfirm,
      cancel: quiz.closeCancel,
    };
    if (!active || toSummary || (await dialogs.ask(prompt))) stack.dispatch(action);
  });
  return null;
}
