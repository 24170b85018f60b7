import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { createThemedStyles } from '@/theme/themeContext';
import { type ColorName, RADII, TOUCH_TARGET } from '@/theme/tokens';

import { Icon } from '../Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'plain';
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  color,
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon icon={icon} color={variant === 'primary' ? 'textInverse' : color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  primary: { backgroundColor: colors.text },
  secondary: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  plain: {},
}));
