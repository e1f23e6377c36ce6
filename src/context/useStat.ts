import { UNSEEN, type QuestionStat } from '../domain/stat';
import { useApp } from './app';
import { useObserved } from './useObserved';

export function useStat(questionId: string): QuestionStat {
  return useObserved(useApp().records.stats).get(questionId) ?? UNSEEN;
}
