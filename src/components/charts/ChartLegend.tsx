import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/themeContext';
import { type ColorName, RADII } from '@/theme/tokens';

interface LegendItem {
  label: string;
  color: ColorName;
  variant?: 'line' | 'dots' | 'fill';
}

/** Hidden from screen readers, which get the picture's text summary. */
export function ChartLegend({ items }: { items: readonly LegendItem[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row aria-hidden justify="center" wrap style={styles.legend}>
      {items.map(({ label, color, variant = 'line' }) => (
        <Row key={label} gap={5}>
          <View style={[styles.swatch, styles[variant], { backgroundColor: colors[color] }]} />
          <Text variant="badge" color="textTertiary">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: 14, rowGap: 2 },
  swatch: { borderRadius: RADII.round },
  line: { width: 14, height: 3 },
  dots: { width: 6, height: 6, opacity: 0.5 },
  fill: { width: 9, height: 9 },
});
