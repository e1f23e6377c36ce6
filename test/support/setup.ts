// Without native insets the provider renders no children.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.requireActual('fast-check').configureGlobal({ seed: 20270108 });
