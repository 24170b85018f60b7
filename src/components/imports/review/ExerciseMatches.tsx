import type { ExerciseMatch } from '@core/imports/exerciseMatches';
import type { Exercise } from '@core/training/exerciseOptions';
import { formatCount } from '@core/units/formatNumber';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';

import { CustomExerciseSheet } from '@/components/training/library/CustomExerciseSheet';
import { ExercisePicker } from '@/components/training/library/ExercisePicker';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Section } from '@/components/ui/layout/Section';
import { ActionSheet } from '@/components/ui/overlays/ActionSheet';
import { useDiscardGuard } from '@/components/ui/overlays/useDiscardGuard';
import { Text } from '@/components/ui/Text';
import { useExerciseLookup } from '@/hooks/training/library/useExerciseLookup';

import { PagedListCard } from './PagedListCard';

interface ExerciseMatchesProps {
  matches: readonly ExerciseMatch[];
  onChoose: (name: string, exerciseId: string) => void;
}

export function ExerciseMatches({ matches, onChoose }: ExerciseMatchesProps): ReactElement {
  const findExercise = useExerciseLookup();
  const [selectedName, setSelectedName] = useState('');
  const [overlay, setOverlay] = useState<'actions' | 'picker' | 'custom' | null>(null);
  const [hasChoices, setHasChoices] = useState(false);
  const { discardSheet } = useDiscardGuard(hasChoices);
  const unknownExercises = matches.filter(({ isCatalogMatch }) => !isCatalogMatch);
  const knownExercises = matches.filter(({ isCatalogMatch }) => isCatalogMatch);
  const closeOverlay = (): void => setOverlay(null);

  function openActions(name: string): void {
    setSelectedName(name);
    setOverlay('actions');
  }

  function chooseExercise({ id }: Exercise): void {
    onChoose(selectedName, id);
    setHasChoices(true);
    closeOverlay();
  }

  function renderMatch({ name, exerciseId, setCount }: ExerciseMatch): ReactElement {
    const exercise = exerciseId ? findExercise(exerciseId) : null;
    return (
      <ListRow
        key={name}
        title={name}
        subtitle={`${formatCount(setCount, 'set')} · ${exercise ? `as ${exercise.name}` : 'tap to match'}`}
        leading={exercise ? <Icon icon={CircleCheck} color="success" /> : <Icon icon={CircleDashed} color="warning" />}
        onPress={() => openActions(name)}
      />
    );
  }

  return (
    <>
      {unknownExercises.length > 0 && (
        <Section title={`Not in the library · ${unknownExercises.length}`}>
          <PagedListCard items={unknownExercises} renderItem={renderMatch} />
          {unknownExercises.some(({ exerciseId }) => !exerciseId) && (
            <Text variant="caption" color="textTertiary">
              Anything you don’t match is left out. Import the same file later to add it.
            </Text>
          )}
        </Section>
      )}
      {knownExercises.length > 0 && (
        <Section title={`Matched · ${knownExercises.length}`}>
          <PagedListCard items={knownExercises} renderItem={renderMatch} />
        </Section>
      )}
      <ActionSheet
        visible={overlay === 'actions'}
        title={selectedName}
        onClose={closeOverlay}
        actions={[
          { title: 'Find it in the library', icon: Search, color: 'training', onPress: () => setOverlay('picker') },
          { title: 'Add it as my own exercise', icon: Plus, color: 'training', onPress: () => setOverlay('custom') },
        ]}
      />
      <ExercisePicker
        visible={overlay === 'picker'}
        title={`Match “${selectedName}”`}
        onSelect={chooseExercise}
        onClose={closeOverlay}
      />
      <CustomExerciseSheet
        visible={overlay === 'custom'}
        initialName={selectedName}
        onSaved={chooseExercise}
        onClose={closeOverlay}
      />
      {discardSheet}
    </>
  );
}
