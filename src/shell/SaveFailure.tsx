import type { ReactElement } from 'react';

import { useApp } from '../context/app';
import { useObserved } from '../context/useObserved';
import { isRepairable } from '../records/faults';
import { useStrings } from '../strings/strings';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { RepairButton } from './RepairButton';

/** Stays under every screen for as long as a change is waiting to be saved. */
export function SaveFailure({ relaunch }: { relaunch(): void }): ReactElement | null {
  const { records } = useApp();
  const fault = useObserved(records.saveFault);
  const { common, trouble } = useStrings();
  if (!fault) return null;
  return (
    <Notice
      tone="bad"
      text={
        records.isSaved() ? trouble.faults[fault] : `${trouble.saveFailed} ${trouble.faults[fault]}`
      }
    >
      <Button label={common.retry} onPress={records.flush} />
      {isRepairable(fault) && <RepairButton repair={records.repair} relaunch={relaunch} />}
    </Notice>
  );
}
