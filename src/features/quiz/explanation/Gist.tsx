import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApp } from '../../../context/app';
import { useObserved } from '../../../context/useObserved';
import {
  choiceTruth,
  pairStatements,
  type ChoiceIndex,
  type Question,
} from '../../../domain/question';
import { verdictOn, VERDICTS } from '../../../parts/verdict';
import { useStrings } from '../../../strings/strings';
import { Highlight } from '../../../ui/Highlight';
import type { IconName } from '../../../ui/Icon';
import { Panel } from '../../../ui/Panel';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { layout, type Colour } from '../../../ui/theme';
import { TruthTag } from './TruthTag';

interface AnswerProps {
  question: Question;
  choice: ChoiceIndex;
  label: string;
}

/** A green ○ on the false statement, or a red × on a true one, would teach the opposite of the fact. */
function lookOf(
  { form, correctIndex }: Question,
  choice: ChoiceIndex,
): { icon?: IconName; colour: Colour; tint: Colour } {
  if (form !== 'wrong-statement') return VERDICTS[verdictOn(choice, correctIndex)];
  return choice === correctIndex
    ? { icon: 'warning', colour: 'wrong', tint: 'sunken' }
    : { colour: 'muted', tint: 'sunken' };
}

function Answer({ question, choice, label }: AnswerProps): ReactElement {
  const { explanation } = useStrings();
  const { icon, colour, tint } = lookOf(question, choice);
  const isTrue = choiceTruth(question, choice);
  return (
    <Panel tint={tint} style={styles.tight}>
      <Tag
        icon={icon}
        colour={colour}
        text={isTrue === null ? label : explanation.withTruth(label, explanation.truth(isTrue))}
      />
      {/* Bold is for what is worth learning, which a false sentence never is. */}
      <Text variant={choice === question.correctIndex && isTrue !== false ? 'answer' : 'reading'}>
        {question.choices[choice]}
      </Text>
    </Panel>
  );
}

/** What fits on one screen: the user's pick, the correct choice and the Point. */
export function Gist({
  question,
  chosen,
}: {
  question: Question;
  chosen: ChoiceIndex | null;
}): ReactElement {
  const { showPoint } = useObserved(useApp().records.settings);
  const { explanation } = useStrings();
  const correct = chosen === question.correctIndex;
  return (
    <View testID="gist" style={layout.stack}>
      {chosen !== null && !correct && (
        <Answer question={question} choice={chosen} label={explanation.yourAnswer} />
      )}
      <Answer
        question={question}
        choice={question.correctIndex}
        label={correct ? explanation.bothAnswers : explanation.correctAnswer}
      />
      {showPoint && <Highlight label={explanation.point} text={question.point} />}
      {pairStatements(question).map(({ text, isTrue }) => (
        <Panel key={text} style={styles.tight}>
          <TruthTag isTrue={isTrue} />
          <Text variant="reading">{text}</Text>
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ tight: { gap: 2, paddingVertical: 10 } });
