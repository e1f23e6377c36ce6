import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useApp } from '../../../context/app';
import { useStat } from '../../../context/useStat';
import { unanswered, type SessionItem } from '../../../domain/session';
import { useStrings } from '../../../strings/strings';
import { Button, IconButton, SignButton, ToggleButton } from '../../../ui/Button';
import { useDialogs } from '../../../ui/Dialog';
import { Footer, Screen } from '../../../ui/Screen';
import { layout } from '../../../ui/theme';
import { FlagToggle } from '../QuestionToggles';
import { QuestionView } from '../QuestionView';
import { QuizBand } from '../QuizBand';
import type { RunProps } from '../run';
import { useConfirmLeave } from '../useConfirmLeave';
import { ExamGrid } from './ExamGrid';

/** A mock under exam conditions: answers are drafts, and there is no verdict until hand-in. */
export function ExamRun({ session, items, item, stopwatch, show, finish }: RunProps): ReactElement {
  const { question, position } = item;
  const { records } = useApp();
  const { flagged } = useStat(question.id);
  const dialogs = useDialogs();
  const t = useStrings();
  const [onGrid, setOnGrid] = useState(false);
  const previous = items[items.indexOf(item) - 1];
  const next = items[items.indexOf(item) + 1];
  useConfirmLeave(true);

  function open(target: SessionItem): void {
    show(target);
    setOnGrid(false);
  }

  async function handIn(): Promise<void> {
    const blanks = unanswered(session, items).length;
    const agreed = await dialogs.ask({
      title: t.exam.handInTitle,
      body: blanks > 0 ? `${t.exam.blanks(blanks)}\n${t.exam.handInBody}` : t.exam.handInBody,
      confirm: t.exam.handIn,
      cancel: t.common.cancel,
      danger: blanks > 0,
    });
    if (agreed) finish();
  }

  if (onGrid) {
    return (
      <Screen>
        <QuizBand items={items} item={item} clock={stopwatch} exit="close" />
        <ExamGrid session={session} items={items} onOpen={open} />
        <Footer>
          <View style={layout.row}>
            <Button
              kind="secondary"
              label={t.exam.backToPaper}
              onPress={() => open(item)}
              style={layout.fill}
            />
            <Button testID="hand-in" label={t.exam.handIn} onPress={handIn} style={layout.fill} />
          </View>
        </Footer>
      </Screen>
    );
  }
  return (
    <Screen>
      <QuizBand
        items={items}
        item={item}
        clock={stopwatch}
        exit="close"
        action={
          <SignButton
            testID="grid"
            icon="grid"
            label={t.exam.gridShort}
            onPress={() => setOnGrid(true)}
          />
        }
      />
      <QuestionView
        key={position}
        item={item}
        draft={session.answers[position] ?? null}
        onChoose={(choice) => records.answer(session.id, position, choice, stopwatch.lap())}
      />
      <Footer>
        <View style={layout.row}>
          <FlagToggle questionId={question.id} value={flagged} />
          <ToggleButton
            icon="bookmark"
            label={t.exam.mark}
            aria-label={t.exam.markSpoken}
            value={session.exam?.marked.includes(question.id) ?? false}
            onChange={(marked) => records.markForLater(session.id, question.id, marked)}
          />
          <IconButton
            icon="back"
            label={t.exam.previous}
            repeatable
            disabled={!previous}
            onPress={() => previous && show(previous)}
          />
          <Button
            testID="next"
            label={t.quiz.next}
            onPress={() => (next ? show(next) : setOnGrid(true))}
            style={layout.fill}
          />
        </View>
      </Footer>
    </Screen>
  );
}
