import type { StoreReport } from '../../src/domain/entitlement';
import type { StoreRecord } from './dialect';

export type Verdict = StoreReport['verdict'];

export function judge(records: StoreRecord[]): Verdict {
  // A revocation reuses the purchase's key, and a stale unrevoked copy can be listed beside it.
  const revokedKeys = records
    .filter(({ standing }) => standing === 'revoked')
    .map(({ key }) => key);
  if (records.some(({ standing, key }) => standing === 'paid' && !revokedKeys.includes(key))) {
    return 'owned';
  }
  if (revokedKeys.length > 0) return 'revoked';
  if (records.some(({ standing }) => standing === 'pending')) return 'pending';
  return records.length === 0 ? 'absent' : 'unknown';
}
