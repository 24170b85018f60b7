import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { useTheme } from '@/theme/themeContext';
import { type ColorName, TEXT_STYLES, type TextVariant } from '@/theme/tokens';

export const MAX_FONT_SCALE = 1.6;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

export function Text({ variant = 'body', color = 'text', align, fill, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[color], textAlign: align }, fill && styles.fill, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_STYLES, fill: { flex: 1 } });
