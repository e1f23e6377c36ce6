import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  answersShortOfPass,
  ATTEMPTS_TO_JUDGE,
  PASS_MARK,
  passes,
  percentOf,
  type Score,
} from '../../domain/score';
import type { Session } from '../../domain/session';
import { percentText } from '../../parts/FieldBar';
import { stopwatchText } from '../../strings/dates';
import { useStrings } from '../../strings/strings';
import { Meter } from '../../ui/charts/Meter';
import { Panel } from '../../ui/Panel';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';

export function ScoreBoard({ session, score }: { session: Session; score: Score }): ReactElement {
  const t = useStrings();
  const passed = passes(score);
  return (
    <Panel tint={passed ? 'accentTint' : 'sunken'} style={styles.board}>
      <View style={layout.spread}>
        <Tag text={t.modes[session.mode]} />
        <Tag icon="timer" text={`${t.summary.time} ${stopwatchText(session.elapsedMs)}`} />
      </View>
      <View testID="summary" accessible style={layout.spread}>
        <Text variant="display">{`${score.correct} / ${score.total} `}</Text>
        <Text variant="display" colour={passed ? 'accent' : 'muted'}>
          {percentText(score)}
        </Text>
      </View>
      <Meter
        parts={[{ share: (percentOf(score) ?? 0) / 100, colour: 'accent' }]}
        mark={PASS_MARK / 100}
      />
      {score.total >= ATTEMPTS_TO_JUDGE && (
        <Text variant="label">
          {passed ? t.summary.passed : t.summary.short(answersShortOfPass(score))}
        </Text>
      )}
      {session.mode === '90' && (
        <Text variant="note" colour="muted">
          {t.summary.mockNote}
        </Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  board: { padding: 16 },
});
