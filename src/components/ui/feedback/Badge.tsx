import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/themeContext';
import { applyOpacity, type ColorName, RADII } from '@/theme/tokens';

import { Text } from '../Text';

/** A short status inside a card. It is as wide as its label, in a row or a column. */
export function Badge({ label, color = 'textTertiary' }: { label: string; color?: ColorName }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: applyOpacity(colors[color], 0.11) }]}>
        <Text variant="badge" color={color}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexShrink: 1 },
  badge: { flexShrink: 1, paddingHorizontal: 9, paddingVertical: 3, borderRadius: RADII.control },
});
