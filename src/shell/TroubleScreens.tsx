import type { ComponentProps, ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { isRepairable, type StorageFault } from '../records/faults';
import { repairRecords } from '../records/repair';
import type { DatabaseFiles } from '../services/database';
import { useStrings } from '../strings/strings';
import { Button } from '../ui/Button';
import { Empty } from '../ui/Empty';
import { Body, Screen, Sign } from '../ui/Screen';
import { Text } from '../ui/Text';
import { RepairButton } from './RepairButton';

function Trouble(props: Omit<ComponentProps<typeof Empty>, 'icon'>): ReactElement {
  return (
    <Screen>
      <Sign title={useStrings().appName} />
      <Body>
        <Empty icon="warning" {...props} />
      </Body>
    </Screen>
  );
}

interface LaunchFailureProps {
  fault: StorageFault;
  database: DatabaseFiles;
  relaunch(): void;
}

export function LaunchFailureScreen({
  fault,
  database,
  relaunch,
}: LaunchFailureProps): ReactElement {
  const { common, trouble } = useStrings();
  return (
    <Trouble title={trouble.launchTitle} text={`${trouble.faults[fault]}\n${trouble.untouched}`}>
      <Button label={common.retry} onPress={relaunch} />
      {isRepairable(fault) && (
        <RepairButton repair={() => repairRecords(database)} relaunch={relaunch} />
      )}
    </Trouble>
  );
}

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const { trouble } = useStrings();
  return (
    <Trouble title={trouble.crashTitle} text={trouble.crash}>
      <Button label={trouble.restart} onPress={resetErrorBoundary} />
      <Text variant="note" colour="muted" selectable>
        {String(error)}
      </Text>
    </Trouble>
  );
}
