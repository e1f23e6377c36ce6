import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usableMode } from '../../bank/access';
import { useAccess, useApp } from '../../context/app';
import { useObserved } from '../../context/useObserved';
import { useStart } from '../../context/useStart';
import { variable } from '../../domain/observable';
import type { FieldId } from '../../domain/question';
import { sessionLength, type Selection } from '../../domain/selection';
import type { Stats } from '../../domain/stat';
import { useStrings } from '../../strings/strings';
import { Button } from '../../ui/Button';
import { SwitchRow } from '../../ui/Row';
import { Body, Footer, Screen } from '../../ui/Screen';
import { AdSlot } from './AdSlot';
import { FieldPicker } from './FieldPicker';
import { HomeSign } from './HomeSign';
import { ModePicker } from './ModePicker';
import { PlanCard } from './PlanCard';
import { ResumeCards } from './ResumeCards';

/** Only the weak mode's length depends on the questions' totals, which launch has yet to read. */
const NO_STATS = variable<Stats>(new Map());

export function HomeScreen(): ReactElement {
  const { records } = useApp();
  const access = useAccess();
  const settings = useObserved(records.settings);
  const start = useStart();
  const t = useStrings();
  // An empty selection is never saved, so it lives only here.
  const [cleared, setCleared] = useState(false);

  const selection: Selection = {
    mode: usableMode(access, settings.lastMode),
    fieldIds: cleared ? [] : settings.lastFieldIds,
    wrongFirst: settings.wrongFirst,
  };

  const stats = useObserved(selection.mode === 'weak' ? records.stats : NO_STATS);

  function selectFields(lastFieldIds: FieldId[]): void {
    setCleared(lastFieldIds.length === 0);
    if (lastFieldIds.length > 0) records.changeSettings({ lastFieldIds });
  }

  function begin(): void {
    records.changeSettings({ lastMode: selection.mode });
    void start.selection(selection, settings.examConditions);
  }

  return (
    <Screen>
      <HomeSign />
      <Body contentContainerStyle={styles.body}>
        {!access.premium && <AdSlot />}
        <ResumeCards />
        <PlanCard />
        <FieldPicker value={selection.fieldIds} onChange={selectFields} />
        <View>
          <ModePicker value={selection.mode} />
          {selection.mode === '90' && (
            <SwitchRow
              testID="exam-conditions"
              label={t.home.examConditions}
              note={t.home.examConditionsNote}
              value={settings.examConditions}
              onChange={(examConditions) => records.changeSettings({ examConditions })}
            />
          )}
          <SwitchRow
            testID="wrong-first"
            label={t.home.wrongFirst}
            value={settings.wrongFirst}
            onChange={(wrongFirst) => records.changeSettings({ wrongFirst })}
            style={styles.lastRow}
          />
        </View>
      </Body>
      <Footer>
        <Button
          testID="start"
          icon={cleared ? undefined : 'next'}
          disabled={cleared}
          label={
            cleared
              ? t.home.pickField
              : t.home.start(sessionLength(access.questions, selection, stats))
          }
          onPress={begin}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: 12, paddingTop: 12, paddingBottom: 0 },
  lastRow: { borderBottomWidth: 0 },
});
