import { parseWorkoutText } from '@core/training/capture/parseWorkoutText';
import { matchWrittenExercises, type WorkoutDraft } from '@core/training/capture/workoutDraft';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { TextField } from '@/components/ui/controls/TextField';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { Card } from '@/components/ui/layout/Card';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDraft } from '@/hooks/useDraft';
import { useApi } from '@/hooks/useMember';
import { useProfile } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';
import { readData } from '@/lib/api/apiClient';
import { getDeviceLocale } from '@/lib/locale';

const EXAMPLES = { metric: 'Squat 3x5 100 kg', imperial: 'Squat 3x5 225 lb' };

/** Reads typed or pasted lines on the phone, and sends the coach only text that has another form. */
export function TypedExercisesField({
  onRead,
}: {
  onRead: (content: Omit<WorkoutDraft, 'title'>) => void;
}): ReactElement {
  const api = useApi();
  const { units } = useProfile();
  const customExercises = useRecords('exercises');
  const [savedText, setText] = useDraft<string>('workout-text');
  const text = savedText ?? '';

  const reading = useAsyncAction(async () => {
    const locale = getDeviceLocale();
    const writtenExercises = parseWorkoutText(text, units, locale);
    onRead(
      writtenExercises
        ? { exercises: matchWrittenExercises(writtenExercises, customExercises), cardio: null }
        : await readData(api.POST('/coach/workout', { body: { text, locale } })),
    );
    setText(null);
    Keyboard.dismiss();
  });

  const formatMessage = `Couldn’t read that. Write one exercise a line, like “${EXAMPLES[units]}”.`;
  return (
    <Card>
      <TextField
        label="Type or paste exercises"
        variant="inset"
        multiline
        autoCorrect={false}
        placeholder={`${EXAMPLES[units]}\nPlank 2x45 s`}
        value={text}
        onChangeText={(typedText) => setText(typedText || null)}
      />
      <ErrorNotice
        error={reading.error}
        messages={{ workout_not_found: formatMessage, model_not_configured: formatMessage }}
      />
      {text.trim() !== '' && (
        <Button label="Add to workout" variant="secondary" isLoading={reading.isPending} onPress={reading.run} />
      )}
    </Card>
  );
}
