import { createContext, use } from 'react';

import type { Access } from '../bank/access';
import type { LocalDate } from '../domain/calendar';
import type { Observable } from '../domain/observable';
import type { Storefront } from '../premium/storefront';
import type { Records } from '../records/records';
import type { Reminder } from '../reminder/reminder';
import type { Services } from '../services/services';

/** The long-lived parts of a launched app. */
export interface AppParts {
  services: Services;
  records: Records;
  storefront: Storefront;
  reminder: Reminder;
  today: Observable<LocalDate>;
}

export const AppContext = createContext<AppParts | null>(null);
export const AccessContext = createContext<Access | null>(null);

export function useApp(): AppParts {
  return use(AppContext)!;
}

export function useAccess(): Access {
  return use(AccessContext)!;
}
