import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ChoiceIndex } from '../../../domain/question';
import type { SessionItem } from '../../../domain/session';
import { useStrings } from '../../../strings/strings';
import { Button } from '../../../ui/Button';
import { Footer, Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { layout } from '../../../ui/theme';
import { AnswerView } from '../explanation/AnswerView';
import { FlagToggle, UnsureToggle } from '../QuestionToggles';
import { QuestionView } from '../QuestionView';
import { QuizBand } from '../QuizBand';
import { pageKey } from '../run';
import type { Stopwatch } from '../useStopwatch';

interface Props {
  sessionId: string;
  items: SessionItem[];
  item: SessionItem;
  /** Null shows the question, and a choice its explanation. */
  chosen: ChoiceIndex | null;
  clock?: Stopwatch;
  next?: SessionItem;
  flagged: boolean;
  unsure: boolean;
  onChoose(choice: ChoiceIndex): void;
  onNext(): void;
}

/** No prop may change when an answer is given, or the page would be built again on the tap. */
export const PracticePage = memo(function PracticePage(props: Props): ReactElement {
  const { sessionId, items, item, chosen, clock, next, flagged, unsure, onChoose, onNext } = props;
  const { id, correctIndex } = item.question;
  const { quiz } = useStrings();
  return (
    <Screen>
      <QuizBand items={items} item={item} clock={clock} exit={chosen === null ? 'close' : 'home'} />
      {chosen === null ? (
        <QuestionView item={item} onChoose={onChoose} />
      ) : (
        <AnswerView item={item} chosen={chosen} />
      )}
      <Footer>
        <View style={layout.row}>
          <FlagToggle questionId={id} value={flagged} />
          {chosen === correctIndex && (
            <UnsureToggle questionId={id} sessionId={sessionId} value={unsure} />
          )}
          {chosen === null ? (
            <Text variant="note" colour="muted" style={[layout.fill, layout.centred]}>
              {quiz.hint}
            </Text>
          ) : (
            <Button
              testID="next"
              icon="next"
              label={next ? quiz.next : quiz.finish}
              leadsTo={next && pageKey(next)}
              onPress={onNext}
              style={layout.fill}
            />
          )}
        </View>
      </Footer>
    </Screen>
  );
});
