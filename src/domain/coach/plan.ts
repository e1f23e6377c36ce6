import { daysBetween, type LocalDate, localDate, shiftDate, startOf } from '../calendar';
import type { Random } from '../random';
import type { Memory } from './memory';
import { mixedByTopic } from './mixing';
import type { CoachQuestion, MemoryOf } from './progress';
import { worthOfReview, worthOfUnseen } from './worth';

export interface PlanRequest {
  pool: readonly CoachQuestion[];
  memoryOf: MemoryOf;
  now: Date;
  examDate: LocalDate | null;
  count: number;
  random: Random;
}

interface Candidate {
  question: CoachQuestion;
  memory: Memory | null;
  worth: number;
}

/** With no exam ahead, the plan aims at what will still be known in a month. */
const DAYS_LEFT_WITHOUT_EXAM = 30;
/** On the day itself, the exam is taken to be a few hours away. */
const DAYS_LEFT_ON_EXAM_DAY = 0.25;
/**
 * Kept for earlier days' wrong and unsure answers. By worth alone they could wait for weeks behind
 * the unseen questions, which looks broken and fails those who forget fast.
 */
const MISTAKE_SHARE = 0.1;

/** The questions that add most to what will be known on exam day, with their topics mixed. */
export function pickToday(request: PlanRequest): string[] {
  const { now, count, random } = request;
  const ranked = rankedByWorth(request);
  const answeredToday = answeredOn(localDate(now));
  const rested = ranked.filter((candidate) => !answeredToday(candidate));
  const mistakes = rested.filter(isMistake).slice(0, Math.round(count * MISTAKE_SHARE));
  const preferred = new Set([...mistakes, ...rested, ...ranked.filter(isMistake), ...ranked]);
  const chosen = [...preferred].slice(0, count).map(({ question }) => question);
  return mixedByTopic(chosen, random).map(({ id }) => id);
}

/** Unseen questions tie, and mixing makes them a fair sample of the topics for the forecast. */
function rankedByWorth({ pool, memoryOf, now, examDate, count, random }: PlanRequest): Candidate[] {
  const daysLeft = daysUntil(examDate, localDate(now));
  const unseenWorth = worthOfUnseen(daysLeft, (count * daysLeft) / pool.length);
  return mixedByTopic(pool, random)
    .map((question) => {
      const memory = memoryOf(question.id);
      const worth = memory ? worthOfReview(memory, now.getTime(), daysLeft) : unseenWorth;
      return { question, memory, worth };
    })
    .sort((a, b) => b.worth - a.worth);
}

function daysUntil(examDate: LocalDate | null, today: LocalDate): number {
  if (examDate === null || examDate < today) return DAYS_LEFT_WITHOUT_EXAM;
  return Math.max(DAYS_LEFT_ON_EXAM_DAY, daysBetween(today, examDate));
}

function answeredOn(date: LocalDate): (candidate: Candidate) => boolean {
  const start = startOf(date).getTime();
  const end = startOf(shiftDate(date, 1)).getTime();
  return ({ memory }) => memory !== null && memory.lastAt >= start && memory.lastAt < end;
}

function isMistake({ memory }: Candidate): boolean {
  return memory !== null && !memory.lastSure;
}
