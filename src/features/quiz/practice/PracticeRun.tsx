import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useApp } from '../../../context/app';
import { useObserved } from '../../../context/useObserved';
import { CHOICE_INDICES, type ChoiceIndex } from '../../../domain/question';
import { unanswered, type SessionItem } from '../../../domain/session';
import { canBeUnsure, UNSEEN } from '../../../domain/stat';
import { afterPaint } from '../../../ui/afterPaint';
import { Prepared } from '../../../ui/Prepared';
import type { RunProps } from '../run';
import { useConfirmLeave } from '../useConfirmLeave';
import { PracticePage } from './PracticePage';

/** A question, or with `chosen` its explanation. */
interface Step {
  item: SessionItem;
  chosen: ChoiceIndex | null;
}

const keyOf = ({ item, chosen }: Step): string => `${item.position} ${chosen}`;

/**
 * A session in which each answer gets its verdict at once. Every page that one tap could lead to
 * is prepared while the user reads, so the tap only has to reveal it.
 */
export function PracticeRun({
  session,
  items,
  item,
  stopwatch,
  show,
  finish,
}: RunProps): ReactElement[] {
  const { records } = useApp();
  const stats = useObserved(records.stats);
  const chosen = session.answers[item.position] ?? null;
  const left = unanswered(session, items);
  const nextAfter = (current: SessionItem): SessionItem | undefined =>
    left.find((other) => other.position !== current.position);

  // Pages are built and dropped, and the navigator told, only once the tap's result is on screen.
  const [painted, setPainted] = useState<Step>();
  useEffect(() => afterPaint(() => setPainted({ item, chosen })), [item, chosen]);
  useConfirmLeave((painted?.chosen ?? null) === null);

  const onChoose = useLatestCallback((choice: ChoiceIndex) => {
    records.answer(session.id, item.position, choice, stopwatch.lap());
    const correct = choice === item.question.correctIndex;
    // A device without haptics loses nothing by it.
    impactAsync(correct ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Rigid).catch(() => {});
  });
  const onNext = useLatestCallback(() => (left[0] ? show(left[0]) : finish()));

  function around(step: Step): Step[] {
    if (step.chosen === null)
      return [step, ...CHOICE_INDICES.map((choice) => ({ ...step, chosen: choice }))];
    const next = nextAfter(step.item);
    return next ? [step, { item: next, chosen: null }] : [step];
  }

  const shown = keyOf({ item, chosen });
  const prepared = painted && items.includes(painted.item) ? around(painted) : [];
  const steps = prepared.some((step) => keyOf(step) === shown) ? prepared : [{ item, chosen }];
  return steps.map((step) => {
    const stat = stats.get(step.item.question.id) ?? UNSEEN;
    return (
      <Prepared key={keyOf(step)} shown={keyOf(step) === shown}>
        <PracticePage
          {...step}
          sessionId={session.id}
          items={items}
          clock={session.mode === '90' ? stopwatch : undefined}
          isLast={nextAfter(step.item) === undefined}
          flagged={stat.flagged}
          unsure={canBeUnsure(stat, session.id) && stat.lastUnsure}
          onChoose={onChoose}
          onNext={onNext}
        />
      </Prepared>
    );
  });
}
