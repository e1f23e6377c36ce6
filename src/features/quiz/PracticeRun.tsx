import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useApp } from '../../context/app';
import type { ChoiceIndex } from '../../domain/question';
import { unanswered } from '../../domain/session';
import { useStrings } from '../../strings/strings';
import { Button } from '../../ui/Button';
import { Footer, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { AnswerView } from './explanation/AnswerView';
import { FlagToggle, UnsureToggle } from './QuestionToggles';
import { QuestionView } from './QuestionView';
import { QuizBand } from './QuizBand';
import type { RunProps } from './run';
import { useConfirmLeave } from './useConfirmLeave';

/** A session in which each answer gets its verdict at once. */
export function PracticeRun(run: RunProps): ReactElement {
  const { session, items, item, stopwatch, show, finish } = run;
  const { question, order, position } = item;
  const { records } = useApp();
  const t = useStrings();
  const chosen = session.answers[position] ?? null;
  const [next] = unanswered(session, items);
  useConfirmLeave(chosen === null);

  function answer(choice: ChoiceIndex): void {
    records.answer(session.id, position, choice, stopwatch.lap());
    const correct = choice === question.correctIndex;
    // A device without haptics loses nothing by it.
    impactAsync(correct ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Rigid).catch(() => {});
  }

  return (
    <Screen>
      <QuizBand run={run} exit={chosen === null ? 'close' : 'home'} />
      {chosen === null ? (
        <QuestionView key={position} item={item} onChoose={answer} />
      ) : (
        <AnswerView question={question} asked={{ sessionId: session.id, order, chosen }} />
      )}
      <Footer>
        <View style={layout.row}>
          <FlagToggle questionId={question.id} />
          <UnsureToggle questionId={question.id} sessionId={session.id} />
          {chosen === null ? (
            <Text variant="note" colour="muted" style={[layout.fill, layout.centred]}>
              {t.quiz.hint}
            </Text>
          ) : (
            <Button
              testID="next"
              icon="next"
              label={next ? t.quiz.next : t.quiz.finish}
              onPress={() => (next ? show(next) : finish())}
              style={layout.fill}
            />
          )}
        </View>
      </Footer>
    </Screen>
  );
}
