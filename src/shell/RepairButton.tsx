import type { ReactElement } from 'react';

import { faultOf } from '../records/faults';
import { useStrings } from '../strings/strings';
import { Button } from '../ui/Button';
import { useDialogs } from '../ui/Dialog';

export function RepairButton({
  repair,
  relaunch,
}: {
  repair(): Promise<number>;
  relaunch(): void;
}): ReactElement {
  const dialogs = useDialogs();
  const { common, trouble } = useStrings();

  async function run(): Promise<void> {
    const prompt = {
      title: trouble.repairTitle,
      body: trouble.repairBody,
      confirm: trouble.repair,
      cancel: common.cancel,
    };
    if (!(await dialogs.ask(prompt))) return;
    try {
      const answers = await dialogs.during(trouble.repair, repair);
      await dialogs.ask({
        title: trouble.repairedTitle,
        body: trouble.repaired(answers),
        confirm: common.ok,
      });
      relaunch();
    } catch (error) {
      await dialogs.ask({
        title: trouble.repairFailed,
        body: `${trouble.faults[faultOf(error)]}\n${trouble.untouched}`,
        confirm: common.ok,
      });
    }
  }

  return <Button kind="secondary" label={trouble.repair} onPress={run} />;
}
