import { formatDate } from '@core/dates/formatDate';
import type { LocalDate } from '@core/dates/localDate';
import { rescheduleDay } from '@core/training/schedule/editPlanDay';
import { createPlanDayChange, markDeleted, type PlanDay } from '@core/training/workoutRecords';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ComponentProps, type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Row } from '@/components/ui/layout/Flex';
import { usePlanDayEditor } from '@/hooks/training/usePlanDayEditor';
import { useToday } from '@/hooks/useNow';
import { useSaveChanges } from '@/hooks/useSaveChanges';

import { ScheduleSheet } from '../common/ScheduleSheet';

/** Moves, skips or restores a workout. One that the member scheduled outside the plan is removed instead of skipped. */
export function ScheduleActions({ day }: { day: PlanDay }): ReactElement {
  const today = useToday();
  const saveChanges = useSaveChanges();
  const { editDay } = usePlanDayEditor(day);
  const [isMoving, setIsMoving] = useState(false);

  function moveDay(date: LocalDate): void {
    void saveChanges(
      [createPlanDayChange(rescheduleDay(day, date, today))],
      `Moved to ${formatDate(date, 'EEEE, MMM d')}`,
    );
  }

  function getSecondAction(): ComponentProps<typeof Button> {
    if (day.isSkipped) return { label: 'Restore', icon: Undo2, onPress: () => editDay({ type: 'restore' }) };
    if (day.goalId)
      return { label: 'Skip', icon: SkipForward, onPress: () => editDay({ type: 'skip' }, 'Workout skipped') };
    return {
      label: 'Remove',
      icon: Trash,
      onPress: () => saveChanges([markDeleted(createPlanDayChange(day))], 'Workout removed'),
    };
  }

  return (
    <Row>
      <Button label="Move" icon={CalendarDays} variant="secondary" isCompact fill onPress={() => setIsMoving(true)} />
      {day.date >= today && <Button {...getSecondAction()} variant="secondary" isCompact fill />}
      {isMoving && (
        <ScheduleSheet
          title={`Move ${day.title}`}
          currentDate={day.date}
          onSelect={moveDay}
          onClose={() => setIsMoving(false)}
        />
      )}
    </Row>
  );
}
