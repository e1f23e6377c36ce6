import type { AdsConsentInfo } from 'react-native-google-mobile-ads';

import { type Observable, variable } from '../../src/domain/observable';
import type { AdService } from '../../src/services/ads';
import type { AdLibrary } from './adLibrary';

export interface AdSdk extends Omit<AdService, 'Banner'> {
  /** The library, while it is initialised and consent allows ads. */
  ready: Observable<AdLibrary | null>;
  /** Says that a banner wants the SDK. A start stops at its next step once none does. */
  claim(): () => void;
  /** Does nothing while the SDK is ready or starting, and never rejects. */
  start(): Promise<void>;
}

export function createAdSdk(load: () => Promise<AdLibrary>): AdSdk {
  const ready = variable<AdLibrary | null>(null);
  let consent: AdsConsentInfo | null = null;
  let claims = 0;
  let starting = false;
  let initialised = false;

  async function startUp(): Promise<void> {
    const library = await load();
    if (claims === 0) return;

    const { AdsConsent, MobileAds, MaxAdContentRating } = library;
    consent = await AdsConsent.gatherConsent().catch(() => AdsConsent.getConsentInfo());
    if (claims === 0 || !consent.canRequestAds) return;

    if (!initialised) {
      await MobileAds().setRequestConfiguration({ maxAdContentRating: MaxAdContentRating.G });
      if (claims === 0) return;
      await MobileAds().initialize();
      initialised = true;
    }
    ready.set(library);
  }

  async function start(): Promise<void> {
    if (claims === 0 || starting || ready.get() !== null) return;
    starting = true;
    try {
      await startUp();
    } catch {
      // The slot stays empty until the next start. An ad is never worth an error message.
    } finally {
      starting = false;
    }
  }

  function needsPrivacyOptions(): boolean {
    return consent?.privacyOptionsRequirementStatus === 'REQUIRED';
  }

  async function showPrivacyOptions(): Promise<void> {
    if (!needsPrivacyOptions()) return;
    const { AdsConsent } = await load();
    consent = await AdsConsent.showPrivacyOptionsForm().catch(() => consent);
    if (consent?.canRequestAds) await start();
    else ready.set(null);
  }

  return {
    ready,
    claim() {
      claims += 1;
      return () => {
        claims -= 1;
      };
    },
    start,
    needsPrivacyOptions,
    showPrivacyOptions,
  };
}
