import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStack } from '../../context/routes';
import type { SessionItem } from '../../domain/session';
import { useStrings } from '../../strings/strings';
import { Icon } from '../../ui/Icon';
import { RouteLine } from '../../ui/RouteLine';
import { Band } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { MockClock } from './MockClock';
import type { Stopwatch } from './useStopwatch';

interface Props {
  items: SessionItem[];
  item: SessionItem;
  /** Given in a mock, which shows its time. */
  clock?: Stopwatch;
  exit: 'close' | 'home';
  action?: ReactNode;
}

export function QuizBand({ items, item, clock, exit, action }: Props): ReactElement {
  const stack = useStack();
  const t = useStrings();
  const at = items.indexOf(item);
  return (
    <Band>
      <View style={styles.row}>
        <View style={styles.side}>
          <Touchable testID={exit} style={[layout.row, styles.exit]} onPress={stack.goBack}>
            <Icon name={exit} colour="onBand" size={20} />
            <Text variant="tag" colour="onBand" maxFontSizeMultiplier={1.2}>
              {exit === 'home' ? t.tabs.Home : t.quiz.close}
            </Text>
          </Touchable>
        </View>
        <Text
          testID="progress"
          variant="heading"
          colour="onBand"
          level={1}
          maxFontSizeMultiplier={1.3}
          aria-label={t.quiz.progress(at + 1, items.length)}
        >
          {`${at + 1} / ${items.length}`}
        </Text>
        <View style={[styles.side, styles.end]}>{action}</View>
      </View>
      <View style={[layout.row, styles.route]}>
        <RouteLine stops={items.length} at={at} />
        {clock && <MockClock stopwatch={clock} />}
      </View>
    </Band>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, flexDirection: 'row' },
  end: { justifyContent: 'flex-end' },
  exit: { gap: 5, paddingHorizontal: 14 },
  route: { gap: 12, paddingHorizontal: 16, paddingBottom: 10 },
});
