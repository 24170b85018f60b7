import { formatRelativeDate, formatTime } from '@core/dates/formatDate';
import type { LocalDate } from '@core/dates/localDate';
import { formatEntry, type MetricEntry } from '@core/recovery/metricEntries';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SwipeableRow } from '@/components/ui/controls/SwipeableRow';
import { Divider } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useDeleteMetricEntry } from '@/hooks/body/useMetrics';
import { useAdapters } from '@/hooks/useAdapters';
import { useProfile } from '@/hooks/useProfile';
import { createThemedStyles } from '@/theme/themeContext';
import { CARD_PADDING, RADII } from '@/theme/tokens';

import { getSourceLabel } from '../metricAppearance';

interface MetricHistoryRowProps {
  entry: MetricEntry;
  today: LocalDate;
  isFirst: boolean;
  isLast: boolean;
}

/** A row of a virtualized list, drawn as its slice of one card. */
export function MetricHistoryRow({ entry, today, isFirst, isLast }: MetricHistoryRowProps): ReactElement {
  const styles = useStyles();
  const { healthStore } = useAdapters();
  const deleteEntry = useDeleteMetricEntry();
  const [{ id, type, at, localDate, source, hrvMethod }] = entry;
  const title = formatEntry(entry, useProfile());
  const details = [
    formatRelativeDate(localDate, today),
    type !== 'cycle_day' && formatTime(at),
    hrvMethod?.toUpperCase(),
  ];
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <SwipeableRow itemName={title} onDelete={() => deleteEntry(entry)}>
        <ListRow
          title={title}
          titleVariant="numberSmall"
          subtitle={details.filter(Boolean).join(' · ')}
          value={source === 'manual' ? undefined : getSourceLabel(source, healthStore.displayName)}
          onPress={() => router.push({ pathname: '/metrics/edit', params: { id } })}
        />
      </SwipeableRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    paddingHorizontal: CARD_PADDING,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
