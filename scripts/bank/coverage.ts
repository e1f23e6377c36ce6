import syllabus from '../../content/syllabus.json';
import {
  CHOICE_INDICES,
  choiceTruth,
  pairStatements,
  type Question,
} from '../../src/domain/question';

export const COVERAGE_TARGET = 0.95;

const plain = (text: string): string => text.normalize('NFKC').replace(/[\s『』「」・]/g, '');

/** What a question teaches: false statements and bare wrong choices do not count. */
function taughtText(question: Question): string {
  const statements = pairStatements(question);
  return [
    ...(statements.length > 0
      ? statements.filter((s) => s.isTrue).map((s) => s.text)
      : [question.stem]),
    ...CHOICE_INDICES.filter(
      (choice) => choiceTruth(question, choice) ?? choice === question.correctIndex,
    ).map((choice) => question.choices[choice]),
    question.point,
    question.detail,
    ...question.choiceReasons,
  ].join('|');
}

export function keyTerms(topicIds: readonly string[]): string[] {
  return syllabus.topics
    .filter(({ id }) => topicIds.includes(id))
    .flatMap((topic) => topic.keyTerms);
}

/** A term written as 深層循環（熱塩循環） is taught under either name. */
export function untaught(terms: readonly string[], questions: readonly Question[]): string[] {
  const text = plain(questions.map(taughtText).join('|'));
  const names = (term: string): string[] => [
    term.replace(/（.*）/, ''),
    ...(term.match(/(?<=（).*(?=）)/) ?? []),
  ];
  return terms.filter((term) => !names(term).some((name) => text.includes(plain(name))));
}
