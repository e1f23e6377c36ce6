import { useEffect, useState, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '../services/services';
import { Frame } from './Frame';
import { launch, type Launch } from './launch';
import { RunningApp } from './RunningApp';
import { CrashScreen, LaunchFailureScreen, SplashScreen } from './TroubleScreens';

function Stage({ services }: { services: Services }): ReactElement {
  const [state, setState] = useState<Launch>({ status: 'opening' });
  const relaunch = (): void => setState({ status: 'opening' });
  useEffect(() => {
    if (state.status === 'opening') void launch(services).then(setState);
  }, [services, state.status]);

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
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Stage services={services} />
    </SafeAreaProvider>
  );
}
