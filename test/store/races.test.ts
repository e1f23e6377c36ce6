import { createStorePurchases } from '../../platform/store/storePurchases';
import { createFakeNativeStore, transaction } from './fakeNativeStore';
import { createPhone, deferred, never, PLATFORMS, PREMIUM, settle, tap } from './phone';

jest.useFakeTimers();

describe.each(PLATFORMS)('on %s', (platform) => {
  test('a later check that fails does not outdate a slow one that finds the purchase', async () => {
    const phone = createPhone(platform);
    const slowReply = deferred<unknown>();
    phone.native.getRecords
      .mockReturnValueOnce(slowReply.promise)
      .mockRejectedValueOnce(new Error('lost'));
    await tap((await phone.launch()).check);
    slowReply.resolve({ code: phone.store.ok, records: [phone.store.paid()] });
    await settle();

    expect(phone.onDisk.premium).toBe(true);
  });

  test('nothing is finished once nobody is listening to save it', async () => {
    const store = createFakeNativeStore(platform);
    const purchases = createStorePurchases(store);
    const listener = jest.fn(async () => true);
    purchases.subscribe(listener)();
    store.deliver(store.paid());
    await tap(purchases.checkEntitlement);

    expect(listener).not.toHaveBeenCalled();
    expect(store.native.finish).not.toHaveBeenCalled();
  });
});

describe('on ios', () => {
  test('an old refund that was never judged does not undo a new purchase', async () => {
    const phone = createPhone('ios');
    const storefront = await phone.launch();
    phone.native.getRecords.mockImplementationOnce(never).mockResolvedValue({ code: 'failed' });
    phone.store.deliver(transaction({ key: '1', revoked: true }));
    await settle();
    await tap(storefront.buy);

    expect(phone.onDisk.premium).toBe(true);
  });

  test('Restore succeeds when an event answers before its own check', async () => {
    const phone = createPhone('ios', PREMIUM);
    const storefront = await phone.launch();
    phone.native.getRecords.mockImplementationOnce(async () => {
      phone.store.deliver(transaction());
      return { code: 'ok', records: [] };
    });
    await tap(storefront.restore);

    expect(storefront.state.get().notice).toBe('restored');
  });
});

test('on android, a check while the sheet is still opening does not end the wait', async () => {
  const phone = createPhone('android');
  const storefront = await phone.launch();
  phone.native.purchase.mockImplementationOnce(never);
  await tap(storefront.buy);
  await tap(storefront.check);

  expect(storefront.state.get().activity).toBe('buying');
});
