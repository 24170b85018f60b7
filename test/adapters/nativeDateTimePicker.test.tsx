import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from '@/lib/adapters/native/NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const dialog = jest.mocked(DateTimePickerAndroid);

const createPicker = (onConfirm = jest.fn()) => (
  <NativeDateTimePicker title="Date" mode="date" value={new Date()} onConfirm={onConfirm} onCancel={jest.fn()} />
);

describe('on Android', () => {
  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('a render of the parent does not reopen the dialog', () => {
    render(createPicker()).rerender(createPicker());
    expect(dialog.open).toHaveBeenCalledTimes(1);
  });

  test('the chosen date goes to the latest handler', () => {
    const onConfirm = jest.fn();
    const date = new Date('2027-01-05T12:00:00Z');
    render(createPicker()).rerender(createPicker(onConfirm));
    dialog.open.mock.lastCall?.[0].onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date);
    expect(onConfirm).toHaveBeenCalledWith(date);
  });
});
