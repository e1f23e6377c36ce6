import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccess } from '../../context/app';
import type { ScreenProps } from '../../context/routes';
import { useStart } from '../../context/useStart';
import { sessionScores, totalOf } from '../../domain/score';
import { mistakes, shownItems } from '../../domain/session';
import { FieldBar } from '../../parts/FieldBar';
import { useStrings } from '../../strings/strings';
import { Button } from '../../ui/Button';
import { Body, Footer, Screen, Sign } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { layout } from '../../ui/theme';
import { QuestionList } from './QuestionList';
import { ScoreBoard } from './ScoreBoard';

export function SummaryScreen({ route, navigation }: ScreenProps<'Summary'>): ReactElement {
  const { session } = route.params;
  const start = useStart();
  const t = useStrings();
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
        <QuestionList session={session} items={items} />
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
