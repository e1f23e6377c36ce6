import { Platform } from 'react-native';

import type { AdService } from '../../src/services/ads';
import type { Owner } from '../../src/services/owner';
import { createAdMob } from './adMob';

export function createDeviceAds(owner: Owner): AdService {
  return createAdMob({
    // Importing the library wakes its native side, which a premium user's app must never do.
    load: () => import('react-native-google-mobile-ads'),
    bannerUnitId: (Platform.OS === 'ios' ? owner.ios : owner.android).bannerUnitId,
  });
}
