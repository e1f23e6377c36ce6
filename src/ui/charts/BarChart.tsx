import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { usePalette } from '../theme';
import { barPath } from './paths';
import { Plot, type ChartProps } from './Plot';

export function BarChart({ values, ...rest }: ChartProps): ReactElement {
  const palette = usePalette();
  const top = Math.ceil(Math.max(1, ...values) / 10) * 10;
  return (
    <Plot ticks={[0, top / 2, top]} {...rest}>
      {(width, y) => {
        const step = width / values.length;
        const bars = values.map((value, at) =>
          barPath((at + 0.15) * step, (at + 0.85) * step, y(value), y(0)),
        );
        return <Path d={bars.join('')} fill={palette.accent} />;
      }}
    </Plot>
  );
}
