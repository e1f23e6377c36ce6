import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

/** A day on the device's calendar, as YYYY-MM-DD. These sort as text. */
export type LocalDate = string;
export const LocalDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  // The pattern alone lets 31 June through.
  v.check((date) => new Date(date).getUTCDate() === Number(date.slice(8))),
);

export const InstantSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((time) => !Number.isNaN(Date.parse(time))),
  v.transform((time) => new Date(time).toISOString()),
);

export function localDate(time: Date): LocalDate {
  return formatISO(time, { representation: 'date' });
}

export function startOf(date: LocalDate): Date {
  return parseISO(date);
}

export function shiftDate(date: LocalDate, days: number): LocalDate {
  return localDate(addDays(startOf(date), days));
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return differenceInCalendarDays(startOf(to), startOf(from));
}
