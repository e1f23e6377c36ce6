import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useApp } from '../../context/app';
import type { ScreenProps } from '../../context/routes';
import { useObserved } from '../../context/useObserved';
import { clamped } from '../../domain/clamped';
import { DAILY_AMOUNT } from '../../domain/settings';
import { BackSign } from '../../parts/BackSign';
import { useStrings } from '../../strings/strings';
import { Button, IconButton } from '../../ui/Button';
import { Calendar } from '../../ui/Calendar';
import { Panel } from '../../ui/Panel';
import { Body, Footer, Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';

const { min, max, step } = DAILY_AMOUNT;

export function PlanScreen({ navigation }: ScreenProps<'Plan'>): ReactElement {
  const { records, today } = useApp();
  const { dailyAmount, examDate } = useObserved(records.settings);
  const t = useStrings();
  const addToAmount = (count: number): void =>
    records.changeSettings({ dailyAmount: clamped(dailyAmount + count, min, max) });
  return (
    <Screen>
      <BackSign title={t.plan.title} />
      <Body contentContainerStyle={{ gap: 16 }}>
        <Text variant="note" colour="muted">
          {t.plan.about}
        </Text>
        <Section title={t.plan.amount}>
          <Panel style={[layout.row, { padding: 4 }]}>
            <IconButton
              icon="minus"
              label={t.plan.fewer}
              repeatable
              disabled={dailyAmount <= min}
              onPress={() => addToAmount(-step)}
            />
            <Text variant="title" aria-live="polite" style={[layout.fill, layout.centred]}>
              {t.common.questions(dailyAmount)}
            </Text>
            <IconButton
              icon="plus"
              label={t.plan.more}
              repeatable
              disabled={dailyAmount >= max}
              onPress={() => addToAmount(step)}
            />
          </Panel>
        </Section>
        <Section title={t.plan.examDate}>
          <View style={layout.row}>
            <Text variant="title" colour={examDate ? 'accent' : 'muted'} style={layout.fill}>
              {examDate ? t.calendar.full(examDate) : t.plan.noDate}
            </Text>
            <Button
              kind="quiet"
              label={t.plan.clearDate}
              disabled={!examDate}
              onPress={() => records.changeSettings({ examDate: null })}
            />
          </View>
        </Section>
        <Calendar
          value={examDate}
          today={useObserved(today)}
          words={t.calendar}
          onChange={(date) => records.changeSettings({ examDate: date })}
        />
      </Body>
      <Footer>
        <Button label={t.common.done} onPress={navigation.goBack} />
      </Footer>
    </Screen>
  );
}
