import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { playSelectionHaptic } from '@/lib/haptics';
import { createThemedStyles, useTheme } from '@/theme/themeContext';
import { RADII } from '@/theme/tokens';

import type { ChartSelection, PlotSize } from './chartLayout';

const MARKER_SIZE = 12;

interface ChartScrubberProps {
  size: PlotSize;
  findSelection: (x: number) => ChartSelection | null;
}

function SelectionOverlay({ selection, size }: { selection: ChartSelection; size: PlotSize }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { x, title, lines, markers } = selection;
  return (
    // The tooltip is on the side away from the finger, so that neither hides the selected value.
    <Row align="flex-start" justify={x > size.width / 2 ? 'flex-start' : 'flex-end'} style={styles.overlay}>
      <View style={[styles.cursor, { left: x }]} />
      {markers.map(({ y, color }, index) => (
        <View key={index} style={[styles.marker, { left: x, top: y, backgroundColor: colors[color] }]} />
      ))}
      <Column testID="chart-tooltip" style={styles.tooltip}>
        <Text variant="badge" color="textInverse">
          {title}
        </Text>
        {lines.map((line) => (
          <Text key={line} variant="label" color="textInverse">
            {line}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

/** Covers a plot and shows the value under the finger. The touch position is local state, so the plot does not rerender. */
export function ChartScrubber({ size, findSelection }: ChartScrubberProps): ReactElement {
  const [touchX, setTouchX] = useState<number | null>(null);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        // A vertical drag fails the gesture and scrolls the screen.
        .activeOffsetX([-4, 4])
        .failOffsetY([-10, 10])
        .onBegin((event) => setTouchX(event.x))
        .onStart(() => playSelectionHaptic())
        .onUpdate((event) => setTouchX(event.x))
        .onFinalize(() => setTouchX(null)),
    [],
  );
  const selection = touchX === null ? null : findSelection(touchX);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {selection && <SelectionOverlay selection={selection} size={size} />}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { flex: 1, pointerEvents: 'none' },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.textTertiary },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  tooltip: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: RADII.control, backgroundColor: colors.text },
}));
