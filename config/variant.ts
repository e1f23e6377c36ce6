import * as v from 'valibot';

/** Each profile in eas.json names one. It chooses the app's ids and checks, never its code. */
const VariantSchema = v.optional(
  v.picklist(
    ['preview', 'internal', 'production'],
    ({ expected, received }) => `APP_VARIANT must be ${expected}, not ${received}`,
  ),
  'internal',
);
export type Variant = v.InferOutput<typeof VariantSchema>;

export function parseVariant(name: string | undefined): Variant {
  return v.parse(VariantSchema, name);
}
