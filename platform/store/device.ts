import { requireOptionalNativeModule } from 'expo';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import type { PurchaseService } from '../../src/services/purchases';
import { NATIVE_MODULE, type NativeStore } from './nativeStore';
import { createStorePurchases } from './storePurchases';

export function createDevicePurchases(): PurchaseService {
  return createStorePurchases({
    native: requireOptionalNativeModule<NativeStore>(NATIVE_MODULE),
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    connectivity: getNetworkStateAsync,
  });
}
