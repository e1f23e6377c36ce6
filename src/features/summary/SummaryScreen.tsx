import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAccess } from '../../context/app';
import type { ScreenProps } from '../../context/routes';
import { useStart } from '../../context/useStart';
import { sessionScores, totalOf } from '../../domain/score';
import { mistakes, shownItems } from '../../domain/session';
import { FieldBar } from '../../parts/FieldBar';
import { QuestionRow } from '../../parts/QuestionRow';
import { verdictOn } from '../../parts/verdict';
import { useStrings } from '../../strings/strings';
import { Button } from '../../ui/Button';
import { Body, Footer, Screen, Sign } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { layout } from '../../ui/theme';
import { ScoreBoard } from './ScoreBoard';

/** A whole mock is listed at once; a run of 600 comes in parts, so that the summary opens at once. */
const ROWS_AT_A_TIME = 90;

export function SummaryScreen({ route, navigation }: ScreenProps<'Summary'>): ReactElement {
  const { session } = route.params;
  const start = useStart();
  const t = useStrings();
  const [listed, setListed] = useState(ROWS_AT_A_TIME);
  const items = shownItems(session, useAccess());
  const scores = sessionScores(session);
  const wrongIds = mistakes(session, items).map(({ question }) => question.id);
  const anyWrong = wrongIds.length > 0;
  return (
    <Screen>
      <Sign title={t.summary.title} />
      <Body>
        <ScoreBoard session={session} score={totalOf(scores)} />
        <Section title={t.summary.byField}>
          {scores.map((score) => (
            <FieldBar
              key={score.fieldId}
              score={score}
              note={`${score.correct} / ${score.total}`}
            />
          ))}
        </Section>
        <Section title={t.summary.questions}>
          <View>
            {items.slice(0, listed).map(({ question, order, position }) => (
              <QuestionRow
                key={position}
                testID="summary-question"
                question={question}
                verdict={verdictOn(session.answers[position], question.correctIndex)}
                asked={{ sessionId: session.id, order, chosen: session.answers[position] ?? null }}
              />
            ))}
          </View>
          {items.length > listed && (
            <Button
              kind="secondary"
              label={t.summary.more(Math.min(ROWS_AT_A_TIME, items.length - listed))}
              onPress={() => setListed(listed + ROWS_AT_A_TIME)}
            />
          )}
        </Section>
      </Body>
      <Footer>
        <View style={layout.row}>
          <Button
            testID="home"
            kind={anyWrong ? 'secondary' : 'primary'}
            label={t.tabs.Home}
            onPress={navigation.goBack}
            style={!anyWrong && layout.fill}
          />
          {anyWrong && (
            <Button
              testID="review-wrong"
              label={t.summary.reviewWrong(wrongIds.length)}
              onPress={() => start.list('review', wrongIds)}
              style={layout.fill}
            />
          )}
        </View>
      </Footer>
    </Screen>
  );
}
