import { daysBetween, type LocalDate } from './calendar';

const EXTRA_ROUND = 10;

export interface DailyGoal {
  met: boolean;
  /** The length of the next plan session: what is left of today's amount, or else an extra round. */
  count: number;
}

/** Answers given in any mode count towards the daily amount. */
export function dailyGoal(amount: number, answeredToday: number, poolSize: number): DailyGoal {
  const left = Math.min(amount, poolSize) - answeredToday;
  return { met: left <= 0, count: left > 0 ? left : Math.min(EXTRA_ROUND, poolSize) };
}

/** Null with no exam date, and once it has passed. */
export function daysToExam(today: LocalDate, examDate: LocalDate | null): number | null {
  return examDate !== null && examDate >= today ? daysBetween(today, examDate) : null;
}
