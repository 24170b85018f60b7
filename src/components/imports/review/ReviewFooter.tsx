import { formatCount } from '@core/units/formatNumber';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/Text';
import type { ImportReview } from '@/hooks/imports/useImportReview';

import { formatItemCount } from '../describeImport';

export function ReviewFooter({ review, onImport }: { review: ImportReview; onImport: () => unknown }): ReactElement {
  const { items, unitlessExamples, fileUnits, matches, skippedRowCount } = review;
  const [firstItem] = items;
  const unansweredExample = unitlessExamples.find(({ quantity }) => !fileUnits[quantity]);
  const unmatchedCount = matches.filter(({ exerciseId }) => !exerciseId).length;
  const omissions = [
    ...(unmatchedCount > 0 ? [formatCount(unmatchedCount, 'unmatched exercise')] : []),
    ...(skippedRowCount > 0 ? [formatCount(skippedRowCount, 'skipped row')] : []),
  ];

  return (
    <>
      {(unansweredExample || omissions.length > 0) && (
        <Text variant="caption" color="textSecondary" align="center">
          {unansweredExample
            ? `Choose the ${unansweredExample.quantity} unit first.`
            : `${omissions.join(' and ')} will be left out.`}
        </Text>
      )}
      <Button
        label={
          firstItem ? `Import ${formatItemCount({ entity: firstItem.entity, itemCount: items.length })}` : 'Import'
        }
        disabled={!firstItem || unansweredExample !== undefined}
        onPress={onImport}
      />
    </>
  );
}
