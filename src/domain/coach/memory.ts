import * as v from 'valibot';

import { clamped } from '../clamped';
import {
  daysApart,
  FIRST_STABILITY,
  recallAfter,
  stabilityIfForgotten,
  stabilityIfRecalled,
} from './forgetting';

const EpochMsSchema = v.pipe(v.number(), v.safeInteger());

export const MemorySchema = v.object({
  firstAt: EpochMsSchema,
  firstCorrect: v.boolean(),
  lastAt: EpochMsSchema,
  /** The last answer was right, and not marked as unsure. */
  lastSure: v.boolean(),
  /** The chance that the question was known all along, and so is not being forgotten. */
  known: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
  /** FSRS stability in days, for the case that it was learned here. */
  stability: v.pipe(v.number(), v.gtValue(0)),
});
export type Memory = v.InferOutput<typeof MemorySchema>;

export interface Answer {
  correct: boolean;
  unsure: boolean;
  answeredAt: string;
}

/** How likely an answer is when the fact was in mind, and when it was not. */
interface Likelihood {
  knowing: number;
  guessing: number;
}

/** Lower than a typical first score, much of which is luck or knowledge too hazy to last. */
const KNOWN_AT_FIRST = 0.3;
/** Short of certainty, so that later answers can always overturn the belief. */
const LEAST_DOUBT = 0.001;
/** Well above one in four, because some choices can usually be ruled out. */
const GUESS_RATE = 0.45;
/** Misreading the stem, or tapping the wrong row on a train. */
const SLIP_RATE = 0.07;
/** How often a known answer is marked as unsure, relative to a guessed one. */
const UNSURE_WHEN_KNOWING = 0.12;
/** Four decimals keep the stored JSON short. */
const PRECISION = 1e4;

export function remember(before: Memory | null, answer: Answer): Memory {
  const time = Date.parse(answer.answeredAt);
  const { knowing, guessing } = likelihoodOf(answer);
  const recall = before ? recallAt(before, time) : 0;
  const ifLearnedHere = recall * knowing + (1 - recall) * guessing;
  const prior = before?.known ?? KNOWN_AT_FIRST;
  const known = (prior * knowing) / (prior * knowing + (1 - prior) * ifLearnedHere);
  const stability = before
    ? nextStability(before.stability, recall, (recall * knowing) / ifLearnedHere)
    : FIRST_STABILITY;
  return {
    firstAt: before?.firstAt ?? time,
    firstCorrect: before?.firstCorrect ?? answer.correct,
    lastAt: time,
    lastSure: answer.correct && !answer.unsure,
    known: rounded(clamped(known, LEAST_DOUBT, 1 - LEAST_DOUBT)),
    stability: rounded(stability),
  };
}

/** The chance that what was read here is still in mind. */
export function recallAt({ lastAt, stability }: Memory, time: number): number {
  return recallAfter(daysApart(lastAt, time), stability);
}

/** An unmarked right answer earns no extra trust, because many users never mark any. */
function likelihoodOf({ correct, unsure }: Answer): Likelihood {
  if (!correct) return { knowing: SLIP_RATE, guessing: 1 - GUESS_RATE };
  return { knowing: (1 - SLIP_RATE) * (unsure ? UNSURE_WHEN_KNOWING : 1), guessing: GUESS_RATE };
}

/** FSRS takes a grade as fact. Here it may be a guess or a slip, so both outcomes are weighed. */
function nextStability(stability: number, recall: number, chanceRecalled: number): number {
  return (
    stabilityIfRecalled(stability, recall) ** chanceRecalled *
    stabilityIfForgotten(stability, recall) ** (1 - chanceRecalled)
  );
}

function rounded(value: number): number {
  return Math.round(value * PRECISION) / PRECISION;
}
