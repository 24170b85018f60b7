import { mergeDraftExercises, type WorkoutDraft } from '@core/training/capture/workoutDraft';
import { formatClock, formatDistance } from '@core/training/formatTraining';
import { DEFAULT_WORKOUT_TITLE } from '@core/training/workoutRecords';
import { MISSING_VALUE_TEXT } from '@core/units/formatNumber';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/controls/IconButton';
import { TextField } from '@/components/ui/controls/TextField';
import { Notice } from '@/components/ui/feedback/Notice';
import { Card } from '@/components/ui/layout/Card';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { useWorkoutDraft } from '@/hooks/training/useWorkoutDraft';
import { useProfile } from '@/hooks/useProfile';
import { closeScreen } from '@/lib/navigation';
import { showToast } from '@/lib/toasts';

import { FigureRow } from '../common/FigureRow';
import { DraftActions } from './DraftActions';
import { DraftExercises } from './DraftExercises';
import { TypedExercisesField } from './TypedExercisesField';

const EMPTY_DRAFT: WorkoutDraft = { title: '', exercises: [], cardio: null };

/** Reviews a captured workout, or builds one from typed lines and the library. */
export function WorkoutDraftScreen(): ReactElement {
  const { units } = useProfile();
  const [savedDraft, setDraft] = useWorkoutDraft();
  const draft = savedDraft ?? EMPTY_DRAFT;
  const { title, exercises, cardio } = draft;
  const unmatchedName = exercises.find(({ exerciseId }) => exerciseId === null)?.name;

  function addContent(content: Omit<WorkoutDraft, 'title'>): void {
    const allExercises = mergeDraftExercises([...exercises, ...content.exercises]);
    setDraft({ ...draft, exercises: allExercises, cardio: allExercises.length === 0 ? content.cardio : null });
    if (content.cardio && allExercises.length > 0) showToast({ message: 'Log cardio as a workout of its own.' });
  }

  function discardDraft(): void {
    closeScreen();
    setDraft(null);
    showToast({ message: 'Draft discarded', action: { label: 'Undo', onPress: () => setDraft(draft) } });
  }

  const discardButton = savedDraft && (
    <IconButton icon={Trash} color="danger" label="Discard draft" onPress={discardDraft} />
  );
  return (
    <Screen
      header={<ScreenHeader title="Your workout" isModal trailing={discardButton} />}
      footer={<DraftActions draft={draft} onSaved={() => setDraft(null)} />}
    >
      <ScreenScroll>
        <TextField
          label="Workout name"
          placeholder={DEFAULT_WORKOUT_TITLE}
          returnKeyType="done"
          value={title}
          onChangeText={(text) => setDraft({ ...draft, title: text })}
        />
        {unmatchedName !== undefined && (
          <Notice
            icon={CircleQuestionMark}
            color="warning"
            message={`Tap “${unmatchedName}” to match it, make it your own exercise or remove it.`}
          />
        )}
        {cardio ? (
          <Card>
            <FigureRow
              figures={{
                Time: cardio.durationSeconds ? formatClock(cardio.durationSeconds) : MISSING_VALUE_TEXT,
                Distance: formatDistance(cardio.distanceMeters, units),
              }}
            />
          </Card>
        ) : (
          <>
            <DraftExercises
              exercises={exercises}
              onChange={(newExercises) => setDraft({ ...draft, exercises: newExercises })}
            />
            <TypedExercisesField onRead={addContent} />
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}
