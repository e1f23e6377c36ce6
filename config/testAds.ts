/** Google's public test account, whose ads earn nothing. */
export const TEST_PUBLISHER = 'ca-app-pub-3940256099942544';

/** The ad SDK crashes at launch without an app id, even in a build that never shows an ad. */
export const TEST_APP_IDS = {
  ios: `${TEST_PUBLISHER}~1458002511`,
  android: `${TEST_PUBLISHER}~3347511713`,
};
