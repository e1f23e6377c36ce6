import type { ReactElement } from 'react';

import { useApp } from '../../context/app';
import { useObserved } from '../../context/useObserved';
import type { TimeOfDay } from '../../domain/reminder';
import { timeText, twoDigits } from '../../strings/dates';
import { useStrings } from '../../strings/strings';
import { Button } from '../../ui/Button';
import { Options } from '../../ui/Options';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';

const HOURS = Array.from({ length: 24 }, (_, value) => ({ value, label: String(value) }));
const MINUTES = Array.from({ length: 12 }, (_, step) => ({
  value: step * 5,
  label: `:${twoDigits(step * 5)}`,
}));

export function TimeSheet({ onClose }: { onClose(): void }): ReactElement {
  const { records } = useApp();
  const value = useObserved(records.settings).reminderTime;
  const onChange = (reminderTime: TimeOfDay): void => records.changeSettings({ reminderTime });
  const { common, reminder } = useStrings();
  return (
    <Sheet
      title={`${reminder.time} ${timeText(value)}`}
      onClose={onClose}
      actions={<Button testID="confirm" label={common.done} onPress={onClose} />}
    >
      <Section title={reminder.hour}>
        <Options
          label={reminder.hour}
          columns={6}
          options={HOURS}
          value={value.hour}
          onChange={(hour) => onChange({ ...value, hour })}
        />
      </Section>
      <Section title={reminder.minute}>
        <Options
          label={reminder.minute}
          columns={6}
          options={MINUTES}
          value={value.minute}
          onChange={(minute) => onChange({ ...value, minute })}
        />
      </Section>
    </Sheet>
  );
}
