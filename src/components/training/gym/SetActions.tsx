import type { Exercise } from '@core/training/exerciseOptions';
import type { ExerciseLog } from '@core/training/session/exerciseLogs';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Flame from 'lucide-react-native/icons/flame';
import Plus from 'lucide-react-native/icons/plus';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/ui/controls/Chip';
import { Row } from '@/components/ui/layout/Flex';
import type { GymMode } from '@/hooks/training/useGymMode';

import { ExercisePicker } from '../library/ExercisePicker';

interface SetActionsProps {
  gym: GymMode;
  log: ExerciseLog;
  isWarmUp: boolean;
  onToggleWarmUp: () => void;
}

export function SetActions({ gym, log, isWarmUp, onToggleWarmUp }: SetActionsProps): ReactElement {
  const [isSwapping, setIsSwapping] = useState(false);
  const hasRemainingSets = log.remainingCount > 0;

  function swapExercise(replacement: Exercise): void {
    setIsSwapping(false);
    void gym.insertExercise(replacement, log);
  }

  return (
    <Row gap={6} wrap>
      {hasRemainingSets && <Chip label="Warm-up" icon={Flame} isSelected={isWarmUp} onPress={onToggleWarmUp} />}
      <Chip label="Add set" icon={Plus} onPress={() => gym.addSet(log)} />
      {hasRemainingSets && (
        <>
          <Chip label="Skip set" icon={SkipForward} onPress={() => gym.skipSets(log, 1)} />
          <Chip label="Swap exercise" icon={ArrowLeftRight} onPress={() => setIsSwapping(true)} />
          {log.sets.length > 0 ? (
            <Chip label="Skip exercise" icon={ChevronsRight} onPress={() => gym.skipSets(log, log.remainingCount)} />
          ) : (
            <Chip label="Remove exercise" icon={X} onPress={() => gym.removeExercise(log)} />
          )}
        </>
      )}
      <ExercisePicker
        visible={isSwapping}
        title="Swap exercise"
        similarToId={log.item.exerciseId}
        onSelect={swapExercise}
        onClose={() => setIsSwapping(false)}
      />
    </Row>
  );
}
