import type { ChoiceIndex } from '../domain/question';
import type { QuestionStat } from '../domain/stat';

/** A verdict always shows as a mark and a word as well as a colour. */
export const VERDICTS = {
  correct: { icon: 'right', colour: 'right', tint: 'rightTint' },
  wrong: { icon: 'wrong', colour: 'wrong', tint: 'wrongTint' },
  blank: { icon: 'minus', colour: 'muted', tint: 'sunken' },
} as const;
export type Verdict = keyof typeof VERDICTS;

export function verdictOn(chosen: ChoiceIndex | null | undefined, key: ChoiceIndex): Verdict {
  if (chosen === key) return 'correct';
  return typeof chosen === 'number' ? 'wrong' : 'blank';
}

export function lastVerdict(stat: QuestionStat): Verdict {
  if (stat.attempts === 0) return 'blank';
  return stat.lastCorrect ? 'correct' : 'wrong';
}
