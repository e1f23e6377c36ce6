// Expo compiles this file alone; tsx lets it import other TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { BRAND_GREEN, IDENTITY } from '../config/identity';

export default {
  ...IDENTITY,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/favicon.png', themeColor: BRAND_GREEN },
} satisfies ExpoConfig;
