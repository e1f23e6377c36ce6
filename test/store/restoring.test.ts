import { playPurchase } from './fakeNativeStore';
import { createPhone, never, PLATFORMS, PREMIUM, tap, TEN_SECONDS } from './phone';

jest.useFakeTimers();

describe.each(PLATFORMS)('on %s, scenario 21: Restore', (platform) => {
  test('finds the purchase', async () => {
    const phone = createPhone(platform);
    const storefront = await phone.launch();
    phone.native.sync.mockImplementationOnce(async () => {
      phone.store.records = [phone.store.paid()];
      return { code: phone.store.ok };
    });
    await tap(storefront.restore);

    expect(storefront.state.get()).toMatchObject({ activity: 'idle', notice: 'restored' });
    expect(phone.onDisk.premium).toBe(true);
  });

  test.each([false, true])('finds nothing and leaves premium %p', async (premium) => {
    const phone = createPhone(platform, { ...PREMIUM, premium });
    const storefront = await phone.launch();
    await tap(storefront.restore);

    expect(storefront.state.get().notice).toBe('nothing-to-restore');
    expect(phone.onDisk.premium).toBe(premium);
  });

  test('is cancelled in silence', async () => {
    const phone = createPhone(platform);
    const storefront = await phone.launch();
    phone.native.sync.mockResolvedValueOnce({ code: platform === 'ios' ? 'cancelled' : 1 });
    await tap(storefront.restore);

    expect(storefront.state.get()).toMatchObject({ activity: 'idle', notice: null });
  });

  test('does not call the store while offline', async () => {
    const phone = createPhone(platform);
    const storefront = await phone.launch();
    phone.store.online = false;
    phone.native.connect.mockClear();
    await tap(storefront.restore);

    expect(storefront.state.get().notice).toBe('unreachable');
    expect(phone.native.connect).not.toHaveBeenCalled();
  });

  test('does not claim that there is nothing to restore when the check times out', async () => {
    const phone = createPhone(platform);
    const storefront = await phone.launch();
    phone.native.getRecords.mockImplementationOnce(never);
    await tap(storefront.restore);
    await jest.advanceTimersByTimeAsync(TEN_SECONDS);

    expect(storefront.state.get()).toMatchObject({ activity: 'idle', notice: 'unreachable' });
  });

  test('waits for as long as the sign-in takes', async () => {
    const phone = createPhone(platform);
    const storefront = await phone.launch();
    phone.native.sync.mockImplementationOnce(never);
    await tap(storefront.restore);
    await jest.advanceTimersByTimeAsync(360 * TEN_SECONDS);

    expect(storefront.state.get().activity).toBe('restoring');
  });
});

test('on android, Restore reports a payment that is still pending', async () => {
  const phone = createPhone('android');
  const storefront = await phone.launch();
  phone.store.records = [playPurchase({ state: 2 })];
  await tap(storefront.restore);

  expect(storefront.state.get().notice).toBe('pending');
});
