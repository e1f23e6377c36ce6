import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccess, useApp } from '../../../context/app';
import type { Asked } from '../../../context/routes';
import { useCompose } from '../../../context/useCompose';
import { useObserved } from '../../../context/useObserved';
import type { Question } from '../../../domain/question';
import { CardRow } from '../../../parts/CardRow';
import { Teaser } from '../../../parts/Teaser';
import { useStrings } from '../../../strings/strings';
import { Button } from '../../../ui/Button';
import { Section } from '../../../ui/Section';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { layout } from '../../../ui/theme';
import { Choices } from './Choices';

function Laws({ question: { relatedLaws, sources } }: { question: Question }): ReactElement {
  const { explanation } = useStrings();
  return (
    <Section title={explanation.laws}>
      {relatedLaws.length > 0 ? (
        <Text variant="reading">{relatedLaws.join('\n')}</Text>
      ) : (
        <Text colour="muted">{explanation.noLaws}</Text>
      )}
      <View>
        <Tag text={explanation.sources} />
        <Text variant="reading">{sources.join('\n')}</Text>
      </View>
    </Section>
  );
}

function Colophon({ question: { id, revision, asOf } }: { question: Question }): ReactElement {
  const compose = useCompose();
  const t = useStrings();
  const subject = t.report.subject(id, revision);
  return (
    <View style={layout.spread}>
      <Text variant="note" colour="muted">
        {t.explanation.asOf(t.calendar.month(asOf))}
      </Text>
      <Button
        kind="quiet"
        icon="mail"
        label={t.report.action}
        onPress={() => compose(subject, `${subject}\n\n${t.report.prompt}\n`)}
      />
    </View>
  );
}

/** The long part of an explanation. Each section follows its toggle, and is a teaser while locked. */
export function Background({
  question,
  asked,
}: {
  question: Question;
  asked?: Asked;
}): ReactElement {
  const { premium, cards, lockedCards } = useAccess();
  const { showChoiceReasons, showDetail, showLaws } = useObserved(useApp().records.settings);
  const t = useStrings();
  const isLinked = (card: { questionIds: string[] }): boolean =>
    card.questionIds.includes(question.id);
  return (
    <>
      <Choices question={question} asked={asked} withReasons={premium && showChoiceReasons} />
      {premium && showDetail && (
        <Section title={t.explanation.detail}>
          <Text variant="reading">{question.detail}</Text>
        </Section>
      )}
      {cards.some(isLinked) && (
        <Section title={t.library.cards}>
          {cards.filter(isLinked).map((card) => (
            <CardRow key={card.id} testID="card" card={card} />
          ))}
        </Section>
      )}
      {premium && showLaws && <Laws question={question} />}
      {!premium && (
        <View>
          {showChoiceReasons && <Teaser label={t.explanation.reasons} />}
          {showDetail && <Teaser label={t.explanation.detail} />}
          {showLaws && <Teaser label={t.explanation.laws} />}
          {lockedCards.some(isLinked) && <Teaser label={t.library.cards} />}
        </View>
      )}
      <Colophon question={question} />
    </>
  );
}
