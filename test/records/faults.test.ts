import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { NO_ENTITLEMENT } from '../../src/domain/entitlement';
import { connect } from '../../src/records/connection';
import { faultOf } from '../../src/records/faults';
import { migrate, MIGRATIONS } from '../../src/records/migrations';
import { repairRecords } from '../../src/records/repair';
import { premium } from '../support/bank';
import { bundleForNode } from '../support/bundleForNode';
import { trials } from '../support/depth';
import { madeUpHistory } from '../support/history';
import {
  createDevice,
  expectTotalsToAgree,
  failStatement,
  snapshot,
  study,
} from '../support/records';

const PAGE = 4096;
const fileOf = (device) => join(device.database.directory, 'records-1.db');
const launchFault = (device) => device.open().then(() => null, faultOf);

async function deviceWith(attempts) {
  const device = createDevice();
  const records = await device.open();
  await records.importHistory(madeUpHistory(attempts, device.time));
  await records.saveEntitlement({ ...NO_ENTITLEMENT, premium: true });
  return { device, records };
}

/** A second device holding the first one's file, after `spoil` has changed its bytes. */
function copyOf(device, spoil = (bytes) => bytes) {
  device.database.query('PRAGMA wal_checkpoint(TRUNCATE)');
  const copy = createDevice(2);
  const bytes = spoil(readFileSync(fileOf(device)));
  writeFileSync(fileOf(copy), bytes);
  return { copy, isUntouched: () => readFileSync(fileOf(copy)).equals(bytes) };
}

const overwritePage = (page) => (bytes) => bytes.fill(0xee, (page - 1) * PAGE, page * PAGE);
const rootPage = ({ database }, name) =>
  database.query('SELECT rootpage FROM sqlite_schema WHERE name = ?', [name])[0].rootpage;

test(`${trials(8, 200)} kills in mid-write lose no saved answer and leave none half-saved`, async () => {
  const script = bundleForNode('test/records/answerForever.ts', 'dist/test/answerForever.js');
  const device = createDevice();
  let stored = 0;
  for (let kill = 0; kill < trials(8, 200); kill += 1) {
    device.database.kill();
    const child = spawn(process.execPath, [script, device.database.directory]);
    let saved = 0;
    child.stdout.on('data', (dots) => (saved += dots.length));
    child.stdout.once('data', () => setTimeout(() => child.kill('SIGKILL'), device.random() * 25));
    expect((await once(child, 'close'))[1]).toBe('SIGKILL');

    expectTotalsToAgree(await device.open(), device);
    // The kill may fall between an answer's commit and its dot.
    expect([saved, saved + 1]).toContain(device.attempts().length - stored);
    stored = device.attempts().length;
  }
  expect(device.database.query('PRAGMA integrity_check')[0].integrity_check).toBe('ok');
}, 600_000);

test.each(Array.from({ length: trials(3, 40) }, (_, trial) => trial))(
  'a full disk leaves whole answers, and Retry saves the rest (trial %i)',
  async (trial) => {
    const { device, records } = await deviceWith(trial * 7);
    const { id } = records.startSession({ mode: '600', questions: premium.questions }, premium);
    await records.flush();
    const [{ page_count }] = device.database.query('PRAGMA page_count');
    device.database.query(`PRAGMA max_page_count = ${page_count + (trial % 5)}`);
    let given = 0;
    do records.answer(id, given++, 0, 1000);
    while (await records.flush());
    expect(records.saveFault.get()).toBe('full');

    const { copy } = copyOf(device);
    expectTotalsToAgree(await copy.open(), copy);
    expect(copy.attempts()).toHaveLength(trial * 7 + given - 1);

    device.database.query('PRAGMA max_page_count = 100000');
    expect(await records.flush()).toBe(true);
    expectTotalsToAgree(await device.open(), device);
    expect(device.attempts()).toHaveLength(trial * 7 + given);
  },
);

/** Fails each statement of the work in turn, until the work has no more. Returns how many it had. */
async function failEachStep(device, work, check) {
  for (let step = 0; ; step += 1) {
    const fault = failStatement(device.database, step);
    const failed = await work().then(
      () => false,
      () => true,
    );
    device.database.before = () => {};
    expect(failed).toBe(fault.reached);
    if (!failed) return step;
    await check();
  }
}

test('a read error at any step of launch is reported, and the next launch finds everything', async () => {
  const { device, records } = await deviceWith(200);
  const steps = await failEachStep(device, device.open, async () =>
    expect(snapshot(await device.open())).toEqual(snapshot(records)),
  );
  expect(steps).toBeGreaterThan(5);
});

test('a launch that fails closes the file only once its other reads are over', async () => {
  const { device } = await deviceWith(20);
  const openWhenRead = [];
  device.database.before = async (sql) => {
    if (sql.includes('FROM stats')) throw new Error('disk I/O error');
    await new Promise((slowly) => setTimeout(slowly, 5));
    if (sql.startsWith('SELECT')) openWhenRead.push(device.database.query('SELECT 1').length === 1);
  };
  expect(await launchFault(device)).toBe('unknown');
  expect(openWhenRead).toEqual([true, true, true]);
});

test('an import that fails at any step changes nothing, in memory or on disk', async () => {
  const { device, records } = await deviceWith(120);
  const before = snapshot(records);
  const history = madeUpHistory(2100, device.time);
  await failEachStep(
    device,
    () => records.importHistory(history),
    async () => {
      const { copy } = copyOf(device);
      expect([snapshot(records), snapshot(await copy.open())]).toEqual([before, before]);
      expect(copy.attempts()).toHaveLength(120);
    },
  );
  expect(device.attempts()).toHaveLength(2100);
});

