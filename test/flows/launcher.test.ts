import { startLauncher } from '../../src/shell/launcher';
import { createPhone, wait } from '../support/app';

test("a relaunch before Home's first frame never brings back the closed records", async () => {
  const phone = createPhone();
  const { state, relaunch } = startLauncher(phone.services);
  await new Promise((ready) => state.subscribe(ready));
  const closed = state.get().app;
  const shown = [];
  state.subscribe(() => shown.push(state.get().app));
  relaunch();
  await wait();
  expect(shown.includes(closed)).toBe(false);

  const { app, validated } = state.get();
  app.records.setFlag('f1-001', true);
  expect([validated, await app.records.flush()]).toEqual([true, true]);
});
