import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { sum } from '../../domain/sum';
import { themed, usePalette, type Colour } from '../theme';
import { barPath } from './paths';

interface Props extends ViewProps {
  /** Laid end to end. A share runs from 0 to 1. */
  parts: { share: number; colour: Colour }[];
  /** A share at which to draw a line across the bar. */
  mark?: number;
}

/** A horizontal bar. The text beside it states its figures. */
export function Meter({ parts, mark, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const startOf = (at: number): number => sum(parts.slice(0, at).map(({ share }) => share));
  return (
    <View style={styles.meter} {...rest}>
      <View aria-hidden style={styles.track}>
        <Svg width="100%" height="100%" viewBox="0 0 100 1" preserveAspectRatio="none">
          {parts.map(({ colour }, at) => (
            <Path
              key={at}
              d={barPath(100 * startOf(at), 100 * startOf(at + 1), 0, 1)}
              fill={palette[colour]}
            />
          ))}
        </Svg>
      </View>
      {mark !== undefined && <View style={[styles.mark, { left: `${mark * 100}%` }]} />}
    </View>
  );
}

const useStyles = themed((palette) => ({
  meter: { height: 18, justifyContent: 'center' },
  track: { height: 10, borderRadius: 2, overflow: 'hidden', backgroundColor: palette.rule },
  mark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    backgroundColor: palette.ink,
  },
}));
