import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChoiceIndex } from '../../domain/question';
import type { SessionItem } from '../../domain/session';
import { useStrings } from '../../strings/strings';
import { Focus } from '../../ui/Focus';
import { Body } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { layout, RADIUS, themed } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { FieldLine } from './FieldLine';
import { pageKey } from './run';
import { Stem } from './Stem';

interface Props {
  item: SessionItem;
  /** Given under exam conditions, where a choice stays open to change. Null is a blank. */
  draft?: ChoiceIndex | null;
  onChoose(choice: ChoiceIndex): void;
}

export function QuestionView({ item, draft, onChoose }: Props): ReactElement {
  const { question, order } = item;
  const styles = useStyles();
  const t = useStrings();
  return (
    <Body persistentScrollbar contentContainerStyle={styles.page}>
      <View style={styles.question}>
        <FieldLine fieldId={question.fieldId} />
        <Focus style={layout.stack}>
          {question.form === 'blank' && (
            <Text variant="note" colour="muted">
              {t.quiz.fillBlank}
            </Text>
          )}
          <Stem text={question.stem} />
        </Focus>
      </View>
      <View style={layout.stack}>
        {order.map((choice, shownAt) => (
          <Touchable
            key={choice}
            testID={`choice-${shownAt}`}
            {...(draft !== undefined && { role: 'radio', 'aria-checked': choice === draft })}
            leadsTo={pageKey(item, choice)}
            onPress={() => onChoose(choice)}
            style={[styles.choice, choice === draft && styles.drafted]}
          >
            <Text variant="reading" colour={choice === draft ? 'onAccent' : 'ink'}>
              {question.choices[choice]}
            </Text>
          </Touchable>
        ))}
      </View>
    </Body>
  );
}

const useStyles = themed((palette) => ({
  page: { justifyContent: 'space-between', gap: 16 },
  question: { gap: 12 },
  choice: {
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1.5,
    borderRadius: RADIUS,
    borderColor: palette.outline,
    backgroundColor: palette.sunken,
  },
  drafted: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
