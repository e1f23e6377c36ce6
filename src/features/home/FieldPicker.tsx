import { use, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FIELD_IDS, type FieldId } from '../../domain/question';
import { LanguageContext, useStrings } from '../../strings/strings';
import { lineColour, Roundel } from '../../ui/Roundel';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { layout, RADIUS, themed, usePalette } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const NARROWEST_CHIP = 155;

interface Props {
  value: FieldId[];
  onChange(value: FieldId[]): void;
}

export function FieldPicker({ value, onChange }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const palette = usePalette();
  const styles = useStyles();
  const t = useStrings();
  // The English names are several times as long.
  const nameSize = use(LanguageContext) === 'ja' ? 'tag' : 'fine';
  const all = FIELD_IDS.every((id) => value.includes(id));
  const minWidth = NARROWEST_CHIP * Math.min(fontScale, 1.8);
  const toggleAll = (
    <Touchable repeatable style={styles.all} onPress={() => onChange(all ? [] : [...FIELD_IDS])}>
      <Text variant="tag" colour="accent">
        {all ? t.home.clearAll : t.home.selectAll}
      </Text>
    </Touchable>
  );
  return (
    <Section title={t.home.fields} aside={toggleAll}>
      <View style={styles.chips}>
        {FIELD_IDS.map((id) => {
          const on = value.includes(id);
          return (
            <Touchable
              key={id}
              testID={`field-${id}`}
              role="checkbox"
              aria-checked={on}
              onPress={() =>
                onChange(FIELD_IDS.filter((other) => (other === id ? !on : value.includes(other))))
              }
              style={[
                layout.row,
                styles.chip,
                { minWidth },
                on ? { borderColor: palette[lineColour(id)] } : styles.off,
              ]}
            >
              <Roundel fieldId={id} size={30} hollow={!on} />
              <Text variant={nameSize} colour={on ? 'ink' : 'muted'} style={layout.fill}>
                {t.fields[id]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = themed((palette) => ({
  all: { marginVertical: -8, paddingLeft: 12 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 56,
    paddingVertical: 4,
    paddingLeft: 7,
    paddingRight: 2,
    borderWidth: 2,
    borderRadius: RADIUS,
  },
  off: { borderColor: palette.sunken, backgroundColor: palette.sunken },
}));
