import type { Store } from 'tinybase/store';
import * as v from 'valibot';

import type { Entitlement } from '../domain/entitlement';
import { derived, lazy, variable, type Observable } from '../domain/observable';
import type { MockResult } from '../domain/score';
import type { Session } from '../domain/session';
import type { Settings } from '../domain/settings';
import type { Stats } from '../domain/stat';
import type { Streak } from '../domain/streak';
import type { StudyDays } from '../domain/studyDays';
import { fromStatRows } from './statRows';
import {
  ENTITLEMENT,
  MOCKS,
  OPEN_SESSIONS,
  SETTINGS,
  STATS,
  STREAK,
  STUDY_DAYS,
  type Single,
  type Table,
} from './tables';

/** The store's rows as typed records. */
export interface Views {
  openSessions: Observable<ReadonlyMap<string, Session>>;
  stats: Observable<Stats>;
  studyDays: Observable<StudyDays>;
  streak: Observable<Streak>;
  mocks: Observable<MockResult[]>;
  settings: Observable<Settings>;
  entitlement: Observable<Entitlement>;
}

function tableView<T>(store: Store, table: Table<T>): Observable<ReadonlyMap<string, T>> {
  const read = (id: string): unknown => table.fromRow(store.getRow(table.name, id), id);
  let records = new Map(
    store.getRowIds(table.name).map((id) => [id, v.parse(table.schema, read(id))]),
  );
  const changed = new Set<string>();
  store.addRowListener(table.name, null, (_store, _table, id) => changed.add(id));
  return {
    get() {
      if (changed.size === 0) return records;
      records = new Map(records);
      for (const id of changed) {
        if (store.hasRow(table.name, id)) records.set(id, read(id) as T);
        else records.delete(id);
      }
      changed.clear();
      return records;
    },
    subscribe(onChange) {
      const listener = store.addTableListener(table.name, onChange);
      return () => store.delListener(listener);
    },
  };
}

function singleView<T>(
  store: Store,
  { name, id, schema, fromRow, initial }: Single<T>,
): Observable<T> {
  const read = (): T =>
    store.hasRow(name, id) ? v.parse(schema, fromRow(store.getRow(name, id), id)) : initial;
  const view = variable(read());
  store.addRowListener(name, id, () => view.set(read()));
  return view;
}

/**
 * Validates what was loaded, and throws if any of it is not a record that the app writes. `stats`
 * alone waits to do so until it is first read.
 */
export function createViews(store: Store): Views {
  return {
    openSessions: tableView(store, OPEN_SESSIONS),
    stats: lazy(() => derived(tableView(store, STATS), fromStatRows)),
    studyDays: tableView(store, STUDY_DAYS),
    streak: singleView(store, STREAK),
    mocks: singleView(store, MOCKS),
    settings: singleView(store, SETTINGS),
    entitlement: singleView(store, ENTITLEMENT),
  };
}
