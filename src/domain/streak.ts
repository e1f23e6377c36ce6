import * as v from 'valibot';

import { LocalDateSchema, shiftDate, type LocalDate } from './calendar';
import { CountSchema } from './count';
import { studiedOn, type StudyDays } from './studyDays';

export const StreakSchema = v.object({
  current: CountSchema,
  best: CountSchema,
  lastStudyDate: v.nullable(LocalDateSchema),
});
export type Streak = v.InferOutput<typeof StreakSchema>;

export const NO_STREAK: Streak = { current: 0, best: 0, lastStudyDate: null };

/** The unbroken run of days studied up to yesterday. It recovers a streak from a wrong clock. */
function runBefore(today: LocalDate, days: StudyDays): number {
  let run = 0;
  while (studiedOn(days, shiftDate(today, -run - 1))) run += 1;
  return run;
}

/** The streak after studying today. */
export function advanceStreak(streak: Streak, today: LocalDate, days: StudyDays): Streak {
  const last = streak.lastStudyDate ?? '';
  if (last === today) return streak;
  const current = 1 + (last === shiftDate(today, -1) ? streak.current : runBefore(today, days));
  const clockWentBack = today < last;
  if (clockWentBack && current < streak.current) return streak;
  return { current, best: Math.max(streak.best, current), lastStudyDate: today };
}

/** What Home shows: 0 once a whole day has been missed, and never less for a clock set back. */
export function shownStreak(streak: Streak, today: LocalDate, days: StudyDays): number {
  const last = streak.lastStudyDate ?? '';
  if (last === today || last === shiftDate(today, -1)) return streak.current;
  const run = runBefore(today, days) + Number(studiedOn(days, today));
  return today < last ? Math.max(streak.current, run) : run;
}
