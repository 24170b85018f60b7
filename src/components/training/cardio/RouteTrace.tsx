import type { GpsTrack } from '@core/records/schemas/workout';
import { projectTrack } from '@core/training/cardio/gpsTrack';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { createThemedStyles, useTheme } from '@/theme/themeContext';
import { RADII } from '@/theme/tokens';

const WIDTH = 290;
const HEIGHT = 160;
const MARGIN = 20;

/** The route's shape, without a map: a hollow dot starts it and a filled one ends it. */
export const RouteTrace = memo(function RouteTrace({ track }: { track: GpsTrack }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const points = projectTrack(track, WIDTH, HEIGHT);
  const start = points[0];
  const end = points.at(-1);
  const lineProps = {
    points: points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' '),
    fill: 'none',
    stroke: colors.training,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <View accessible role="img" aria-label="Your route" style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`${-MARGIN} ${-MARGIN} ${WIDTH + 2 * MARGIN} ${HEIGHT + 2 * MARGIN}`}>
        <Polyline {...lineProps} strokeWidth={10} strokeOpacity={0.15} />
        <Polyline {...lineProps} strokeWidth={3.5} />
        {start && <Circle cx={start.x} cy={start.y} r={7} fill={colors.surface} stroke={colors.text} strokeWidth={2} />}
        {end && <Circle cx={end.x} cy={end.y} r={4.5} fill={colors.text} />}
      </Svg>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    aspectRatio: (WIDTH + 2 * MARGIN) / (HEIGHT + 2 * MARGIN),
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
