import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { Column } from '@/components/ui/layout/Flex';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useTheme } from '@/theme/themeContext';

import type { DateTimePickerProps } from '../dateTimePicker';

/** Opens the dialog once. The library's component would reset the member's selection on each render of the parent. */
function AndroidPickerDialog({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const confirmValue = useEffectEvent(onConfirm);
  const cancelSelection = useEffectEvent(onCancel);
  const [options] = useState({ mode, value, minimumDate, maximumDate });
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => confirmValue(date),
      onDismiss: () => cancelSelection(),
    });
    return () => void DateTimePickerAndroid.dismiss(options.mode);
  }, [options]);
  return null;
}

function IosPickerSheet({ title, value, onConfirm, onCancel, ...pickerProps }: DateTimePickerProps): ReactElement {
  const { scheme } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);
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

/** Android shows its own dialog; on iOS the picker is a view, so it goes in a sheet. */
export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidPickerDialog {...props} /> : <IosPickerSheet {...props} />;
}
