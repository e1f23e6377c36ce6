import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Focus } from './Focus';
import { KEYBOARD_SCROLLABLE } from './Screen';
import { Text } from './Text';
import { COLUMN_WIDTH, layout, MARGIN, themed } from './theme';

interface LayerProps {
  title: string;
  /** Android's back button, or Escape. */
  onClose(): void;
  children: ReactNode;
}

/** Not a native modal: on iOS one that closes under a share sheet leaves a layer that takes every touch. */
function PhoneLayer({ onClose, children }: LayerProps): ReactElement {
  useEffect(() => {
    Keyboard.dismiss();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);
  return (
    <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

/** In a browser the modal keeps the keyboard's focus inside. */
function BrowserLayer({ title, onClose, children }: LayerProps): ReactElement {
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

const Layer = Platform.OS === 'web' ? BrowserLayer : PhoneLayer;

/** A dialog at the foot of the screen, in thumb reach. Show one through `useDialogs`. */
export function Sheet({
  title,
  onClose,
  actions,
  children,
}: LayerProps & { actions?: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Layer title={title} onClose={onClose}>
      <View style={[styles.scrim, { paddingTop: top + 24 }]}>
        <View style={[styles.sheet, { paddingBottom: bottom + MARGIN }]}>
          <ScrollView
            key={title}
            style={styles.scroll}
            contentContainerStyle={styles.content}
            {...KEYBOARD_SCROLLABLE}
          >
            <Focus>
              <Text variant="title" level={1}>
                {title}
              </Text>
            </Focus>
            {children}
          </ScrollView>
          <View style={layout.stack}>{actions}</View>
        </View>
      </View>
    </Layer>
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
