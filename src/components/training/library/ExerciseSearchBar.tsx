import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { createOptions } from '@/components/ui/controls/option';
import { SelectChip } from '@/components/ui/controls/SelectChip';
import { TextField } from '@/components/ui/controls/TextField';
import { Column, Row } from '@/components/ui/layout/Flex';
import { GUTTER } from '@/theme/tokens';
import type { ExerciseSearch } from '@core/training/catalog/searchExercises';
import { EQUIPMENT_LABELS, EQUIPMENT_TYPES, MUSCLE_LABELS, MUSCLES } from '@core/training/exerciseOptions';

const MUSCLE_OPTIONS = [{ value: null, label: 'All muscles' }, ...createOptions(MUSCLES, MUSCLE_LABELS)];
const EQUIPMENT_OPTIONS = [
  { value: null, label: 'All equipment' },
  ...createOptions(EQUIPMENT_TYPES, EQUIPMENT_LABELS),
];

interface ExerciseSearchBarProps {
  search: Required<ExerciseSearch>;
  onChange: (changes: Partial<ExerciseSearch>) => void;
  onAddCustom: () => void;
}

export function ExerciseSearchBar({ search, onChange, onAddCustom }: ExerciseSearchBarProps): ReactElement {
  return (
    <Column gap={8} style={styles.bar}>
      <Row>
        <TextField
          label="Search exercises"
          isLabelHidden
          variant="round"
          icon={Search}
          placeholder="Search exercises"
          value={search.query}
          onChangeText={(query) => onChange({ query })}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          trailing={
            search.query !== '' && (
              <IconButton icon={X} label="Clear search" variant="plain" onPress={() => onChange({ query: '' })} />
            )
          }
          fill
        />
        <IconButton icon={Plus} label="Add custom" variant="primary" onPress={onAddCustom} />
      </Row>
      <Row gap={6}>
        <SelectChip
          label="Muscle"
          options={MUSCLE_OPTIONS}
          value={search.muscle}
          onChange={(muscle) => onChange({ muscle })}
        />
        <SelectChip
          label="Equipment"
          options={EQUIPMENT_OPTIONS}
          value={search.equipment}
          onChange={(equipment) => onChange({ equipment })}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: GUTTER, paddingBottom: 8 } });
