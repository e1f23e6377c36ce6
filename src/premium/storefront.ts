import { applyReport, type Entitlement, type StoreReport } from '../domain/entitlement';
import { type Observable, variable } from '../domain/observable';
import type {
  Product,
  PurchaseOutcome,
  PurchaseService,
  RestoreOutcome,
} from '../services/purchases';

export type StoreNotice = Exclude<PurchaseOutcome | RestoreOutcome, 'cancelled'>;

export interface StorefrontState {
  product: Product | { status: 'loading' };
  activity: 'idle' | 'buying' | 'restoring';
  notice: StoreNotice | null;
  /** The first check has ended or timed out. */
  checked: boolean;
}

export interface Storefront {
  state: Observable<StorefrontState>;
  /** Listens to the store, then runs the launch check. Returns the way to stop listening. */
  start(): () => void;
  check(): Promise<void>;
  loadPrice(): Promise<void>;
  buy(): Promise<void>;
  restore(): Promise<void>;
  /** A purchase that awaits approval keeps its notice. */
  dismissNotice(): void;
}

interface StorefrontOptions {
  purchases: PurchaseService;
  entitlement: {
    get(): Entitlement;
    /** Changes memory at once, and resolves to whether the change is on disk. */
    save(next: Entitlement): Promise<boolean>;
  };
  now: () => Date;
}

const SUCCESS = { buying: 'purchased', restoring: 'restored' } as const;

export function createStorefront({ purchases, entitlement, now }: StorefrontOptions): Storefront {
  const state = variable<StorefrontState>({
    product: { status: 'loading' },
    activity: 'idle',
    notice: null,
    checked: false,
  });
  // Never saved: a declined Ask to Buy may send nothing, and the notice would stay for ever.
  let standingNotice: 'pending' | null = null;
  let loadingPrice = false;

  function update(change: Partial<StorefrontState>): void {
    state.set({ ...state.get(), ...change });
  }

  function isPremium(): boolean {
    return entitlement.get().premium;
  }

  function onReport(report: StoreReport): Promise<boolean> {
    const wasPremium = isPremium();
    const saved = entitlement.save(applyReport(entitlement.get(), report, now()));
    if (!wasPremium) reviseNotice(report);
    else if (!isPremium()) update({ notice: null });
    return saved;
  }

  function reviseNotice(report: StoreReport): void {
    const { activity, notice } = state.get();
    if (report.verdict === 'owned') {
      const approved = standingNotice === 'pending' && activity === 'idle';
      standingNotice = null;
      update({ notice: approved ? 'purchased' : null });
    } else if (report.verdict === 'pending') {
      standingNotice = 'pending';
      update({ notice: notice ?? standingNotice });
    } else if (report.verdict === 'absent' && report.mayBeRefund) {
      // Play drops a declined payment as it drops a refund. StoreKit never lists a pending one.
      standingNotice = null;
      if (notice === 'pending') update({ notice: null });
    }
  }

  async function transact(
    activity: keyof typeof SUCCESS,
    request: () => Promise<PurchaseOutcome | RestoreOutcome>,
  ): Promise<void> {
    if (state.get().activity !== 'idle') return;
    const wasPremium = isPremium();
    update({ activity, notice: standingNotice });
    const answer = await request();
    // A store can deliver the purchase by event and still answer the request with an error.
    const outcome = isPremium() && !wasPremium ? SUCCESS[activity] : answer;
    if (outcome === 'pending' && !isPremium()) standingNotice = 'pending';
    update({ activity: 'idle', notice: outcome === 'cancelled' ? standingNotice : outcome });
  }

  async function check(): Promise<void> {
    await purchases.checkEntitlement();
    if (!state.get().checked) update({ checked: true });
  }

  async function loadPrice(): Promise<void> {
    if (loadingPrice) return;
    loadingPrice = true;
    if (state.get().product.status !== 'on-sale') update({ product: { status: 'loading' } });
    const product = await purchases.getProduct();
    loadingPrice = false;
    update({ product });
  }

  return {
    state,
    start() {
      const stop = purchases.subscribe(onReport);
      void check();
      return stop;
    },
    check,
    loadPrice,
    buy: () => transact('buying', () => purchases.purchase()),
    restore: () => transact('restoring', () => purchases.restore()),
    dismissNotice: () => update({ notice: standingNotice }),
  };
}
