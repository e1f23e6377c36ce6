import { localDate, type LocalDate } from '../domain/calendar';
import type { Observable } from '../domain/observable';
import { onForeground } from './foreground';

const MINUTE_MS = 60_000;

/** The local date. It is looked at on each minute, since a timer set for midnight misses a clock change. */
export function observeToday(now: () => Date): Observable<LocalDate> {
  return {
    get: () => localDate(now()),
    subscribe(onChange) {
      const wait = (): ReturnType<typeof setTimeout> =>
        setTimeout(
          () => {
            timer = wait();
            onChange();
          },
          MINUTE_MS - (now().getTime() % MINUTE_MS),
        );
      let timer = wait();
      const stop = onForeground(onChange);
      return () => {
        clearTimeout(timer);
        stop();
      };
    },
  };
}
