import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Session, SessionItem } from '../../domain/session';
import { QuestionRow } from '../../parts/QuestionRow';
import { verdictOn } from '../../parts/verdict';
import { useStrings } from '../../strings/strings';
import { Button } from '../../ui/Button';
import { SwitchRow } from '../../ui/Row';
import { Section } from '../../ui/Section';

/** A whole mock is listed at once; a run of 600 comes in parts, so that the summary opens at once. */
const ROWS_AT_A_TIME = 90;
const ROWS_WORTH_FILTERING = 20;

export function QuestionList({
  session,
  items,
}: {
  session: Session;
  items: SessionItem[];
}): ReactElement {
  const { summary } = useStrings();
  const [listed, setListed] = useState(ROWS_AT_A_TIME);
  const [missedOnly, setMissedOnly] = useState(false);
  const rows = items
    .map(({ question, order, position }) => {
      const chosen = session.answers[position] ?? null;
      return {
        question,
        verdict: verdictOn(chosen, question.correctIndex),
        asked: { sessionId: session.id, order, chosen },
      };
    })
    .filter(({ verdict }) => !missedOnly || verdict !== 'correct');
  return (
    <Section title={summary.questions}>
      <View>
        {items.length >= ROWS_WORTH_FILTERING && (
          <SwitchRow label={summary.missedOnly} value={missedOnly} onChange={setMissedOnly} />
        )}
        {rows.slice(0, listed).map((row) => (
          <QuestionRow key={row.question.id} testID="summary-question" {...row} />
        ))}
      </View>
      {rows.length > listed && (
        <Button
          kind="secondary"
          label={summary.more(Math.min(ROWS_AT_A_TIME, rows.length - listed))}
          onPress={() => setListed(listed + ROWS_AT_A_TIME)}
        />
      )}
    </Section>
  );
}
