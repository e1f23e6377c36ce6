import type { ReactElement } from 'react';

import { useApp } from '../../context/app';
import { useObserved } from '../../context/useObserved';
import { canBeUnsure, UNSEEN, type QuestionStat } from '../../domain/stat';
import { useStrings } from '../../strings/strings';
import { ToggleButton } from '../../ui/Button';

export function useStat(questionId: string): QuestionStat {
  return useObserved(useApp().records.stats).get(questionId) ?? UNSEEN;
}

export function FlagToggle({ questionId }: { questionId: string }): ReactElement {
  const { records } = useApp();
  const { quiz } = useStrings();
  return (
    <ToggleButton
      testID="flag"
      icon="flag"
      label={quiz.flag}
      aria-label={quiz.flagSpoken}
      value={useStat(questionId).flagged}
      onChange={(flagged) => records.setFlag(questionId, flagged)}
    />
  );
}

export function UnsureToggle({
  questionId,
  sessionId,
}: {
  questionId: string;
  sessionId: string;
}): ReactElement | null {
  const { records } = useApp();
  const { quiz } = useStrings();
  const stat = useStat(questionId);
  if (!canBeUnsure(stat, sessionId)) return null;
  return (
    <ToggleButton
      testID="unsure"
      icon="unsure"
      label={quiz.unsure}
      value={stat.lastUnsure}
      onChange={(unsure) => records.setUnsure(sessionId, questionId, unsure)}
    />
  );
}
