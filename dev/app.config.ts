// Expo compiles this file alone; tsx lets it import other TypeScript.
import 'tsx/cjs';

import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { BRAND_GREEN, IDENTITY } from '../config/identity';

// Expo resolves this one path from the working directory, not from the project.
const favicon = path.join(__dirname, '../assets/favicon.png');

export default {
  ...IDENTITY,
  platforms: ['ios', 'android', 'web'],
  web: { favicon, themeColor: BRAND_GREEN },
} satisfies ExpoConfig;
