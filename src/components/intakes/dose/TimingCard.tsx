import { formatTimeOfDay } from '@core/dates/formatDate';
import { getLocalDate, getLocalInstant, getTimeOfDay } from '@core/dates/localDate';
import { describeDay } from '@core/doses/describeDoses';
import { getScheduleOnDate } from '@core/doses/scheduleHistory';
import type { DoseLog, Intake } from '@core/records/schemas/intake';
import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ui/controls/Chip';
import { DateChip, TimeChip } from '@/components/ui/controls/DateTimeChips';
import type { Option } from '@/components/ui/controls/option';
import { SegmentedControl } from '@/components/ui/controls/SegmentedControl';
import { FieldError } from '@/components/ui/controls/TextField';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import type { DoseForm } from '@/hooks/intakes/useDoseForm';
import { useToday } from '@/hooks/useNow';

const STATUS_OPTIONS: Option<DoseLog['status']>[] = [
  { value: 'taken', label: 'Taken' },
  { value: 'skipped', label: 'Skipped' },
];

interface TimingCardProps {
  form: DoseForm;
  intake: Intake;
  previewLog: DoseLog;
  isInFuture: boolean;
}

/** The date, time, slot and status of a dose. */
export function TimingCard({ form: { changeValues }, intake, previewLog, isInFuture }: TimingCardProps): ReactElement {
  const today = useToday();
  const { status, localDate, slotTime } = previewLog;
  const takenAt = new Date(previewLog.takenAt);
  const [date, time] = [getLocalDate(takenAt), getTimeOfDay(takenAt)];
  const precedesCount =
    status === 'taken' && intake.stockCountedAt !== null && takenAt <= new Date(intake.stockCountedAt);
  const slotOptions = (getScheduleOnDate(intake, localDate)?.timesOfDay ?? []).map((value) => ({
    value,
    label: `${formatTimeOfDay(value)} dose`,
  }));

  return (
    <>
      {(slotTime !== null || status === 'skipped') && (
        <SegmentedControl
          options={STATUS_OPTIONS}
          value={status}
          onChange={(value) => changeValues({ status: value })}
        />
      )}
      <Card>
        <Text variant="titleSmall" role="heading">
          {status === 'taken' ? 'When did you take it?' : 'Which dose was it?'}
        </Text>
        <Row wrap gap={6}>
          <DateChip
            label="Date"
            value={date}
            maxDate={status === 'taken' ? today : undefined}
            onChange={(nextDate) => changeValues({ takenAt: getLocalInstant(nextDate, time), slotTime: null })}
          />
          {status === 'taken' && (
            <TimeChip
              label="Time"
              value={time}
              onChange={(nextTime) => changeValues({ takenAt: getLocalInstant(date, nextTime) })}
            />
          )}
        </Row>
        {isInFuture && <FieldError message="That time hasn’t come yet. Choose an earlier one." />}
        {localDate !== date && (
          <Text variant="caption" color="textTertiary">
            It counts for {describeDay(localDate, today)}.
          </Text>
        )}
        {precedesCount && (
          <Text variant="caption" color="textTertiary">
            That’s before you last counted your doses, so it isn’t subtracted.
          </Text>
        )}
        {slotOptions.length > 1 && (
          <>
            <Text variant="overline" color="textTertiary">
              Counts as
            </Text>
            <ChipGroup
              options={slotOptions}
              selectedValues={[slotTime]}
              onPress={(value) => changeValues({ slotTime: value })}
            />
          </>
        )}
      </Card>
    </>
  );
}
