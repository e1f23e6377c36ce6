import * as fc from 'fast-check';
import * as v from 'valibot';

import {
  applyReport,
  type Entitlement,
  EntitlementSchema,
  NO_ENTITLEMENT,
  type StoreReport,
} from '../../src/domain/entitlement';

fc.configureGlobal({ seed: 20270108, numRuns: 500 });

const THREE_DAYS = 72 * 60 * 60 * 1000;
const OWNED: StoreReport = { verdict: 'owned' };
const REVOKED: StoreReport = { verdict: 'revoked' };
const ABSENT_ONLINE: StoreReport = { verdict: 'absent', mayBeRefund: true };
const INCONCLUSIVE: StoreReport[] = [
  { verdict: 'pending' },
  { verdict: 'unknown' },
  { verdict: 'absent', mayBeRefund: false },
];
const EVERY_REPORT = [OWNED, REVOKED, ABSENT_ONLINE, ...INCONCLUSIVE];

const anyTime = fc.date({
  min: new Date('2020-01-01'),
  max: new Date('2040-01-01'),
  noInvalidDate: true,
});

function historyOf(reports: StoreReport[], time = anyTime) {
  return fc.array(fc.tuple(fc.constantFrom(...reports), time), { maxLength: 30 });
}

function replay(start: Entitlement, history: [StoreReport, Date][]): Entitlement {
  return history.reduce((state, [report, now]) => applyReport(state, report, now), start);
}

const anyEntitlement = historyOf(EVERY_REPORT).map((history) => replay(NO_ENTITLEMENT, history));
const justOwned = fc
  .tuple(anyEntitlement, anyTime)
  .map(([entitlement, now]) => applyReport(entitlement, OWNED, now));

test('nothing but an owned report grants premium', () => {
  fc.assert(
    fc.property(historyOf([REVOKED, ABSENT_ONLINE, ...INCONCLUSIVE]), (history) => {
      expect(replay(NO_ENTITLEMENT, history)).toMatchObject({ premium: false, absentSince: null });
    }),
  );
});

test('an owned or a revoked report decides, whatever came before', () => {
  fc.assert(
    fc.property(anyEntitlement, anyTime, (entitlement, now) => {
      const decided = { source: 'store', checkedAt: now.toISOString(), absentSince: null };
      expect(applyReport(entitlement, OWNED, now)).toEqual({ ...decided, premium: true });
      expect(applyReport(entitlement, REVOKED, now)).toEqual({ ...decided, premium: false });
    }),
  );
});

test('no run of failed, pending or offline checks ends premium, whatever the clock does', () => {
  fc.assert(
    fc.property(justOwned, historyOf(INCONCLUSIVE), (entitlement, history) => {
      expect(replay(entitlement, history)).toMatchObject({ premium: true, absentSince: null });
    }),
  );
});

test('absences that span less than three days never end premium, in any order', () => {
  const withinGrace = fc
    .integer({ min: 0, max: THREE_DAYS - 1 })
    .map((offset) => new Date(Date.UTC(2027, 0, 10) + offset));
  fc.assert(
    fc.property(justOwned, historyOf([ABSENT_ONLINE], withinGrace), (entitlement, history) => {
      expect(replay(entitlement, history).premium).toBe(true);
    }),
  );
});

test('two absences three days or more apart end premium, whatever failed in between', () => {
  const extraTime = fc.oneof(fc.constant(0), fc.nat());
  fc.assert(
    fc.property(
      justOwned,
      anyTime,
      historyOf(INCONCLUSIVE),
      extraTime,
      (entitlement, first, between, extra) => {
        const last = new Date(first.getTime() + THREE_DAYS + extra);
        expect(
          replay(entitlement, [[ABSENT_ONLINE, first], ...between, [ABSENT_ONLINE, last]]),
        ).toMatchObject({ premium: false, absentSince: null });
      },
    ),
  );
});

test('an unknown report changes only the source', () => {
  fc.assert(
    fc.property(anyEntitlement, anyTime, (entitlement, now) => {
      expect(applyReport(entitlement, { verdict: 'unknown' }, now)).toEqual({
        ...entitlement,
        source: 'cache',
      });
    }),
  );
});

test('every entitlement that the rule produces can be stored', () => {
  fc.assert(fc.property(anyEntitlement, (entitlement) => v.is(EntitlementSchema, entitlement)));
});
