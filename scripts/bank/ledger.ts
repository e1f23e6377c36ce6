import { readFileSync } from 'node:fs';
import * as v from 'valibot';

import type { Bank } from '../../src/bank/bank';
import { CountSchema } from '../../src/domain/count';
import type { FieldId } from '../../src/domain/question';

/** What the fact check found for one question or card. */
const EntrySchema = v.object({
  id: v.string(),
  claims: CountSchema,
  confirmed: CountSchema,
  keyConfirmed: v.boolean(),
  opened: v.array(v.string()),
});

export function readLedger(fieldId: FieldId): v.InferOutput<typeof EntrySchema>[] {
  return v.parse(
    v.array(EntrySchema),
    JSON.parse(readFileSync(`content/checks/field-${fieldId}.json`, 'utf8')),
  );
}

export function ledgerFaults({ questions, cards }: Bank, fieldId: FieldId): string[] {
  const checked = readLedger(fieldId)
    .filter(
      ({ claims, confirmed, keyConfirmed, opened }) =>
        keyConfirmed && opened.length > 0 && confirmed <= claims,
    )
    .map(({ id }) => id);
  return [...questions, ...cards]
    .filter((item) => item.fieldId === fieldId && !checked.includes(item.id))
    .map(({ id }) => `${id}: content/checks has no sound record of a source that confirms it`);
}
