import { formatDate } from '@core/dates/formatDate';
import { addDays, listDates, type LocalDate } from '@core/dates/localDate';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/controls/Chip';
import { DateChip } from '@/components/ui/controls/DateTimeChips';
import { Row } from '@/components/ui/layout/Flex';

interface DayChooserProps {
  /** The first of the seven days that take one tap. The date picker reaches any other. */
  firstDate: LocalDate;
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DayChooser({ firstDate, value, onChange }: DayChooserProps): ReactElement {
  return (
    <Row wrap gap={6}>
      {listDates(firstDate, addDays(firstDate, 6)).map((date) => (
        <Chip
          key={date}
          label={formatDate(date, 'EEE')}
          accessibilityLabel={formatDate(date, 'EEEE')}
          isSelected={date === value}
          onPress={() => onChange(date)}
        />
      ))}
      <DateChip label="Day" value={value} onChange={onChange} />
    </Row>
  );
}
