import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';

import { useApp } from '../../context/app';
import { useStack } from '../../context/routes';
import { useObserved } from '../../context/useObserved';
import { timeText } from '../../strings/dates';
import { useStrings } from '../../strings/strings';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/Dialog';
import { Notice } from '../../ui/Notice';
import { LabelRow, SwitchRow } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { TimeSheet } from './TimeSheet';

export function StudySection(): ReactElement {
  const { records, reminder } = useApp();
  const { examDate, dailyAmount, reminderOn, reminderTime } = useObserved(records.settings);
  const problem = useObserved(reminder.problem);
  const stack = useStack();
  const t = useStrings();
  const dialogs = useDialogs();
  return (
    <Section title={t.settings.study}>
      <View>
        <LabelRow
          icon="calendar"
          label={t.plan.title}
          note={t.plan.summary(examDate ? t.calendar.short(examDate) : t.plan.noDate, dailyAmount)}
          onPress={() => stack.navigate('Plan')}
        />
        <SwitchRow
          icon="bell"
          label={t.reminder.label}
          note={t.reminder.note}
          value={reminderOn}
          onChange={(on) =>
            on ? reminder.switchOn(t.reminder.text) : records.changeSettings({ reminderOn: false })
          }
        />
        <LabelRow
          icon="timer"
          label={t.reminder.time}
          note={timeText(reminderTime)}
          onPress={() => dialogs.present((close) => <TimeSheet onClose={close} />)}
        />
      </View>
      {problem && (
        <Notice tone="plain" text={t.reminder.problems[problem]}>
          {problem === 'denied' && (
            <Button
              kind="secondary"
              label={t.reminder.openSettings}
              onPress={() => Linking.openSettings()}
            />
          )}
        </Notice>
      )}
    </Section>
  );
}
