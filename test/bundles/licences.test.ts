import committed from '../../content/licences.json';
import { shippedLicences } from '../../scripts/licences/shippedLicences';

const shipped = shippedLicences();
const packages = shipped.flatMap(({ holders }) => holders.flatMap((holder) => holder.packages));

test('content/licences.json is current; `npm run licences` rewrites it', () => {
  expect(committed).toEqual(shipped);
});

test('it covers bundled, lazily loaded and purely native packages', () => {
  expect(packages).toEqual(
    expect.arrayContaining(['react', 'valibot', '@iabtcf/core', 'expo-modules-jsi']),
  );
});

test.each(['jest', 'typescript', 'react-native-web'])('it leaves out %s', (name) => {
  expect(packages).not.toContain(name);
});
