import type { StoreNotice } from '../../src/premium/storefront';
import { KEY, playPurchase } from './fakeNativeStore';
import { createPhone, deferred, never, PLATFORMS, settle, tap, TEN_SECONDS } from './phone';

jest.useFakeTimers();

const ERRORS: Record<'ios' | 'android', [string | number, StoreNotice][]> = {
  ios: [
    ['unreachable', 'unreachable'],
    ['unavailable', 'unavailable'],
    ['refused', 'refused'],
    ['failed', 'failed'],
    ['unlisted', 'failed'],
  ],
  android: [
    [-3, 'unreachable'],
    [-2, 'refused'],
    [-1, 'unreachable'],
    [2, 'unreachable'],
    [3, 'refused'],
    [4, 'unavailable'],
    [5, 'failed'],
    [6, 'failed'],
    [8, 'failed'],
    [12, 'unreachable'],
    [99, 'failed'],
  ],
};

describe.each(PLATFORMS)('on %s', (platform) => {
  test('scenario 3: Buy unlocks, then saves, then finishes', async () => {
    const phone = createPhone(platform);
    const storefront = await phone.launch();
    const written = deferred<boolean>();
    phone.write.mockReturnValue(written.promise);

    await tap(storefront.buy);
    expect(phone.native.purchase.mock.calls).toEqual([['premium_lifetime']]);
    expect(phone.entitlement.premium).toBe(true);
    expect(phone.native.finish).not.toHaveBeenCalled();

    written.resolve(true);
    await settle();
    expect(phone.onDisk.premium).toBe(true);
    expect(phone.native.finish).toHaveBeenCalledWith(KEY);
    expect(storefront.state.get()).toMatchObject({ activity: 'idle', notice: 'purchased' });
  });

  test('scenario 4: when the save fails, the next check saves and then finishes', async () => {
    const phone = createPhone(platform);
    const storefront = await phone.launch();
    phone.write.mockResolvedValue(false);

    await tap(storefront.buy);
    expect(phone.entitlement.premium).toBe(true);
    expect(phone.onDisk.premium).toBe(false);
    expect(phone.native.finish).not.toHaveBeenCalled();

    phone.write.mockResolvedValue(true);
    await tap(storefront.check);
    expect(phone.onDisk.premium).toBe(true);
    expect(phone.native.finish.mock.calls).toEqual([[KEY]]);
  });

  test.each([
    ['errors', async () => ({ code: platform === 'ios' ? 'failed' : 6 })],
    ['rejects', () => Promise.reject(new Error('lost'))],
    ['is cut short by the app dying', never],
  ])('scenario 5: a finish that %s is retried by the next check', async (_name, fault) => {
    const phone = createPhone(platform);
    const storefront = await phone.launch();
    await phone.native.finish.withImplementation(fault, () => tap(storefront.buy));
    expect(phone.onDisk.premium).toBe(true);
    expect(storefront.state.get()).toMatchObject({ activity: 'idle', notice: 'purchased' });

    phone.native.finish.mockClear();
    await phone.launch();
    expect(phone.native.finish.mock.calls).toEqual([[KEY]]);
  });

  describe('scenario 6: Buy is cancelled', () => {
    test('nothing changes and nothing is said', async () => {
      const phone = createPhone(platform);
      const storefront = await phone.launch();
      phone.store.sheet = 'cancel';
      await tap(storefront.buy);

      expect(phone.entitlement.premium).toBe(false);
      expect(storefront.state.get()).toMatchObject({ activity: 'idle', notice: null });
    });

    test('the follow-up check finds a purchase that was paid after all', async () => {
      const phone = createPhone(platform);
      const storefront = await phone.launch();
      phone.store.sheet = 'cancel';
      phone.store.records = [phone.store.paid()];
      await tap(storefront.buy);

      expect(phone.onDisk.premium).toBe(true);
    });
  });

  test.each(ERRORS[platform])('scenario 7: code %p from Buy reads as %s', async (code, notice) => {
    const phone = createPhone(platform);
    const storefront = await phone.launch();
    phone.native.purchase.mockResolvedValueOnce({ code, message: 'for diagnosis' });

    await tap(storefront.buy);
    expect(storefront.state.get()).toMatchObject({ activity: 'idle', notice });
    expect(phone.entitlement.premium).toBe(false);
    expect(phone.native.getRecords).toHaveBeenCalledTimes(2);

    await tap(storefront.buy);
    expect(storefront.state.get().notice).toBe('purchased');
  });

  describe('scenario 8: Buy is pending', () => {
    async function awaitApproval() {
      const phone = createPhone(platform);
      const storefront = await phone.launch();
      phone.store.sheet = 'defer';
      await tap(storefront.buy);
      expect(storefront.state.get()).toMatchObject({ activity: 'idle', notice: 'pending' });
      expect(phone.entitlement.premium).toBe(false);
      expect(phone.native.finish).not.toHaveBeenCalled();
      return { phone, storefront };
    }

    test('approval arrives by event', async () => {
      const { phone, storefront } = await awaitApproval();
      phone.store.deliver(phone.store.paid());
      await settle();

      expect(phone.onDisk.premium).toBe(true);
      expect(storefront.state.get().notice).toBe('purchased');
      expect(phone.native.finish.mock.calls).toEqual([[KEY]]);
    });

    test('approval is found at the next launch', async () => {
      const { phone } = await awaitApproval();
      phone.store.records = [phone.store.paid()];
      await phone.launch();

      expect(phone.onDisk.premium).toBe(true);
      expect(phone.native.finish.mock.calls).toEqual([[KEY]]);
    });
  });

  test('scenario 9: a pending purchase is never approved', async () => {
    const phone = createPhone(platform);
    const storefront = await phone.launch();
    phone.store.sheet = 'defer';
    await tap(storefront.buy);
    storefront.dismissNotice();
    phone.store.sheet = 'cancel';
    await tap(storefront.buy);
    expect(phone.native.purchase).toHaveBeenCalledTimes(2);
    expect(storefront.state.get()).toMatchObject({ activity: 'idle', notice: 'pending' });

    phone.store.records = [];
    await tap(storefront.check);
    expect(storefront.state.get().notice).toBe(platform === 'ios' ? 'pending' : null);

    const relaunched = await phone.launch();
    expect(relaunched.state.get().notice).toBeNull();
    expect(phone.entitlement.premium).toBe(false);
  });

  test('scenario 12: a double tap buys once and announces it once', async () => {
    const phone = createPhone(platform);
    const storefront = await phone.launch();
    void storefront.buy();
    void storefront.restore();
    await tap(storefront.buy);
    expect(phone.native.purchase).toHaveBeenCalledTimes(1);
    expect(phone.native.sync).not.toHaveBeenCalled();
    expect(storefront.state.get().notice).toBe('purchased');

    storefront.dismissNotice();
    phone.store.deliver(phone.store.paid());
    await tap(storefront.check);
    expect(storefront.state.get().notice).toBeNull();
  });

  test('Buy does not call the store while offline', async () => {
    const phone = createPhone(platform);
    const storefront = await phone.launch();
    phone.store.online = false;
    phone.native.connect.mockClear();
    await tap(storefront.buy);

    expect(storefront.state.get()).toMatchObject({ activity: 'idle', notice: 'unreachable' });
    expect(phone.native.connect).not.toHaveBeenCalled();
  });

  test('Buy goes ahead when the network state cannot be read', async () => {
    const phone = createPhone(platform);
    phone.store.connectivity = () => Promise.reject(new Error('no answer'));
    await tap((await phone.launch()).buy);

    expect(phone.onDisk.premium).toBe(true);
  });

  test('the payment sheet is never timed out', async () => {
    const phone = createPhone(platform);
    const storefront = await phone.launch();
    phone.store.sheet = 'leave';
    await tap(storefront.buy);
    await jest.advanceTimersByTimeAsync(360 * TEN_SECONDS);

    expect(storefront.state.get()).toMatchObject({ activity: 'buying', notice: null });
  });

  test('an error message goes when the purchase turns up after all', async () => {
    const phone = createPhone(platform);
    const storefront = await phone.launch();
    phone.native.purchase.mockRejectedValueOnce(new Error('lost'));
    await tap(storefront.buy);
    expect(storefront.state.get().notice).toBe('failed');

    phone.store.deliver(phone.store.paid());
    await settle();
    expect(storefront.state.get().notice).toBeNull();
  });
});

