import type { ReactElement } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';
import { createThemedStyles } from '@/theme/themeContext';
import { RADII, TOUCH_TARGET } from '@/theme/tokens';

import { Text } from '../Text';
import type { Option } from './option';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ options, value, onChange }: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();

  function selectOption(option: Option<Value>): void {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectOption(option)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="overline"
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  track: { flexDirection: 'row', borderRadius: RADII.control, backgroundColor: colors.track },
  segment: { flex: 1, minHeight: TOUCH_TARGET, padding: 3 },
  thumb: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.control - 3 },
  selectedThumb: {
    backgroundColor: scheme === 'dark' ? colors.border : colors.surface,
    boxShadow: '0 1px 2px #10181926',
  },
}));
