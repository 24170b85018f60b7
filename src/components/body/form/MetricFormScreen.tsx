import { formatRelativeDate } from '@core/dates/formatDate';
import { addDays } from '@core/dates/localDate';
import type { UnsavedMetric } from '@core/recovery/createMetric';
import { computeDayValue } from '@core/recovery/dailyValues';
import { formatMetricValue } from '@core/recovery/metricDisplay';
import { formatEntry, listMetricEntries, type MetricEntry } from '@core/recovery/metricEntries';
import { METRIC_KIND_LABELS, type MetricKind } from '@core/recovery/metricKinds';
import { getSafetyNotice } from '@core/recovery/safetyNotice';
import { WATER_GOAL_ML } from '@core/score/computeQScore';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { DateChip, TimeChip } from '@/components/ui/controls/DateTimeChips';
import { IconButton } from '@/components/ui/controls/IconButton';
import { FieldError } from '@/components/ui/controls/TextField';
import { Notice } from '@/components/ui/feedback/Notice';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useDiscardGuard } from '@/components/ui/overlays/useDiscardGuard';
import { Text } from '@/components/ui/Text';
import { type MetricForm, useMetricForm } from '@/hooks/body/useMetricForm';
import { useDeleteMetricEntry } from '@/hooks/body/useMetrics';
import { useToday } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import { useRecordsBetween } from '@/hooks/useRecords';
import { closeScreen } from '@/lib/navigation';
import { RECENT_DAY_COUNT } from '@/storage/recordCache';

import { LOG_ACTION_LABELS, METRIC_KIND_HINTS, METRIC_KIND_ICONS } from '../metricAppearance';
import { MetricFields } from './MetricFields';

const TIME_QUESTIONS: Partial<Record<MetricKind, string>> = { sleep: 'When did you wake up?', cycle: 'Which day?' };

interface FormPartProps {
  kind: MetricKind;
  form: MetricForm;
}

function TimeCard({ kind, form: { values, errors, changeValues } }: FormPartProps): ReactElement {
  return (
    <Card>
      <Text variant="titleSmall">{TIME_QUESTIONS[kind] ?? 'When?'}</Text>
      <Row gap={6} wrap>
        <DateChip label="Date" value={values.date} maxDate={useToday()} onChange={(date) => changeValues({ date })} />
        {kind !== 'cycle' && <TimeChip label="Time" value={values.time} onChange={(time) => changeValues({ time })} />}
      </Row>
      <FieldError message={errors.time} />
    </Card>
  );
}

/** Explains the metric, under what was last logged. */
function ContextNotice({ kind, form }: FormPartProps): ReactElement {
  const profile = useProfile();
  const today = useToday();
  const { date } = form.values;
  const recentMetrics = useRecordsBetween('metrics', addDays(date, -RECENT_DAY_COUNT), date);

  function describeRecentLogs(): string | undefined {
    if (kind === 'water') {
      const totalMl = computeDayValue(
        recentMetrics.filter((metric) => metric.localDate === date),
        'water_ml',
      );
      const goalText = formatMetricValue('water_ml', WATER_GOAL_ML, profile);
      return totalMl === null
        ? `Daily goal: ${goalText}`
        : `${formatMetricValue('water_ml', totalMl, profile)} of ${goalText} so far`;
    }
    const [entry] = listMetricEntries(recentMetrics, kind);
    return entry && `${formatRelativeDate(entry[0].localDate, today)}: ${formatEntry(entry, profile)}`;
  }

  return (
    <Notice
      icon={METRIC_KIND_ICONS[kind]}
      color="body"
      title={describeRecentLogs()}
      message={METRIC_KIND_HINTS[kind]}
    />
  );
}

/** Adds an entry of `kind`, or edits `entry`. */
export function MetricFormScreen({ kind, entry }: { kind: MetricKind; entry: MetricEntry | null }): ReactElement {
  const deleteEntry = useDeleteMetricEntry();
  const [safetyNotice, setSafetyNotice] = useState<string | null>(null);
  const form = useMetricForm(kind, entry, handleSaved);
  const { discardSheet, allowLeaving } = useDiscardGuard(form.hasChanges);
  const isPeriodStart = kind === 'cycle' && (entry?.[0].value ?? 1) === 1;

  function leaveScreen(): void {
    setSafetyNotice(null);
    allowLeaving();
    closeScreen();
  }

  function handleSaved(records: UnsavedMetric[]): void {
    const notice = getSafetyNotice(records);
    if (notice) setSafetyNotice(notice);
    else leaveScreen();
  }

  async function handleDelete(): Promise<void> {
    if (entry && (await deleteEntry(entry))) leaveScreen();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          isModal
          title={entry ? METRIC_KIND_LABELS[kind] : LOG_ACTION_LABELS[kind]}
          trailing={
            entry && <IconButton icon={Trash} color="danger" label="Delete this entry" onPress={handleDelete} />
          }
        />
      }
      footer={<Button label="Save" onPress={() => form.submitValues()} />}
    >
      <ScreenScroll>
        {!isPeriodStart && (
          <Card gap={12}>
            <MetricFields kind={kind} form={form} />
          </Card>
        )}
        <TimeCard kind={kind} form={form} />
        {!entry && <ContextNotice kind={kind} form={form} />}
      </ScreenScroll>
      <Sheet
        visible={safetyNotice !== null}
        title="Reading saved"
        onClose={leaveScreen}
        footer={<Button label="OK" onPress={leaveScreen} />}
      >
        <Notice role="alert" icon={Stethoscope} color="warning" message={safetyNotice ?? ''} />
      </Sheet>
      {discardSheet}
    </Screen>
  );
}
