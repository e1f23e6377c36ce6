import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Session, SessionItem } from '../../../domain/session';
import { useStrings } from '../../../strings/strings';
import { Focus } from '../../../ui/Focus';
import { Icon } from '../../../ui/Icon';
import { Body } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { layout, RADIUS, themed } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

interface Props {
  session: Session;
  items: SessionItem[];
  blanks: SessionItem[];
  onOpen(item: SessionItem): void;
}

export function ExamGrid({ session, items, blanks, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const { exam } = useStrings();
  const marked = items.filter(({ question }) => session.exam?.marked.includes(question.id));
  return (
    <Body>
      <Section title={exam.grid}>
        <Focus style={layout.wrap}>
          <Tag
            text={`${exam.answered} ${items.length - blanks.length}`}
            colour="onAccent"
            tint="accent"
          />
          <Tag text={`${exam.blank} ${blanks.length}`} colour="ink" tint="sunken" />
          <Tag
            text={`${exam.marked} ${marked.length}`}
            icon="bookmark"
            colour="onSignal"
            tint="signal"
          />
        </Focus>
        <View style={styles.grid}>
          {items.map((item, at) => {
            const isBlank = blanks.includes(item);
            const isMarked = marked.includes(item);
            const name = [
              at + 1,
              isBlank ? exam.blank : exam.answered,
              ...(isMarked ? [exam.marked] : []),
            ];
            return (
              <View key={item.position} style={styles.slot}>
                <Touchable
                  aria-label={name.join(', ')}
                  onPress={() => onOpen(item)}
                  style={[styles.cell, !isBlank && styles.answered]}
                >
                  <Text
                    variant="label"
                    colour={isBlank ? 'ink' : 'onAccent'}
                    maxFontSizeMultiplier={2}
                  >
                    {at + 1}
                  </Text>
                  {isMarked && (
                    <View style={styles.mark}>
                      <Icon name="bookmark" colour="onSignal" size={12} filled />
                    </View>
                  )}
                </Touchable>
              </View>
            );
          })}
        </View>
      </Section>
    </Body>
  );
}

const useStyles = themed((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  slot: { width: '20%', padding: 3 },
  cell: { alignItems: 'center', borderRadius: RADIUS, backgroundColor: palette.sunken },
  answered: { backgroundColor: palette.accent },
  mark: {
    position: 'absolute',
    top: 2,
    right: 2,
    padding: 2,
    borderRadius: 4,
    backgroundColor: palette.signal,
  },
}));