describe('on ios', () => {
  test('a purchase that arrives by event is a success though the call then fails', async () => {
    const phone = createPhone('ios');
    const storefront = await phone.launch();
    const result = deferred<unknown>();
    phone.native.purchase.mockReturnValueOnce(result.promise);
    await tap(storefront.buy);
    phone.store.deliver(phone.store.paid());
    result.resolve({ code: 'failed' });
    await settle();

    expect(storefront.state.get()).toMatchObject({ activity: 'idle', notice: 'purchased' });
  });
});

describe('on android', () => {
  async function openSheet() {
    const phone = createPhone('android');
    const storefront = await phone.launch();
    phone.store.sheet = 'leave';
    await tap(storefront.buy);
    return { phone, storefront };
  }

  test('scenario 3: the code 0 that opens the sheet grants nothing', async () => {
    const { phone, storefront } = await openSheet();

    expect(phone.entitlement.premium).toBe(false);
    expect(storefront.state.get()).toMatchObject({ activity: 'buying', notice: null });
  });

  test('scenario 5: an acknowledged purchase is not acknowledged again', async () => {
    const phone = createPhone('android');
    phone.store.records = [playPurchase({ acknowledged: true })];
    await phone.launch();

    expect(phone.onDisk.premium).toBe(true);
    expect(phone.native.finish).not.toHaveBeenCalled();
  });

  test.each(ERRORS.android)('scenario 7: code %p by event reads as %s', async (code, notice) => {
    const { phone, storefront } = await openSheet();
    phone.store.emit({ code, records: [] });
    await settle();
    expect(storefront.state.get()).toMatchObject({ activity: 'idle', notice });
    expect(phone.entitlement.premium).toBe(false);

    phone.store.sheet = 'pay';
    await tap(storefront.buy);
    expect(storefront.state.get().notice).toBe('purchased');
  });

  test.each([
    ['owned', [playPurchase()], 'purchased', true],
    ['pending', [playPurchase({ state: 2 })], 'pending', false],
    ['absent', [], 'restore-needed', false],
  ])('scenario 10: already owned, and the check says %s', async (_name, held, notice, premium) => {
    const phone = createPhone('android');
    const storefront = await phone.launch();
    phone.store.records = held;
    phone.native.purchase.mockResolvedValueOnce({ code: 7 });
    await tap(storefront.buy);

    expect(storefront.state.get()).toMatchObject({ activity: 'idle', notice });
    expect(phone.entitlement.premium).toBe(premium);
  });

  describe('scenario 11: the sheet opens and no event comes', () => {
    test('the foreground check ends the wait, and a late event still grants', async () => {
      const { phone, storefront } = await openSheet();
      await tap(storefront.check);
      expect(storefront.state.get()).toMatchObject({ activity: 'idle', notice: null });

      phone.store.deliver(playPurchase());
      await settle();
      expect(phone.onDisk.premium).toBe(true);
    });

    test('the foreground check finds the purchase', async () => {
      const { phone, storefront } = await openSheet();
      phone.store.records = [playPurchase()];
      await tap(storefront.check);

      expect(storefront.state.get()).toMatchObject({ activity: 'idle', notice: 'purchased' });
    });

    test('a check begun before the sheet opened does not end the wait', async () => {
      const phone = createPhone('android');
      phone.native.getRecords.mockImplementationOnce(never);
      const storefront = await phone.launch();
      phone.store.sheet = 'leave';
      await tap(storefront.buy);
      await jest.advanceTimersByTimeAsync(TEN_SECONDS);

      expect(storefront.state.get()).toMatchObject({ activity: 'buying', checked: true });
    });
  });

  test("an event that overtakes the call's own reply ends the wait", async () => {
    const phone = createPhone('android');
    const storefront = await phone.launch();
    phone.native.purchase.mockImplementationOnce(async () => {
      phone.store.emit({ code: 3, records: [] });
      return { code: 0 };
    });
    await tap(storefront.buy);

    expect(storefront.state.get()).toMatchObject({ activity: 'idle', notice: 'refused' });
  });

  test('a payment still pending at launch shows its notice with no tap', async () => {
    const phone = createPhone('android');
    phone.store.records = [playPurchase({ state: 2 })];

    expect((await phone.launch()).state.get().notice).toBe('pending');
  });
});
