import { seededRandom } from '../../bench/simulation/seededRandom';
import { attemptAt } from '../../src/domain/attempt';
import { localDate } from '../../src/domain/calendar';
import type { ChoiceIndex, Question } from '../../src/domain/question';
import { shuffled } from '../../src/domain/random';
import { createSession, ended, withAnswer, withTime } from '../../src/domain/session';
import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/settings';
import { emptyHistory, type History } from '../../src/records/history';
import { premium } from './bank';

const DAY_MS = 86_400_000;
/** Each day's sessions, a week at a time: 50 answers a day on average, with one mock. */
const WEEK = [[20, 20], [20, 10], [20, 20, 10], [20], [20, 20, 20], [90], [20, 20, 20]];

/** A made-up history of exactly this many attempts, studied daily up to the day before `now`. */
export function madeUpHistory(attempts: number, now: Date, access = premium): History {
  const random = seededRandom(attempts);
  const sittings: { day: number; slot: number; size: number }[] = [];
  for (let day = 0, left = attempts; left > 0; day += 1) {
    WEEK[day % WEEK.length]!.forEach((wanted, slot) => {
      const size = Math.min(wanted, left, access.questions.length);
      if (size > 0) sittings.push({ day, slot, size });
      left -= size;
    });
  }
  const days = (sittings.at(-1)?.day ?? -1) + 1;

  const history = emptyHistory(DEFAULT_SETTINGS);
  for (const { day, slot, size } of sittings) {
    const time = new Date(now.getTime() - (days - day) * DAY_MS + slot * 1000);
    const questions = shuffled(access.questions, random).slice(0, size);
    let session = createSession({ mode: size === 90 ? '90' : '20', questions }, time, random);
    questions.forEach(({ correctIndex, fieldId }, position) => {
      const isRight = random() < 0.62 + (0.24 * day) / days + 0.08 * Math.sin(fieldId * 2);
      const choice = ((correctIndex + Number(!isRight)) % 4) as ChoiceIndex;
      session = withAnswer(withTime(session, 30_000), position, choice, localDate(time));
      history.attempts.push(attemptAt(session, position, time)!);
    });
    history.sessions.push(ended(session, 'finished', access, time));
    history.streak = { current: day + 1, best: day + 1, lastStudyDate: localDate(time) };
  }
  history.studyDays = [...new Set(history.attempts.map((attempt) => attempt.localDate))];
  history.flagged = [
    ...new Set(history.attempts.slice(0, 12).map((attempt) => attempt.questionId)),
  ].sort();
  return history;
}

/** Some weeks of study, and an unfinished session of these questions. */
export function historyAsking(questions: Question[], settings: Partial<Settings> = {}): History {
  const history = madeUpHistory(1100, new Date());
  history.sessions.push(createSession({ mode: '10', questions }, new Date(), seededRandom(1)));
  return { ...history, settings: { ...history.settings, ...settings } };
}
