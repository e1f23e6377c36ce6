import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Text } from 'react-native';
import type { AdsConsentInfo } from 'react-native-google-mobile-ads';

import type { AdLibrary } from '../../platform/ads/adLibrary';
import { createAdMob } from '../../platform/ads/adMob';
import type { AdService } from '../../src/services/ads';
import { deferred } from '../store/phone';
import { consent, createFakeAdLibrary, FAKE_BANNER } from './fakeAdLibrary';

const appStateListeners = new Set<(state: AppStateStatus) => void>();
jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => void appStateListeners.delete(listener) };
});

function returnToForeground() {
  return act(async () => appStateListeners.forEach((listener) => listener('active')));
}

async function showHome({ Banner }: AdService) {
  render(
    <>
      <Text>Start</Text>
      <Banner />
    </>,
  );
  await act(async () => {});
}

function banner() {
  return screen.queryByTestId(FAKE_BANNER);
}

test('nothing loads the library until a banner is mounted', async () => {
  const fake = createFakeAdLibrary();
  const ads = createAdMob(fake);
  await ads.showPrivacyOptions();
  await returnToForeground();

  expect(ads.needsPrivacyOptions()).toBe(false);
  expect(fake.load).not.toHaveBeenCalled();
});

test('consent comes first, then the rating, then the SDK, then a non-personalised banner', async () => {
  const fake = createFakeAdLibrary();
  await showHome(createAdMob(fake));

  const steps = [
    fake.AdsConsent.gatherConsent,
    fake.sdk.setRequestConfiguration,
    fake.sdk.initialize,
    fake.BannerAd,
  ].flatMap(({ mock }) => mock.invocationCallOrder.slice(0, 1));
  expect(steps).toHaveLength(4);
  expect(steps).toEqual([...steps].sort((a, b) => a - b));
  expect(fake.sdk.setRequestConfiguration).toHaveBeenCalledWith({ maxAdContentRating: 'G' });
  expect(banner()?.props).toMatchObject({
    unitId: 'test-banner',
    size: 'BANNER',
    requestOptions: { requestNonPersonalizedAdsOnly: true },
  });
});

test("the owner's ad unit replaces the test unit", async () => {
  await showHome(createAdMob({ ...createFakeAdLibrary(), bannerUnitId: 'owners-unit' }));

  expect(banner()).toHaveProp('unitId', 'owners-unit');
});

test('the SDK starts once, however often the banner is mounted', async () => {
  const fake = createFakeAdLibrary();
  const answer = deferred<AdsConsentInfo>();
  fake.AdsConsent.gatherConsent.mockReturnValueOnce(answer.promise);
  const ads = createAdMob(fake);
  await showHome(ads);
  screen.unmount();
  await showHome(ads);
  await act(async () => answer.resolve(consent()));
  screen.unmount();
  await showHome(ads);
  await returnToForeground();

  expect(banner()).not.toBeNull();
  expect(fake.AdsConsent.gatherConsent).toHaveBeenCalledTimes(1);
  expect(fake.sdk.initialize).toHaveBeenCalledTimes(1);
});

describe('premium arriving during the start stops it', () => {
  async function unmountBefore(fake: ReturnType<typeof createFakeAdLibrary>, resume: () => void) {
    await showHome(createAdMob(fake));
    screen.unmount();
    await act(async () => resume());
    await returnToForeground();
  }

  test('while the library loads', async () => {
    const fake = createFakeAdLibrary();
    const step = deferred<AdLibrary>();
    fake.load.mockReturnValueOnce(step.promise);
    await unmountBefore(fake, () => step.resolve(fake));

    expect(fake.AdsConsent.gatherConsent).not.toHaveBeenCalled();
  });

  test('while consent is gathered', async () => {
    const fake = createFakeAdLibrary();
    const step = deferred<AdsConsentInfo>();
    fake.AdsConsent.gatherConsent.mockReturnValueOnce(step.promise);
    await unmountBefore(fake, () => step.resolve(consent()));

    expect(fake.sdk.setRequestConfiguration).not.toHaveBeenCalled();
  });

  test('while the rating is set', async () => {
    const fake = createFakeAdLibrary();
    const step = deferred<void>();
    fake.sdk.setRequestConfiguration.mockReturnValueOnce(step.promise);
    await unmountBefore(fake, step.resolve);

    expect(fake.sdk.initialize).not.toHaveBeenCalled();
  });
});

