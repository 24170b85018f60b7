import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';
import { createThemedStyles } from '@/theme/themeContext';
import { RADII } from '@/theme/tokens';

import { Icon } from '../Icon';
import { ListCard } from '../layout/Card';
import { Column } from '../layout/Flex';
import { Text } from '../Text';
import type { Option } from './option';
import { Touchable } from './Touchable';

export interface OptionListProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A card of radio rows. */
export function OptionList<Value>({ label, options, value, onChange }: OptionListProps<Value>): ReactElement {
  const styles = useStyles();

  function selectOption(option: Option<Value>): void {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label}>
      <ListCard>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectOption(option)}
              style={styles.row}
            >
              <Column fill gap={1}>
                <Text variant="bodyStrong">{option.label}</Text>
                {option.description ? (
                  <Text variant="caption" color="textTertiary">
                    {option.description}
                  </Text>
                ) : null}
              </Column>
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                {isSelected && <Icon icon={Check} color="textInverse" size={15} />}
              </View>
            </Touchable>
          );
        })}
      </ListCard>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingVertical: 10 },
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 1.5,
    borderColor: colors.textTertiary,
  },
  selectedIndicator: { borderColor: colors.text, backgroundColor: colors.text },
}));
