import type { StoreReport } from '../../src/domain/entitlement';
import type { PurchaseService, StoreListener } from '../../src/services/purchases';
import { appStore } from './appStore';
import { createCheckout } from './checkout';
import { type Connectivity, readReach } from './connectivity';
import type { NativeStore, StorePlatform } from './nativeStore';
import { restoreOutcome } from './outcomes';
import { playStore } from './playStore';
import { createReconciler } from './reconciler';
import { asFailure } from './reply';
import { createStoreClient } from './storeClient';

interface StoreOptions {
  /** `null` where the app was built without the module. */
  native: NativeStore | null;
  platform: StorePlatform;
  connectivity: Connectivity;
}

export function createStorePurchases({
  native,
  platform,
  connectivity,
}: StoreOptions): PurchaseService {
  const dialect = platform === 'ios' ? appStore : playStore;
  const client = createStoreClient(native, dialect);
  const reconciler = createReconciler({ client, publish, absenceMayBeRefund });
  const checkout = createCheckout(client, reconciler, dialect.purchaseEndsBy);
  const listeners = new Set<StoreListener>();
  let stopEvents: (() => void) | undefined;

  async function publish(report: StoreReport): Promise<boolean> {
    const saves = [...listeners].map((listener) => listener(report).catch(() => false));
    return saves.length > 0 && (await Promise.all(saves)).every(Boolean);
  }

  async function absenceMayBeRefund(): Promise<boolean> {
    return platform === 'android' && (await readReach(connectivity)) === 'online';
  }

  async function isOffline(): Promise<boolean> {
    return (await readReach(connectivity)) === 'offline';
  }

  return {
    async getProduct() {
      const reply = await client.getProduct();
      if (reply.status !== 'ok') return { status: asFailure(reply.status) };
      return reply.price ? { status: 'on-sale', price: reply.price } : { status: 'unavailable' };
    },
    async purchase() {
      return (await isOffline()) ? 'unreachable' : checkout.buy();
    },
    async restore() {
      if (await isOffline()) return 'unreachable';
      const { status } = await client.sync();
      const finding = await reconciler.check();
      if (status === 'ok') return restoreOutcome(finding);
      return status === 'cancelled' ? status : asFailure(status);
    },
    checkEntitlement: checkout.check,
    subscribe(listener) {
      if (listeners.size === 0) stopEvents = client.listen((event) => void checkout.onEvent(event));
      listeners.add(listener);
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) stopEvents?.();
      };
    },
  };
}
