import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

/** What the store app and the browser preview have in common. */
export const IDENTITY = {
  name: 'Environment Exam Quiz',
  slug: 'environment-exam-quiz',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
} satisfies ExpoConfig;

export const JAPANESE_NAME = '環境検定クイズ';

export const BRAND_GREEN = '#0B5D43';