describe('scenario 24: an ad never gets in the way', () => {
  test('consent disallows ads, so the SDK is not initialised', async () => {
    const fake = createFakeAdLibrary();
    fake.AdsConsent.gatherConsent.mockResolvedValue(consent({ canRequestAds: false }));
    await showHome(createAdMob(fake));

    expect(fake.sdk.initialize).not.toHaveBeenCalled();
    expect(banner()).toBeNull();
  });

  test.each([true, false])('consent throws, and the stored %p decides', async (canRequestAds) => {
    const fake = createFakeAdLibrary();
    fake.AdsConsent.gatherConsent.mockRejectedValue(new Error('offline'));
    fake.AdsConsent.getConsentInfo.mockResolvedValue(consent({ canRequestAds }));
    await showHome(createAdMob(fake));

    expect(fake.sdk.initialize).toHaveBeenCalledTimes(canRequestAds ? 1 : 0);
    expect(banner() !== null).toBe(canRequestAds);
  });

  test.each(['load', 'initialize'])('%s fails, and is retried on foreground', async (step) => {
    const fake = createFakeAdLibrary();
    (step === 'load' ? fake.load : fake.sdk.initialize).mockRejectedValueOnce(new Error('broken'));
    await showHome(createAdMob(fake));
    expect(banner()).toBeNull();
    expect(screen.getByText('Start')).toBeOnTheScreen();

    await returnToForeground();
    expect(banner()).not.toBeNull();
  });

  test('the ad fails to load, and only then is it requested again on foreground', async () => {
    await showHome(createAdMob(createFakeAdLibrary()));
    const first = screen.getByTestId(FAKE_BANNER);
    await returnToForeground();
    expect(banner() === first).toBe(true);

    fireEvent(first, 'adFailedToLoad', new Error('no fill'));
    await returnToForeground();
    expect(screen.getByTestId(FAKE_BANNER) === first).toBe(false);
  });
});

describe('privacy options', () => {
  async function startWhereRequired() {
    const fake = createFakeAdLibrary();
    fake.AdsConsent.gatherConsent.mockResolvedValue(consent({ privacyOptions: true }));
    const ads = createAdMob(fake);
    await showHome(ads);
    return { ads, form: fake.AdsConsent.showPrivacyOptionsForm, sdk: fake.sdk };
  }

  test('are not offered where no law asks for them', async () => {
    const ads = createAdMob(createFakeAdLibrary());
    await showHome(ads);

    expect(ads.needsPrivacyOptions()).toBe(false);
  });

  test('take the banner away and bring it back as consent changes', async () => {
    const { ads, form, sdk } = await startWhereRequired();
    expect(ads.needsPrivacyOptions()).toBe(true);

    form.mockResolvedValueOnce(consent({ canRequestAds: false, privacyOptions: true }));
    await act(ads.showPrivacyOptions);
    expect(banner()).toBeNull();

    form.mockResolvedValueOnce(consent({ privacyOptions: true }));
    await act(ads.showPrivacyOptions);
    expect(banner()).not.toBeNull();
    expect(sdk.initialize).toHaveBeenCalledTimes(1);
  });

  test('leave consent as it was when the form cannot be shown', async () => {
    const { ads, form } = await startWhereRequired();
    form.mockRejectedValueOnce(new Error('offline'));
    await act(ads.showPrivacyOptions);

    expect(banner()).not.toBeNull();
    expect(ads.needsPrivacyOptions()).toBe(true);
  });
});
