import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text, type TextVariant } from './Text';
import { layout, RADIUS, themed } from './theme';
import { Touchable } from './Touchable';

export interface Option<T> {
  value: T;
  label: string;
  note?: string;
  /** What unlocks the option. A locked one leads elsewhere instead of being chosen. */
  lock?: string;
  testID?: string;
}

interface Props<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange(value: NoInfer<T>): void;
  /** Lays the options out as a grid. Without it they share one line. */
  columns?: number;
  variant?: TextVariant;
}

/** A choice of one among a few, all in view. */
export function Options<T extends string | number>({
  label,
  options,
  value,
  onChange,
  columns,
  variant = 'label',
}: Props<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        const colour = chosen ? 'onAccent' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            aria-label={option.lock && [option.label, option.note, option.lock].join(' ')}
            testID={option.testID}
            repeatable={!option.lock}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              columns ? { width: `${99.9 / columns}%`, minWidth: 0 } : styles.even,
              chosen && styles.chosen,
            ]}
          >
            <View style={styles.title}>
              {option.lock && <Icon name="lock" colour={colour} size={12} weight={2.8} />}
              <Text
                variant={variant}
                colour={chosen || option.lock ? colour : 'ink'}
                style={[layout.shrink, layout.centred]}
              >
                {option.label}
              </Text>
            </View>
            {option.note !== undefined && (
              <Text variant="small" colour={colour}>
                {option.note}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themed((palette) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS,
    backgroundColor: palette.sunken,
  },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: 5,
    borderRadius: RADIUS,
  },
  even: { minWidth: '17.5%' },
  chosen: { backgroundColor: palette.accent },
  title: { flexDirection: 'row', alignItems: 'center', gap: 3 },
}));
