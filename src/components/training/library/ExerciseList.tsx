import { type ReactElement, type Ref, use } from 'react';
import { FlatList, View } from 'react-native';

import { Divider } from '@/components/ui/layout/Card';
import { ScreenInsetsContext } from '@/components/ui/layout/Screen';
import { Text } from '@/components/ui/Text';
import type { ExerciseListItem } from '@/hooks/training/library/useExerciseListItems';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { createThemedStyles } from '@/theme/themeContext';
import { CARD_PADDING, GUTTER, RADII } from '@/theme/tokens';
import type { Exercise } from '@core/training/exerciseOptions';

import { ExerciseRow } from './ExerciseRow';

/** In screen heights. The default of 21 would keep about 150 SVG thumbnails mounted. */
const WINDOW_SIZE = 5;

interface ExerciseListProps {
  items: ExerciseListItem[];
  emptyState: ReactElement;
  onSelect: (exercise: Exercise) => void;
  ref: Ref<FlatList<ExerciseListItem>>;
}

export function ExerciseList({ items, emptyState, onSelect, ref }: ExerciseListProps): ReactElement {
  const styles = useStyles();
  const refreshProps = usePullToRefresh();
  const { contentInset } = use(ScreenInsetsContext);

  function renderItem({ item }: { item: ExerciseListItem }): ReactElement {
    if (item.type === 'heading') {
      return (
        <Text variant="overline" color="textTertiary" role="heading" style={styles.heading}>
          {item.title}
        </Text>
      );
    }
    return (
      <View style={[styles.row, item.isFirst && styles.firstRow, item.isLast && styles.lastRow]}>
        {!item.isFirst && <Divider />}
        <ExerciseRow exercise={item.exercise} onPress={onSelect} />
      </View>
    );
  }

  return (
    <FlatList
      ref={ref}
      {...refreshProps}
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      windowSize={WINDOW_SIZE}
      ListEmptyComponent={emptyState}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: contentInset + 8 }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { paddingVertical: 8 },
  row: {
    paddingHorizontal: CARD_PADDING,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: {
    marginBottom: 8,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
