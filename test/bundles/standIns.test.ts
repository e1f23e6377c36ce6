import { bundledSources } from '../../scripts/phoneBundles';

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const sources = bundledSources(platform);

  test('holds nothing from dev/ or test/, and nothing meant for a browser', () => {
    const unwanted =
      /^\/(dev|test|bench|scripts|platform\/browser|content\/(checks|syllabus))\b|node_modules\/react-(dom|native-web)\//;
    expect(sources.filter((source) => unwanted.test(source))).toEqual([]);
  });

  test.each([
    '/index.ts',
    '/src/shell/App.tsx',
    '/platform/store/device.ts',
    '/node_modules/react-native-google-mobile-ads/',
  ])('holds %s', (path) => {
    expect(sources.some((source) => source.startsWith(path))).toBe(true);
  });
});
