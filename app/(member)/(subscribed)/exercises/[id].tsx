import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { ExerciseDetail } from '@/components/training/library/ExerciseDetail';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { useExerciseLookup } from '@/hooks/training/library/useExerciseLookup';

export default function ExerciseRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const findExercise = useExerciseLookup();
  const exercise = findExercise(id);

  return (
    <Screen header={<ScreenHeader title={exercise?.name ?? 'Exercise'} />}>
      <ScreenScroll>
        {exercise ? (
          <ExerciseDetail exercise={exercise} />
        ) : (
          <EmptyState
            icon={SearchX}
            color="training"
            title="Exercise not found"
            message="It isn’t in your library on this phone."
            action={{ label: 'Browse the library', onPress: () => router.dismissTo('/training?segment=library') }}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
