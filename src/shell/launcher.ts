import { variable, type Observable } from '../domain/observable';
import { faultOf } from '../records/faults';
import type { Services } from '../services/services';
import { afterPaint } from '../ui/afterPaint';
import { launch, shutDown, type Launch } from './launch';

export interface Launcher {
  /** `serial` changes when the records are closed, and no screen may outlast that. */
  state: Observable<Launch & { serial: number }>;
  relaunch(): void;
  onMount(): void;
}

/** Launches at once, so that the database opens while React starts. */
export function startLauncher(services: Services): Launcher {
  const state = variable<Launch & { serial: number }>({ status: 'opening', serial: 0 });
  const show = (next: Launch): void => state.set({ ...next, serial: state.get().serial });

  function stop(): Promise<void> {
    const last = state.get();
    state.set({ status: 'opening', serial: last.serial + 1 });
    return shutDown(last);
  }

  async function start(): Promise<void> {
    const launched = await launch(services);
    show(launched);
    if (launched.status !== 'ready') return;
    const { serial } = state.get();
    await new Promise<void>(afterPaint);
    // A relaunch may have closed these records meanwhile.
    if (state.get().serial !== serial) return;
    try {
      launched.app.records.validateStats();
      show({ ...launched, validated: true });
    } catch (error) {
      await stop();
      show({ status: 'no-records', fault: faultOf(error) });
    }
  }

  function relaunch(): void {
    if (state.get().status !== 'opening') void stop().then(start);
  }

  void start();
  let wasMounted = false;
  return {
    state,
    relaunch,
    onMount() {
      // Android remounts the app, in the same process, when the system's font size changes. That
      // may have cut off a repair before it could move the app to the new file.
      if (wasMounted) relaunch();
      wasMounted = true;
    },
  };
}
