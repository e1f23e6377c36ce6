import { KEY, playPurchase, transaction } from './fakeNativeStore';
import { createPhone, day, deferred, never, PLATFORMS, PREMIUM, settle, tap } from './phone';

jest.useFakeTimers();

const refunded = transaction({ revoked: true });

describe('on ios', () => {
  test('scenario 15: empty records never remove premium', async () => {
    const phone = createPhone('ios', PREMIUM);
    for (const offset of [0, 3, 30, 180, 366]) {
      phone.now = day(offset);
      await tap((await phone.launch()).restore);
    }

    expect(phone.onDisk).toEqual({ ...PREMIUM, checkedAt: day(366) });
  });

  describe('scenario 16: a verified revocation ends premium', () => {
    test.each([
      ['alone', [refunded]],
      ['after a stale copy of its key', [transaction(), refunded]],
      ['before a stale copy of its key', [refunded, transaction()]],
    ])('found by a check %s', async (_name, records) => {
      const phone = createPhone('ios', PREMIUM);
      phone.store.records = records;
      await phone.launch();

      expect(phone.onDisk).toMatchObject({ premium: false, source: 'store' });
      expect(phone.native.finish.mock.calls).toEqual([[KEY]]);
    });

    test.each([
      ['still lists the purchase', { code: 'ok', records: [transaction()] }],
      ['lists nothing', { code: 'ok', records: [] }],
      ['fails', { code: 'failed' }],
    ])('sent as an event while the check %s', async (_name, reply) => {
      const phone = createPhone('ios');
      await tap((await phone.launch()).buy);
      expect(phone.onDisk.premium).toBe(true);

      phone.native.getRecords.mockResolvedValueOnce(reply);
      phone.store.emit({ code: 'ok', records: [refunded] });
      await settle();
      expect(phone.onDisk.premium).toBe(false);
    });

    test('sent as an event whose own check is overtaken by another', async () => {
      const phone = createPhone('ios', PREMIUM);
      const storefront = await phone.launch();
      phone.native.getRecords.mockImplementationOnce(never);
      phone.store.emit({ code: 'ok', records: [refunded] });
      await settle();
      await tap(storefront.check);

      expect(phone.onDisk.premium).toBe(false);
    });

    test('and the message of success goes with it', async () => {
      const phone = createPhone('ios');
      const storefront = await phone.launch();
      await tap(storefront.buy);
      phone.store.deliver(refunded);
      await settle();

      expect(storefront.state.get().notice).toBeNull();
    });
  });

  describe('scenario 17: one key is revoked and a second is valid', () => {
    const boughtAgain = transaction({ key: '2' });
    const orders = [
      ['refund first', [refunded, boughtAgain]],
      ['refund last', [boughtAgain, refunded]],
    ] as const;

    test.each(orders)('a check grants premium, %s', async (_name, records) => {
      const phone = createPhone('ios');
      phone.store.records = [...records];
      await phone.launch();

      expect(phone.onDisk.premium).toBe(true);
    });

    test.each(orders)('events never interrupt premium, %s', async (_name, records) => {
      const phone = createPhone('ios', PREMIUM);
      phone.store.records = [boughtAgain];
      await phone.launch();
      for (const record of records) {
        phone.store.emit({ code: 'ok', records: [record] });
        await settle();
        expect(phone.onDisk.premium).toBe(true);
      }
    });
  });
});

describe('on android', () => {
  async function launchOnDay(phone: ReturnType<typeof createPhone>, offset: number) {
    phone.now = day(offset);
    await phone.launch();
    return phone.onDisk;
  }

  test('scenario 18: premium ends after three days of absence while online', async () => {
    const phone = createPhone('android', PREMIUM);
    expect(await launchOnDay(phone, 0)).toMatchObject({ premium: true, absentSince: day(0) });
    expect(await launchOnDay(phone, 2)).toMatchObject({ premium: true, absentSince: day(0) });
    expect(await launchOnDay(phone, 3)).toMatchObject({ premium: false, absentSince: null });

    phone.store.records = [playPurchase()];
    expect(await launchOnDay(phone, 4)).toMatchObject({ premium: true, absentSince: null });
  });

  describe('scenario 19: absence that does not count', () => {
    test('ninety days offline', async () => {
      const phone = createPhone('android', PREMIUM);
      phone.store.online = false;
      await launchOnDay(phone, 0);

      expect(await launchOnDay(phone, 90)).toMatchObject({ premium: true, absentSince: null });
    });

    test('a network state that cannot be read', async () => {
      const phone = createPhone('android', PREMIUM);
      phone.store.connectivity = () => Promise.reject(new Error('no answer'));

      expect(await launchOnDay(phone, 0)).toMatchObject({ premium: true, absentSince: null });
    });

    test('the purchase is listed again on day 1', async () => {
      const phone = createPhone('android', PREMIUM);
      await launchOnDay(phone, 0);
      phone.store.records = [playPurchase()];
      expect(await launchOnDay(phone, 1)).toMatchObject({ premium: true, absentSince: null });

      phone.store.records = [];
      expect(await launchOnDay(phone, 3)).toMatchObject({ premium: true, absentSince: day(3) });
    });

    test('the clock moves to before the first absence', async () => {
      const phone = createPhone('android', PREMIUM);
      await launchOnDay(phone, 0);

      expect(await launchOnDay(phone, -10)).toMatchObject({ premium: true, absentSince: day(-10) });
    });
  });
});

describe.each(PLATFORMS)('on %s', (platform) => {
  const staleAnswers = {
    ios: [
      { verdict: 'absent', records: [] },
      { verdict: 'revoked', records: [transaction({ key: '1', revoked: true })] },
    ],
    android: [{ verdict: 'absent', records: [] }],
  };

  describe.each(['buy', 'restore'] as const)('scenario 20: a slow check begun before %s', (act) => {
    test.each(staleAnswers[platform])('is discarded when it ends $verdict', async ({ records }) => {
      const phone = createPhone(platform);
      const slowReply = deferred<unknown>();
      phone.native.getRecords.mockReturnValueOnce(slowReply.promise);
      const storefront = await phone.launch();
      if (act === 'restore') phone.store.records = [phone.store.paid()];
      // With the follow-up check unanswered, only the purchase itself can outdate the slow one.
      else phone.native.getRecords.mockImplementationOnce(never);
      await tap(storefront[act]);

      phone.now = day(1);
      slowReply.resolve({ code: phone.store.ok, records });
      await settle();
      expect(phone.onDisk).toEqual({ ...PREMIUM, checkedAt: day(0) });
      expect(storefront.state.get().checked).toBe(true);
    });
  });
});
