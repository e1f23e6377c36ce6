import type { ChoiceIndex } from '../../domain/question';
import type { Session, SessionItem } from '../../domain/session';
import type { Stopwatch } from './useStopwatch';

/** What the quiz route hands to either way of running a session. */
export interface RunProps {
  session: Session;
  items: SessionItem[];
  /** Those not yet answered. */
  left: SessionItem[];
  /** The question on screen. */
  item: SessionItem;
  stopwatch: Stopwatch;
  /** Both move on only once every answer is on disk. */
  show(item: SessionItem): void;
  finish(): void;
}

/** Names the page of a question, or with `chosen` that of its explanation. */
export function pageKey({ position }: SessionItem, chosen: ChoiceIndex | null = null): string {
  return `${position} ${chosen}`;
}
