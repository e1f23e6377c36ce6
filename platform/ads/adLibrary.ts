import type { ComponentType } from 'react';
import type * as GoogleMobileAds from 'react-native-google-mobile-ads';

type Library = typeof GoogleMobileAds;

/** The part of react-native-google-mobile-ads that the app uses. */
export interface AdLibrary {
  AdsConsent: Pick<
    Library['AdsConsent'],
    'gatherConsent' | 'getConsentInfo' | 'showPrivacyOptionsForm'
  >;
  MobileAds(): Pick<ReturnType<Library['MobileAds']>, 'initialize' | 'setRequestConfiguration'>;
  BannerAd: ComponentType<GoogleMobileAds.BannerAdProps>;
  BannerAdSize: Pick<Library['BannerAdSize'], 'BANNER'>;
  MaxAdContentRating: Pick<Library['MaxAdContentRating'], 'G'>;
  TestIds: Pick<Library['TestIds'], 'BANNER'>;
}
