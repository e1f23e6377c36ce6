import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApp } from '../../context/app';
import { useStack } from '../../context/routes';
import { useObserved } from '../../context/useObserved';
import { shownStreak } from '../../domain/streak';
import { answeredOn, recentDates, studiedOn } from '../../domain/studyDays';
import { useStrings } from '../../strings/strings';
import { SignButton } from '../../ui/Button';
import { Sign } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { WeekLine } from './WeekLine';

interface FigureProps {
  testID: string;
  label: string;
  value: number;
  unit: string;
}

function Figure({ testID, label, value, unit }: FigureProps): ReactElement {
  return (
    <View accessible testID={testID}>
      <Text variant="small" colour="onBandMuted" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      <Text variant="figure" colour="onBand" maxFontSizeMultiplier={1.2}>
        {value}
        <Text variant="tag" colour="onBandMuted">{` ${unit}`}</Text>
      </Text>
    </View>
  );
}

export function HomeSign(): ReactElement {
  const app = useApp();
  const today = useObserved(app.today);
  const days = useObserved(app.records.studyDays);
  const streak = shownStreak(useObserved(app.records.streak), today, days);
  const stack = useStack();
  const t = useStrings();
  const library = (
    <SignButton
      testID="library"
      icon="search"
      label={t.library.title}
      onPress={() => stack.navigate('Library')}
    />
  );
  return (
    <Sign title={t.appName} right={library}>
      <View style={styles.figures}>
        <Figure testID="streak" label={t.home.streak} value={streak} unit={t.home.days(streak)} />
        <Figure
          testID="answered-today"
          label={t.home.today}
          value={answeredOn(days, today)}
          unit={t.home.answered}
        />
        <WeekLine
          days={recentDates(today, 7).map((date) => ({ date, studied: studiedOn(days, date) }))}
        />
      </View>
    </Sign>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', alignItems: 'center', gap: 16 },
});
