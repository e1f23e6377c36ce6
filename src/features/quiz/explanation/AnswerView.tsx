import { use, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ChoiceIndex } from '../../../domain/question';
import type { SessionItem } from '../../../domain/session';
import { verdictOn, VERDICTS } from '../../../parts/verdict';
import { useStrings } from '../../../strings/strings';
import { Focus } from '../../../ui/Focus';
import { Icon } from '../../../ui/Icon';
import { Pop } from '../../../ui/Pop';
import { SeenContext } from '../../../ui/pageContext';
import { Body } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { layout } from '../../../ui/theme';
import { Background } from './Background';
import { Gist } from './Gist';

interface Props {
  item: SessionItem;
  chosen: ChoiceIndex;
}

function BelowTheFold({ item: { question, order }, chosen }: Props): ReactElement | null {
  const t = useStrings();
  if (!use(SeenContext)) return null;
  return (
    <>
      <Section title={t.explanation.question}>
        <Text variant="reading">{question.stem}</Text>
      </Section>
      <Background question={question} asked={{ order, chosen }} />
    </>
  );
}

/** The explanation straight after an answer: the verdict first, the question again below. */
export function AnswerView({ item, chosen }: Props): ReactElement {
  const { question } = item;
  const t = useStrings();
  const verdict = verdictOn(chosen, question.correctIndex);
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
        <Gist question={question} chosen={chosen} />
      </View>
      <BelowTheFold item={item} chosen={chosen} />
    </Body>
  );
}
