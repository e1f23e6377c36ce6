import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KEYBOARD_SCROLLABLE } from './Screen';
import { Text } from './Text';
import { COLUMN_WIDTH, layout, MARGIN, themed } from './theme';

interface Props {
  title: string;
  /** Android's back button, or Escape. */
  onClose(): void;
  actions?: ReactNode;
  children: ReactNode;
}

/** A dialog at the foot of the screen, in thumb reach. `Alert` would do nothing in a browser. */
export function Sheet({ title, onClose, actions, children }: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: top + 24 }]}>
        <View style={[styles.sheet, { paddingBottom: bottom + MARGIN }]}>
          <ScrollView
            style={styles.scroll}
            contentContainerStyle={styles.content}
            {...KEYBOARD_SCROLLABLE}
          >
            <Text variant="title" level={1}>
              {title}
            </Text>
            {children}
          </ScrollView>
          <View style={layout.stack}>{actions}</View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themed((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: MARGIN,
    gap: 4,
    borderTopWidth: 6,
    borderColor: palette.accent,
    backgroundColor: palette.ground,
  },
  scroll: { flexGrow: 0 },
  content: { gap: 12, paddingVertical: MARGIN },
}));
