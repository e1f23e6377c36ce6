import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useApp } from '../../context/app';
import { BACKUP_LIMIT_MB } from '../../records/backup';
import { useStrings } from '../../strings/strings';
import { useDialogs } from '../../ui/Dialog';
import { Notice } from '../../ui/Notice';
import { LabelRow } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useBackup } from './useBackup';

export function RecordsSection(): ReactElement {
  const { records } = useApp();
  const { exportBackup, importBackup } = useBackup();
  const dialogs = useDialogs();
  const t = useStrings();
  const [done, setDone] = useState<'backup' | 'reset' | null>(null);
  useFocusEffect(useCallback(() => () => setDone(null), []));

  async function restore(): Promise<void> {
    setDone(null);
    if (await importBackup()) setDone('backup');
  }

  async function reset(): Promise<void> {
    setDone(null);
    const { title, body, confirm } = t.reset;
    if (!(await dialogs.ask({ title, body, confirm, cancel: t.common.cancel, danger: true })))
      return;
    try {
      await dialogs.during(t.reset.working, records.reset);
      setDone('reset');
    } catch {
      await dialogs.ask({ title: t.reset.action, body: t.reset.failed, confirm: t.common.ok });
    }
  }

  return (
    <Section title={t.settings.records}>
      {done && <Notice tone="good" text={t[done].done} />}
      <View>
        <LabelRow
          testID="backup-export"
          icon="export"
          label={t.backup.export}
          note={t.backup.exportNote}
          trail={null}
          onPress={exportBackup}
        />
        <LabelRow
          testID="backup-import"
          icon="import"
          label={t.backup.import}
          note={t.backup.importNote(BACKUP_LIMIT_MB)}
          trail={null}
          onPress={restore}
        />
        <LabelRow
          testID="reset"
          icon="trash"
          colour="wrong"
          label={t.reset.action}
          trail={null}
          onPress={reset}
        />
      </View>
    </Section>
  );
}