test('an import that is killed halfway changes nothing', async () => {
  const { device, records } = await deviceWith(120);
  await expect(
    records.importHistory(madeUpHistory(2100, device.time), device.database.kill),
  ).rejects.toThrow();
  expect(snapshot(await device.open())).toEqual(snapshot(records));
  expect(device.attempts()).toHaveLength(120);
});

test('a first launch that is interrupted at any step starts cleanly next time', async () => {
  const device = createDevice();
  await failEachStep(device, device.open, () => {});
  expect(await study(await device.open(), premium.questions.slice(0, 3))).toBe(true);
});

test('a later migration that is interrupted at any step leaves the old version whole', async () => {
  const { device, records } = await deviceWith(120);
  const migrations = [
    ...MIGRATIONS,
    ['ALTER TABLE stats RENAME TO renamed', 'DELETE FROM attempts'],
  ];
  const upgrade = async () => migrate(connect(await device.database.open()), migrations);
  const steps = await failEachStep(device, upgrade, async () => {
    expect(snapshot(await device.open())).toEqual(snapshot(records));
    expect(device.attempts()).toHaveLength(120);
  });
  expect(steps).toBeGreaterThan(5);
});

test('a database from a newer version is refused and left byte for byte', async () => {
  const { device } = await deviceWith(50);
  device.database.query(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const { copy, isUntouched } = copyOf(device);
  expect(await launchFault(copy)).toBe('newer');
  expect(await repairRecords(copy.database).catch(faultOf)).toBe('newer');
  expect(isUntouched()).toBe(true);
});

test('a file that cannot be written can still be exported, unsaved answers included', async () => {
  const { device, records } = await deviceWith(120);
  device.database.query('PRAGMA query_only = ON');
  expect(await study(records, premium.questions.slice(0, 2))).toBe(false);
  const exported = await records.exportHistory(() => {});
  device.database.query('PRAGMA query_only = OFF');
  expect(exported).toEqual(await records.exportHistory(() => {}));
  expect(exported.attempts).toHaveLength(122);
});

describe('a damaged file', () => {
  async function repaired(device, spoil) {
    const { copy, isUntouched } = copyOf(device, spoil);
    expect(await launchFault(copy)).toBe('damaged');
    await repairRecords(copy.database);
    const records = await copy.open();
    expectTotalsToAgree(records, copy);
    expect(isUntouched()).toBe(true);
    return { copy, records };
  }

  test('with its totals destroyed is rebuilt from the attempts, premium and streak included', async () => {
    const { device, records: before } = await deviceWith(1000);
    const { copy, records } = await repaired(device, overwritePage(rootPage(device, 'studyDays')));
    expect(copy.attempts()).toHaveLength(1000);
    expect(snapshot(records)).toEqual(snapshot(before));
  });

  test('with a garbled row is refused, not reset, and then repaired', async () => {
    const { device } = await deviceWith(300);
    device.database.query(`UPDATE stats SET json = '{"attempts":-1}' WHERE rowid = 20`);
    expect((await repaired(device)).copy.attempts()).toHaveLength(300);
  });

  test('with a table gone is refused, not taken for empty', async () => {
    const { device, records: before } = await deviceWith(300);
    device.database.query('DROP TABLE studyDays');
    expect(snapshot((await repaired(device)).records)).toEqual(snapshot(before));
  });

  test('with its end cut off keeps the attempts and premium', async () => {
    const { device } = await deviceWith(1000);
    const { copy, records } = await repaired(device, (bytes) => bytes.subarray(0, -PAGE));
    expect([copy.attempts().length, records.entitlement.get().premium]).toEqual([1000, true]);
  });

  test('with its streak destroyed gets it back from the attempts', async () => {
    const { device, records: before } = await deviceWith(1000);
    const { records } = await repaired(device, overwritePage(rootPage(device, 'state')));
    expect(records.streak.get()).toEqual(before.streak.get());
  });

  test('that is no database at all gives way to a new one', async () => {
    const { device } = await deviceWith(50);
    const { records } = await repaired(device, overwritePage(1));
    expect(await study(records, premium.questions.slice(0, 2))).toBe(true);
  });

  test('that shows only when saving is repaired together with the unsaved answers', async () => {
    const { device } = await deviceWith(1000);
    const { copy } = copyOf(device, overwritePage(rootPage(device, 'sqlite_autoindex_attempts_1')));
    const records = await copy.open();
    expect(await study(records, premium.questions.slice(0, 2))).toBe(false);
    expect(records.saveFault.get()).toBe('damaged');
    await records.repair();
    expectTotalsToAgree(await copy.open(), copy);
    expect(copy.attempts()).toHaveLength(1002);
  });

  test('with a page of attempts destroyed gets them back from their sessions', async () => {
    const { device } = await deviceWith(1000);
    const { _id, questionId } = device.attempts()[500];
    const { copy } = copyOf(device, (bytes) =>
      overwritePage(Math.ceil(bytes.lastIndexOf(_id + questionId) / PAGE))(bytes),
    );
    const records = await copy.open();
    expect(await records.exportHistory(() => {}).catch(faultOf)).toBe('damaged');
    expect(await records.reset().catch(faultOf)).toBe('damaged');
    await records.flush();
    expect(records.saveFault.get()).toBe('damaged');
    await records.repair();
    expectTotalsToAgree(await copy.open(), copy);
    expect(copy.attempts()).toHaveLength(1000);
  });
});
