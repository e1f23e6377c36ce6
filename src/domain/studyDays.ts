import * as v from 'valibot';

import { shiftDate, type LocalDate } from './calendar';

/** Attempts on each day studied in one month. A day with only draft answers is there with 0. */
export const StudyMonthSchema = v.record(v.string(), v.number());
export type StudyMonth = v.InferOutput<typeof StudyMonthSchema>;

/** Grouped by month (YYYY-MM), so that years of study are still a few dozen rows at launch. */
export type StudyDays = ReadonlyMap<string, StudyMonth>;

export const monthOf = (date: LocalDate): string => date.slice(0, 7);

export function answeredOn(days: StudyDays, date: LocalDate): number {
  return days.get(monthOf(date))?.[date] ?? 0;
}

export function studiedOn(days: StudyDays, date: LocalDate): boolean {
  return days.get(monthOf(date))?.[date] !== undefined;
}

/** The date's month, after `attempts` more on that day. */
export function monthAfter(days: StudyDays, date: LocalDate, attempts: number): StudyMonth {
  return { ...days.get(monthOf(date)), [date]: answeredOn(days, date) + attempts };
}

/** The last `count` days, ending today. */
export function recentDates(today: LocalDate, count: number): LocalDate[] {
  return Array.from({ length: count }, (_, at) => shiftDate(today, at + 1 - count));
}
