import type { LocalDate, TimeOfDay } from '@core/dates/localDate';
import { MAX_TIMES_PER_DAY } from '@core/doses/intakeOptions';
import { createTimeOfDay, getMinuteOfDay } from '@core/doses/slots';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/controls/Chip';
import { DateChip, TimeChip } from '@/components/ui/controls/DateTimeChips';
import { IconButton } from '@/components/ui/controls/IconButton';
import type { Option } from '@/components/ui/controls/option';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { NumberField } from '@/components/ui/controls/TextField';
import { Card, Divider } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { ListRow } from '@/components/ui/layout/ListRow';
import type { IntakeForm } from '@/hooks/intakes/useIntakeForm';
import { useToday } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import type { Frequency } from '@/lib/intakes/intakeForm';

import { ChipGrid } from './ChipGrid';
import { FormField } from './FormField';

const FREQUENCY_OPTIONS: Option<Frequency>[] = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'interval', label: 'Every few days' },
  { value: 'asNeeded', label: 'As needed' },
];

/** A second time starts twelve hours after the first, and each further one an hour after the last. */
function appendTime(times: TimeOfDay[]): TimeOfDay[] {
  const offsetMinutes = times.length === 1 ? 12 * 60 : 60;
  return [...times, createTimeOfDay(getMinuteOfDay(times.at(-1) ?? '07:00') + offsetMinutes)];
}

function TimeFields({ form }: { form: IntakeForm }): ReactElement {
  const { timesOfDay } = form.values;
  const changeTimes = (times: TimeOfDay[]): void => form.changeValues({ timesOfDay: times });
  return (
    <FormField form={form} name="timesOfDay" label="Time of day" error={form.errors.timesOfDay}>
      <Row wrap gap={6}>
        {timesOfDay.map((time, index) => (
          <Row key={index} gap={0}>
            <TimeChip
              label={`Time ${index + 1}`}
              value={time}
              onChange={(nextTime) =>
                changeTimes(timesOfDay.map((otherTime, otherIndex) => (otherIndex === index ? nextTime : otherTime)))
              }
            />
            {timesOfDay.length > 1 && (
              <IconButton
                icon={X}
                variant="plain"
                color="textTertiary"
                label={`Remove time ${index + 1}`}
                onPress={() => changeTimes(timesOfDay.filter((_, otherIndex) => otherIndex !== index))}
              />
            )}
          </Row>
        ))}
        {timesOfDay.length < MAX_TIMES_PER_DAY && (
          <Chip icon={Plus} label="Add a time" onPress={() => changeTimes(appendTime(timesOfDay))} />
        )}
      </Row>
    </FormField>
  );
}

interface ScheduleFieldsProps {
  form: IntakeForm;
  /** The next dose of an existing intake, which the date field then moves. */
  nextDoseDate?: LocalDate;
}

export function ScheduleFields({ form, nextDoseDate }: ScheduleFieldsProps): ReactElement {
  const today = useToday();
  const { hasDoseReminders } = useProfile();
  const { values, errors, changeValues } = form;
  const dateLabel = nextDoseDate ? 'Next dose' : 'First dose';

  return (
    <Card gap={14}>
      <FormField form={form} name="frequency" label="How often" error={errors.frequency}>
        <ChipGrid
          options={FREQUENCY_OPTIONS}
          value={values.frequency}
          onChange={(frequency) => changeValues({ frequency })}
        />
      </FormField>
      {values.frequency === 'interval' && (
        <NumberField
          label="Days between doses"
          variant="inset"
          inputMode="numeric"
          suffix="days"
          error={errors.intervalText}
          value={values.intervalText}
          onChangeText={(intervalText) => changeValues({ intervalText })}
        />
      )}
      {values.frequency && values.frequency !== 'asNeeded' && (
        <>
          <TimeFields form={form} />
          <Divider />
          <Column>
            <ListRow
              title={dateLabel}
              control={
                <DateChip
                  label={dateLabel}
                  value={nextDoseDate ?? values.startDate ?? today}
                  minDate={nextDoseDate && today}
                  onChange={(startDate) => changeValues({ startDate })}
                />
              }
            />
            <SwitchRow
              title="Remind me"
              subtitle={hasDoseReminders ? undefined : 'Dose reminders are switched off in Settings'}
              value={values.hasReminders}
              onChange={(hasReminders) => changeValues({ hasReminders })}
            />
          </Column>
        </>
      )}
    </Card>
  );
}
