import type { ReactElement } from 'react';

import { useApp } from '../../context/app';
import { useStrings } from '../../strings/strings';
import { ToggleButton } from '../../ui/Button';

interface Props {
  questionId: string;
  value: boolean;
}

export function FlagToggle({ questionId, value }: Props): ReactElement {
  const { records } = useApp();
  const { quiz } = useStrings();
  return (
    <ToggleButton
      testID="flag"
      icon="flag"
      label={quiz.flag}
      aria-label={quiz.flagSpoken}
      value={value}
      onChange={(flagged) => records.setFlag(questionId, flagged)}
    />
  );
}

export function UnsureToggle({
  questionId,
  sessionId,
  value,
}: Props & { sessionId: string }): ReactElement {
  const { records } = useApp();
  const { quiz } = useStrings();
  return (
    <ToggleButton
      testID="unsure"
      icon="unsure"
      label={quiz.unsure}
      value={value}
      onChange={(unsure) => records.setUnsure(sessionId, questionId, unsure)}
    />
  );
}
