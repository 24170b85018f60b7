import { MISSING_VALUE_TEXT } from '@core/units/formatNumber';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import type { SetFormField } from '@/hooks/training/useSetForm';
import { playSelectionHaptic } from '@/lib/haptics';
import { createThemedStyles, useTheme } from '@/theme/themeContext';
import { TEXT_STYLES, TOUCH_TARGET } from '@/theme/tokens';

function SteppedInput({ field }: { field: SetFormField }): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { label, unit, text, error } = field;
  const hasDecimals = unit.decimalCount > 0;

  function stepValue(direction: -1 | 1): void {
    playSelectionHaptic();
    field.stepValue(direction);
  }

  return (
    <Column gap={4} style={hasDecimals ? styles.wideField : styles.narrowField}>
      <Text variant="overline" color="textTertiary" align="center" aria-hidden>
        {unit.symbol ? `${label} · ${unit.symbol}` : label}
      </Text>
      <Row gap={0}>
        <IconButton icon={Minus} label={`Decrease ${label.toLowerCase()}`} onPress={() => stepValue(-1)} />
        <TextInput
          aria-label={label}
          value={text}
          placeholder={MISSING_VALUE_TEXT}
          placeholderTextColor={colors.textTertiary}
          onChangeText={field.setText}
          inputMode={hasDecimals ? 'decimal' : 'numeric'}
          keyboardAppearance={scheme}
          maxLength={7}
          maxFontSizeMultiplier={1}
          selectTextOnFocus
          style={[styles.input, text.length > (hasDecimals ? 4 : 2) && styles.longInput]}
        />
        <IconButton icon={Plus} label={`Increase ${label.toLowerCase()}`} onPress={() => stepValue(1)} />
      </Row>
      {error ? (
        <Text variant="caption" color="danger" align="center" role="alert">
          {error}
        </Text>
      ) : null}
    </Column>
  );
}

/** Large number fields with plus and minus buttons. They stack on a narrow screen. */
export function SetFields({ fields }: { fields: readonly SetFormField[] }): ReactElement {
  return (
    <Row gap={14} align="flex-start" wrap>
      {fields.map((field) => (
        <SteppedInput key={field.name} field={field} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  wideField: { flexGrow: 1, flexBasis: 156 },
  narrowField: { flexGrow: 1, flexBasis: 126 },
  input: {
    ...TEXT_STYLES.numberLarge,
    flex: 1,
    minWidth: 0,
    height: TOUCH_TARGET,
    padding: 0,
    textAlign: 'center',
    color: colors.text,
  },
  longInput: { fontSize: TEXT_STYLES.number.fontSize },
}));
