import { seededRandom } from '../../bench/simulation/seededRandom';
import { remember } from '../../src/domain/coach/memory';
import { openRecords } from '../../src/records/records';
import { premium } from './bank';
import { createTestDatabase } from './database';

const devices = [];
afterEach(() => devices.splice(0).forEach((device) => device.database.remove()));

/** A phone's disk, clock and luck, which outlive any one launch of the app. */
export function createDevice(seed = 1) {
  const device = {
    database: createTestDatabase(),
    time: new Date('2027-01-10T08:00:00+09:00'),
    now: () => new Date(device.time),
    random: seededRandom(seed),
    passDays: (days) => (device.time = new Date(device.time.getTime() + days * 86_400_000)),
    /** Kills the app if it is running, and opens the records. */
    async open() {
      device.database.kill();
      const records = await openRecords(device);
      records.validateStats();
      return records;
    },
    attempts: () => device.database.query('SELECT * FROM attempts ORDER BY rowid'),
  };
  devices.push(device);
  return device;
}

export const wrongChoice = (question) => (question.correctIndex + 1) % 4;

/** Answers these questions in a finished session of their own. */
export function study(records, questions, choose = (question) => question.correctIndex) {
  const session = records.startSession({ mode: 'list', questions }, premium);
  questions.forEach((question, at) => records.answer(session.id, at, choose(question, at), 1000));
  records.endSession(session.id, 'finished', premium);
  return records.flush();
}

/** Everything that a screen could read. */
export function snapshot(records) {
  const views = ['openSessions', 'studyDays', 'streak', 'mocks', 'settings', 'entitlement'];
  return {
    ...Object.fromEntries(views.map((name) => [name, records[name].get()])),
    stats: new Map(records.stats.get()),
  };
}

/** Makes the nth statement from now fail, and only that one. */
export function failStatement(database, nth, message = 'disk I/O error') {
  const fault = { reached: false };
  let count = 0;
  database.before = () => {
    if (count++ !== nth) return;
    fault.reached = true;
    throw new Error(message);
  };
  return fault;
}

/** Recounts every total from the attempt log, by other means than the app's. */
export function expectTotalsToAgree(records, { database, attempts }) {
  const log = attempts();
  const stats = {};
  for (const { questionId, correct, unsure, answeredAt } of log) {
    const before = stats[questionId] ?? { attempts: 0, correctCount: 0, memory: null };
    stats[questionId] = {
      attempts: before.attempts + 1,
      correctCount: before.correctCount + correct,
      lastCorrect: correct === 1,
      lastAnsweredAt: answeredAt,
      memory: remember(before.memory, { correct: correct === 1, unsure: unsure === 1, answeredAt }),
    };
  }
  const answered = [...records.stats.get()].filter(([, stat]) => stat.attempts > 0);
  expect(answered).toHaveLength(Object.keys(stats).length);
  expect(Object.fromEntries(answered)).toMatchObject(stats);

  const days = [...records.studyDays.get().values()]
    .flatMap(Object.entries)
    .filter(([, count]) => count > 0);
  const byDay = database.query('SELECT localDate, count(*) FROM attempts GROUP BY localDate');
  expect(days.sort()).toEqual(Array.from(byDay, (row) => Object.values(row)));

  const sessions = database.query(
    'SELECT * FROM endedSessions UNION ALL SELECT * FROM openSessions',
  );
  const answers = Array.from(sessions, ({ plan, progress }) => ({
    ...JSON.parse(plan),
    ...JSON.parse(progress),
  }))
    .filter(({ exam, state }) => !exam || state !== 'active')
    .flatMap(({ id, questionIds, answers }) =>
      answers.flatMap((choice, at) =>
        choice === null ? [] : `${id}:${questionIds[at]} ${choice}`,
      ),
    );
  expect(answers.sort()).toEqual(
    Array.from(log, ({ _id, chosenIndex }) => `${_id} ${chosenIndex}`).sort(),
  );
}
