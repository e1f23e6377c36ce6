import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { layout, themed } from './theme';

interface Props {
  title: string;
  aside?: ReactNode;
  children: ReactNode;
}

export function Section({ title, aside, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <View style={styles.tick} />
        <Text variant="label" level={2} style={layout.fill}>
          {title}
        </Text>
        {aside}
      </View>
      {children}
    </View>
  );
}

const useStyles = themed((palette) => ({
  tick: { width: 4, height: 16, backgroundColor: palette.accent },
}));
