import { View } from 'react-native';
import type {
  AdsConsentInfo,
  BannerAdProps,
  BannerAdSize,
  MaxAdContentRating,
} from 'react-native-google-mobile-ads';

import type { AdLibrary } from '../../platform/ads/adLibrary';

export const FAKE_BANNER = 'admob-banner';

export function consent({ canRequestAds = true, privacyOptions = false } = {}) {
  return {
    status: canRequestAds ? 'OBTAINED' : 'REQUIRED',
    canRequestAds,
    privacyOptionsRequirementStatus: privacyOptions ? 'REQUIRED' : 'NOT_REQUIRED',
    isConsentFormAvailable: privacyOptions,
  } as AdsConsentInfo;
}

/**
 * The ad library and its loader. Hand it whole to `createAdMob`. The enums are spelt out because
 * the real library throws on import without its native side.
 */
export function createFakeAdLibrary() {
  const sdk = {
    setRequestConfiguration: jest.fn(async () => {}),
    initialize: jest.fn(async () => []),
  };
  const library = {
    AdsConsent: {
      gatherConsent: jest.fn(async () => consent()),
      getConsentInfo: jest.fn(async () => consent()),
      showPrivacyOptionsForm: jest.fn(async () => consent()),
    },
    MobileAds: () => sdk,
    BannerAd: jest.fn((props: BannerAdProps) => <View testID={FAKE_BANNER} {...props} />),
    BannerAdSize: { BANNER: 'BANNER' as BannerAdSize.BANNER },
    MaxAdContentRating: { G: 'G' as MaxAdContentRating.G },
    TestIds: { BANNER: 'test-banner' },
  } satisfies AdLibrary;

  return {
    ...library,
    sdk,
    load: jest.fn(async (): Promise<AdLibrary> => library),
    bannerUnitId: null,
  };
}
