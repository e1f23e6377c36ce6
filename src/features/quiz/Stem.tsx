import type { ReactElement } from 'react';

import { Text } from '../../ui/Text';
import { themed } from '../../ui/theme';

/** What is easy to miss on a moving train: a request for the false statement, the blank, ① and ②. */
const SIGNPOSTS = /(最も不適切(?=なものはどれか。$)|（　　）|^[①②])/m;

export function Stem({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <Text testID="stem" variant="stem">
      {text.split(SIGNPOSTS).map((part, at) =>
        at % 2 === 0 ? (
          part
        ) : (
          <Text key={at} variant="point" style={styles.marked}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

const useStyles = themed((palette) => ({ marked: { backgroundColor: palette.marker } }));
