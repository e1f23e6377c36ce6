import { useEffect, useMemo, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { accessTo } from '../bank/access';
import type { Bank } from '../bank/bank';
import { AccessContext, AppContext, useApp, type AppParts } from '../context/app';
import { useObserved } from '../context/useObserved';
import { derived } from '../domain/observable';
import { studiedOn } from '../domain/studyDays';
import { useStrings } from '../strings/strings';
import { onForeground } from './foreground';
import { Frame } from './Frame';
import { Navigation } from './Navigation';
import { SaveFailure } from './SaveFailure';
import { CrashScreen } from './TroubleScreens';

/** Keeps the entitlement and the scheduled reminders up to date, whatever screen is shown. */
function Upkeep(): null {
  const { records, reminder, storefront, today } = useApp();
  const { reminderOn, reminderTime } = useObserved(records.settings);
  const date = useObserved(today);
  const studiedToday = useObserved(
    useMemo(() => derived(records.studyDays, (days) => studiedOn(days, date)), [records, date]),
  );
  const { text } = useStrings().reminder;

  useEffect(() => storefront.start(), [storefront]);
  useEffect(() => onForeground(storefront.check), [storefront]);
  useEffect(() => {
    const sync = (): void => void reminder.sync(text);
    sync();
    return onForeground(sync);
  }, [reminder, text, reminderOn, reminderTime.hour, reminderTime.minute, studiedToday]);
  return null;
}

export function RunningApp({
  app,
  bank,
  relaunch,
}: {
  app: AppParts;
  bank: Bank;
  relaunch(): void;
}): ReactElement {
  const settings = useObserved(app.records.settings);
  const { premium } = useObserved(app.records.entitlement);
  const access = useMemo(() => accessTo(bank, premium), [bank, premium]);
  return (
    <AppContext value={app}>
      <AccessContext value={access}>
        <Frame settings={settings}>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <Navigation />
          </ErrorBoundary>
          <SaveFailure relaunch={relaunch} />
          <Upkeep />
        </Frame>
      </AccessContext>
    </AppContext>
  );
}
