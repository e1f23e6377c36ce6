import * as v from 'valibot';

import type { Dialect, StoreRecord } from './dialect';

const ResponseCode = {
  SERVICE_TIMEOUT: -3,
  FEATURE_NOT_SUPPORTED: -2,
  SERVICE_DISCONNECTED: -1,
  OK: 0,
  USER_CANCELED: 1,
  SERVICE_UNAVAILABLE: 2,
  BILLING_UNAVAILABLE: 3,
  ITEM_UNAVAILABLE: 4,
  ITEM_ALREADY_OWNED: 7,
  NETWORK_ERROR: 12,
};

const PurchaseState = { PURCHASED: 1, PENDING: 2 };

const PurchaseSchema = v.object({
  key: v.pipe(v.string(), v.nonEmpty()),
  productIds: v.array(v.string()),
  state: v.number(),
  acknowledged: v.boolean(),
});
export type PlayPurchase = v.InferOutput<typeof PurchaseSchema>;

function toRecord({ key, productIds, state, acknowledged }: PlayPurchase): StoreRecord {
  if (state === PurchaseState.PURCHASED) {
    return { key, productIds, standing: 'paid', needsFinish: !acknowledged };
  }
  const standing = state === PurchaseState.PENDING ? 'pending' : 'unproven';
  return { key, productIds, standing, needsFinish: false };
}

export const playStore: Dialect = {
  codes: new Map([
    [ResponseCode.OK, 'ok'],
    [ResponseCode.USER_CANCELED, 'cancelled'],
    [ResponseCode.SERVICE_DISCONNECTED, 'unreachable'],
    [ResponseCode.SERVICE_UNAVAILABLE, 'unreachable'],
    [ResponseCode.SERVICE_TIMEOUT, 'unreachable'],
    [ResponseCode.NETWORK_ERROR, 'unreachable'],
    [ResponseCode.BILLING_UNAVAILABLE, 'refused'],
    [ResponseCode.FEATURE_NOT_SUPPORTED, 'refused'],
    [ResponseCode.ITEM_UNAVAILABLE, 'unavailable'],
    [ResponseCode.ITEM_ALREADY_OWNED, 'already-owned'],
  ]),
  RecordSchema: v.pipe(PurchaseSchema, v.transform(toRecord)),
  purchaseEndsBy: 'event',
};
