import { useLayoutEffect, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useObserved } from '../context/useObserved';
import type { Services } from '../services/services';
import { Frame } from './Frame';
import { startLauncher, type Launcher } from './launcher';
import { RunningApp } from './RunningApp';
import { CrashScreen, LaunchFailureScreen } from './TroubleScreens';

function Stage({ services, launcher }: { services: Services; launcher: Launcher }): ReactElement {
  const state = useObserved(launcher.state);
  const { relaunch } = launcher;
  switch (state.status) {
    case 'opening':
      return <RunningApp key={state.serial} relaunch={relaunch} />;
    case 'ready':
      return <RunningApp key={state.serial} launched={state} relaunch={relaunch} />;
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

/** Begins the launch, and returns the root component. */
export function createApp(services: Services): () => ReactElement {
  const launcher = startLauncher(services);
  return function App() {
    useLayoutEffect(() => launcher.onMount(), []);
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Stage services={services} launcher={launcher} />
      </SafeAreaProvider>
    );
  };
}
