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

/** Play also answers with nothing for people who have paid, so an absence must last to count. */
const ABSENCE_GRACE_MS = 3 * 24 * 60 * 60 * 1000;

export function applyReport(entitlement: Entitlement, report: StoreReport, now: Date): Entitlement {
  const checked: Entitlement = { ...entitlement, source: 'store', checkedAt: now.toISOString() };
  switch (report.verdict) {
    case 'owned':
      return { ...checked, premium: true, absentSince: null };
    case 'revoked':
      return withoutPremium(checked);
    case 'absent':
      return checked.premium && report.mayBeRefund ? afterAbsence(checked, now) : checked;
    case 'pending':
      return checked;
    case 'unknown':
      return { ...entitlement, source: 'cache' };
  }
}

function afterAbsence(entitlement: Entitlement, now: Date): Entitlement {
  const { absentSince } = entitlement;
  if (absentSince === null || Date.parse(absentSince) > now.getTime()) {
    return { ...entitlement, absentSince: now.toISOString() };
  }
  const absentFor = now.getTime() - Date.parse(absentSince);
  return absentFor >= ABSENCE_GRACE_MS ? withoutPremium(entitlement) : entitlement;
}

function withoutPremium(entitlement: Entitlement): Entitlement {
  return { ...entitlement, premium: false, absentSince: null };
}
