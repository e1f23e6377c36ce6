import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import type { TabRoutes } from '../context/routes';
import { useStrings } from '../strings/strings';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { themed } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const ICONS = { Home: 'home', Analysis: 'analysis', Settings: 'settings' } as const;

/** Made of the app's own controls, so that a double tap on a button above cannot land on a tab. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const t = useStrings();
  return (
    <View role="tablist" style={styles.bar}>
      {state.routes.map((route, at) => {
        const name = route.name as keyof TabRoutes;
        const selected = at === state.index;
        const colour = selected ? 'accent' : 'muted';
        return (
          <Touchable
            key={route.key}
            testID={`tab-${name.toLowerCase()}`}
            // iOS has no trait for a tab.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            repeatable
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Icon name={ICONS[name]} colour={colour} weight={selected ? 2.6 : 2} />
            <Text variant="small" colour={colour} maxFontSizeMultiplier={1.4}>
              {t.tabs[name]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themed((palette) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: palette.rule },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderTopWidth: 3,
    borderColor: 'transparent',
  },
  selected: { borderColor: palette.accent },
}));
