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

/** The ways to train outside the plan. */
export function WorkoutChoices(): ReactElement {
  const { canUseCamera } = useCaptureMethods();
  const [draft] = useWorkoutDraft();
  const start = useAsyncAction(useStartSession().startSession);
  const [cardioActivity, setCardioActivity] = useState<CardioActivity | null>(null);
  const cardioFields =
    cardioActivity && ({ kind: 'cardio', cardioActivity, title: CARDIO_ACTIVITY_LABELS[cardioActivity] } as const);

  return (
    <>
      <Row>
        {CARDIO_ACTIVITIES.map((activity) => (
          <Card key={activity} fill onPress={() => setCardioActivity(activity)}>
            <Column gap={6} align="center">
              <IconTile icon={getWorkoutIcon('cardio', activity)} color="body" />
              <Text variant="titleSmall">{CARDIO_ACTIVITY_LABELS[activity]}</Text>
            </Column>
          </Card>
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
      {cardioFields && (
        <CardioStartSheet
          fields={cardioFields}
          onStart={(usesGps) => start.run(cardioFields, { usesGps })}
          onClose={() => setCardioActivity(null)}
        />
      )}
    </>
  );
}
