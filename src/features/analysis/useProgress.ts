import type { QuestionOutline } from '../../bank/access';
import { useApp } from '../../context/app';
import { useObserved } from '../../context/useObserved';
import type { Progress } from '../../domain/coach/progress';
import { memoryIn } from '../../domain/stat';

/** What the coach needs to judge these questions now. */
export function useProgress(bank: readonly QuestionOutline[]): Progress {
  const { records, services, today } = useApp();
  // Memory fades overnight, without any answer to announce it.
  useObserved(today);
  return { bank, memoryOf: memoryIn(useObserved(records.stats)), now: services.now() };
}
