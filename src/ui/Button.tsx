import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Tag } from './Tag';
import { Text } from './Text';
import { layout, RADIUS, themed, type Colour } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLOURS = {
  primary: 'onAccent',
  secondary: 'accent',
  quiet: 'accent',
  danger: 'ground',
} satisfies Record<string, Colour>;

interface Props extends TouchableProps {
  label: string;
  kind?: keyof typeof LABEL_COLOURS;
  icon?: IconName;
}

export function Button({ label, kind = 'primary', icon, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const colour = LABEL_COLOURS[kind];
  return (
    <Touchable
      style={[layout.row, styles.button, styles[kind], icon === 'next' && styles.iconLast, style]}
      {...rest}
    >
      {icon && <Icon name={icon} colour={colour} size={20} />}
      <Text variant="label" colour={colour} style={[layout.shrink, layout.centred]}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  label: string;
  icon: IconName;
  colour?: Colour;
}

export function IconButton({ label, icon, colour, style, ...rest }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.icon, style]} {...rest}>
      <Icon name={icon} colour={colour} size={24} />
    </Touchable>
  );
}

/** A yellow plate on a band, like the exit sign on a platform. */
export function SignButton({
  label,
  icon,
  ...rest
}: Omit<IconButtonProps, 'colour'>): ReactElement {
  return (
    <Touchable style={useStyles().sign} {...rest}>
      <Tag icon={icon} text={label} colour="onSignal" tint="signal" />
    </Touchable>
  );
}

interface ToggleButtonProps extends Omit<TouchableProps, 'onPress'> {
  label: string;
  icon: IconName;
  value: boolean;
  onChange(value: boolean): void;
}

/** A small on-off button for a footer, with its word under its icon. */
export function ToggleButton({
  label,
  icon,
  value,
  onChange,
  ...rest
}: ToggleButtonProps): ReactElement {
  const styles = useStyles();
  const colour = value ? 'onSignal' : 'muted';
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.toggle, value && styles.toggled]}
      {...rest}
    >
      <Icon name={icon} colour={colour} size={20} weight={value ? 3 : 2} />
      <Text variant="small" colour={colour} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themed((palette) => ({
  button: { borderRadius: RADIUS, paddingHorizontal: 14, paddingVertical: 6 },
  primary: { minHeight: 52, backgroundColor: palette.accent },
  danger: { minHeight: 52, backgroundColor: palette.wrong },
  secondary: { borderWidth: 1.5, borderColor: palette.accent },
  quiet: { paddingHorizontal: 8 },
  iconLast: { flexDirection: 'row-reverse' },
  sign: { paddingRight: 12 },
  icon: { alignItems: 'center' },
  toggle: {
    minHeight: 52,
    minWidth: 60,
    paddingHorizontal: 6,
    gap: 2,
    alignItems: 'center',
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: palette.rule,
  },
  toggled: { backgroundColor: palette.signal, borderColor: palette.onSignal },
}));
