import { changeAmount, type EditableItem, type ServingAmount } from '@core/nutrition/diary/draftItems';
import { formatUnitCount } from '@core/nutrition/diary/formatServing';
import { createAmount, getUnitCount, stepAmount } from '@core/nutrition/diary/servingUnits';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { Row } from '@/components/ui/layout/Flex';
import { MAX_FONT_SCALE } from '@/components/ui/Text';
import { playSelectionHaptic } from '@/lib/haptics';
import { parseTypedNumber } from '@/lib/locale';
import { createThemedStyles, useTheme } from '@/theme/themeContext';
import { RADII, TEXT_STYLES, TOUCH_TARGET } from '@/theme/tokens';

interface AmountFieldProps {
  item: EditableItem & ServingAmount;
  onChange: (item: EditableItem) => void;
}

/** A stepper whose value can also be typed. */
export function AmountField({ item, onChange }: AmountFieldProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  // Unfinished text such as "1." stays in the field for as long as it describes the item's amount.
  const [typedAmount, setTypedAmount] = useState<{ text: string; count: number } | null>(null);
  const count = getUnitCount(item);
  const validText = typedAmount?.count === count ? typedAmount.text : formatUnitCount(count);

  function changeText(text: string): void {
    const typedCount = parseTypedNumber(text);
    if (!typedCount) return onChange({ ...item, invalidAmountText: text });
    const amount = createAmount(typedCount, item.portion);
    setTypedAmount({ text, count: getUnitCount(amount) });
    onChange(changeAmount(item, amount));
  }

  function stepCount(direction: 1 | -1): void {
    playSelectionHaptic();
    onChange(changeAmount(item, stepAmount(item, direction) ?? createAmount(count, item.portion)));
  }

  return (
    <Row gap={0} style={[styles.stepper, isFocused && styles.focused]}>
      <IconButton
        icon={Minus}
        variant="plain"
        label={`Less ${item.name}`}
        disabled={stepAmount(item, -1) === null}
        onPress={() => stepCount(-1)}
      />
      <TextInput
        aria-label={`Amount of ${item.name}`}
        inputMode="decimal"
        returnKeyType="done"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={7}
        selectTextOnFocus
        value={item.invalidAmountText ?? validText}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { width: TOUCH_TARGET * Math.max(1, Math.min(fontScale, MAX_FONT_SCALE)) }]}
      />
      <IconButton icon={Plus} variant="plain" label={`More ${item.name}`} onPress={() => stepCount(1)} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.surfaceInset,
    backgroundColor: colors.surfaceInset,
  },
  focused: { borderColor: colors.text },
  input: {
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontFamily: TEXT_STYLES.numberSmall.fontFamily,
    fontSize: TEXT_STYLES.numberSmall.fontSize,
    color: colors.text,
    textAlign: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
