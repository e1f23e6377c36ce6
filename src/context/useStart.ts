import { useRoute } from '@react-navigation/native';

import { pickToday } from '../domain/coach/plan';
import type { FieldId } from '../domain/question';
import { lastAnswerIn, selectQuestions, wrongFirst, type Selection } from '../domain/selection';
import { displacedBy, type Mode, type SessionRequest } from '../domain/session';
import { memoryIn } from '../domain/stat';
import { useStrings } from '../strings/strings';
import { useDialogs } from '../ui/Dialog';
import { useAccess, useApp } from './app';
import { useStack } from './routes';

export interface Start {
  selection(selection: Selection, examConditions?: boolean): Promise<void>;
  fieldReview(fieldId: FieldId): Promise<void>;
  plan(count: number): Promise<void>;
  topic(topicId: string): Promise<void>;
  /** All of these that the user may see, wrong-first. */
  list(mode: Mode, questionIds: readonly string[]): Promise<void>;
}

/** Every way to start a session. Each meets the same paywall, and asks before replacing one. */
export function useStart(): Start {
  const { records, services } = useApp();
  const { now, random } = services;
  const access = useAccess();
  const dialogs = useDialogs();
  const route = useRoute();
  const stack = useStack();
  const t = useStrings();

  async function start(request: SessionRequest): Promise<void> {
    if (!stack.isFocused()) return;
    if (!access.allows(request.mode)) return stack.navigate('Premium');
    if (request.questions.length === 0) {
      const body = request.mode === 'weak' ? t.session.emptyWeak : t.session.empty;
      await dialogs.ask({ title: t.session.emptyTitle, body, confirm: t.common.ok });
      return;
    }
    const displaced = displacedBy(request.mode, records.openSessions.get().values());
    const agreed =
      !displaced ||
      (await dialogs.ask({
        title: t.session.replaceTitle,
        body: t.session.replace(t.modes[displaced.mode]),
        confirm: t.session.replaceConfirm,
        cancel: t.common.cancel,
      }));
    if (!agreed) return;
    const session = records.startSession(request, access);
    // A session always sits directly on Home, so that every way out of it leads there.
    if (route.name !== 'Home') stack.popTo('Tabs', { screen: 'Home' });
    stack.navigate('Quiz', { sessionId: session.id });
  }

  const selection: Start['selection'] = (chosen, examConditions) =>
    start({
      ...chosen,
      examConditions,
      questions: selectQuestions(access.questions, chosen, records.stats.get(), random),
    });

  const list: Start['list'] = (mode, ids) =>
    start({
      mode,
      wrongFirst: true,
      questions: wrongFirst(access.visibleAmong(ids), lastAnswerIn(records.stats.get()), random),
    });

  return {
    selection,
    list,
    fieldReview: (fieldId) => selection({ mode: '10', fieldIds: [fieldId], wrongFirst: true }),
    topic: (topicId) => list('topic', access.idsInTopic(topicId)),
    plan(count) {
      const { examDate } = records.settings.get();
      const memoryOf = memoryIn(records.stats.get());
      const ids = pickToday({
        pool: access.questions,
        memoryOf,
        now: now(),
        examDate,
        count,
        random,
      });
      return start({ mode: 'plan', questions: access.visibleAmong(ids) });
    },
  };
}
