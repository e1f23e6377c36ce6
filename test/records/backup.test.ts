import * as fc from 'fast-check';
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { NO_ENTITLEMENT } from '../../src/domain/entitlement';
import { fieldAccuracy, totalOf } from '../../src/domain/score';
import { flaggedIn } from '../../src/domain/stat';
import { BACKUP_LIMIT_MB, readBackup, writeBackup } from '../../src/records/backup';
import { madeUpHistory } from '../support/history';
import { createDevice, expectTotalsToAgree, snapshot } from '../support/records';

const now = new Date('2027-01-10T08:00:00+09:00');
const history = madeUpHistory(150, now);
const text = writeBackup(history, now).join('');
const read = (content, onProgress = () => {}) =>
  readBackup({ size: content.length, text: async () => content }, onProgress);
const indented = (content, indent) =>
  JSON.stringify(JSON.parse(content), null, indent).replaceAll('\n', '\r\n');

function edited(change) {
  const json = JSON.parse(text);
  change(json);
  return JSON.stringify(json);
}

test.each([
  ['as exported', text],
  ['with its times respelled', text.replaceAll('.000Z', '+00:00')],
  ['re-indented with tabs and CRLF', indented(text, '\t')],
  ['with a byte order mark', `\uFEFF${text}`],
  [
    'with its keys in another order',
    JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).reverse())),
  ],
  [
    'with premium written into it',
    edited((json) => (json.entitlement = json.settings.premium = { premium: true })),
  ],
])('a backup %s holds the same records', async (_, content) => {
  expect(await read(content)).toEqual({ exportedAt: now.toISOString(), history });
});

test.each([
  ['empty', '', ' \n'],
  ['foreign', '', 'name,score\nA,70'],
  ['foreign', '', '{"version":1,"attempts":[]}'],
  ['foreign', '', 'null'],
  ['newer', '', edited((json) => Object.assign(json, { version: 2, attempts: 'changed' }))],
  ['invalid', 'version', edited((json) => delete json.version)],
  ['invalid', 'attempts', edited((json) => delete json.attempts)],
  ['invalid', 'attempts.3.chosenIndex', edited((json) => (json.attempts[3].chosenIndex = 4))],
  [
    'invalid',
    'attempts.3.localDate',
    edited((json) => (json.attempts[3].localDate = '2027-02-30')),
  ],
  [
    'invalid',
    'attempts.3.answeredAt',
    edited((json) => (json.attempts[3].answeredAt = '2027-01-03T10:00:00+09')),
  ],
  [
    'invalid',
    'attempts.0.questionId',
    edited((json) => (json.attempts[0].questionId = "'); DROP TABLE stats; --")),
  ],
  ['invalid', 'attempts.150.id', edited((json) => json.attempts.push(json.attempts[0]))],
  ['invalid', 'sessions.0', edited((json) => json.sessions[0].order.pop())],
  [
    'invalid',
    'sessions.1',
    edited((json) => json.sessions.forEach((each) => (each.state = 'active'))),
  ],
  [
    'invalid',
    'sessions.0',
    edited(({ sessions: [first] }) =>
      Object.assign(first, { state: 'active', answers: first.answers.fill(null) }),
    ),
  ],
  ['invalid', 'settings.examDate', edited((json) => (json.settings.examDate = '2027-06-31'))],
])('a file is refused as %s %s', async (fault, place, content) => {
  await expect(read(content)).rejects.toMatchObject({ fault, place });
});

test('a file cut anywhere after its first line is called cut', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 50, max: text.length - 2 }), async (length) => {
      await expect(read(text.slice(0, length))).rejects.toMatchObject({ fault: 'cut' });
    }),
  ));

test('a file over the limit is refused before it is read', async () => {
  const file = { size: BACKUP_LIMIT_MB * 1e6 + 1, text: jest.fn() };
  await expect(readBackup(file, () => {})).rejects.toMatchObject({ fault: 'too-large' });
  expect(file.text).not.toHaveBeenCalled();
});

test('the limit leaves room for 200,000 attempts, even indented by four spaces', () => {
  const sample = indented(writeBackup(madeUpHistory(2000, now), now).join(''), 4);
  expect(sample.length * 100).toBeLessThan(BACKUP_LIMIT_MB * 1e6);
});

test('a long history moves to another phone whole, with progress, and twice doubles nothing', async () => {
  const old = await createDevice().open();
  await old.importHistory(madeUpHistory(4500, now));
  await old.saveEntitlement({ ...NO_ENTITLEMENT, premium: true });
  const progress = { exporting: [], reading: [], importing: [] };
  const file = writeBackup(
    await old.exportHistory((share) => progress.exporting.push(share)),
    now,
  ).join('');
  expect(file).not.toMatch(/premium|entitlement/);

  const device = createDevice();
  const records = await device.open();
  const backup = await read(file, (share) => progress.reading.push(share));
  await records.importHistory(backup.history, (share) => progress.importing.push(share));
  await records.importHistory(backup.history);
  expect(device.attempts()).toHaveLength(4500);
  expect(snapshot(await device.open())).toEqual({ ...snapshot(old), entitlement: NO_ENTITLEMENT });
  for (const shares of Object.values(progress)) {
    expect(shares.length).toBeGreaterThan(2);
    expect(shares.at(-1)).toBe(1);
  }
});

describe('the fixtures of version 1, which must always open', () => {
  function expectFixtureRecords(records, device) {
    expectTotalsToAgree(records, device);
    expect(totalOf(fieldAccuracy(records.stats.get())).total).toBe(302);
    expect(flaggedIn(records.stats.get())).toHaveLength(12);
    expect(records.streak.get()).toEqual({ current: 8, best: 8, lastStudyDate: '2027-01-10' });
    expect(records.mocks.get()).toMatchObject([{ total: 90 }]);
    expect(records.settings.get()).toMatchObject({ textSize: 'large', examDate: '2027-07-15' });
    expect([...records.openSessions.get().values()]).toMatchObject([
      { mode: '90', index: 1, exam: { marked: ['f1-002'] } },
      { mode: '10', index: 2, exam: null },
    ]);
    expect(device.attempts().filter(({ unsure }) => unsure)).toHaveLength(1);
  }

  test('the database', async () => {
    const device = createDevice();
    copyFileSync('test/fixtures/records-v1.db', join(device.database.directory, 'records-1.db'));
    const records = await device.open();
    expectFixtureRecords(records, device);
    expect(records.entitlement.get().premium).toBe(true);
  });

  test('the backup', async () => {
    const device = createDevice();
    const records = await device.open();
    await records.importHistory(
      (await read(readFileSync('test/fixtures/backup-v1.json', 'utf8'))).history,
    );
    expectFixtureRecords(records, device);
  });
});
