import type { AppStoreTransaction } from '../../platform/store/appStore';
import type { NativeStore, StorePlatform } from '../../platform/store/nativeStore';
import type { PlayPurchase } from '../../platform/store/playStore';

export type NativeRecord = AppStoreTransaction | PlayPurchase;

/** What the user does at the payment sheet. `leave` never answers. */
type SheetAction = 'pay' | 'cancel' | 'defer' | 'leave';

const PREMIUM = 'premium_lifetime';
export const KEY = '18446744073709551615';

export function transaction(change: Partial<AppStoreTransaction> = {}): AppStoreTransaction {
  return { key: KEY, productIds: [PREMIUM], verified: true, revoked: false, ...change };
}

export function playPurchase(change: Partial<PlayPurchase> = {}): PlayPurchase {
  return { key: KEY, productIds: [PREMIUM], state: 1, acknowledged: false, ...change };
}

/**
 * The QuizStore module and the account behind it. Hand it whole to `createStorePurchases`. Each
 * native function is a `jest.fn`, so a test can replace any one answer.
 */
export function createFakeNativeStore(platform: StorePlatform) {
  const ok = platform === 'ios' ? 'ok' : 0;
  const listeners = new Set<(payload: unknown) => void>();
  const account = {
    records: [] as NativeRecord[],
    price: '¥980' as string | undefined,
    sheet: 'pay' as SheetAction,
    online: true,
  };

  function emit(payload: unknown) {
    listeners.forEach((listener) => listener(payload));
  }

  function hold(...records: NativeRecord[]) {
    account.records = records;
    return { code: ok, records };
  }

  async function appStoreSheet(): Promise<unknown> {
    if (account.sheet === 'leave') return new Promise(() => {});
    if (account.sheet === 'pay') return hold(transaction());
    return { code: account.sheet === 'defer' ? 'pending' : 'cancelled' };
  }

  async function playSheet(): Promise<unknown> {
    const action = account.sheet;
    setTimeout(() => {
      if (action === 'pay') emit(hold(playPurchase()));
      if (action === 'defer') emit(hold(playPurchase({ state: 2 })));
      if (action === 'cancel') emit({ code: 1, records: [] });
    }, 0);
    return { code: ok };
  }

  const native = {
    connect: jest.fn(async (): Promise<unknown> => ({ code: ok })),
    getProduct: jest.fn(async (id: string): Promise<unknown> => {
      return { code: ok, price: id === PREMIUM ? account.price : undefined };
    }),
    getRecords: jest.fn(async (_id: string): Promise<unknown> => {
      return { code: ok, records: account.records };
    }),
    purchase: jest.fn((_id: string) => (platform === 'ios' ? appStoreSheet() : playSheet())),
    finish: jest.fn(async (key: string): Promise<unknown> => {
      account.records = account.records.map((record) =>
        record.key === key && 'acknowledged' in record ? { ...record, acknowledged: true } : record,
      );
      return { code: ok };
    }),
    sync: jest.fn(async (): Promise<unknown> => ({ code: ok })),
    addListener: jest.fn((_event: string, listener: (payload: unknown) => void) => {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    }),
  } satisfies NativeStore;

  return Object.assign(account, {
    platform,
    native,
    connectivity: async () => ({ isInternetReachable: account.online }),
    ok,
    paid: (change: Partial<Pick<NativeRecord, 'key' | 'productIds'>> = {}): NativeRecord =>
      platform === 'ios' ? transaction(change) : playPurchase(change),
    emit,
    /** Makes these the account's records and sends them as an event. */
    deliver: (...records: NativeRecord[]) => emit(hold(...records)),
  });
}
