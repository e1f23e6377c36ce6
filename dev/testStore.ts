import * as v from 'valibot';

import type { StoreReport } from '../src/domain/entitlement';
import { variable, type Observable } from '../src/domain/observable';
import type { PurchaseOutcome, PurchaseService, StoreListener } from '../src/services/purchases';

export const BEHAVIOURS = [
  'success',
  'cancelled',
  'pending',
  'offline',
  'error',
  'refunded',
] as const;
export type Behaviour = (typeof BEHAVIOURS)[number];

const StateSchema = v.object({
  behaviour: v.optional(v.picklist(BEHAVIOURS), 'success'),
  order: v.optional(v.picklist(['absent', 'pending', 'owned', 'revoked']), 'absent'),
});
type State = v.InferOutput<typeof StateSchema>;

/** One piece of text that outlives a restart. */
export interface Notepad {
  read(): string | null;
  write(text: string): void;
}

export interface TestStore extends PurchaseService {
  state: Observable<State>;
  /** `refunded` takes premium back at once, and `success` approves a pending purchase. */
  choose(behaviour: Behaviour): void;
}

const REFUSALS: Partial<Record<Behaviour, 'cancelled' | 'unreachable' | 'failed'>> = {
  cancelled: 'cancelled',
  offline: 'unreachable',
  error: 'failed',
};

export function createTestStore(notepad: Notepad): TestStore {
  const state = variable(v.parse(StateSchema, JSON.parse(notepad.read() ?? '{}')));
  const listeners = new Set<StoreListener>();
  const isOffline = (): boolean => state.get().behaviour === 'offline';

  function report(): StoreReport {
    const { order } = state.get();
    if (isOffline()) return { verdict: 'unknown' };
    return order === 'absent' ? { verdict: order, mayBeRefund: false } : { verdict: order };
  }

  async function update(change: Partial<State> = {}): Promise<void> {
    state.set({ ...state.get(), ...change });
    notepad.write(JSON.stringify(state.get()));
    await Promise.all([...listeners].map((listener) => listener(report())));
  }

  async function sell(): Promise<PurchaseOutcome> {
    const isPending = state.get().behaviour === 'pending';
    await update(isPending ? { order: 'pending' } : { order: 'owned', behaviour: 'success' });
    return isPending ? 'pending' : 'purchased';
  }

  return {
    state,
    choose(behaviour) {
      const { order } = state.get();
      if (behaviour === 'refunded') void update({ behaviour, order: 'revoked' });
      else
        void update({
          behaviour,
          order: behaviour === 'success' && order === 'pending' ? 'owned' : order,
        });
    },
    getProduct: async () =>
      isOffline() ? { status: 'unreachable' } : { status: 'on-sale', price: '¥0 (TEST)' },
    purchase: async () => REFUSALS[state.get().behaviour] ?? sell(),
    async restore() {
      await update();
      const { behaviour, order } = state.get();
      return REFUSALS[behaviour] ?? (order === 'owned' ? 'restored' : 'nothing-to-restore');
    },
    checkEntitlement: () => update(),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
