import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/themeContext';
import { applyOpacity, type ColorName, RADII } from '@/theme/tokens';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon; the control around it carries the label. */
export function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={1.9} />
    </View>
  );
}

/** An icon on a rounded square in a tint of its color. */
export function IconTile({ icon, color = 'textSecondary', size = 40 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: applyOpacity(colors[color], 0.13) }]}>
      <Icon icon={icon} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.control },
});
