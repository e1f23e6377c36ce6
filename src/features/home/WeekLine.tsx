import type { ReactElement } from 'react';
import { View } from 'react-native';

import { startOf, type LocalDate } from '../../domain/calendar';
import { useStrings } from '../../strings/strings';
import { Text } from '../../ui/Text';
import { themed } from '../../ui/theme';

/** The last days as stops on a line, lit where the user studied. */
export function WeekLine({
  days,
}: {
  days: { date: LocalDate; studied: boolean }[];
}): ReactElement {
  const styles = useStyles();
  const t = useStrings();
  return (
    <View
      accessible
      role="img"
      aria-label={t.home.week(days.filter((day) => day.studied).length)}
      style={styles.week}
    >
      <View style={styles.line} />
      {days.map(({ date, studied }) => (
        <View key={date} style={styles.day}>
          <Text variant="small" colour="onBandMuted" allowFontScaling={false}>
            {t.calendar.weekdays[startOf(date).getDay()]?.[0]}
          </Text>
          <View style={[styles.stop, studied && styles.lit]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  week: {
    flex: 1,
    maxWidth: 184,
    marginLeft: 'auto',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  line: {
    position: 'absolute',
    left: 7,
    right: 7,
    bottom: 5,
    height: 4,
    backgroundColor: palette.bandLine,
  },
  day: { alignItems: 'center', gap: 6 },
  stop: {
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2.5,
    borderColor: palette.onBandMuted,
    backgroundColor: palette.band,
  },
  lit: { borderColor: palette.signal, backgroundColor: palette.signal },
}));
