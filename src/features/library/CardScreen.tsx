import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccess } from '../../context/app';
import type { ScreenProps } from '../../context/routes';
import { useStart } from '../../context/useStart';
import type { Card } from '../../domain/card';
import { BackSign } from '../../parts/BackSign';
import { LockedScreen } from '../../parts/LockedScreen';
import { useStrings } from '../../strings/strings';
import { Button } from '../../ui/Button';
import { Highlight } from '../../ui/Highlight';
import { LineMark } from '../../ui/Roundel';
import { Body, Footer, KEYBOARD_SCROLLABLE, Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { layout, RADIUS, themed } from '../../ui/theme';

/** Each term heads its own row, which leaves the two columns room on a narrow phone. */
function CardTable({ card: { aspects, rows, fieldId } }: { card: Card }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.table}>
      {rows.map(({ term, cells }) => (
        <View key={term}>
          <View style={[layout.row, styles.term]}>
            <LineMark fieldId={fieldId} />
            <Text variant="point" level={2} style={layout.fill}>
              {term}
            </Text>
          </View>
          <View style={styles.cells}>
            {cells.map((cell, column) => (
              <View key={column} accessible style={[styles.cell, column > 0 && styles.ruled]}>
                <Text variant="small" colour="muted" japanese>
                  {aspects[column]}
                </Text>
                <Text variant="reading">{cell}</Text>
              </View>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

export function CardScreen({ route }: ScreenProps<'Card'>): ReactElement {
  const access = useAccess();
  const start = useStart();
  const t = useStrings();
  const card = access.cards.find(({ id }) => id === route.params.cardId);
  if (!card) return <LockedScreen title={t.library.cards} />;
  const open = access.visibleAmong(card.questionIds);
  return (
    <Screen>
      <BackSign title={card.title} japanese />
      <Body {...KEYBOARD_SCROLLABLE}>
        <CardTable card={card} />
        <Highlight label={t.library.difference} text={card.difference} />
        {card.readings.length > 0 && (
          <Section title={t.library.readings}>
            <Text variant="reading">
              {card.readings.map(({ word, reading }) => `${word}（${reading}）`).join('\n')}
            </Text>
          </Section>
        )}
        <Section title={t.explanation.sources}>
          <Text variant="reading">{card.sources.join('\n')}</Text>
          <Text variant="note" colour="muted">
            {t.explanation.asOf(t.calendar.month(card.asOf))}
          </Text>
        </Section>
      </Body>
      <Footer>
        <Button
          icon="next"
          label={t.library.practise(open.length)}
          onPress={() => start.list('list', card.questionIds)}
        />
      </Footer>
    </Screen>
  );
}

const useStyles = themed((palette) => ({
  table: { overflow: 'hidden', borderWidth: 1.5, borderRadius: RADIUS, borderColor: palette.rule },
  term: { paddingHorizontal: 10, paddingVertical: 5, backgroundColor: palette.sunken },
  cells: { flexDirection: 'row' },
  cell: { flex: 1, padding: 10, gap: 2 },
  ruled: { borderLeftWidth: 1, borderColor: palette.rule },
}));
