import type { ReactElement } from 'react';

import { Touchable } from '@/components/ui/controls/Touchable';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { playSelectionHaptic } from '@/lib/haptics';
import { createThemedStyles } from '@/theme/themeContext';
import { RADII, TOUCH_TARGET } from '@/theme/tokens';

/** RPE, with the reps in reserve that it stands for. */
const REP_DESCRIPTIONS = new Map([
  [6, '4+ reps left'],
  [7, '3 reps left'],
  [8, '2 reps left'],
  [9, '1 rep left'],
  [10, 'All out'],
]);
const TIMED_DESCRIPTIONS = new Map([
  [6, 'Easy'],
  [7, 'Steady'],
  [8, 'Hard'],
  [9, 'Very hard'],
  [10, 'All out'],
]);

interface EffortPickerProps {
  rpe: number | null;
  isTimed?: boolean;
  /** Receives null when the selected value is tapped again. */
  onChange: (rpe: number | null) => void;
}

export function EffortPicker({ rpe, isTimed, onChange }: EffortPickerProps): ReactElement {
  const styles = useStyles();
  const descriptions = isTimed ? TIMED_DESCRIPTIONS : REP_DESCRIPTIONS;

  function selectRpe(value: number): void {
    playSelectionHaptic();
    onChange(value === rpe ? null : value);
  }

  return (
    <Row gap={6} justify="space-between" wrap>
      <Column>
        <Text variant="overline" color="textTertiary">
          Effort
        </Text>
        <Text variant="caption" color="textTertiary">
          {rpe === null ? 'RPE' : (descriptions.get(rpe) ?? `RPE ${rpe}`)}
        </Text>
      </Column>
      <Row gap={4} role="radiogroup" aria-label="Effort">
        {[...descriptions].map(([value, description]) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={`RPE ${value}`}
            aria-checked={value === rpe}
            accessibilityHint={description}
            onPress={() => selectRpe(value)}
            style={[styles.option, value === rpe && styles.selectedOption]}
          >
            <Text variant="numberSmall" color={value === rpe ? 'textInverse' : 'text'}>
              {value}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedOption: { borderColor: colors.text, backgroundColor: colors.text },
}));
