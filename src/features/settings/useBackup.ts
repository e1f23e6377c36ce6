import { useApp } from '../../context/app';
import { localDate } from '../../domain/calendar';
import { fieldAccuracy, totalOf } from '../../domain/score';
import { flaggedIn } from '../../domain/stat';
import {
  BACKUP_LIMIT_MB,
  BackupError,
  backupName,
  readBackup,
  writeBackup,
  type Backup,
} from '../../records/backup';
import { faultOf } from '../../records/faults';
import { useStrings } from '../../strings/strings';
import { useDialogs } from '../../ui/Dialog';

interface BackupFlows {
  exportBackup(): Promise<void>;
  /** Resolves to whether the records were replaced. */
  importBackup(): Promise<boolean>;
}

export function useBackup(): BackupFlows {
  const { records, services } = useApp();
  const dialogs = useDialogs();
  const t = useStrings();

  async function exportFile(): Promise<void> {
    await dialogs.during(t.backup.exporting, async (onProgress) => {
      const now = services.now();
      await services.files.share(
        backupName(now),
        writeBackup(await records.exportHistory(onProgress), now),
      );
    });
  }

  function confirmImport({ exportedAt, history }: Backup): Promise<boolean> {
    const stats = records.stats.get();
    return dialogs.ask({
      title: t.backup.title,
      body: t.backup.body(
        t.calendar.full(localDate(new Date(exportedAt))),
        t.backup.holds(history.attempts.length, history.flagged.length),
        t.backup.holds(totalOf(fieldAccuracy(stats)).total, flaggedIn(stats).length),
      ),
      confirm: t.backup.confirm,
      cancel: t.common.cancel,
      danger: true,
    });
  }

  async function importFile(): Promise<boolean> {
    const file = await services.files
      .pick()
      .catch(() => Promise.reject(new BackupError('unreadable')));
    if (!file) return false;
    const backup = await dialogs.during(t.backup.reading, (onProgress) =>
      readBackup(file, onProgress),
    );
    if (!(await confirmImport(backup))) return false;
    await dialogs.during(t.backup.importing, (onProgress) =>
      records.importHistory(backup.history, onProgress),
    );
    return true;
  }

  function causeOf(error: unknown): string {
    if (!(error instanceof BackupError)) return t.trouble.faults[faultOf(error)];
    const detail = error.fault === 'too-large' ? `${BACKUP_LIMIT_MB} MB` : error.place;
    return t.backup.faults[error.fault] + (detail && ` (${detail})`);
  }

  async function report(title: string, error: unknown): Promise<false> {
    await dialogs.ask({
      title,
      body: `${causeOf(error)}\n${t.backup.unchanged}`,
      confirm: t.common.ok,
    });
    return false;
  }

  return {
    exportBackup: () => exportFile().catch((error) => void report(t.backup.cannotExport, error)),
    importBackup: () => importFile().catch((error) => report(t.backup.cannotImport, error)),
  };
}
