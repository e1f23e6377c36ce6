import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIELD_IDS, type FieldId } from '../domain/question';
import { Icon, type IconName } from './Icon';
import { usePalette, type Colour } from './theme';

const FIELD_ICONS: Record<FieldId, IconName> = {
  1: 'earth',
  2: 'energy',
  3: 'recycle',
  4: 'bird',
  5: 'law',
  6: 'building',
};

export const lineColour = (fieldId: FieldId): Colour => `line${fieldId}`;

interface Props {
  fieldId: FieldId;
  size?: number;
  hollow?: boolean;
}

/** A field's mark, drawn like a railway line's: its icon in a disc of its colour. */
export function Roundel({ fieldId, size = 32, hollow }: Props): ReactElement {
  const palette = usePalette();
  const paint = hollow
    ? { borderWidth: 1.5, borderColor: palette.outline }
    : { backgroundColor: palette[lineColour(fieldId)] };
  return (
    <View style={[styles.disc, paint, { width: size, height: size }]}>
      <Icon
        name={FIELD_ICONS[fieldId]}
        colour={hollow ? 'muted' : 'ground'}
        size={Math.round(size * 0.58)}
      />
    </View>
  );
}

/** A field's colour alone, light enough for a long list. */
export function LineMark({ fieldId }: { fieldId: FieldId }): ReactElement {
  return <View style={[styles.mark, { backgroundColor: usePalette()[lineColour(fieldId)] }]} />;
}

/** The six line colours, along the foot of a sign. */
export function LineStripe(): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.stripe}>
      {FIELD_IDS.map((id) => (
        <View key={id} style={{ flex: 1, backgroundColor: palette[lineColour(id)] }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
  mark: { width: 14, height: 6, borderRadius: 3 },
  stripe: { flexDirection: 'row', height: 4 },
});
