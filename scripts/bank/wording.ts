import {
  CHOICE_INDICES,
  choiceTruth,
  pairStatements,
  type Question,
  type Statement,
} from '../../src/domain/question';
import { sum } from '../../src/domain/sum';
import { bigrams } from './likeness';

/** How many statements' worth of doubt a bigram must outweigh before it counts for much. */
const SMOOTHING = 4;

function statementsOf(question: Question): Statement[] {
  const choices = CHOICE_INDICES.flatMap((choice) => {
    const isTrue = choiceTruth(question, choice);
    return isTrue === null ? [] : { text: question.choices[choice], isTrue };
  });
  return [...choices, ...pairStatements(question)];
}

/**
 * Learns which turns of phrase go with true statements in this bank, to catch habits that no list
 * of words foresaw. A question is judged by what all the others show, never by itself.
 */
export function learnWording(
  bank: readonly Question[],
): (text: string, question: Question) => number {
  const seen = new Map<string, { question: Question; isTrue: boolean }[]>();
  const statements = bank.flatMap((question) =>
    statementsOf(question).map((each) => ({ ...each, question })),
  );
  for (const statement of statements) {
    for (const bigram of bigrams(statement.text))
      seen.set(bigram, [...(seen.get(bigram) ?? []), statement]);
  }
  const usual = statements.filter(({ isTrue }) => isTrue).length / statements.length;
  return (text, question) =>
    sum(
      [...bigrams(text)].map((bigram) => {
        const others = seen.get(bigram)?.filter((each) => each.question !== question) ?? [];
        return (
          sum(others.map(({ isTrue }) => Number(isTrue) - usual)) / (others.length + SMOOTHING)
        );
      }),
    );
}
