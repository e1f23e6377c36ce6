import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useApp } from '../../../context/app';
import { useObserved } from '../../../context/useObserved';
import { CHOICE_INDICES, type ChoiceIndex } from '../../../domain/question';
import type { SessionItem } from '../../../domain/session';
import { canBeUnsure, UNSEEN } from '../../../domain/stat';
import { Pages } from '../../../ui/Pages';
import { ConfirmLeave } from '../ConfirmLeave';
import { pageKey, type RunProps } from '../run';
import { PracticePage } from './PracticePage';

/** A session in which each answer gets its verdict at once. */
export function PracticeRun({
  session,
  items,
  left,
  item,
  stopwatch,
  show,
  finish,
}: RunProps): ReactElement {
  const { records } = useApp();
  const stats = useObserved(records.stats);
  const chosen = session.answers[item.position] ?? null;

  const onChoose = useLatestCallback((choice: ChoiceIndex) => {
    records.answer(session.id, item.position, choice, stopwatch.lap());
    const correct = choice === item.question.correctIndex;
    // A device without haptics loses nothing by it.
    impactAsync(correct ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Rigid).catch(() => {});
  });
  const onNext = useLatestCallback(() => (left[0] ? show(left[0]) : finish()));

  function page(of: SessionItem, choice: ChoiceIndex | null): ReactElement {
    const stat = stats.get(of.question.id) ?? UNSEEN;
    return (
      <PracticePage
        key={pageKey(of, choice)}
        sessionId={session.id}
        items={items}
        item={of}
        chosen={choice}
        next={left.find((other) => other !== of)}
        clock={session.mode === '90' ? stopwatch : undefined}
        flagged={stat.flagged}
        unsure={canBeUnsure(stat, session.id) && stat.lastUnsure}
        onChoose={onChoose}
        onNext={onNext}
      />
    );
  }

  const following =
    chosen === null
      ? CHOICE_INDICES.map((choice) => page(item, choice))
      : left.slice(0, 1).map((next) => page(next, null));
  return (
    <>
      <Pages pages={[page(item, chosen), ...following]} />
      <ConfirmLeave active={chosen === null} />
    </>
  );
}
