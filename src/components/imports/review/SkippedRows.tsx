import type { SkippedRow } from '@core/records/schemas/importPreview';
import { formatNumber } from '@core/units/formatNumber';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/layout/ListRow';
import { Section } from '@/components/ui/layout/Section';
import { Text } from '@/components/ui/Text';

import { describeSkippedRow } from '../describeImport';
import { PagedListCard } from './PagedListCard';

/** `rows` can be fewer than `rowCount`, because the server caps its list. */
export function SkippedRows({
  rows,
  rowCount,
}: {
  rows: readonly SkippedRow[];
  rowCount: number;
}): ReactElement | null {
  if (rowCount === 0) return null;
  return (
    <Section title={`Skipped rows · ${formatNumber(rowCount)}`}>
      <PagedListCard
        items={rows}
        renderItem={(row) => <ListRow key={row.line} title={`Line ${row.line}`} subtitle={describeSkippedRow(row)} />}
      />
      {rowCount > rows.length && (
        <Text variant="caption" color="textTertiary">
          Only {formatNumber(rows.length)} of them can be listed.
        </Text>
      )}
    </Section>
  );
}
