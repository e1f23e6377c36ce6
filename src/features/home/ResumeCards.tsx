import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccess, useApp } from '../../context/app';
import { useStack } from '../../context/routes';
import { useObserved } from '../../context/useObserved';
import { shownItems, waitsForPremium, type Session } from '../../domain/session';
import { useStrings } from '../../strings/strings';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/Dialog';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';

function ResumeCard({ session }: { session: Session }): ReactElement {
  const { records } = useApp();
  const access = useAccess();
  const dialogs = useDialogs();
  const stack = useStack();
  const t = useStrings();
  const locked = waitsForPremium(session, access);
  const answers = locked
    ? session.answers
    : shownItems(session, access).map(({ position }) => session.answers[position]);

  async function discard(): Promise<void> {
    const agreed = await dialogs.ask({
      title: t.session.discardTitle,
      body: t.session.discard,
      confirm: t.home.discard,
      cancel: t.common.cancel,
      danger: true,
    });
    if (agreed) records.endSession(session.id, 'abandoned', access);
  }

  return (
    <Panel tint="signalTint" style={[layout.wrap, styles.card]}>
      <View style={styles.name}>
        <Text variant="label">{t.modes[session.mode]}</Text>
        <Text variant="note" colour="muted">
          {t.home.progress(answers.filter((answer) => answer !== null).length, answers.length)}
        </Text>
      </View>
      <View style={layout.row}>
        <Button testID="discard" kind="quiet" label={t.home.discard} onPress={discard} />
        <Button
          testID="resume"
          kind="secondary"
          label={t.home.resume}
          icon={locked ? 'lock' : undefined}
          onPress={() =>
            locked ? stack.navigate('Premium') : stack.navigate('Quiz', { sessionId: session.id })
          }
        />
      </View>
    </Panel>
  );
}

/** The unfinished sessions, the latest first. */
export function ResumeCards(): ReactElement[] {
  return [...useObserved(useApp().records.openSessions).values()]
    .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt))
    .map((session) => <ResumeCard key={session.id} session={session} />);
}

const styles = StyleSheet.create({
  card: { justifyContent: 'flex-end', paddingVertical: 8, paddingRight: 8 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 90 },
});
