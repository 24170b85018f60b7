import { formatRelativeDate, formatTimeOfDay } from '@core/dates/formatDate';
import { getLocalDate, getLocalInstant, getTimeOfDay, type LocalDate, type TimeOfDay } from '@core/dates/localDate';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useToday } from '@/hooks/useNow';
import type { DateTimePickerProps } from '@/lib/adapters/dateTimePicker';

import { Chip } from './Chip';

function PickerChip({
  valueText,
  onConfirm,
  ...pickerProps
}: Omit<DateTimePickerProps, 'onCancel'> & { valueText: string }): ReactElement {
  const { DateTimePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);

  function confirmValue(value: Date): void {
    setIsOpen(false);
    onConfirm(value);
  }

  return (
    <>
      <Chip
        icon={pickerProps.mode === 'date' ? Calendar : Clock}
        label={valueText}
        accessibilityLabel={`${pickerProps.title}: ${valueText}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateTimePicker {...pickerProps} onConfirm={confirmValue} onCancel={() => setIsOpen(false)} />}
    </>
  );
}

interface DateChipProps {
  label: string;
  value: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DateChip({ label, value, minDate, maxDate, onChange }: DateChipProps): ReactElement {
  const today = useToday();
  return (
    <PickerChip
      mode="date"
      title={label}
      value={getLocalInstant(value)}
      valueText={formatRelativeDate(value, today)}
      minimumDate={minDate ? getLocalInstant(minDate, '00:00') : undefined}
      maximumDate={maxDate ? getLocalInstant(maxDate, '23:59') : undefined}
      onConfirm={(date) => onChange(getLocalDate(date))}
    />
  );
}

interface TimeChipProps {
  label: string;
  value: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

export function TimeChip({ label, value, onChange }: TimeChipProps): ReactElement {
  const today = useToday();
  return (
    <PickerChip
      mode="time"
      title={label}
      value={getLocalInstant(today, value)}
      valueText={formatTimeOfDay(value)}
      onConfirm={(date) => onChange(getTimeOfDay(date))}
    />
  );
}
