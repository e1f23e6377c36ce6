import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Focus } from './Focus';
import { LineStripe } from './Roundel';
import { Text } from './Text';
import { layout, MARGIN, themed } from './theme';

export function Screen({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().screen}>{children}</View>;
}

interface SignProps {
  title: string;
  japanese?: boolean;
  left?: ReactNode;
  right?: ReactNode;
  children?: ReactNode;
}

/** The green area under the status bar. */
export function Band({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={[useStyles().band, { paddingTop: useSafeAreaInsets().top }]}>{children}</View>
  );
}

/** A screen's name board. */
export function Sign({ title, japanese, left, right, children }: SignProps): ReactElement {
  const styles = useStyles();
  return (
    <Band>
      <View style={styles.titleRow}>
        {left}
        <Focus style={[styles.title, !left && styles.firstInRow]}>
          <Text
            variant="title"
            colour="onBand"
            level={1}
            japanese={japanese}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        </Focus>
        {right}
      </View>
      {children && <View style={styles.signBody}>{children}</View>}
      <LineStripe />
    </Band>
  );
}

/** The part of a screen that scrolls. */
export function Body({ contentContainerStyle, ...rest }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      style={layout.fill}
      contentContainerStyle={[useStyles().body, contentContainerStyle]}
      {...rest}
    />
  );
}

/** Lets a keyboard scroll an area that holds no control to move the focus to. */
export const KEYBOARD_SCROLLABLE: ScrollViewProps = Platform.OS === 'web' ? { tabIndex: 0 } : {};

/** Holds a screen's main action in thumb reach. The shell keeps it clear of the home bar. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().footer}>{children}</View>;
}

const useStyles = themed((palette) => ({
  screen: { flex: 1, backgroundColor: palette.ground },
  band: { backgroundColor: palette.band },
  titleRow: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: 4 },
  title: { flex: 1, paddingVertical: 6, paddingRight: 8 },
  firstInRow: { paddingLeft: MARGIN - 4 },
  signBody: { paddingHorizontal: MARGIN, paddingBottom: 12 },
  body: { flexGrow: 1, padding: MARGIN, gap: 24 },
  footer: {
    paddingHorizontal: MARGIN,
    paddingVertical: 10,
    gap: 8,
    borderTopWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.ground,
  },
}));
