import * as v from 'valibot';

import { isStillToCome, type Attempt } from '../domain/attempt';
import { InstantSchema, localDate } from '../domain/calendar';
import { displacedBy, type Session } from '../domain/session';
import type { PickedFile } from '../services/files';
import { HistorySchema, type History, type OnProgress } from './history';
import { pagesOf } from './rows';

const FORMAT = 'environment-exam-quiz-backup';
const VERSION = 1;

/** Holds 200,000 attempts even after an editor has re-indented the file. */
export const BACKUP_LIMIT_MB = 150;

const HeaderSchema = v.object({ format: v.literal(FORMAT), version: v.optional(v.unknown()) });

/** The two long lists are validated afterwards, a page at a time, so that progress can show. */
const OutlineSchema = v.object({
  ...HistorySchema.entries,
  version: v.literal(VERSION),
  exportedAt: InstantSchema,
  sessions: v.custom<unknown[]>(Array.isArray),
  attempts: v.custom<unknown[]>(Array.isArray),
});

export type BackupFault =
  'too-large' | 'unreadable' | 'empty' | 'foreign' | 'cut' | 'newer' | 'invalid';

export class BackupError extends Error {
  /** `place` is the path in the file of the first value that is wrong. */
  constructor(
    readonly fault: BackupFault,
    readonly place = '',
  ) {
    super(`${fault} ${place}`.trim());
  }
}

export interface Backup {
  exportedAt: string;
  history: History;
}

export function backupName(now: Date): string {
  return `environment-exam-quiz-${localDate(now)}.json`;
}

/** The file's text in parts, so that a long history is never one huge string. */
export function writeBackup({ sessions, attempts, ...rest }: History, now: Date): string[] {
  const head = { format: FORMAT, version: VERSION, exportedAt: now.toISOString(), ...rest };
  const list = (name: string, records: unknown[]): string[] => [
    `,\n"${name}":[`,
    ...pagesOf(records).map((page, at) => (at > 0 ? ',' : '') + JSON.stringify(page).slice(1, -1)),
    ']',
  ];
  return [
    JSON.stringify(head).slice(0, -1),
    ...list('sessions', sessions),
    ...list('attempts', attempts),
    '}\n',
  ];
}

async function readJson(file: PickedFile): Promise<unknown> {
  if (file.size > BACKUP_LIMIT_MB * 1e6) throw new BackupError('too-large');
  const read = await file.text().catch(() => Promise.reject(new BackupError('unreadable')));
  // A byte order mark counts as white space.
  const text = read.trim();
  if (text === '') throw new BackupError('empty');
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError(text.includes(FORMAT) ? 'cut' : 'foreign');
  }
}

function validated<T>(
  schema: v.GenericSchema<unknown, T>,
  input: unknown,
  ...path: (string | number)[]
): T {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  throw new BackupError('invalid', path.concat(v.getDotPath(result.issues[0]) ?? []).join('.'));
}

/** A session that could still give an attempt which the log already has would count it twice. */
function checkOpenSessions(sessions: Session[], attempts: Attempt[]): void {
  const open = sessions.filter(({ state }) => state === 'active');
  const wrong = open.find(
    (session) =>
      displacedBy(session.mode, open) !== session ||
      attempts.some((attempt) => isStillToCome(attempt, session)),
  );
  if (wrong) throw new BackupError('invalid', `sessions.${sessions.indexOf(wrong)}`);
}

/** Reads and validates a whole file, or rejects with a BackupError. It changes nothing. */
export async function readBackup(file: PickedFile, onProgress: OnProgress): Promise<Backup> {
  const json = await readJson(file);
  if (!v.is(HeaderSchema, json)) throw new BackupError('foreign');
  if (Number(json.version) > VERSION) throw new BackupError('newer');
  const { version, exportedAt, ...outline } = validated(OutlineSchema, json);

  let done = 0;
  async function list<T extends { id: string }>(
    name: 'sessions' | 'attempts',
    schema: v.GenericSchema<unknown, T>,
  ): Promise<T[]> {
    const records = new Map<string, T>();
    for (const page of pagesOf(outline[name])) {
      for (const input of page) {
        const record = validated(schema, input, name, records.size);
        if (records.has(record.id)) throw new BackupError('invalid', `${name}.${records.size}.id`);
        records.set(record.id, record);
      }
      done += page.length;
      onProgress(done / (outline.sessions.length + outline.attempts.length));
      await new Promise((resolve) => setTimeout(resolve));
    }
    return [...records.values()];
  }

  const sessions = await list('sessions', HistorySchema.entries.sessions.item);
  const attempts = await list('attempts', HistorySchema.entries.attempts.item);
  checkOpenSessions(sessions, attempts);
  return { exportedAt, history: { ...outline, sessions, attempts } };
}
