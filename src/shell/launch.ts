import { loadBank, type Bank } from '../bank/bank';
import type { AppParts } from '../context/app';
import { createStorefront } from '../premium/storefront';
import { faultOf, type StorageFault } from '../records/faults';
import { openRecords, type Records } from '../records/records';
import { createReminder } from '../reminder/reminder';
import type { Services } from '../services/services';
import { observeToday } from './today';

export interface Launched {
  status: 'ready';
  app: AppParts;
  bank: Bank;
  /** False for Home's first frame, in which nothing may be written: the file could be damaged. */
  validated: boolean;
}

export type Launch =
  | { status: 'opening' }
  | Launched
  | { status: 'no-records'; fault: StorageFault }
  | { status: 'no-bank'; error: unknown };

function assemble(services: Services, records: Records): AppParts {
  const { purchases, now } = services;
  const entitlement = { get: records.entitlement.get, save: records.saveEntitlement };
  return {
    services,
    records,
    storefront: createStorefront({ purchases, entitlement, now }),
    reminder: createReminder(records, services),
    today: observeToday(now),
  };
}

/** The bank is validated while SQLite opens on its own thread. The store is not waited for. */
export async function launch(services: Services): Promise<Launch> {
  const [records, bank] = await Promise.allSettled([
    openRecords(services),
    services.loadContent().then(loadBank),
  ]);
  if (records.status === 'rejected')
    return { status: 'no-records', fault: faultOf(records.reason) };
  if (bank.status === 'rejected') {
    await records.value.close();
    return { status: 'no-bank', error: bank.reason };
  }
  return {
    status: 'ready',
    app: assemble(services, records.value),
    bank: bank.value,
    validated: false,
  };
}

export async function shutDown(launched: Launch): Promise<void> {
  if (launched.status === 'ready') await launched.app.records.close().catch(() => {});
}
