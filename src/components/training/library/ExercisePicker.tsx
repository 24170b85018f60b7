import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { Overlay } from '@/components/ui/overlays/Overlay';
import { useExerciseLookup } from '@/hooks/training/library/useExerciseLookup';
import type { Exercise } from '@core/training/exerciseOptions';

import { ExerciseBrowser } from './ExerciseBrowser';

interface ExercisePickerProps {
  visible: boolean;
  title: string;
  /** The exercise that is being replaced. It is left out, and its alternatives are listed first. */
  similarToId?: string | null;
  /** The caller closes the picker. */
  onSelect: (exercise: Exercise) => void;
  onClose: () => void;
}

export function ExercisePicker({
  visible,
  title,
  similarToId,
  onSelect,
  onClose,
}: ExercisePickerProps): ReactElement | null {
  const findExercise = useExerciseLookup();
  if (!visible) return null;

  return (
    <Overlay label={title} onClose={onClose}>
      <Screen header={<ScreenHeader title={title} isModal onClose={onClose} />} resizesForKeyboard>
        <ExerciseBrowser onSelect={onSelect} similarTo={similarToId ? findExercise(similarToId) : null} />
      </Screen>
    </Overlay>
  );
}
