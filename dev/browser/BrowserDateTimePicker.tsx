import { getLocalDate, getLocalInstant, getTimeOfDay } from '@core/dates/localDate';
import { type ReactElement, useRef } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Sheet } from '@/components/ui/overlays/Sheet';
import type { DateTimePickerProps } from '@/lib/adapters/dateTimePicker';
import { useTheme } from '@/theme/themeContext';
import { RADII, TEXT_STYLES } from '@/theme/tokens';

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmInput(): void {
    if (!inputRef.current?.reportValidity()) return;
    const text = inputRef.current.value;
    onConfirm(
      mode === 'date' ? getLocalInstant(text, getTimeOfDay(value)) : getLocalInstant(getLocalDate(value), text),
    );
  }

  return (
    <Sheet visible title={title} onClose={onCancel} footer={<Button label="Done" onPress={confirmInput} />}>
      <input
        ref={inputRef}
        required
        type={mode}
        aria-label={`Choose a ${mode}`}
        defaultValue={mode === 'date' ? getLocalDate(value) : getTimeOfDay(value)}
        min={minimumDate && getLocalDate(minimumDate)}
        max={maximumDate && getLocalDate(maximumDate)}
        style={{
          padding: 14,
          border: `1px solid ${colors.border}`,
          borderRadius: RADII.control,
          background: colors.surface,
          color: colors.text,
          colorScheme: scheme,
          font: `16px ${TEXT_STYLES.body.fontFamily}`,
        }}
      />
    </Sheet>
  );
}
