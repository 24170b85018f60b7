import { listMovingAverages, listValues } from '@core/recovery/dailyValues';
import { SCORE_PARTS, type ScorePart } from '@core/score/computeQScore';
import { formatNumber } from '@core/units/formatNumber';
import { type ReactElement, useState } from 'react';

import { type ChartRange, getRangeStart } from '@/components/charts/chartRange';
import { LineChart } from '@/components/charts/LineChart';
import type { LineSeries } from '@/components/charts/lineLayout';
import { RangeSelector } from '@/components/charts/RangeSelector';
import { createOptions } from '@/components/ui/controls/option';
import { SelectChip } from '@/components/ui/controls/SelectChip';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useQScoreHistory } from '@/hooks/body/useQScoreHistory';
import { useToday } from '@/hooks/useNow';
import { useIsHistoryLoaded, useRecords } from '@/hooks/useRecords';

import { StatRow } from '../StatRow';

const SCORE_LABELS = { qScore: 'Q-Score', nutrition: 'Nutrition', training: 'Training', body: 'Body' };
const SCORE_OPTIONS = createOptions(['qScore', ...SCORE_PARTS], SCORE_LABELS);

export function ScoreHistory(): ReactElement {
  const today = useToday();
  const [range, setRange] = useState<ChartRange>('1M');
  const [field, setField] = useState<ScorePart | 'qScore'>('qScore');
  const [firstGoalDate] = useRecords('goals')
    .map((goal) => goal.startDate)
    .sort();
  const from = getRangeStart(range, today, firstGoalDate);
  const points = useQScoreHistory(from, today).map((score) => ({ date: score.date, value: score[field] }));
  if (!useIsHistoryLoaded()) return <Skeleton height={340} />;

  const dailySeries: LineSeries = {
    label: SCORE_LABELS[field],
    points,
    color: field === 'qScore' ? 'textSecondary' : field,
  };
  // Today's score is still growing, so it stays out of the averages.
  const finishedDays = points.filter(({ date }) => date < today);
  const smoothedSeries: LineSeries[] = [
    { ...dailySeries, variant: 'dots' },
    { ...dailySeries, label: '7-day average', points: listMovingAverages(finishedDays, 7) },
  ];
  return (
    <Card gap={12} testID="score-history">
      <Row>
        <Text variant="titleSmall" role="heading" fill>
          History
        </Text>
        <SelectChip label="Show" options={SCORE_OPTIONS} value={field} onChange={setField} />
      </Row>
      <LineChart
        label={SCORE_LABELS[field]}
        series={range === '1W' ? [dailySeries] : smoothedSeries}
        from={from}
        to={today}
        valueRange={{ min: 0, max: 100 }}
        formatValue={formatNumber}
      />
      <RangeSelector value={range} onChange={setRange} />
      <StatRow values={listValues(finishedDays)} formatValue={formatNumber} />
    </Card>
  );
}
