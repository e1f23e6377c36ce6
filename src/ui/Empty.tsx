import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { layout, themed } from './theme';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  children?: ReactNode;
}

export function Empty({ icon, title, text, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.ring}>
        <Icon name={icon} colour="accent" size={36} />
      </View>
      <Text variant="title" level={2} style={layout.centred}>
        {title}
      </Text>
      <Text variant="item" colour="muted" style={layout.centred}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themed((palette) => ({
  empty: { flexGrow: 1, justifyContent: 'center', gap: 14, paddingVertical: 24 },
  ring: {
    alignSelf: 'center',
    padding: 20,
    borderRadius: 999,
    borderWidth: 6,
    borderColor: palette.accent,
  },
}));
