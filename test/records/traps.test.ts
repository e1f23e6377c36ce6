import { NO_ENTITLEMENT } from '../../src/domain/entitlement';
import { openStorage } from '../../src/records/storage';
import { premium } from '../support/bank';
import { madeUpHistory } from '../support/history';
import {
  createDevice,
  expectTotalsToAgree,
  failStatement,
  snapshot,
  study,
  wrongChoice,
} from '../support/records';

const questions = premium.questions.slice(0, 10);

async function inSession(attempts = 0) {
  const device = createDevice();
  await (await device.open()).importHistory(madeUpHistory(attempts, device.time));
  const records = await device.open();
  const { id } = records.startSession({ mode: '10', questions }, premium);
  await records.flush();
  return { device, records, answer: (position) => records.answer(id, position, 0, 1000) };
}

async function statementsDuring(database, work) {
  const statements = [];
  database.before = (sql) => statements.push(sql);
  await work();
  database.before = () => {};
  return statements;
}

describe('the ways in which tinybase can lose data', () => {
  test('1. a failed load is reported, and nothing is written over the records', async () => {
    const device = createDevice();
    const records = await device.open();
    await study(records, questions);
    const writes = [];
    device.database.before = (sql) => {
      if (/^(INSERT|DELETE|DROP|ALTER)/.test(sql)) writes.push(sql);
      if (/FROM stats/.test(sql)) throw new Error('disk I/O error');
    };
    await expect(device.open()).rejects.toThrow('disk I/O error');
    expect(writes).toEqual([]);
    device.database.before = () => {};
    expect(snapshot(await device.open())).toEqual(snapshot(records));
  });

  test('2. a failed save is reported, kept, and saved by a retry', async () => {
    const { device, records, answer } = await inSession();
    device.database.before = () => Promise.reject(new Error('database or disk is full'));
    answer(0);
    answer(1);
    expect(await records.flush()).toBe(false);
    expect(records.saveFault.get()).toBe('full');
    expect(records.isSaved()).toBe(false);

    device.database.before = () => {};
    expect(await records.flush()).toBe(true);
    expect(records.saveFault.get()).toBeNull();
    expect(device.attempts()).toHaveLength(2);
  });

  test.each([0, 1, 2, 3, 4])(
    '3. when SQLite rolls back by itself at write %i, no later statement commits alone',
    async (nth) => {
      const { device, records, answer } = await inSession();
      const before = snapshot(records);
      let writes = 0;
      device.database.before = (sql) => {
        if (sql === 'BEGIN') writes = 0;
        if (!sql.startsWith('INSERT') || writes++ !== nth) return;
        device.database.query('ROLLBACK');
        throw new Error('database or disk is full');
      };
      answer(0);
      expect(await records.flush()).toBe(false);
      expect(snapshot(await device.open())).toEqual(before);
      expect(device.attempts()).toHaveLength(0);
    },
  );

  test("4. nothing is ever saved in full, so 6,000 attempts cannot pass SQLite's variable limit", async () => {
    const costs = [];
    for (const attempts of [0, 6000]) {
      const { device, records, answer } = await inSession(attempts);
      const save = await statementsDuring(device.database, () => (answer(0), records.flush()));
      const launch = await statementsDuring(device.database, device.open);
      expect(device.attempts()).toHaveLength(attempts + 1);
      expect(launch.join()).not.toMatch(/attempts|endedSessions|INSERT/);
      costs.push({ save, launch });
    }
    expect(costs[1]).toEqual(costs[0]);
    expect(costs[0].save.map((sql) => /^[A-Z]+/.exec(sql)[0]).join(' ')).toBe(
      'BEGIN SELECT INSERT INSERT INSERT INSERT INSERT END',
    );
  });

  test('5. no save deletes from a table that is not loaded', async () => {
    const { device } = await inSession(100);
    const { store, commit } = await openStorage(await device.database.open());
    void commit(() => store.setCell('attempts', device.attempts()[0]._id, 'unsure', 0));
    expect(await commit(() => store.delTable('attempts'))).toBe(true);
    expect(device.attempts()).toHaveLength(100);
  });

  test('6. booleans come back as booleans', async () => {
    const { device, records } = await inSession();
    records.changeSettings({ showPoint: false, wrongFirst: true });
    records.setFlag(questions[0].id, true);
    await records.saveEntitlement({ ...NO_ENTITLEMENT, premium: true });
    await study(records, questions.slice(0, 2), (question, at) =>
      at ? wrongChoice(question) : question.correctIndex,
    );

    const reopened = await device.open();
    expect(reopened.entitlement.get().premium).toBe(true);
    expect(reopened.settings.get()).toMatchObject({ showPoint: false, wrongFirst: true });
    expect(reopened.stats.get().get(questions[0].id)).toMatchObject({
      flagged: true,
      lastCorrect: true,
    });
    expect((await reopened.exportHistory(() => {})).attempts.map(({ correct }) => correct)).toEqual(
      [true, false],
    );
  });

  test('7. closing waits for saves that are queued, even behind other work', async () => {
    const { device, records, answer } = await inSession();
    const exported = records.exportHistory(() => {});
    questions.forEach((_, position) => answer(position));
    await Promise.all([exported, records.close()]);
    expectTotalsToAgree(await device.open(), device);
    expect(device.attempts()).toHaveLength(10);
  });

  test('8. ids do not restart after a launch, even with the clock standing still', async () => {
    const device = createDevice();
    await study(await device.open(), questions);
    await study(await device.open(), questions);
    expect(device.attempts()).toHaveLength(20);
  });
});

test('a second answer to the same question changes nothing', async () => {
  const { device, records, answer } = await inSession();
  answer(0);
  const [id] = records.openSessions.get().keys();
  records.answer(id, 0, 3, 1000);
  await records.flush();
  expect(device.attempts()).toMatchObject([{ chosenIndex: 0 }]);
  expectTotalsToAgree(records, device);
});

test('a save works again after its ROLLBACK has failed too', async () => {
  const { device, records, answer } = await inSession();
  device.database.before = (sql) =>
    /^(INSERT|ROLLBACK)/.test(sql) && Promise.reject(new Error('disk I/O error'));
  answer(0);
  expect(await records.flush()).toBe(false);
  device.database.before = () => {};
  expect(await records.flush()).toBe(true);
  expectTotalsToAgree(await device.open(), device);
});

test('a purchase that arrives during a reset is kept, and a failed reset changes nothing', async () => {
  const { device, records } = await inSession(100);
  const before = snapshot(records);
  failStatement(device.database, 3);
  await expect(records.reset()).rejects.toThrow();
  expect(snapshot(records)).toEqual(before);

  await Promise.all([
    records.reset(),
    records.saveEntitlement({ ...NO_ENTITLEMENT, premium: true }),
  ]);
  const reopened = await device.open();
  expect(snapshot(reopened)).toEqual(snapshot(records));
  expect(reopened.entitlement.get().premium).toBe(true);
  expect(device.attempts()).toHaveLength(0);
});

test('an answer that could not be saved does not come back after a reset', async () => {
  const { device, records, answer } = await inSession();
  failStatement(device.database, 2);
  answer(0);
  await records.reset();
  expect([device.attempts().length, [...(await device.open()).stats.get()].length]).toEqual([0, 0]);
});
