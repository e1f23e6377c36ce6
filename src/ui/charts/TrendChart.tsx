import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { usePalette } from '../theme';
import { areaPath, linePath, type Point } from './paths';
import { Plot, type ChartProps } from './Plot';

const STOP_MARGIN = 16;

/** Percentages in order, as stops on a line, against a dashed goal. */
export function TrendChart({ values, goal, ...rest }: ChartProps & { goal: number }): ReactElement {
  const palette = usePalette();
  return (
    <Plot ticks={[0, goal, 100]} {...rest}>
      {(width, y) => {
        const stops = values.map((value, at): Point => [
          STOP_MARGIN + (at * (width - 2 * STOP_MARGIN)) / Math.max(values.length - 1, 1),
          y(value),
        ]);
        return (
          <>
            <Path d={areaPath(stops, y(0))} fill={palette.accent} fillOpacity={0.12} />
            <Path
              d={linePath([
                [0, y(goal)],
                [width, y(goal)],
              ])}
              stroke={palette.ink}
              strokeDasharray="4 4"
            />
            <Path d={linePath(stops)} fill="none" stroke={palette.accent} strokeWidth={3} />
            {stops.map(([cx, cy]) => (
              <Circle
                key={cx}
                cx={cx}
                cy={cy}
                r={5}
                fill={palette.ground}
                stroke={palette.accent}
                strokeWidth={3}
              />
            ))}
          </>
        );
      }}
    </Plot>
  );
}
