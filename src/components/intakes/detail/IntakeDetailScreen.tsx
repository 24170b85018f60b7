import { sortNewestFirst } from '@core/doses/doseLogs';
import type { IntakeSummary } from '@core/doses/intakeSummary';
import { type ReactElement, useMemo } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/ui/layout/Card';
import { Column } from '@/components/ui/layout/Flex';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { Section } from '@/components/ui/layout/Section';
import { Text } from '@/components/ui/Text';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { GUTTER } from '@/theme/tokens';

import { ShareHistoryButton } from '../ShareHistoryButton';
import { AdherenceCard } from './AdherenceCard';
import { HistoryRow } from './HistoryRow';
import { IntakeMenu } from './IntakeMenu';
import { NextDoseCard } from './NextDoseCard';
import { StockCard } from './StockCard';

export function IntakeDetailScreen({ summary }: { summary: IntakeSummary }): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh();
  const history = useMemo(() => sortNewestFirst(summary.logs), [summary.logs]);

  const overview = (
    <Column gap={10}>
      <NextDoseCard summary={summary} />
      <StockCard summary={summary} />
      <AdherenceCard item={summary} />
      {history.length > 0 && <ShareHistoryButton items={[summary]} />}
      <Section title="History">
        {history.length === 0 && (
          <Card>
            <Text color="textSecondary">Each dose you log appears here, with its time and notes.</Text>
          </Card>
        )}
      </Section>
    </Column>
  );
  return (
    <Screen header={<ScreenHeader title={summary.intake.name} trailing={<IntakeMenu item={summary} />} />}>
      <FlatList
        {...refreshProps}
        data={history}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <HistoryRow log={item} />}
        ListHeaderComponent={overview}
        initialNumToRender={4}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: insets.bottom + GUTTER }}
      />
    </Screen>
  );
}
