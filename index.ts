import { registerRootComponent } from 'expo';

import { createDeviceAds } from './platform/ads/device';
import { services as phone } from './platform/phone/services';
import { createDevicePurchases } from './platform/store/device';
import { createApp } from './src/shell/App';

const App = createApp({
  ...phone,
  purchases: createDevicePurchases(),
  ads: createDeviceAds(phone.owner),
});

registerRootComponent(App);
