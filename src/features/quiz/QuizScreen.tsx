import { useFocusEffect } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useAccess, useApp } from '../../context/app';
import { useStack, type ScreenProps } from '../../context/routes';
import { useObserved } from '../../context/useObserved';
import { shownItems, unanswered, type Session } from '../../domain/session';
import { ExamRun } from './exam/ExamRun';
import { PracticeRun } from './practice/PracticeRun';
import { useStopwatch } from './useStopwatch';

/** Leaves a route that has nothing to show, but not from under a screen that covers it. */
function WhenShown({ run }: { run(): void }): null {
  useFocusEffect(useLatestCallback(run));
  return null;
}

function OpenSession({ session }: { session: Session }): ReactElement | null {
  const { records } = useApp();
  const access = useAccess();
  const stack = useStack();
  const stopwatch = useStopwatch(session.id);
  // A session's questions never change, so an answer does not list them anew.
  const [asOpened] = useState(session);
  const items = useMemo(() => shownItems(asOpened, access), [asOpened, access]);
  const left = unanswered(session, items);

  // A paper with no blanks is still the user's to hand in, so it opens on its last question.
  const resumeAt = left[0] ?? (session.exam ? items.at(-1) : undefined);
  const [position, setPosition] = useState(resumeAt?.position);
  const item = items.find((each) => each.position === position) ?? resumeAt;
  // A refund can lock the question on screen.
  if (item?.position !== position) setPosition(item?.position);

  function finish(): void {
    records.addTime(session.id, stopwatch.lap());
    const finished = records.endSession(session.id, 'finished', access);
    if (finished) stack.replace('Summary', { session: finished });
  }

  async function onceSaved(step: () => void): Promise<void> {
    const saved = records.isSaved() || (await records.flush());
    if (saved && stack.isFocused()) step();
  }

  if (!item) return <WhenShown run={finish} />;

  const Run = session.exam ? ExamRun : PracticeRun;
  return (
    <Run
      session={session}
      items={items}
      left={left}
      item={item}
      stopwatch={stopwatch}
      show={(next) => onceSaved(() => setPosition(next.position))}
      finish={() => onceSaved(finish)}
    />
  );
}

/** A question and its explanation are two states of this one route: a push would delay the verdict. */
export function QuizScreen({ route, navigation }: ScreenProps<'Quiz'>): ReactElement {
  const session = useObserved(useApp().records.openSessions).get(route.params.sessionId);
  return session ? (
    <OpenSession key={session.id} session={session} />
  ) : (
    <WhenShown run={navigation.goBack} />
  );
}
