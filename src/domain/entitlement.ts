import * as v from 'valibot';

import { InstantSchema } from './calendar';

export const EntitlementSchema = v.object({
  premium: v.boolean(),
  source: v.picklist(['store', 'cache']),
  checkedAt: v.nullable(InstantSchema),
  absentSince: v.nullable(InstantSchema),
});
export type Entitlement = v.InferOutput<typeof EntitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  premium: false,
  source: 'cache',
  checkedAt: null,
  absentSince: null,
};

export type StoreReport =
  | { verdict: 'owned' | 'revoked' | 'pending' | 'unknown' }
  /** `mayBeRefund` holds on Android while online: Play reports a refund only as absence. */
  | { verdict: 'absent'; mayBeRefund: boolean };
