import { addDays } from '@core/dates/localDate';
import type { GoalDraft } from '@core/plan/draftGoal';
import type { GoalIntent } from '@core/plan/goalIntent';
import { CARDIO_ACTIVITIES, MAX_TRAINING_DAYS_PER_WEEK } from '@core/plan/goalOptions';
import { capitalizeText } from '@core/text/normalizeText';
import type { ReactElement } from 'react';

import { DateChip } from '@/components/ui/controls/DateTimeChips';
import { SegmentedControl } from '@/components/ui/controls/SegmentedControl';
import { Stepper } from '@/components/ui/controls/Stepper';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { ListCard } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';

const ACTIVITY_OPTIONS = CARDIO_ACTIVITIES.map((value) => ({ value, label: capitalizeText(value) }));

interface GoalScheduleFieldsProps {
  goal: GoalDraft['goal'];
  onChange: (fields: Partial<GoalIntent>) => void;
}

export function GoalScheduleFields({ goal, onChange }: GoalScheduleFieldsProps): ReactElement {
  const strengthRange = { min: 0, max: MAX_TRAINING_DAYS_PER_WEEK };
  const cardioRange = { min: 0, max: MAX_TRAINING_DAYS_PER_WEEK - goal.strengthDaysPerWeek };
  return (
    <>
      <ListCard>
        <ListRow
          title="Strength days a week"
          control={
            <Stepper
              label="strength days"
              value={goal.strengthDaysPerWeek}
              range={strengthRange}
              onChange={(strengthDaysPerWeek) => onChange({ strengthDaysPerWeek })}
            />
          }
        />
        <ListRow
          title="Cardio days a week"
          control={
            <Stepper
              label="cardio days"
              value={goal.cardioDaysPerWeek}
              range={cardioRange}
              onChange={(cardioDaysPerWeek) => onChange({ cardioDaysPerWeek })}
            />
          }
        />
        {goal.type === 'endurance' && (
          <SwitchRow
            title="Train for an event"
            value={goal.eventDate !== null}
            onChange={(hasEvent) => onChange({ targetDate: hasEvent ? goal.endDate : null })}
          />
        )}
        {goal.eventDate && (
          <ListRow
            title="Event date"
            control={
              <DateChip
                label="Event date"
                value={goal.eventDate}
                minDate={addDays(goal.startDate, 1)}
                onChange={(targetDate) => onChange({ targetDate })}
              />
            }
          />
        )}
      </ListCard>
      {goal.cardioDaysPerWeek > 0 && (
        <SegmentedControl
          options={ACTIVITY_OPTIONS}
          value={goal.cardioActivity}
          onChange={(cardioActivity) => onChange({ cardioActivity })}
        />
      )}
    </>
  );
}
