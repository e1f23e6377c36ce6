import type { Session, SessionItem } from '../../domain/session';
import type { Stopwatch } from './useStopwatch';

/** What the quiz route hands to either way of running a session. */
export interface RunProps {
  session: Session;
  items: SessionItem[];
  /** The question on screen. */
  item: SessionItem;
  stopwatch: Stopwatch;
  /** Both move on only once every answer is on disk. */
  show(item: SessionItem): void;
  finish(): void;
}
