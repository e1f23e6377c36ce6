import type { PurchaseOutcome } from '../../src/services/purchases';
import type { Dialect } from './dialect';
import { purchaseOutcome } from './outcomes';
import type { Reconciler } from './reconciler';
import type { RecordsReply, StoreClient } from './storeClient';

/** Follows a purchase to its outcome, which can come as a result, as an event or not at all. */
export interface Checkout {
  buy(): Promise<PurchaseOutcome>;
  onEvent(event: RecordsReply): Promise<void>;
  /** Also ends the wait for an open sheet: Play may send no event if the user leaves the app. */
  check(): Promise<void>;
}

interface Sheet {
  stage: 'opening' | 'open';
  end(outcome: PurchaseOutcome | Promise<PurchaseOutcome>): void;
}

export function createCheckout(
  client: StoreClient,
  reconciler: Reconciler,
  endsBy: Dialect['purchaseEndsBy'],
): Checkout {
  let sheet: Sheet | null = null;

  function closeSheet(outcome: PurchaseOutcome | Promise<PurchaseOutcome>): void {
    sheet?.end(outcome);
    sheet = null;
  }

  async function conclude(result: RecordsReply): Promise<PurchaseOutcome> {
    const verdict = await reconciler.receive(result.status === 'ok' ? result.records : []);
    if (result.status === 'already-owned') {
      return purchaseOutcome(await reconciler.check(), 'restore-needed');
    }
    // Whatever the result: StoreKit has reported paid purchases as cancelled.
    void reconciler.check();
    return result.status === 'ok' ? purchaseOutcome(verdict, 'failed') : result.status;
  }

  // The wait begins before the call, since the event can overtake the call's own reply.
  async function openSheet(end: Sheet['end']): Promise<void> {
    const opening: Sheet = { stage: 'opening', end };
    sheet = opening;
    const reply = await client.purchase();
    if (sheet !== opening) return;
    if (reply.status === 'ok') sheet = { stage: 'open', end };
    else closeSheet(conclude(reply));
  }

  return {
    async buy() {
      if (endsBy === 'result') return conclude(await client.purchase());
      return new Promise((resolve) => void openSheet(resolve));
    },
    async onEvent(event) {
      if (sheet !== null) return closeSheet(conclude(event));
      if (event.status !== 'ok' || event.records.length === 0) return;
      if ((await reconciler.receive(event.records)) !== 'owned') await reconciler.check();
    },
    async check() {
      const awaited = sheet;
      const finding = await reconciler.check();
      if (sheet === awaited && sheet?.stage === 'open') {
        closeSheet(purchaseOutcome(finding, 'cancelled'));
      }
    },
  };
}
