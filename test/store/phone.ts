import type { StorePlatform } from '../../platform/store/nativeStore';
import { createStorePurchases } from '../../platform/store/storePurchases';
import { type Entitlement, NO_ENTITLEMENT } from '../../src/domain/entitlement';
import { createStorefront } from '../../src/premium/storefront';
import { createFakeNativeStore } from './fakeNativeStore';

export const PLATFORMS: StorePlatform[] = ['ios', 'android'];
export const TEN_SECONDS = 10_000;

export const PREMIUM: Entitlement = {
  premium: true,
  source: 'store',
  checkedAt: '2027-01-01T00:00:00.000Z',
  absentSince: null,
};

export function day(offset: number): string {
  return new Date(Date.UTC(2027, 0, 10 + offset)).toISOString();
}

/** Lets everything that is not waiting for time to pass run to its end. Needs fake timers. */
export async function settle(): Promise<void> {
  await jest.advanceTimersByTimeAsync(1);
}

export async function tap(action: () => Promise<void>): Promise<void> {
  void action();
  await settle();
}

export function never(): Promise<never> {
  return new Promise(() => {});
}

export function deferred<T>() {
  let resolve!: (value: T) => void;
  const promise = new Promise<T>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

/** A store account, a disk and a clock, which all outlive a launch of the storefront. */
export function createPhone(platform: StorePlatform, saved: Entitlement = NO_ENTITLEMENT) {
  const store = createFakeNativeStore(platform);
  const write = jest.fn(async () => true);
  const device = { onDisk: saved, entitlement: saved, now: day(0) };
  let quit = () => {};

  async function save(next: Entitlement) {
    device.entitlement = next;
    const written = await write();
    if (written) device.onDisk = next;
    return written;
  }

  async function launch() {
    quit();
    device.entitlement = device.onDisk;
    const storefront = createStorefront({
      purchases: createStorePurchases(store),
      entitlement: { get: () => device.entitlement, save },
      now: () => new Date(device.now),
    });
    quit = storefront.start();
    await settle();
    return storefront;
  }

  return Object.assign(device, { store, native: store.native, write, launch });
}
