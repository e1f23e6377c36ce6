import { useLayoutEffect, useReducer, useState, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createQueue } from '../domain/queue';
import type { Services } from '../services/services';
import { Frame } from './Frame';
import { launch, shutDown, type Launch } from './launch';
import { RunningApp } from './RunningApp';
import { SplashScreen } from './SplashScreen';
import { CrashScreen, LaunchFailureScreen } from './TroubleScreens';

/** A launch must not read the records until the one before it has finished saving. */
const inTurn = createQueue();

function Stage({ services, relaunch }: { services: Services; relaunch(): void }): ReactElement {
  const [state, setState] = useState<Launch>({ status: 'opening' });
  useLayoutEffect(() => {
    const launched = inTurn(() => launch(services));
    void launched.then(setState);
    // Android remounts the app, in the same process, when the system's font size changes.
    return () => void inTurn(() => launched.then(shutDown));
  }, [services]);

  switch (state.status) {
    case 'opening':
      return <SplashScreen />;
    case 'ready':
      return <RunningApp app={state.app} bank={state.bank} relaunch={relaunch} />;
    case 'no-records':
      return (
        <Frame>
          <LaunchFailureScreen
            fault={state.fault}
            database={services.database}
            relaunch={relaunch}
          />
        </Frame>
      );
    case 'no-bank':
      return (
        <Frame>
          <CrashScreen error={state.error} resetErrorBoundary={relaunch} />
        </Frame>
      );
  }
}

export function App({ services }: { services: Services }): ReactElement {
  const [launches, relaunch] = useReducer((count: number) => count + 1, 0);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Stage key={launches} services={services} relaunch={relaunch} />
    </SafeAreaProvider>
  );
}
