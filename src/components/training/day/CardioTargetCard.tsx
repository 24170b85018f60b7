import type { CardioTarget } from '@core/records/schemas/workout';
import { describeCardioTarget, listCardioSegments } from '@core/training/cardio/cardioSegments';
import type { PlanDay } from '@core/training/workoutRecords';
import { formatMinutes } from '@core/units/formatNumber';
import type { ReactElement } from 'react';

import { Stepper } from '@/components/ui/controls/Stepper';
import { IconTile } from '@/components/ui/Icon';
import { Card, Divider } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { usePlanDayEditor } from '@/hooks/training/usePlanDayEditor';

import { SegmentBar } from '../cardio/SegmentBar';
import { getWorkoutIcon } from '../common/workoutIcons';

const MINUTES_RANGE = { min: 5, max: 360 };

interface CardioTargetCardProps {
  day: PlanDay;
  /** The day's target after any lighter version. */
  target: CardioTarget;
  isEditable: boolean;
}

export function CardioTargetCard({ day, target, isEditable }: CardioTargetCardProps): ReactElement {
  const { editDay } = usePlanDayEditor(day);
  const segments = listCardioSegments(target);
  const plannedMinutes = (day.cardio?.durationSeconds ?? 0) / 60;
  return (
    <Card gap={12}>
      <Row gap={10}>
        <IconTile icon={getWorkoutIcon('cardio', target.activity)} color="training" />
        <Text color="textSecondary" fill>
          {describeCardioTarget(target)}
        </Text>
      </Row>
      {segments.length > 1 && <SegmentBar segments={segments} />}
      {isEditable && plannedMinutes > 0 && (
        <>
          <Divider />
          <Row>
            <Text variant="bodyStrong" fill>
              Planned time
            </Text>
            <Stepper
              label="planned time"
              value={plannedMinutes}
              range={MINUTES_RANGE}
              step={5}
              formatValue={formatMinutes}
              onChange={(minutes) => editDay({ type: 'set_duration', durationSeconds: Math.round(minutes * 60) })}
            />
          </Row>
        </>
      )}
    </Card>
  );
}
