import { usePreventRemove } from '@react-navigation/native';

import { useStack } from '../../context/routes';
import { useStrings } from '../../strings/strings';
import { useDialogs } from '../../ui/Dialog';

/** Asks before going back, whether by Close, Android's back button or a swipe on iOS. */
export function useConfirmLeave(active: boolean): void {
  const dialogs = useDialogs();
  const stack = useStack();
  const { quiz } = useStrings();
  usePreventRemove(active, async ({ data: { action } }) => {
    const toSummary = action.type === 'REPLACE';
    const prompt = {
      title: quiz.closeTitle,
      body: quiz.closeBody,
      confirm: quiz.closeConfirm,
      cancel: quiz.closeCancel,
    };
    if (toSummary || (await dialogs.ask(prompt))) stack.dispatch(action);
  });
}
