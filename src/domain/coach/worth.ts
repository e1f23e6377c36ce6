import {
  daysApart,
  FIRST_STABILITY,
  recallAfter,
  stabilityIfForgotten,
  stabilityIfRecalled,
} from './forgetting';
import type { Memory } from './memory';

/**
 * Discounts a first reading: the question may be known already, and FSRS's long tail promises more
 * from a single reading than most simulated learners keep.
 */
const FIRST_READING_WEIGHT = 0.27;

/** What answering a question again now adds to the chance of knowing it on exam day. */
export function worthOfReview(memory: Memory, time: number, daysLeft: number): number {
  const { known, lastAt, stability } = memory;
  const gap = daysApart(lastAt, time);
  const recall = recallAfter(gap, stability);
  const reviewed =
    recall * recallAfter(daysLeft, stabilityIfRecalled(stability, recall)) +
    (1 - recall) * recallAfter(daysLeft, stabilityIfForgotten(stability, recall));
  return (1 - known) * (reviewed - recallAfter(gap + daysLeft, stability));
}

/**
 * The same for an unseen question. Meeting it early also leaves room to space its reviews, so it
 * is worth more the more passes through the pool are still to come.
 */
export function worthOfUnseen(daysLeft: number, passesLeft: number): number {
  return FIRST_READING_WEIGHT * (1 + passesLeft) * recallAfter(daysLeft, FIRST_STABILITY);
}
