const preset = require('jest-expo/jest-preset');
const { availableParallelism } = require('node:os');

// Local days matter to the rules, and in Japan they differ from UTC days for nine hours.
process.env.TZ = 'Asia/Tokyo';

const [ignored, ...alsoIgnored] = preset.transformIgnorePatterns;
const esmPackages = 'tinybase|d3-|@lucide|fast-check|pure-rand';

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 120_000,
  // Jest's default would use only one of two cores.
  maxWorkers: Math.min(4, availableParallelism()),
  setupFiles: ['<rootDir>/test/support/setup.ts'],
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [ignored.replace('(?!(', `(?!(${esmPackages}|`), ...alsoIgnored],
};
