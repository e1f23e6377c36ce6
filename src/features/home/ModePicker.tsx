import type { ReactElement } from 'react';

import { useAccess, useApp } from '../../context/app';
import { useStack } from '../../context/routes';
import { PICKER_MODES, type PickerMode } from '../../domain/session';
import { useStrings } from '../../strings/strings';
import { Options, type Option } from '../../ui/Options';
import { Section } from '../../ui/Section';

export function ModePicker({ value }: { value: PickerMode }): ReactElement {
  const { records } = useApp();
  const access = useAccess();
  const stack = useStack();
  const t = useStrings();
  const options = PICKER_MODES.map((mode): Option<PickerMode> => ({
    value: mode,
    testID: `mode-${mode}`,
    label: mode === 'weak' ? t.home.weak : mode,
    note: t.home.modeNotes[mode],
    lock: access.allows(mode) ? undefined : t.common.premium,
  }));
  return (
    <Section title={t.home.mode}>
      <Options
        label={t.home.mode}
        options={options}
        value={value}
        onChange={(lastMode) =>
          access.allows(lastMode) ? records.changeSettings({ lastMode }) : stack.navigate('Premium')
        }
      />
    </Section>
  );
}
