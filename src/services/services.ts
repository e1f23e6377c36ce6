import type { Random } from '../domain/random';
import type { AdService } from './ads';
import type { DatabaseFiles } from './database';
import type { FileService } from './files';
import type { MailService } from './mail';
import type { Owner } from './owner';
import type { PurchaseService } from './purchases';
import type { ReminderService } from './reminders';

/** Everything that an entry point hands to the app. */
export interface Services {
  database: DatabaseFiles;
  purchases: PurchaseService;
  ads: AdService;
  files: FileService;
  reminders: ReminderService;
  mail: MailService;
  owner: Owner;
  /** The bundled questions, cards, topics and laws, not yet validated. */
  loadContent(): Promise<unknown>;
  now(): Date;
  random: Random;
}
