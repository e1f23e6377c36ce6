import { KEY, playPurchase, transaction } from './fakeNativeStore';
import { createPhone, day, never, PLATFORMS, PREMIUM, settle, tap, TEN_SECONDS } from './phone';

jest.useFakeTimers();

describe.each(PLATFORMS)('on %s', (platform) => {
  test('scenario 1: a fresh install with no records is free and silent', async () => {
    const phone = createPhone(platform);
    const storefront = await phone.launch();

    expect(phone.onDisk).toEqual({
      premium: false,
      source: 'store',
      checkedAt: day(0),
      absentSince: null,
    });
    expect(storefront.state.get()).toMatchObject({ notice: null, checked: true });
    expect(phone.native.sync).not.toHaveBeenCalled();
    expect(phone.native.getRecords.mock.calls).toEqual([['premium_lifetime']]);
    const [listened = NaN] = phone.native.addListener.mock.invocationCallOrder;
    const [connected = NaN] = phone.native.connect.mock.invocationCallOrder;
    expect(listened).toBeLessThan(connected);
  });

  test('scenario 2: a fresh install finds the purchase with no tap', async () => {
    const phone = createPhone(platform);
    phone.store.records = [phone.store.paid()];
    phone.native.connect.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 3000, { code: phone.store.ok })),
    );
    const storefront = await phone.launch();
    const mayShowAds = () => storefront.state.get().checked && !phone.entitlement.premium;
    const moments = [mayShowAds()];
    storefront.state.subscribe(() => moments.push(mayShowAds()));
    await jest.advanceTimersByTimeAsync(3000);

    expect(phone.onDisk.premium).toBe(true);
    expect(storefront.state.get()).toMatchObject({ notice: null, checked: true });
    expect(moments).not.toContain(true);
    expect(phone.native.finish.mock.calls).toEqual([[KEY]]);
  });

  describe('scenario 13: records that prove nothing', () => {
    const unproven =
      platform === 'ios' ? transaction({ verified: false }) : playPurchase({ state: 0 });
    const foreign = { productIds: ['another_product'] };
    const cases = [
      ['an unproven record', unproven],
      [
        "another product's record",
        platform === 'ios' ? transaction(foreign) : playPurchase(foreign),
      ],
    ] as const;

    test.each(cases)('%s grants nothing by check or event', async (_name, record) => {
      const phone = createPhone(platform);
      phone.store.records = [record];
      await phone.launch();
      phone.store.deliver(record);
      await settle();

      expect(phone.entitlement.premium).toBe(false);
      expect(phone.native.finish).not.toHaveBeenCalled();
    });

    test.each(cases)('%s revokes nothing', async (_name, record) => {
      const phone = createPhone(platform, PREMIUM);
      await phone.launch();
      phone.store.deliver('revoked' in record ? { ...record, revoked: true } : record);
      await settle();

      expect(phone.entitlement.premium).toBe(true);
      expect(phone.native.finish).not.toHaveBeenCalled();
    });

    test.each(cases)('%s is a failure as the result of Buy', async (_name, record) => {
      const phone = createPhone(platform);
      const storefront = await phone.launch();
      const result = { code: phone.store.ok, records: [record] };
      phone.native.purchase.mockResolvedValueOnce(platform === 'ios' ? result : { code: 0 });
      await tap(storefront.buy);
      if (platform === 'android') phone.store.emit(result);
      await settle();

      expect(storefront.state.get()).toMatchObject({ activity: 'idle', notice: 'failed' });
      expect(phone.entitlement.premium).toBe(false);
      expect(phone.native.finish).not.toHaveBeenCalled();
    });
  });

  describe('scenario 14: premium comes from the cache when the check goes wrong', () => {
    const cached = { ...PREMIUM, absentSince: day(-30) };
    const ok = platform === 'ios' ? 'ok' : 0;
    const errorReply = { code: platform === 'ios' ? 'unreachable' : 2, records: [] };
    const faults: [string, 'connect' | 'getRecords', () => Promise<unknown>][] = [
      ['the connection errors', 'connect', async () => errorReply],
      ['the connection rejects', 'connect', () => Promise.reject(new Error('lost'))],
      ['the connection hangs', 'connect', never],
      ['the query errors', 'getRecords', async () => errorReply],
      ['the query rejects', 'getRecords', () => Promise.reject(new Error('lost'))],
      ['the query hangs', 'getRecords', never],
      ['the reply is null', 'getRecords', async () => null],
      ['the reply has no code', 'getRecords', async () => ({ records: [] })],
      ['the reply has no records field', 'getRecords', async () => ({ code: ok })],
      ['a record is malformed', 'getRecords', async () => ({ code: ok, records: [{ key: 7 }] })],
    ];

    test.each(faults)('%s', async (_name, call, fault) => {
      const phone = createPhone(platform, cached);
      phone.store.records = [phone.store.paid()];
      phone.native[call].mockImplementationOnce(fault);
      const storefront = await phone.launch();
      expect(phone.entitlement.premium).toBe(true);
      expect(storefront.state.get().checked).toBe(fault !== never);

      await jest.advanceTimersByTimeAsync(TEN_SECONDS);
      expect(phone.entitlement).toEqual({ ...cached, source: 'cache' });
      expect(storefront.state.get()).toMatchObject({ notice: null, checked: true });

      await tap(storefront.check);
      expect(phone.native.connect.mock.calls.length).toBeGreaterThan(1);
      expect(phone.entitlement).toEqual({ ...PREMIUM, checkedAt: day(0) });
    });

    test('the module is missing', async () => {
      const phone = createPhone(platform, cached);
      Object.assign(phone.store, { native: null });
      const storefront = await phone.launch();
      expect(storefront.state.get()).toMatchObject({ notice: null, checked: true });

      for (const action of [storefront.buy, storefront.restore]) {
        storefront.dismissNotice();
        await tap(action);
        expect(storefront.state.get()).toMatchObject({ activity: 'idle', notice: 'failed' });
      }
      expect(phone.entitlement).toEqual({ ...cached, source: 'cache' });
    });
  });

  test('calls that overlap share one attempt to connect', async () => {
    const phone = createPhone(platform);
    phone.native.connect.mockImplementationOnce(never);
    const storefront = await phone.launch();
    await tap(storefront.loadPrice);
    await tap(storefront.check);

    expect(phone.native.connect).toHaveBeenCalledTimes(1);
  });
});
