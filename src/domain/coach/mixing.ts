import { type Random, shuffled } from '../random';
import { groupedBy } from './grouping';
import type { CoachQuestion } from './progress';

/** A random order in which each topic's questions lie evenly apart. */
export function mixedByTopic(questions: readonly CoachQuestion[], random: Random): CoachQuestion[] {
  return groupedBy(shuffled(questions, random), ({ topic }) => topic)
    .flatMap((group) => {
      const offset = random();
      return group.map((question, at) => ({ question, place: (at + offset) / group.length }));
    })
    .sort((a, b) => a.place - b.place)
    .map(({ question }) => question);
}
