import Sqlite from 'libsql';

import { createStorePurchases } from '../../platform/store/storePurchases';
import { createStorefront } from '../../src/premium/storefront';
import { openRecords } from '../../src/records/records';
import type { Database, SqlValue } from '../../src/services/database';
import { createFakeNativeStore } from './fakeNativeStore';
import { day, PLATFORMS } from './phone';

function inMemoryDatabase(): Database {
  const sqlite = new Sqlite(':memory:');
  return {
    async getAllAsync<Row>(sql: string, params: SqlValue[]) {
      const statement = sqlite.prepare(sql);
      const values = params.map((value) => (typeof value === 'boolean' ? Number(value) : value));
      if (statement.reader) return statement.all(values) as Row[];
      statement.run(values);
      return [];
    },
    closeAsync: async () => {},
  };
}

test.each(PLATFORMS)(
  'on %s, scenario 23: a reset keeps the whole entitlement',
  async (platform) => {
    const database = inMemoryDatabase();
    const services = {
      database: { open: async () => database, supersede: jest.fn() },
      now: () => new Date(day(0)),
      random: () => 0,
    };
    const records = await openRecords(services);
    const store = createFakeNativeStore(platform);
    const storefront = createStorefront({
      purchases: createStorePurchases(store),
      entitlement: { get: records.entitlement.get, save: records.saveEntitlement },
      now: services.now,
    });
    const stop = storefront.start();
    await storefront.buy();
    store.records = [];
    await storefront.check();
    stop();
    const before = records.entitlement.get();

    await records.reset();
    expect(records.entitlement.get()).toEqual(before);

    await records.close();
    expect((await openRecords(services)).entitlement.get()).toMatchObject({
      premium: true,
      checkedAt: day(0),
      absentSince: platform === 'android' ? day(0) : null,
    });
  },
);
