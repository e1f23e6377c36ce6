import type * as v from 'valibot';

import type { StoreFailure } from '../../src/services/purchases';

/** Every way in which a call ends other than by doing what was asked. */
export type Setback = StoreFailure | 'cancelled' | 'pending' | 'already-owned';

export interface StoreRecord {
  /** A transaction id or a purchase token. Never log it. */
  key: string;
  productIds: string[];
  standing: 'paid' | 'revoked' | 'pending' | 'unproven';
  needsFinish: boolean;
}

/** Translates one store's codes and records into the terms that the rest of the adapter uses. */
export interface Dialect {
  codes: ReadonlyMap<unknown, 'ok' | Setback>;
  RecordSchema: v.GenericSchema<unknown, StoreRecord>;
  /** With `event`, the purchase call resolves as soon as the store's sheet opens. */
  purchaseEndsBy: 'result' | 'event';
}
