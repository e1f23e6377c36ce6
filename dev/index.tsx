import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { createApp } from '../src/shell/App';
import { testAds } from './testAds';
import { createTestStore } from './testStore';
import { TestStoreBar } from './TestStoreBar';

// Each host's packages work only there, so the other's must not even be imported.
/* eslint-disable @typescript-eslint/no-require-imports */
const host: typeof import('./phoneHost') =
  Platform.OS === 'web' ? require('./browserHost') : require('./phoneHost');
/* eslint-enable @typescript-eslint/no-require-imports */

const store = createTestStore(host.notepad);
const App = createApp({ ...host.services, purchases: store, ads: testAds });

function DevApp(): ReactElement {
  return (
    <View style={{ flex: 1 }}>
      <TestStoreBar store={store} />
      <App />
    </View>
  );
}

host.show(DevApp);
