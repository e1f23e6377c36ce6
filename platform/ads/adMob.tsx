import type { ReactNode } from 'react';

import type { AdService } from '../../src/services/ads';
import type { AdLibrary } from './adLibrary';
import { AdMobBanner } from './AdMobBanner';
import { createAdSdk } from './adSdk';

interface AdMobOptions {
  load: () => Promise<AdLibrary>;
  bannerUnitId: string | null;
}

export function createAdMob({ load, bannerUnitId }: AdMobOptions): AdService {
  const sdk = createAdSdk(load);

  function Banner(): ReactNode {
    return <AdMobBanner sdk={sdk} unitId={bannerUnitId} />;
  }

  return {
    Banner,
    needsPrivacyOptions: sdk.needsPrivacyOptions,
    showPrivacyOptions: sdk.showPrivacyOptions,
  };
}
