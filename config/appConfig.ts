import type { ExpoConfig } from 'expo/config';

import type { Owner } from '../src/services/owner';
import { BLOCKED_PERMISSIONS } from './blockedPermissions';
import { BRAND_GREEN, IDENTITY, JAPANESE_NAME } from './identity';
import { assertReadyForStores } from './storeReadiness';
import { TEST_APP_IDS } from './testAds';
import type { Variant } from './variant';

const PLACEHOLDER_BUNDLE_ID = 'com.example.environmentexamquiz';
const GOOGLE_AD_NETWORK = 'cstr6suwn9.skadnetwork';
/** The consent SDK asks for this where releases are minified, as they are from Expo SDK 58. */
const KEEP_CONSENT_SDK = '-keep class com.google.android.gms.internal.consent_sdk.** { *; }';

export function appConfig(owner: Owner, variant: Variant): ExpoConfig {
  if (variant === 'production') assertReadyForStores(owner);
  return {
    ...IDENTITY,
    platforms: ['ios', 'android'],
    icon: './assets/icon.png',
    primaryColor: BRAND_GREEN,
    locales: { en: displayName(IDENTITY.name), ja: displayName(JAPANESE_NAME) },
    ios: {
      bundleIdentifier: bundleId(owner.ios.bundleId, variant),
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: bundleId(owner.android.bundleId, variant),
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: BRAND_GREEN,
      },
      // Auto Backup would upload the study records to Google Drive.
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS,
    },
    plugins: plugins(owner),
    extra: owner.easProjectId === null ? {} : { eas: { projectId: owner.easProjectId } },
  };
}

function displayName(name: string): NonNullable<ExpoConfig['locales']>[string] {
  return { ios: { CFBundleDisplayName: name }, android: { app_name: name } };
}

/** The preview is a separate app, so that the real one never inherits its pretend purchase. */
function bundleId(ownersId: string | null, variant: Variant): string {
  const id = ownersId ?? PLACEHOLDER_BUNDLE_ID;
  return variant === 'preview' ? `${id}.preview` : id;
}

function plugins(owner: Owner): ExpoConfig['plugins'] {
  return [
    // Plugins edit the native files in reverse order, so these two have the last word.
    './config/plugins/withoutPush.ts',
    './config/plugins/withSingleTop.ts',
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true }, android: { extraProguardRules: KEEP_CONSENT_SDK } },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_GREEN }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_GREEN },
    ],
    [
      'react-native-google-mobile-ads',
      {
        iosAppId: owner.ios.adMobAppId ?? TEST_APP_IDS.ios,
        androidAppId: owner.android.adMobAppId ?? TEST_APP_IDS.android,
        // Otherwise measurement starts at launch, before consent and for premium users too.
        delayAppMeasurementInit: true,
        skAdNetworkItems: [GOOGLE_AD_NETWORK],
      },
    ],
  ];
}
