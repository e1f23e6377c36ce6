import { useEffect, useMemo } from 'react';

import { useApp } from '../context/app';
import { useObserved } from '../context/useObserved';
import { derived } from '../domain/observable';
import { studiedOn } from '../domain/studyDays';
import { useStrings } from '../strings/strings';
import { onForeground } from './foreground';

/** Keeps the entitlement and the scheduled reminders up to date, whatever screen is shown. */
export function Upkeep(): null {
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
