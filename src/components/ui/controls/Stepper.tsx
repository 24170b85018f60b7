import type { NumberRange } from '@core/units/ranges';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { playSelectionHaptic } from '@/lib/haptics';
import { createThemedStyles } from '@/theme/themeContext';
import { RADII } from '@/theme/tokens';

import { Row } from '../layout/Flex';
import { Text } from '../Text';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  value: number;
  range: NumberRange;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, range, step = 1, formatValue = String, onChange }: StepperProps): ReactElement {
  const styles = useStyles();

  function changeValue(nextValue: number): void {
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <Row gap={0} style={styles.stepper}>
      <IconButton
        icon={Minus}
        variant="plain"
        label={`Decrease ${label}`}
        disabled={value <= range.min}
        onPress={() => changeValue(Math.max(range.min, value - step))}
      />
      <Text variant="numberSmall" align="center" aria-live="polite" style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        icon={Plus}
        variant="plain"
        label={`Increase ${label}`}
        disabled={value >= range.max}
        onPress={() => changeValue(Math.min(range.max, value + step))}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: { borderRadius: RADII.control, backgroundColor: colors.surfaceInset },
  value: { minWidth: 24 },
}));
