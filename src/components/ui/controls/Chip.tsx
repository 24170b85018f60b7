import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { playSelectionHaptic } from '@/lib/haptics';
import { createThemedStyles } from '@/theme/themeContext';
import { RADII, TOUCH_TARGET } from '@/theme/tokens';

import { Icon } from '../Icon';
import { Row } from '../layout/Flex';
import { Text } from '../Text';
import type { Option } from './option';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a checkbox; without it the chip is a button. */
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
  /** Shares a row equally with its siblings. */
  fill?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  accessibilityLabel,
  fill,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'textInverse' : 'text';

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={handlePress}
      style={[styles.chip, isSelected && styles.selected, fill && styles.fill]}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant="label" color={color} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  options: readonly Option<Value>[];
  selectedValues: readonly (Value | null)[];
  onPress: (value: Value) => void;
  /** Divides one row equally in place of wrapping. */
  fill?: boolean;
}

export function ChipGroup<Value>({ options, selectedValues, onPress, fill }: ChipGroupProps<Value>): ReactElement {
  return (
    <Row gap={6} wrap={!fill}>
      {options.map(({ value, label }) => (
        <Chip
          key={label}
          label={label}
          isSelected={selectedValues.includes(value)}
          fill={fill}
          onPress={() => onPress(value)}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  fill: { flex: 1, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
}));
