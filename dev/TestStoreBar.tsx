import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { BEHAVIOURS, type TestStore } from './testStore';

/** A strip above the app, clear of its buttons, that chooses how the test store behaves. */
export function TestStoreBar({ store }: { store: TestStore }): ReactElement {
  const { behaviour } = useSyncExternalStore(store.state.subscribe, store.state.get);
  const [open, setOpen] = useState(false);
  return (
    <View role="complementary" aria-label="Test store" style={styles.bar}>
      <Pressable
        testID="test-store"
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      >
        <Text style={styles.text}>{`TEST STORE: ${behaviour}`}</Text>
      </Pressable>
      {open && (
        <View style={styles.choices}>
          {BEHAVIOURS.map((choice) => (
            <Pressable
              key={choice}
              testID={`test-store-${choice}`}
              role="button"
              style={styles.choice}
              onPress={() => {
                store.choose(choice);
                setOpen(false);
              }}
            >
              <Text style={styles.text}>{choice}</Text>
            </Pressable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: initialWindowMetrics?.insets.top, backgroundColor: '#222222' },
  text: { color: '#FFD43B', fontSize: 11, lineHeight: 24, textAlign: 'center' },
  choices: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: { width: '33.3%', paddingVertical: 12 },
});
