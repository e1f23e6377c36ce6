import * as v from 'valibot';

import { CountSchema } from './count';

export const TimeOfDaySchema = v.object({
  hour: v.pipe(CountSchema, v.maxValue(23)),
  minute: v.pipe(CountSchema, v.maxValue(59)),
});
export type TimeOfDay = v.InferOutput<typeof TimeOfDaySchema>;

/** A repeating trigger cannot skip a day, so each day gets its own. iOS keeps at most 64. */
const DAYS_AHEAD = 30;

export function reminderTimes(
  now: Date,
  { hour, minute }: TimeOfDay,
  studiedToday: boolean,
): Date[] {
  return Array.from(
    { length: DAYS_AHEAD + 1 },
    (_, day) => new Date(now.getFullYear(), now.getMonth(), now.getDate() + day, hour, minute),
  ).filter((time, day) => day > 0 || (!studiedToday && time > now));
}
