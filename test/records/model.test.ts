import * as fc from 'fast-check';

import { localDate } from '../../src/domain/calendar';
import { applyReport } from '../../src/domain/entitlement';
import { shuffled } from '../../src/domain/random';
import { shownItems } from '../../src/domain/session';
import { readBackup, writeBackup } from '../../src/records/backup';
import { free, premium } from '../support/bank';
import { trials } from '../support/depth';
import { createDevice, expectTotalsToAgree, failStatement, snapshot } from '../support/records';

const ignore = () => {};
const accessOf = ({ records }) => (records.entitlement.get().premium ? premium : free);
const pickSession = ({ records }, n) =>
  [...records.openSessions.get().values()][n % (records.openSessions.get().size || 1)];

/** The model is only what the user believes: the answers given, the flags set, the days studied. */
const emptyModel = () => ({ answers: {}, drafts: {}, flags: {}, days: {} });

/** Drafts of a session that is no longer open have been handed in. */
function handIn({ records, model }) {
  for (const [id, choice] of Object.entries(model.drafts)) {
    if (records.openSessions.get().has(id.split(':')[0])) continue;
    model.answers[id] = choice;
    delete model.drafts[id];
  }
}

async function report(world, verdict) {
  await world.records.saveEntitlement(
    applyReport(world.records.entitlement.get(), { verdict }, world.device.now()),
  );
  world.paid = verdict === 'owned';
}

const STEPS = {
  start(world, n) {
    const questions = shuffled(accessOf(world).questions.slice(0, 12), world.device.random).slice(
      0,
      5,
    );
    const mode = ['10', '90', '90', 'plan'][n % 4];
    world.records.startSession({ mode, questions, examConditions: n % 3 > 0 }, accessOf(world));
  },
  answer(world, n) {
    const session = pickSession(world, n);
    const item = session && shownItems(session, accessOf(world))[n % 5];
    if (!item) return;
    const id = `${session.id}:${item.question.id}`;
    world.records.answer(session.id, item.position, n % 4, n);
    if (id in world.model.answers) return;
    world.model[session.exam ? 'drafts' : 'answers'][id] = n % 4;
    world.model.days[localDate(world.device.now())] = true;
  },
  unsure(world, n) {
    const [id, stat] =
      [...world.records.stats.get()].filter(([, each]) => each.lastCorrect)[n % 2] ?? [];
    if (id) world.records.setUnsure(stat.lastSessionId, id, n % 3 > 0);
  },
  end(world, n) {
    const session = pickSession(world, n);
    if (session)
      world.records.endSession(session.id, n % 3 ? 'finished' : 'abandoned', accessOf(world));
  },
  flag({ records, model }, n) {
    const { id } = premium.questions[n % 7];
    records.setFlag(id, (model.flags[id] = n % 3 > 0));
  },
  clock: ({ device }, n) => device.passDays([1, 1, 0.4, -1, 3, 365, -365, -2500][n % 8]),
  purchase: (world) => report(world, 'owned'),
  refund: (world) => report(world, 'revoked'),
  async failedSave(world, n) {
    await world.records.flush();
    failStatement(world.device.database, n % 8);
    STEPS.answer(world, n);
    await world.records.flush();
    world.device.database.before = ignore;
  },
  async restart(world) {
    expect(await world.records.flush()).toBe(true);
    const before = snapshot(world.records);
    world.records = await world.device.open();
    expect(snapshot(world.records)).toEqual(before);
  },
  async reset(world) {
    await world.records.reset();
    world.model = emptyModel();
  },
  async export(world) {
    const text = writeBackup(await world.records.exportHistory(ignore), world.device.now()).join(
      '',
    );
    world.backup = { text, model: JSON.stringify(world.model), views: snapshot(world.records) };
  },
  async import(world) {
    if (!world.backup) return;
    const { text, model, views } = world.backup;
    await world.records.importHistory(
      (await readBackup({ size: text.length, text: async () => text }, ignore)).history,
    );
    world.model = JSON.parse(model);
    expect(snapshot(world.records)).toEqual({ ...views, entitlement: expect.anything() });
  },
};

const names = [...Object.keys(STEPS), 'start', 'start', ...Array(12).fill('answer')];
const steps = fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(839)), {
  minLength: 30,
  maxLength: 120,
  size: 'max',
});

test('whatever the user, the clock and the store do, every total agrees with the attempt log', async () => {
  const property = fc.asyncProperty(steps, async (script) => {
    const device = createDevice();
    const world = { device, records: await device.open(), model: emptyModel(), paid: false };
    for (const [name, n] of [...script, ['restart']]) {
      await STEPS[name](world, n);
      handIn(world);
    }
    const { records, model } = world;
    const { attempts, flagged, studyDays, streak } = await records.exportHistory(ignore);
    expect(Object.fromEntries(attempts.map(({ id, chosenIndex }) => [id, chosenIndex]))).toEqual(
      model.answers,
    );
    expect(flagged).toEqual(
      Object.keys(model.flags)
        .filter((id) => model.flags[id])
        .sort(),
    );
    expect(studyDays).toEqual(Object.keys(model.days).sort());
    expect(streak.current).toBeLessThanOrEqual(streak.best);
    expect(streak.best).toBeLessThanOrEqual(studyDays.length);
    expect(records.entitlement.get().premium).toBe(world.paid);
    expectTotalsToAgree(records, device);
  });
  await fc.assert(property, { numRuns: trials(30, 500) });
}, 600_000);
