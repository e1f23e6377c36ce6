import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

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
    return (
      <ErrorBoundary fallback={null}>
        <AdMobBanner sdk={sdk} unitId={bannerUnitId} />
      </ErrorBoundary>
    );
  }

  return {
    Banner,
    needsPrivacyOptions: sdk.needsPrivacyOptions,
    showPrivacyOptions: sdk.showPrivacyOptions,
  };
}
