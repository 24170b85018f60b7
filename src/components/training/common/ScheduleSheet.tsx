import { formatRelativeDate } from '@core/dates/formatDate';
import { addDays, listDates, type LocalDate } from '@core/dates/localDate';
import { listScheduledWorkouts } from '@core/training/schedule/scheduledWorkouts';
import type { ReactElement } from 'react';

import { DateChip } from '@/components/ui/controls/DateTimeChips';
import { ListCard } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useUpcomingPlanDays } from '@/hooks/training/useWorkouts';
import { useToday } from '@/hooks/useNow';

interface ScheduleSheetProps {
  title: string;
  /** The date that the workout has now. */
  currentDate?: LocalDate;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

/** Offers the nearby days with what each already holds, and any later date. */
export function ScheduleSheet({ title, currentDate, onSelect, onClose }: ScheduleSheetProps): ReactElement {
  const today = useToday();
  const workouts = listScheduledWorkouts(useUpcomingPlanDays());
  const nearbyDate = addDays(currentDate ?? today, -3);
  const firstDate = nearbyDate > today ? nearbyDate : today;
  const dates = listDates(firstDate, addDays(firstDate, 6)).filter((date) => date !== currentDate);

  function selectDate(date: LocalDate): void {
    onClose();
    onSelect(date);
  }

  return (
    <Sheet visible title={title} onClose={onClose}>
      <ListCard>
        {dates.map((date) => (
          <ListRow
            key={date}
            title={formatRelativeDate(date, today)}
            value={workouts.flatMap(({ day }) => (day.date === date ? day.title : [])).join(', ') || 'Free'}
            onPress={() => selectDate(date)}
          />
        ))}
        <ListRow
          title="Another day"
          control={<DateChip label="Another day" value={addDays(firstDate, 7)} minDate={today} onChange={selectDate} />}
        />
      </ListCard>
    </Sheet>
  );
}
