import { CARDIO_ACTIVITIES, type CardioActivity } from '@core/plan/goalOptions';
import { CARDIO_ACTIVITY_LABELS } from '@core/training/cardio/cardioOptions';
import Camera from 'lucide-react-native/icons/camera';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ReactElement, useState } from 'react';

import { IconTile } from '@/components/ui/Icon';
import { Card, ListCard } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Text } from '@/components/ui/Text';
import { useCaptureMethods } from '@/hooks/capture/useCaptureMethods';
import { useStartSession } from '@/hooks/training/useStartSession';
import { useWorkoutDraft } from '@/hooks/training/useWorkoutDraft';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { advanceToRoute } from '@/lib/training/trainingRoutes';

import { CardioStartSheet } from './cardio/CardioStartSheet';
import { getWorkoutIcon } from './common/workoutIcons';

function CardioChoice({ activity }: { activity: CardioActivity }): ReactElement {
  const start = useAsyncAction(useStartSession().startSession);
  const [isChoosing, setIsChoosing] = useState(false);
  const fields = { kind: 'cardio', cardioActivity: activity, title: CARDIO_ACTIVITY_LABELS[activity] } as const;
  return (
    <>
      <Card fill onPress={() => setIsChoosing(true)}>
        <Column gap={6} align="center">
          <IconTile icon={getWorkoutIcon('cardio', activity)} color="body" />
          <Text variant="titleSmall">{fields.title}</Text>
        </Column>
      </Card>
      <CardioStartSheet
        visible={isChoosing}
        fields={fields}
        onStart={(usesGps) => start.run(fields, { usesGps })}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}

/** The ways to train outside the plan. */
export function WorkoutChoices(): ReactElement {
  const { canUseCamera } = useCaptureMethods();
  const [draft] = useWorkoutDraft();
  const start = useAsyncAction(useStartSession().startSession);

  return (
    <>
      <Row>
        {CARDIO_ACTIVITIES.map((activity) => (
          <CardioChoice key={activity} activity={activity} />
        ))}
      </Row>
      <ListCard>
        <ListRow
          icon={Dumbbell}
          iconColor="training"
          title="Empty workout"
          subtitle="Pick exercises as you go"
          onPress={() => start.run({})}
        />
        <ListRow
          icon={Camera}
          iconColor="training"
          title="Capture a workout"
          subtitle={canUseCamera ? 'From a photo or screenshot' : 'From a screenshot'}
          onPress={() => advanceToRoute('/workouts/capture')}
        />
        <ListRow
          icon={Keyboard}
          iconColor="training"
          title={draft ? 'Continue your draft' : 'Type a workout'}
          subtitle={draft?.title || 'Plan one, or log one you already did'}
          onPress={() => advanceToRoute('/workouts/draft')}
        />
      </ListCard>
    </>
  );
}
