import type { StoreReport } from '../domain/entitlement';

export type StoreFailure = 'unreachable' | 'refused' | 'unavailable' | 'failed';

export type Product = { status: 'on-sale'; price: string } | { status: StoreFailure };

/** `restore-needed`: the store calls the product owned but does not list it. */
export type PurchaseOutcome =
  'purchased' | 'cancelled' | 'pending' | 'restore-needed' | StoreFailure;

export type RestoreOutcome =
  'restored' | 'nothing-to-restore' | 'cancelled' | 'pending' | StoreFailure;

/** Resolves to whether the report is on disk. A transaction is finished only after `true`. */
export type StoreListener = (report: StoreReport) => Promise<boolean>;

/**
 * Sells `premium_lifetime`. No call rejects. An outcome only chooses the message: the entitlement
 * changes through the listener alone.
 */
export interface PurchaseService {
  getProduct(): Promise<Product>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  checkEntitlement(): Promise<void>;
  subscribe(listener: StoreListener): () => void;
}
