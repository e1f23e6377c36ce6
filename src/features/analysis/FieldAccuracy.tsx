import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStack } from '../../context/routes';
import { useStart } from '../../context/useStart';
import { needsReview, type FieldScore } from '../../domain/score';
import { FieldBar } from '../../parts/FieldBar';
import { useStrings } from '../../strings/strings';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Tag } from '../../ui/Tag';
import { themed } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function FieldAccuracy({ scores }: { scores: FieldScore[] }): ReactElement {
  const stack = useStack();
  const start = useStart();
  const styles = useStyles();
  const t = useStrings();
  return (
    <Section title={t.analysis.accuracy}>
      <View>
        {scores.map((score) => {
          const { fieldId, correct, total } = score;
          return (
            <View key={fieldId} style={styles.field}>
              <Row
                testID={`accuracy-${fieldId}`}
                style={styles.bar}
                onPress={() => stack.navigate('Field', { fieldId })}
              >
                <FieldBar
                  score={score}
                  note={total > 0 ? t.explanation.tally(correct, total) : t.explanation.unseen}
                />
              </Row>
              {needsReview(score) && (
                <Touchable
                  testID={`review-${fieldId}`}
                  aria-label={`${t.analysis.recommended}: ${t.fields[fieldId]}`}
                  style={styles.badge}
                  onPress={() => start.fieldReview(fieldId)}
                >
                  <Tag icon="retry" text={t.analysis.recommended} colour="onSignal" tint="signal" />
                </Touchable>
              )}
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = themed((palette) => ({
  field: { paddingBottom: 4, borderBottomWidth: 1, borderColor: palette.rule },
  bar: { paddingBottom: 0, borderBottomWidth: 0 },
  badge: { alignSelf: 'flex-start', marginBottom: -4 },
}));
