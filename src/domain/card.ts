import * as v from 'valibot';

import {
  FieldIdSchema,
  MonthSchema,
  QuestionIdSchema,
  RevisionSchema,
  TextSchema,
} from './question';

const TwoTextsSchema = v.strictTuple([TextSchema, TextSchema]);

/** A comparison card: terms that get confused, side by side. */
export const CardSchema = v.strictObject({
  id: TextSchema,
  fieldId: FieldIdSchema,
  title: TextSchema,
  aspects: TwoTextsSchema,
  rows: v.pipe(
    v.array(v.strictObject({ term: TextSchema, cells: TwoTextsSchema })),
    v.minLength(2),
  ),
  difference: TextSchema,
  readings: v.array(v.strictObject({ word: TextSchema, reading: TextSchema })),
  questionIds: v.pipe(v.array(QuestionIdSchema), v.nonEmpty()),
  sources: v.pipe(v.array(TextSchema), v.nonEmpty()),
  asOf: MonthSchema,
  revision: RevisionSchema,
  free: v.boolean(),
});
export type Card = v.InferOutput<typeof CardSchema>;
