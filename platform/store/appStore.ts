import * as v from 'valibot';

import type { Dialect, StoreRecord } from './dialect';

const TransactionSchema = v.object({
  key: v.pipe(v.string(), v.nonEmpty()),
  productIds: v.array(v.string()),
  verified: v.boolean(),
  revoked: v.boolean(),
});
export type AppStoreTransaction = v.InferOutput<typeof TransactionSchema>;

function toRecord({ key, productIds, verified, revoked }: AppStoreTransaction): StoreRecord {
  if (!verified) return { key, productIds, standing: 'unproven', needsFinish: false };
  // A transaction does not say whether it is finished, and finishing it again does nothing.
  return { key, productIds, standing: revoked ? 'revoked' : 'paid', needsFinish: true };
}

export const appStore: Dialect = {
  codes: new Map([
    ['ok', 'ok'],
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['unreachable', 'unreachable'],
    ['unavailable', 'unavailable'],
    ['refused', 'refused'],
    ['failed', 'failed'],
  ]),
  RecordSchema: v.pipe(TransactionSchema, v.transform(toRecord)),
  purchaseEndsBy: 'result',
};
