import { createPhone, never, PLATFORMS, tap, TEN_SECONDS } from './phone';

jest.useFakeTimers();

describe.each(PLATFORMS)('on %s, scenario 22: the price', (platform) => {
  test("is the store's string, unchanged", async () => {
    const phone = createPhone(platform);
    phone.store.price = '6,99\u00a0€';
    const storefront = await phone.launch();
    await tap(storefront.loadPrice);

    expect(storefront.state.get().product).toEqual({ status: 'on-sale', price: '6,99\u00a0€' });
  });

  test.each([undefined, null, ''])('is missing (%p), and Restore still works', async (price) => {
    const phone = createPhone(platform);
    const storefront = await phone.launch();
    phone.native.getProduct.mockResolvedValueOnce({ code: phone.store.ok, price });
    await tap(storefront.loadPrice);
    expect(storefront.state.get().product).toEqual({ status: 'unavailable' });

    phone.store.records = [phone.store.paid()];
    await tap(storefront.restore);
    expect(storefront.state.get().notice).toBe('restored');
  });

  test('times out, and loads on retry', async () => {
    const phone = createPhone(platform);
    const storefront = await phone.launch();
    phone.native.getProduct.mockImplementationOnce(never);
    await tap(storefront.loadPrice);
    await tap(storefront.loadPrice);
    expect(storefront.state.get().product).toEqual({ status: 'loading' });

    await jest.advanceTimersByTimeAsync(TEN_SECONDS);
    expect(storefront.state.get().product).toEqual({ status: 'unreachable' });

    await tap(storefront.loadPrice);
    expect(storefront.state.get().product).toEqual({ status: 'on-sale', price: '¥980' });
  });

  test('stays in view while it is loaded again', async () => {
    const phone = createPhone(platform);
    const storefront = await phone.launch();
    await tap(storefront.loadPrice);
    phone.native.getProduct.mockImplementationOnce(never);
    await tap(storefront.loadPrice);

    expect(storefront.state.get().product).toEqual({ status: 'on-sale', price: '¥980' });
  });
});
