import type { StoreReport } from '../../src/domain/entitlement';
import type { StoreFailure, StoreListener } from '../../src/services/purchases';
import type { StoreRecord } from './dialect';
import { asFailure } from './reply';
import type { StoreClient } from './storeClient';
import { judge, type Verdict } from './verdict';

/** A verdict, or the reason that there is none. */
export type Finding = Exclude<Verdict, 'unknown'> | StoreFailure;

/** Reports what the store's records mean, newest evidence last, and finishes what was saved. */
export interface Reconciler {
  check(): Promise<Finding>;
  /** Takes a purchase result or an event. Only `owned` applies at once; the rest await a check. */
  receive(records: StoreRecord[]): Promise<Verdict>;
}

interface ReconcilerOptions {
  client: StoreClient;
  publish: StoreListener;
  absenceMayBeRefund: () => Promise<boolean>;
}

export function createReconciler({
  client,
  publish,
  absenceMayBeRefund,
}: ReconcilerOptions): Reconciler {
  let turns = 0;
  let newestEvidence = 0;
  let latestFinding: Finding = 'failed';
  let unjudged: StoreRecord[] = [];

  async function settle(report: StoreReport, records: StoreRecord[]): Promise<void> {
    if (!(await publish(report))) return;
    const keys = new Set(records.filter(({ needsFinish }) => needsFinish).map(({ key }) => key));
    // A finish that fails leaves its record as it was, so the next check is the retry.
    keys.forEach((key) => void client.finish(key));
  }

  async function check(): Promise<Finding> {
    const began = ++turns;
    const [reply, mayBeRefund] = await Promise.all([client.getRecords(), absenceMayBeRefund()]);
    if (began < newestEvidence) return latestFinding;

    const answered = reply.status === 'ok';
    const records = answered ? [...unjudged, ...reply.records] : unjudged;
    const verdict = answered || records.length > 0 ? judge(records) : 'unknown';
    const failure = answered ? 'failed' : asFailure(reply.status);
    const finding = verdict === 'unknown' ? failure : verdict;

    unjudged = [];
    latestFinding = finding;
    if (verdict !== 'unknown') newestEvidence = began;
    await settle(verdict === 'absent' ? { verdict, mayBeRefund } : { verdict }, records);
    return finding;
  }

  async function receive(records: StoreRecord[]): Promise<Verdict> {
    newestEvidence = ++turns;
    const verdict = judge(records);
    if (verdict === 'owned') {
      unjudged = [];
      latestFinding = verdict;
      await settle({ verdict }, records);
    } else {
      unjudged = [...unjudged, ...records];
    }
    return verdict;
  }

  return { check, receive };
}
