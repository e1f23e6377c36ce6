import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { themed } from './theme';

const MOST_STOPS_DRAWN = 20;

const Stops = memo(function Stops({ count }: { count: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stops}>
      {Array.from({ length: count }, (_, stop) => (
        <View key={stop} style={styles.stop} />
      ))}
    </View>
  );
});

/** Progress as a route map, for use on a band. The text beside it states the figures. */
export const RouteLine = memo(function RouteLine({
  stops,
  at,
}: {
  stops: number;
  at: number;
}): ReactElement {
  const styles = useStyles();
  const travelled = `${stops > 1 ? (100 * at) / (stops - 1) : 100}%` as const;
  return (
    <View aria-hidden style={styles.line}>
      <View style={[styles.travelled, { width: travelled }]} />
      <Stops count={stops <= MOST_STOPS_DRAWN ? stops : 2} />
      <View style={[styles.train, { left: travelled }]} />
    </View>
  );
});

const useStyles = themed((palette) => ({
  line: {
    flex: 1,
    height: 4,
    margin: 6,
    justifyContent: 'center',
    backgroundColor: palette.bandLine,
  },
  travelled: { height: 4, backgroundColor: palette.signal },
  stops: {
    position: 'absolute',
    left: -4,
    right: -4,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  stop: { width: 8, height: 8, borderRadius: 4, backgroundColor: palette.onBand },
  train: {
    position: 'absolute',
    width: 16,
    height: 16,
    marginLeft: -8,
    borderRadius: 8,
    borderWidth: 4,
    borderColor: palette.signal,
    backgroundColor: palette.band,
  },
}));
