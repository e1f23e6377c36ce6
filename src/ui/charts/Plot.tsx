import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../Text';
import { COLUMN_WIDTH, MARGIN, usePalette } from '../theme';
import { linePath } from './paths';

const HEIGHT = 132;
const PADDING = 8;
const AXIS_WIDTH = 32;

export interface ChartProps {
  values: number[];
  /** The chart's figures in words, for a screen reader. */
  description: string;
  /** Labels for the two ends of the horizontal axis. */
  ends: [string, string];
}

interface Props extends Omit<ChartProps, 'values'> {
  /** The values at which to rule and label the plot. The last is its top. */
  ticks: number[];
  children(width: number, y: (value: number) => number): ReactNode;
}

/** The axes of a chart as wide as the page. */
export function Plot({ ticks, description, ends, children }: Props): ReactElement {
  const palette = usePalette();
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * MARGIN - AXIS_WIDTH;
  const y = (value: number): number =>
    PADDING + (HEIGHT - 2 * PADDING) * (1 - value / ticks.at(-1)!);
  const rules = ticks.map((tick) =>
    linePath([
      [0, y(tick)],
      [width, y(tick)],
    ]),
  );
  return (
    <View accessible role="img" aria-label={description} style={styles.plot}>
      {ticks.map((tick) => (
        <Text
          key={tick}
          variant="small"
          colour="muted"
          allowFontScaling={false}
          style={[styles.tick, { top: y(tick) - 8 }]}
        >
          {tick}
        </Text>
      ))}
      <Svg width={width} height={HEIGHT}>
        <Path d={rules.join('')} stroke={palette.rule} />
        {children(width, y)}
      </Svg>
      <View style={styles.ends}>
        {ends.map((end, at) => (
          <Text key={at} variant="small" colour="muted">
            {end}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { paddingLeft: AXIS_WIDTH },
  tick: { position: 'absolute', left: 0 },
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
});
