import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useApp } from '../../../context/app';
import type { ChoiceIndex } from '../../../domain/question';
import type { SessionItem } from '../../../domain/session';
import { useStrings } from '../../../strings/strings';
import { Button, IconButton, SignButton, ToggleButton } from '../../../ui/Button';
import { Footer, Screen } from '../../../ui/Screen';
import { layout } from '../../../ui/theme';
import { FlagToggle } from '../QuestionToggles';
import { QuestionView } from '../QuestionView';
import { QuizBand } from '../QuizBand';
import { pageKey } from '../run';
import type { Stopwatch } from '../useStopwatch';

interface Props {
  sessionId: string;
  items: SessionItem[];
  item: SessionItem;
  stopwatch: Stopwatch;
  draft: ChoiceIndex | null;
  flagged: boolean;
  marked: boolean;
  /** Opens a question, or with none the grid. */
  onOpen(item?: SessionItem): void;
}

export const ExamPage = memo(function ExamPage(props: Props): ReactElement {
  const { sessionId, items, item, stopwatch, draft, flagged, marked, onOpen } = props;
  const { question, position } = item;
  const { records } = useApp();
  const t = useStrings();
  const previous = items[items.indexOf(item) - 1];
  const next = items[items.indexOf(item) + 1];
  return (
    <Screen>
      <QuizBand
        items={items}
        item={item}
        clock={stopwatch}
        exit="close"
        action={
          <SignButton testID="grid" icon="grid" label={t.exam.gridShort} onPress={() => onOpen()} />
        }
      />
      <QuestionView
        item={item}
        draft={draft}
        onChoose={(choice) => records.answer(sessionId, position, choice, stopwatch.lap())}
      />
      <Footer>
        <View style={layout.row}>
          <FlagToggle questionId={question.id} value={flagged} />
          <ToggleButton
            icon="bookmark"
            label={t.exam.mark}
            aria-label={t.exam.markSpoken}
            value={marked}
            onChange={(value) => records.markForLater(sessionId, question.id, value)}
          />
          <IconButton
            icon="back"
            label={t.exam.previous}
            repeatable
            disabled={!previous}
            leadsTo={previous && pageKey(previous)}
            onPress={() => onOpen(previous)}
          />
          <Button
            testID="next"
            label={t.quiz.next}
            leadsTo={next && pageKey(next)}
            onPress={() => onOpen(next)}
            style={layout.fill}
          />
        </View>
      </Footer>
    </Screen>
  );
});
