import type { Exercise } from '@core/training/exerciseOptions';
import { isTimed } from '@core/training/exerciseTraits';
import { formatClock, formatLoadNumber, formatSet, getLoadUnit } from '@core/training/formatTraining';
import type { LoggedSet, SetValues } from '@core/training/workoutRecords';
import type { UnitSystem } from '@core/units/conversions';
import { formatNumber, MISSING_VALUE_TEXT } from '@core/units/formatNumber';
import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/controls/Touchable';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/useProfile';
import { type ColorName, TOUCH_TARGET } from '@/theme/tokens';

import { SetEditSheet } from './SetEditSheet';

type RowStatus = 'done' | 'skipped' | 'current' | 'upcoming';

const ICON_SIZE = 22;
const MAX_CELL_FONT_SCALE = 1.15;
const ROW_APPEARANCE: Record<RowStatus, { icon: LucideIcon; iconColor: ColorName; color: ColorName }> = {
  done: { icon: CircleCheck, iconColor: 'success', color: 'text' },
  skipped: { icon: CircleMinus, iconColor: 'textTertiary', color: 'textTertiary' },
  current: { icon: CircleDot, iconColor: 'training', color: 'training' },
  upcoming: { icon: Circle, iconColor: 'textTertiary', color: 'textTertiary' },
};

interface SetRowProps {
  /** Null for a warm-up. */
  setNumber: number | null;
  values: SetValues;
  previousSet: SetValues | undefined;
  status: RowStatus;
  onPress?: () => void;
}

function formatAmount({ reps, durationSeconds }: SetValues): string {
  return durationSeconds ? formatClock(durationSeconds) : String(reps);
}

function formatPreviousSet(set: SetValues | undefined, units: UnitSystem): string {
  if (!set) return MISSING_VALUE_TEXT;
  return set.weightKg > 0 ? `${formatLoadNumber(set.weightKg, units)} × ${formatAmount(set)}` : formatAmount(set);
}

function SetRow({ setNumber, values, previousSet, status, onPress }: SetRowProps): ReactElement {
  const { units } = useProfile();
  const { icon, iconColor, color } = ROW_APPEARANCE[status];
  const cellProps = { variant: 'numberSmall', color, maxFontSizeMultiplier: MAX_CELL_FONT_SCALE } as const;
  const label = [
    setNumber === null ? 'Warm-up' : `Set ${setNumber}`,
    status,
    ...(status === 'skipped' ? [] : [formatSet(values, units)]),
    ...(values.rpe === null ? [] : [`RPE ${values.rpe}`]),
    ...(previousSet ? [`last time ${formatSet(previousSet, units)}`] : []),
  ].join(', ');

  const cells = (
    <Row gap={4} style={styles.row}>
      <Text {...cellProps} style={styles.numberColumn}>
        {setNumber ?? 'W'}
      </Text>
      <Text {...cellProps} variant="caption" color="textTertiary" style={styles.previousColumn}>
        {formatPreviousSet(previousSet, units)}
      </Text>
      <Text {...cellProps} style={styles.loadColumn}>
        {status !== 'skipped' && values.weightKg > 0 ? formatLoadNumber(values.weightKg, units) : MISSING_VALUE_TEXT}
      </Text>
      <Text {...cellProps} style={styles.amountColumn}>
        {status === 'skipped' ? MISSING_VALUE_TEXT : formatAmount(values)}
      </Text>
      <Text {...cellProps} style={styles.numberColumn}>
        {formatNumber(values.rpe, 1)}
      </Text>
      <Icon icon={icon} color={iconColor} size={ICON_SIZE} />
    </Row>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress}>
      {cells}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {cells}
    </View>
  );
}

function HeaderRow({ exercise }: { exercise: Exercise }): ReactElement {
  const { units } = useProfile();
  const columns = [
    { title: 'Set', style: styles.numberColumn },
    { title: 'Previous', style: styles.previousColumn },
    { title: getLoadUnit(units).symbol, style: styles.loadColumn },
    { title: isTimed(exercise) ? 'Time' : 'Reps', style: styles.amountColumn },
    { title: 'RPE', style: styles.numberColumn },
  ];
  return (
    <Row gap={4} aria-hidden style={styles.header}>
      {columns.map(({ title, style }) => (
        <Text key={title} variant="overline" color="textTertiary" maxFontSizeMultiplier={1} style={style}>
          {title}
        </Text>
      ))}
    </Row>
  );
}

interface SetTableProps {
  exercise: Exercise;
  loggedSets: readonly LoggedSet[];
  /** The current set, then those after it. */
  pendingSets: readonly SetValues[];
  /** The working sets of the exercise's last session. */
  previousSets: readonly SetValues[];
}

/** An exercise's sets beside last time's. A logged set opens for editing. */
export function SetTable({ exercise, loggedSets, pendingSets, previousSets }: SetTableProps): ReactElement {
  const [editedSet, setEditedSet] = useState<LoggedSet | null>(null);
  const rows: Pick<SetRowProps, 'values' | 'status' | 'onPress'>[] = [
    ...loggedSets.map(
      (set) => ({ values: set, status: set.done ? 'done' : 'skipped', onPress: () => setEditedSet(set) }) as const,
    ),
    ...pendingSets.map(
      (values, index) => ({ values: { ...values, rpe: null }, status: index === 0 ? 'current' : 'upcoming' }) as const,
    ),
  ];
  const workingRows = rows.filter((row) => !row.values.isWarmUp);

  return (
    <>
      <ListCard>
        <HeaderRow exercise={exercise} />
        {rows.map((row, index) => {
          const workingIndex = workingRows.indexOf(row);
          const setNumber = row.values.isWarmUp ? null : workingIndex + 1;
          return <SetRow key={index} {...row} setNumber={setNumber} previousSet={previousSets[workingIndex]} />;
        })}
      </ListCard>
      {editedSet && <SetEditSheet set={editedSet} exercise={exercise} onClose={() => setEditedSet(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 12, paddingBottom: 8, paddingRight: ICON_SIZE + 4 },
  row: { minHeight: TOUCH_TARGET },
  numberColumn: { flex: 28 },
  previousColumn: { flex: 70 },
  loadColumn: { flex: 46 },
  amountColumn: { flex: 43 },
});
