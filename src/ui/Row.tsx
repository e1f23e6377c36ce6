import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { layout, themed, type Colour } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface RowProps extends TouchableProps {
  lead?: ReactNode;
  trail?: ReactNode;
}

/** One line of a list, with a rule beneath it. */
export function Row({
  lead,
  trail = <Icon name="forward" colour="muted" size={20} />,
  children,
  style,
  ...rest
}: RowProps): ReactElement {
  return (
    <Touchable style={[useStyles().row, style]} {...rest}>
      {lead}
      <View style={layout.fill}>{children}</View>
      {trail}
    </Touchable>
  );
}

interface LabelRowProps extends Omit<RowProps, 'children'> {
  label: string;
  note?: string;
  icon?: IconName;
  colour?: Colour;
  japanese?: boolean;
}

export function LabelRow({
  label,
  note,
  icon,
  colour,
  japanese,
  ...rest
}: LabelRowProps): ReactElement {
  return (
    <Row lead={icon && <Icon name={icon} colour={colour ?? 'accent'} />} {...rest}>
      <Text variant="item" colour={colour} japanese={japanese}>
        {label}
      </Text>
      {note !== undefined && (
        <Text variant="note" colour="muted" japanese={japanese}>
          {note}
        </Text>
      )}
    </Row>
  );
}

interface SwitchRowProps extends Omit<LabelRowProps, 'onPress'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, which makes a far larger target than the platform's own. */
export function SwitchRow({ value, onChange, ...rest }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <LabelRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trail={track}
      {...rest}
    />
  );
}

const useStyles = themed((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 9,
    borderBottomWidth: 1,
    borderColor: palette.rule,
  },
  track: { width: 48, padding: 3, borderRadius: 999, backgroundColor: palette.outline },
  on: { alignItems: 'flex-end', backgroundColor: palette.accent },
  thumb: { width: 22, height: 22, borderRadius: 999, backgroundColor: palette.ground },
}));
