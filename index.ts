import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDeviceAds } from './platform/ads/device';
import { services as phone } from './platform/phone/services';
import { createDevicePurchases } from './platform/store/device';
import type { Services } from './src/services/services';
import { App } from './src/shell/App';

const services: Services = {
  ...phone,
  purchases: createDevicePurchases(),
  ads: createDeviceAds(phone.owner),
};

registerRootComponent(() => createElement(App, { services }));
