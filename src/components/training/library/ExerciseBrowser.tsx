import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useDeferredValue, useRef, useState } from 'react';
import type { FlatList } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Column } from '@/components/ui/layout/Flex';
import { type ExerciseListItem, useExerciseListItems } from '@/hooks/training/library/useExerciseListItems';
import { capitalizeText } from '@core/text/normalizeText';
import type { ExerciseSearch } from '@core/training/catalog/searchExercises';
import type { Exercise } from '@core/training/exerciseOptions';

import { CustomExerciseSheet } from './CustomExerciseSheet';
import { ExerciseList } from './ExerciseList';
import { ExerciseSearchBar } from './ExerciseSearchBar';

const NO_FILTERS = { muscle: null, equipment: null };

interface ExerciseBrowserProps {
  /** Receives a pressed exercise, or one that the member has just created. */
  onSelect: (exercise: Exercise) => void;
  similarTo?: Exercise | null;
}

/** The searchable list that the Library segment and the picker share. */
export function ExerciseBrowser({ onSelect, similarTo = null }: ExerciseBrowserProps): ReactElement {
  const listRef = useRef<FlatList<ExerciseListItem>>(null);
  const [search, setSearch] = useState<Required<ExerciseSearch>>({ query: '', ...NO_FILTERS });
  const [isAddingCustom, setIsAddingCustom] = useState(false);
  const items = useExerciseListItems(useDeferredValue(search), similarTo);
  const hasFilter = search.muscle !== null || search.equipment !== null;

  function updateSearch(changes: Partial<ExerciseSearch>): void {
    setSearch((current) => ({ ...current, ...changes }));
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function selectSavedExercise(exercise: Exercise): void {
    setIsAddingCustom(false);
    onSelect(exercise);
  }

  const emptyState = (
    <EmptyState
      icon={SearchX}
      color="training"
      title="No exercises found"
      message={hasFilter ? 'Nothing matches with these filters on.' : 'Try another name, or add it as your own.'}
      action={{ label: 'Add your own', onPress: () => setIsAddingCustom(true) }}
    >
      {hasFilter && <Button label="Clear filters" variant="secondary" onPress={() => updateSearch(NO_FILTERS)} />}
    </EmptyState>
  );

  return (
    <Column fill>
      <ExerciseSearchBar search={search} onChange={updateSearch} onAddCustom={() => setIsAddingCustom(true)} />
      <ExerciseList ref={listRef} items={items} emptyState={emptyState} onSelect={onSelect} />
      <CustomExerciseSheet
        visible={isAddingCustom}
        initialName={capitalizeText(search.query.trim())}
        onSaved={selectSavedExercise}
        onClose={() => setIsAddingCustom(false)}
      />
    </Column>
  );
}
