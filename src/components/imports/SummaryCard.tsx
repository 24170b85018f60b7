import { IMPORT_SOURCE_LABELS, type ImportSource } from '@core/imports/importOptions';
import type { ImportSummary } from '@core/imports/summarizeItems';
import { formatCount } from '@core/units/formatNumber';
import type { PropsWithChildren, ReactElement } from 'react';

import { IconTile } from '@/components/ui/Icon';
import { HeroCard } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';

import { formatItemCount, formatSummaryDates, ITEM_KINDS } from './describeImport';

export function SummaryCard({
  source,
  summary,
  children,
}: PropsWithChildren<{ source: ImportSource; summary: ImportSummary }>): ReactElement {
  const { icon, color } = ITEM_KINDS[summary.entity];
  const extent = summary.setCount > 0 ? formatCount(summary.setCount, 'set') : formatCount(summary.dayCount, 'day');
  return (
    <HeroCard>
      <Row gap={12}>
        <Column fill gap={4}>
          <Text variant="overline" color="textSecondary">
            From {IMPORT_SOURCE_LABELS[source]}
          </Text>
          <Text variant="numberLarge" role="heading">
            {formatItemCount(summary)}
          </Text>
        </Column>
        <IconTile icon={icon} color={color} size={52} />
      </Row>
      <Text variant="label" color="textSecondary">
        {extent} · {formatSummaryDates(summary)}
      </Text>
      {children}
    </HeroCard>
  );
}
