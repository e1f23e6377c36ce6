import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Asked } from '../../../context/routes';
import type { Question } from '../../../domain/question';
import { verdictOn, VERDICTS } from '../../../parts/verdict';
import { useStrings } from '../../../strings/strings';
import { useAfterPaint } from '../../../ui/afterPaint';
import { Focus } from '../../../ui/Focus';
import { Icon } from '../../../ui/Icon';
import { Pop } from '../../../ui/Pop';
import { Body } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { layout } from '../../../ui/theme';
import { Background } from './Background';
import { Gist } from './Gist';

interface Props {
  question: Question;
  asked: Asked;
}

function BelowTheFold({ question, asked }: Props): ReactElement | null {
  const t = useStrings();
  if (!useAfterPaint()) return null;
  return (
    <>
      <Section title={t.explanation.question}>
        <Text variant="reading">{question.stem}</Text>
      </Section>
      <Background question={question} asked={asked} />
    </>
  );
}

/** The explanation straight after an answer: the verdict first, the question again below. */
export function AnswerView({ question, asked }: Props): ReactElement {
  const t = useStrings();
  const verdict = verdictOn(asked.chosen, question.correctIndex);
  const { icon, colour } = VERDICTS[verdict];
  return (
    <Body>
      <View style={layout.stack}>
        <Focus testID="verdict" role="alert" style={[layout.row, { paddingBottom: 4 }]}>
          <Pop>
            <Icon name={icon} colour={colour} size={40} weight={3.6} />
          </Pop>
          <Text variant="figure" colour={colour}>
            {t.explanation[verdict]}
          </Text>
        </Focus>
        <Gist question={question} chosen={asked.chosen} />
      </View>
      <BelowTheFold question={question} asked={asked} />
    </Body>
  );
}
