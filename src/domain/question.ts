import * as v from 'valibot';

export const FIELD_IDS = [1, 2, 3, 4, 5, 6] as const;
export const FieldIdSchema = v.picklist(FIELD_IDS);
export type FieldId = v.InferOutput<typeof FieldIdSchema>;

export const CHOICE_INDICES = [0, 1, 2, 3] as const;
export const ChoiceIndexSchema = v.picklist(CHOICE_INDICES);
export type ChoiceIndex = v.InferOutput<typeof ChoiceIndexSchema>;

export const FORMS = [
  'term',
  'blank',
  'wrong-statement',
  'right-statement',
  'true-false-pair',
] as const;

/** One step, not a pipe of two, because launch checks some 11,000 texts. */
export const TextSchema = v.custom<string>(
  (text) => typeof text === 'string' && text !== '',
  'Expected a text that is not empty',
);
export const QuestionIdSchema = v.pipe(v.string(), v.regex(/^f[1-6]-\d{3,}$/));
export const MonthSchema = v.pipe(v.string(), v.regex(/^\d{4}-(0[1-9]|1[0-2])$/));
export const RevisionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));
const FourTextsSchema = v.strictTuple([TextSchema, TextSchema, TextSchema, TextSchema]);

export const QuestionSchema = v.pipe(
  v.strictObject({
    id: QuestionIdSchema,
    fieldId: FieldIdSchema,
    topic: TextSchema,
    form: v.picklist(FORMS),
    stem: TextSchema,
    choices: FourTextsSchema,
    correctIndex: ChoiceIndexSchema,
    point: TextSchema,
    detail: TextSchema,
    choiceReasons: FourTextsSchema,
    relatedLaws: v.array(TextSchema),
    sources: v.pipe(v.array(TextSchema), v.nonEmpty()),
    asOf: MonthSchema,
    revision: RevisionSchema,
    free: v.boolean(),
  }),
  v.check(({ id, fieldId }) => fieldOf(id) === fieldId, 'The id names another field'),
);
export type Question = v.InferOutput<typeof QuestionSchema>;
export type Form = Question['form'];

/** An id carries its field, so the records of a question that an update removed still count. */
export function fieldOf(questionId: string): FieldId {
  return Number(questionId[1]) as FieldId;
}

export interface Statement {
  text: string;
  isTrue: boolean;
}

/** The choices of every ①② pair, in the order in which the bank stores them. */
export const PAIR_CHOICES = [
  '①も②も正しい',
  '①は正しく、②は誤り',
  '①は誤りで、②は正しい',
  '①も②も誤り',
];

/** The two statements of a ①② pair. Other forms have none. */
export function pairStatements({ form, stem, correctIndex }: Question): Statement[] {
  if (form !== 'true-false-pair') return [];
  const [, first = '', second = ''] = stem.split('\n');
  return [
    { text: first, isTrue: correctIndex < 2 },
    { text: second, isTrue: correctIndex % 2 === 0 },
  ];
}

/** Whether a choice is a true sentence, or null where the choices are not sentences. */
export function choiceTruth({ form, correctIndex }: Question, choice: ChoiceIndex): boolean | null {
  if (form === 'right-statement') return choice === correctIndex;
  if (form === 'wrong-statement') return choice !== correctIndex;
  return null;
}
