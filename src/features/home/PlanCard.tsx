import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccess, useApp } from '../../context/app';
import { useStack } from '../../context/routes';
import { useObserved } from '../../context/useObserved';
import { useStart } from '../../context/useStart';
import { dailyGoal, daysToExam } from '../../domain/dailyGoal';
import { displacedBy, shownItems, unanswered } from '../../domain/session';
import { answeredOn } from '../../domain/studyDays';
import { useStrings } from '../../strings/strings';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { layout, RADIUS, themed } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

function Countdown({ days }: { days: number | null }): ReactElement {
  const t = useStrings();
  return days ? (
    <>
      <Text variant="small" colour="muted">
        {t.plan.toExam}
      </Text>
      <Text variant="heading" colour="accent">
        {t.plan.daysLeft(days)}
      </Text>
    </>
  ) : (
    <>
      <Icon name="calendar" colour="accent" size={20} />
      <Text variant="small" colour="accent">
        {days === 0 ? t.plan.examToday : t.plan.setDate}
      </Text>
    </>
  );
}

export function PlanCard(): ReactElement {
  const app = useApp();
  const today = useObserved(app.today);
  const { dailyAmount, examDate } = useObserved(app.records.settings);
  const answered = answeredOn(useObserved(app.records.studyDays), today);
  const access = useAccess();
  const { met, count } = dailyGoal(dailyAmount, answered, access.questions.length);
  const open = displacedBy('plan', useObserved(app.records.openSessions).values());
  const isUnderWay = open?.mode === 'plan' && unanswered(open, shownItems(open, access)).length > 0;
  const stack = useStack();
  const start = useStart();
  const styles = useStyles();
  const t = useStrings();
  return (
    <View style={styles.ticket}>
      <Touchable
        testID="plan-start"
        style={[layout.row, styles.main]}
        onPress={() =>
          isUnderWay ? stack.navigate('Quiz', { sessionId: open.id }) : start.plan(count)
        }
      >
        <View style={styles.disc}>
          <Icon
            name={met ? 'check' : 'play'}
            filled={!met}
            colour="onAccent"
            size={18}
            weight={3}
          />
        </View>
        <View style={layout.fill}>
          <Text variant="label">{t.modes.plan}</Text>
          <Text variant="note" colour="muted">
            {met ? t.plan.done(count) : t.plan.left(count)}
          </Text>
        </View>
      </Touchable>
      <Touchable
        testID="plan-edit"
        accessibilityHint={t.plan.edit}
        style={styles.stub}
        onPress={() => stack.navigate('Plan')}
      >
        <Countdown days={daysToExam(today, examDate)} />
      </Touchable>
    </View>
  );
}

const useStyles = themed((palette) => ({
  ticket: { flexDirection: 'row', borderRadius: RADIUS, backgroundColor: palette.accentTint },
  main: { flex: 1, gap: 10, padding: 10 },
  disc: { padding: 11, borderRadius: 999, backgroundColor: palette.accent },
  stub: {
    minWidth: 84,
    padding: 8,
    gap: 2,
    alignItems: 'center',
    borderLeftWidth: 2,
    borderColor: palette.ground,
  },
}));
