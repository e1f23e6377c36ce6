import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FIELD_IDS } from '../../domain/question';
import { useStrings } from '../../strings/strings';
import { lineColour } from '../../ui/Roundel';
import { Text } from '../../ui/Text';
import { themed, usePalette } from '../../ui/theme';

/** What premium unlocks, as the stops of a line. */
export function Benefits(): ReactElement[] {
  const { benefits } = useStrings().premium;
  const palette = usePalette();
  const styles = useStyles();
  return benefits.map(([title, note], at) => (
    <View key={title} accessible style={styles.benefit}>
      {at < benefits.length - 1 && <View style={styles.line} />}
      <View
        style={[
          styles.stop,
          { borderColor: palette[lineColour(FIELD_IDS[at % FIELD_IDS.length]!)] },
        ]}
      />
      <Text variant="heading">{title}</Text>
      <Text variant="note" colour="muted">
        {note}
      </Text>
    </View>
  ));
}

const useStyles = themed((palette) => ({
  benefit: { paddingLeft: 36, paddingBottom: 16 },
  line: {
    position: 'absolute',
    left: 8,
    top: 12,
    bottom: -12,
    width: 6,
    backgroundColor: palette.rule,
  },
  stop: {
    position: 'absolute',
    left: 0,
    top: 2,
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 5,
    backgroundColor: palette.ground,
  },
}));
