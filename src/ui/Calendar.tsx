import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { localDate, shiftDate, startOf, type LocalDate } from '../domain/calendar';
import { IconButton } from './Button';
import { Text } from './Text';
import { layout, RADIUS, themed } from './theme';
import { Touchable } from './Touchable';

export interface CalendarWords {
  weekdays: readonly string[];
  previousMonth: string;
  nextMonth: string;
  month(date: LocalDate): string;
  full(date: LocalDate): string;
}

interface Props {
  value: LocalDate | null;
  /** Earlier days cannot be picked. */
  today: LocalDate;
  words: CalendarWords;
  onChange(date: LocalDate): void;
}

export function Calendar({ value, today, words, onChange }: Props): ReactElement {
  const styles = useStyles();
  const [month, setMonth] = useState(() =>
    startOfMonth(startOf(value && value > today ? value : today)),
  );
  const first = localDate(month);
  const dates = Array.from({ length: getDaysInMonth(month) }, (_, day) => shiftDate(first, day));
  return (
    <View style={styles.calendar}>
      <View style={layout.row}>
        <IconButton
          icon="back"
          label={words.previousMonth}
          repeatable
          disabled={first <= today}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="heading" aria-live="polite" style={[layout.fill, layout.centred]}>
          {words.month(first)}
        </Text>
        <IconButton
          icon="forward"
          label={words.nextMonth}
          repeatable
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={styles.grid}>
        {words.weekdays.map((name) => (
          <Text
            key={name}
            aria-hidden
            variant="tag"
            colour="muted"
            maxFontSizeMultiplier={1.3}
            style={[styles.cell, layout.centred]}
          >
            {name}
          </Text>
        ))}
        {Array.from({ length: month.getDay() }, (_, day) => (
          <View key={day} style={styles.cell} />
        ))}
        {dates.map((date, day) => (
          <Touchable
            key={date}
            role="radio"
            aria-checked={date === value}
            aria-label={words.full(date)}
            disabled={date < today}
            onPress={() => onChange(date)}
            style={[styles.cell, date === today && styles.today, date === value && styles.chosen]}
          >
            <Text
              variant="label"
              colour={date === value ? 'onAccent' : 'ink'}
              maxFontSizeMultiplier={1.6}
              style={layout.centred}
            >
              {day + 1}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  // It reaches into the page margin, so that seven days are still 44 pt each on a 320 pt screen.
  calendar: { marginHorizontal: -12 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', minWidth: 0, paddingVertical: 4, borderRadius: RADIUS },
  today: { backgroundColor: palette.sunken },
  chosen: { backgroundColor: palette.accent },
}));
