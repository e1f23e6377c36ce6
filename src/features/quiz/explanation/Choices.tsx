import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Asked } from '../../../context/routes';
import { CHOICE_INDICES, choiceTruth, type Question } from '../../../domain/question';
import { useStrings } from '../../../strings/strings';
import { Section } from '../../../ui/Section';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { layout, RADIUS, themed } from '../../../ui/theme';
import { TruthTag } from './TruthTag';

interface Props {
  question: Question;
  asked?: Asked;
  withReasons: boolean;
}

/** The four choices, in the order in which they were shown. */
export function Choices({ question, asked, withReasons }: Props): ReactElement {
  const styles = useStyles();
  const { explanation } = useStrings();
  return (
    <Section title={withReasons ? explanation.reasons : explanation.choices}>
      {(asked?.order ?? CHOICE_INDICES).map((choice) => {
        const isTrue = choiceTruth(question, choice);
        const isKey = choice === question.correctIndex;
        const isPick = choice === asked?.chosen;
        return (
          <View key={choice} style={[styles.choice, isKey && styles.key]}>
            <View style={styles.part}>
              {(isKey || isPick || isTrue !== null) && (
                <View style={layout.wrap}>
                  {isTrue !== null && <TruthTag isTrue={isTrue} />}
                  {isKey && (
                    <Tag text={explanation.correctAnswer} colour="right" tint="rightTint" />
                  )}
                  {isPick && <Tag text={explanation.yourAnswer} tint="sunken" />}
                </View>
              )}
              <Text variant={isTrue === null ? 'answer' : 'reading'}>
                {question.choices[choice]}
              </Text>
            </View>
            {withReasons && (
              <View style={[styles.part, styles.reason]}>
                <Text variant="reading">{question.choiceReasons[choice]}</Text>
              </View>
            )}
          </View>
        );
      })}
    </Section>
  );
}

const useStyles = themed((palette) => ({
  choice: { overflow: 'hidden', borderWidth: 1.5, borderRadius: RADIUS, borderColor: palette.rule },
  key: { borderColor: palette.right },
  part: { gap: 4, paddingHorizontal: 12, paddingVertical: 10 },
  reason: { backgroundColor: palette.sunken },
}));
