import { type ReactNode, useEffect, useRef, useState, useSyncExternalStore } from 'react';

import { onForeground } from '../../src/shell/foreground';
import type { AdSdk } from './adSdk';

const REQUEST_OPTIONS = { requestNonPersonalizedAdsOnly: true };

interface AdMobBannerProps {
  sdk: AdSdk;
  /** `null` shows Google's test banner. */
  unitId: string | null;
}

export function AdMobBanner({ sdk, unitId }: AdMobBannerProps): ReactNode {
  const library = useSyncExternalStore(sdk.ready.subscribe, sdk.ready.get);
  const [request, setRequest] = useState(0);
  const loadFailed = useRef(false);

  useEffect(() => {
    const release = sdk.claim();
    void sdk.start();
    const stop = onForeground(() => {
      void sdk.start();
      if (loadFailed.current) setRequest((previous) => previous + 1);
      loadFailed.current = false;
    });
    return () => {
      stop();
      release();
    };
  }, [sdk]);

  if (library === null) return null;
  return (
    <library.BannerAd
      key={request}
      unitId={unitId ?? library.TestIds.BANNER}
      size={library.BannerAdSize.BANNER}
      requestOptions={REQUEST_OPTIONS}
      onAdLoaded={() => {
        loadFailed.current = false;
      }}
      onAdFailedToLoad={() => {
        loadFailed.current = true;
      }}
    />
  );
}
