import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useApp } from '../../../context/app';
import { useObserved } from '../../../context/useObserved';
import type { SessionItem } from '../../../domain/session';
import { useStrings } from '../../../strings/strings';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/Dialog';
import { Pages } from '../../../ui/Pages';
import { Footer, Screen } from '../../../ui/Screen';
import { layout } from '../../../ui/theme';
import { ConfirmLeave } from '../ConfirmLeave';
import { QuizBand } from '../QuizBand';
import { pageKey, type RunProps } from '../run';
import { ExamGrid } from './ExamGrid';
import { ExamPage } from './ExamPage';

/** A mock under exam conditions: answers are drafts, and there is no verdict until hand-in. */
export function ExamRun({
  session,
  items,
  left,
  item,
  stopwatch,
  show,
  finish,
}: RunProps): ReactElement {
  const stats = useObserved(useApp().records.stats);
  const dialogs = useDialogs();
  const t = useStrings();
  const [onGrid, setOnGrid] = useState(false);

  const open = useLatestCallback((target?: SessionItem) => {
    if (target) show(target);
    setOnGrid(!target);
  });

  async function handIn(): Promise<void> {
    const blanks = left.length;
    const agreed = await dialogs.ask({
      title: t.exam.handInTitle,
      body: blanks > 0 ? `${t.exam.blanks(blanks)}\n${t.exam.handInBody}` : t.exam.handInBody,
      confirm: t.exam.handIn,
      cancel: t.common.cancel,
      danger: blanks > 0,
    });
    if (agreed) finish();
  }

  const grid = (
    <Screen key="grid">
      <QuizBand items={items} item={item} clock={stopwatch} exit="close" />
      <ExamGrid session={session} items={items} blanks={left} onOpen={open} />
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

  const page = (of: SessionItem): ReactElement => (
    <ExamPage
      key={pageKey(of)}
      sessionId={session.id}
      items={items}
      item={of}
      stopwatch={stopwatch}
      draft={session.answers[of.position] ?? null}
      flagged={stats.get(of.question.id)?.flagged ?? false}
      marked={session.exam?.marked.includes(of.question.id) ?? false}
      onOpen={open}
    />
  );

  const neighbours = [1, -1].flatMap((step) => items[items.indexOf(item) + step] ?? []);
  return (
    <>
      <Pages pages={onGrid ? [grid] : [page(item), ...neighbours.map(page)]} />
      <ConfirmLeave active />
    </>
  );
}
