import SystemPicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { Column } from '@/components/ui/layout/Flex';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useTheme } from '@/theme/themeContext';

import type { DateTimePickerProps } from '../dateTimePicker';

/** Android shows its own dialog; on iOS the picker is a view, so it goes in a sheet. */
export function NativeDateTimePicker({
  title,
  value,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  const { scheme } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  if (Platform.OS === 'android') {
    return (
      <SystemPicker
        {...pickerProps}
        value={value}
        onValueChange={(_event, date) => onConfirm(date)}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet
      visible
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(selectedValue)} />}
    >
      <Column align="center">
        <SystemPicker
          {...pickerProps}
          value={selectedValue}
          display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
          themeVariant={scheme}
          onValueChange={(_event, date) => setSelectedValue(date)}
        />
      </Column>
    </Sheet>
  );
}
