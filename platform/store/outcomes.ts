import type { PurchaseOutcome, RestoreOutcome } from '../../src/services/purchases';
import type { Finding } from './reconciler';
import type { Verdict } from './verdict';

export function purchaseOutcome(
  finding: Finding | Verdict,
  otherwise: PurchaseOutcome,
): PurchaseOutcome {
  if (finding === 'owned') return 'purchased';
  return finding === 'pending' ? 'pending' : otherwise;
}

export function restoreOutcome(finding: Finding): RestoreOutcome {
  if (finding === 'owned') return 'restored';
  return finding === 'absent' || finding === 'revoked' ? 'nothing-to-restore' : finding;
}
