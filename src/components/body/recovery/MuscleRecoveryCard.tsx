import { sortItems } from '@core/collections/lists';
import { addDays, getLocalDate } from '@core/dates/localDate';
import {
  computeMuscleRecovery,
  MUSCLE_RECOVERY_DAYS,
  type MuscleRecovery,
  RECOVERY_BANDS,
} from '@core/recovery/muscleRecovery';
import { type Muscle, MUSCLE_LABELS } from '@core/training/exerciseOptions';
import { formatNumber } from '@core/units/formatNumber';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ChartLegend } from '@/components/charts/ChartLegend';
import { Button } from '@/components/ui/controls/Button';
import { Touchable } from '@/components/ui/controls/Touchable';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { Card } from '@/components/ui/layout/Card';
import { Column } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useExerciseLookup } from '@/hooks/training/library/useExerciseLookup';
import { useCurrentMinute } from '@/hooks/useNow';
import { useRecordsBetween } from '@/hooks/useRecords';
import { useTheme } from '@/theme/themeContext';
import { TOUCH_TARGET } from '@/theme/tokens';

import { MuscleFigure } from '../MuscleFigure';
import { MuscleSheet } from './MuscleSheet';
import { BAND_APPEARANCE, describeFreshDay } from './recoveryAppearance';

const COLLAPSED_ROW_COUNT = 4;

function summarizeBands(recoveries: readonly MuscleRecovery[]): string {
  const sentences = RECOVERY_BANDS.flatMap((band) => {
    const names = recoveries.filter((recovery) => recovery.band === band).map(({ muscle }) => MUSCLE_LABELS[muscle]);
    return names.length > 0 ? `${BAND_APPEARANCE[band].label}: ${names.join(', ')}.` : [];
  });
  return `Muscle map. ${sentences.join(' ')}`;
}

function MuscleRow({
  recovery,
  now,
  onPress,
}: {
  recovery: MuscleRecovery;
  now: Date;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Text variant="label" style={styles.name}>
        {MUSCLE_LABELS[recovery.muscle]}
      </Text>
      <Column fill>
        <ProgressBar fraction={recovery.percent / 100} color={BAND_APPEARANCE[recovery.band].color} />
      </Column>
      <Text variant="numberSmall" align="right" style={styles.percent}>
        {formatNumber(recovery.percent)}%
      </Text>
      <Text variant="caption" color="textTertiary" align="right" style={styles.freshDay}>
        {describeFreshDay(recovery.freshAt, now)}
      </Text>
    </Touchable>
  );
}

export function MuscleRecoveryCard(): ReactElement {
  const { colors } = useTheme();
  const now = useCurrentMinute();
  const today = getLocalDate(now);
  // A set has its session's date, which can be the day before the set was logged.
  const setLogs = useRecordsBetween('set-logs', addDays(today, -MUSCLE_RECOVERY_DAYS - 1), today);
  const recoveries = sortItems(
    computeMuscleRecovery(setLogs, useExerciseLookup(), now),
    (recovery) => recovery.percent,
  );
  const [selectedMuscle, setSelectedMuscle] = useState<Muscle | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedRecovery = recoveries.find((recovery) => recovery.muscle === selectedMuscle);
  const trainedRecoveries = recoveries.filter((recovery) => recovery.sets.length > 0);

  return (
    <Card gap={6} testID="muscle-recovery" style={styles.card}>
      <Text variant="overline" color="textTertiary" role="heading">
        Muscle recovery
      </Text>
      <MuscleFigure
        height={300}
        label={summarizeBands(recoveries)}
        fills={Object.fromEntries(recoveries.map(({ muscle, band }) => [muscle, colors[BAND_APPEARANCE[band].fill]]))}
        onPressMuscle={setSelectedMuscle}
      />
      <ChartLegend
        items={Object.values(BAND_APPEARANCE).map(({ label, fill }) => ({ label, color: fill, variant: 'fill' }))}
      />
      {trainedRecoveries.length === 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          Everything is fresh. Sets you log show up here for three days.
        </Text>
      )}
      <Column>
        {(isExpanded ? recoveries : trainedRecoveries.slice(0, COLLAPSED_ROW_COUNT)).map((recovery) => (
          <MuscleRow
            key={recovery.muscle}
            recovery={recovery}
            now={now}
            onPress={() => setSelectedMuscle(recovery.muscle)}
          />
        ))}
        <Button
          isCompact
          variant="plain"
          label={isExpanded ? 'Show fewer' : 'Show all muscles'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Column>
      {selectedRecovery && (
        <MuscleSheet recovery={selectedRecovery} now={now} onClose={() => setSelectedMuscle(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: TOUCH_TARGET },
  name: { minWidth: 82 },
  percent: { minWidth: 42 },
  freshDay: { width: '31%' },
});
