import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useRef } from 'react';
import { ActivityIndicator } from 'react-native';

import { createThemedStyles, useTheme } from '@/theme/themeContext';
import { type ColorName, RADII, TOUCH_TARGET } from '@/theme/tokens';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'textInverse',
  secondary: 'text',
  plain: 'textSecondary',
  danger: 'danger',
};

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, further presses are ignored, so a double tap saves once. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  /** Shares a row equally with its siblings. */
  fill?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  disabled,
  fill,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isHandlingPressRef = useRef(false);
  const color = LABEL_COLORS[variant];

  async function handlePress(): Promise<void> {
    if (isHandlingPressRef.current || isLoading) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isHandlingPressRef.current = true;
    await result.finally(() => {
      isHandlingPressRef.current = false;
    });
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.button, styles[variant], isCompact && styles.compact, fill && styles.fill]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon icon={icon} color={color} size={18} />
      )}
      <Text variant="button" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADII.control,
  },
  primary: { backgroundColor: colors.text },
  secondary: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  danger: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  plain: {},
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: 14 },
  fill: { flex: 1 },
  label: { flexShrink: 1 },
}));
