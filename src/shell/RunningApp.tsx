import { useMemo, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { accessTo } from '../bank/access';
import { AccessContext, AppContext } from '../context/app';
import { useObserved } from '../context/useObserved';
import { NO_ENTITLEMENT } from '../domain/entitlement';
import { variable } from '../domain/observable';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { Frame } from './Frame';
import type { Launched } from './launch';
import { Navigation } from './Navigation';
import { SaveFailure } from './SaveFailure';
import { SplashScreen } from './SplashScreen';
import { CrashScreen } from './TroubleScreens';
import { Upkeep } from './Upkeep';

const UNTIL_OPEN = { settings: variable(DEFAULT_SETTINGS), entitlement: variable(NO_ENTITLEMENT) };

interface Props {
  /** Absent while the records open. The navigators are built meanwhile, under the splash screen. */
  launched?: Launched;
  relaunch(): void;
}

export function RunningApp({ launched, relaunch }: Props): ReactElement {
  const { app = null, bank = null, validated } = launched ?? {};
  const records = app?.records ?? UNTIL_OPEN;
  const settings = useObserved(records.settings);
  const { premium } = useObserved(records.entitlement);
  const access = useMemo(() => bank && accessTo(bank, premium), [bank, premium]);
  return (
    <AppContext value={app}>
      <AccessContext value={access}>
        <Frame settings={settings}>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <Navigation />
          </ErrorBoundary>
          {app && <SaveFailure relaunch={relaunch} />}
          {validated && <Upkeep />}
        </Frame>
        {!app && <SplashScreen />}
      </AccessContext>
    </AppContext>
  );
}
