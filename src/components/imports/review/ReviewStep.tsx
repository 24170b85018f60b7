import { summarizeItems } from '@core/imports/summarizeItems';
import CheckCheck from 'lucide-react-native/icons/check-check';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useMemo } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Notice } from '@/components/ui/feedback/Notice';
import { useImportReview } from '@/hooks/imports/useImportReview';
import { useImportSave } from '@/hooks/imports/useImportSave';
import type { FileContent } from '@/lib/imports/readImportFile';

import { formatItemCount } from '../describeImport';
import { ImportPage } from '../ImportPage';
import { SaveStep } from '../SaveStep';
import { SummaryCard } from '../SummaryCard';
import { ExerciseMatches } from './ExerciseMatches';
import { LatestItems } from './LatestItems';
import { ReviewFooter } from './ReviewFooter';
import { SkippedRows } from './SkippedRows';
import { UnitQuestion } from './UnitQuestion';

export function ReviewStep({
  content,
  onChooseFile,
}: {
  content: FileContent;
  onChooseFile: () => unknown;
}): ReactElement {
  const { source, itemCount, newItems } = content;
  const review = useImportReview(content);
  const { status, savedCount, saveItems } = useImportSave(review.items);
  const foundSummary = useMemo(() => summarizeItems(newItems), [newItems]);
  const importSummary = useMemo(() => summarizeItems(review.items), [review.items]);
  const skippedRows = <SkippedRows rows={review.skippedRows} rowCount={review.skippedRowCount} />;

  if (!foundSummary) {
    return (
      <ImportPage footer={<Button label="Choose another file" onPress={onChooseFile} />}>
        {itemCount > 0 ? (
          <EmptyState
            icon={CheckCheck}
            color="success"
            title="Nothing new"
            message="You’ve imported all of this before. Anything you’ve deleted since stays deleted."
          />
        ) : (
          <EmptyState
            icon={FileX}
            color="warning"
            title="Nothing to import"
            message="None of the rows in this file could be used."
          />
        )}
        {skippedRows}
      </ImportPage>
    );
  }

  if (status !== 'idle' && importSummary) {
    return (
      <SaveStep
        source={source}
        summary={importSummary}
        status={status}
        savedCount={savedCount}
        onRetry={() => void saveItems()}
        onChooseFile={onChooseFile}
      >
        <LatestItems items={review.items} />
        {skippedRows}
      </SaveStep>
    );
  }

  const storedItems = { entity: foundSummary.entity, itemCount: itemCount - newItems.length };
  return (
    <ImportPage footer={<ReviewFooter review={review} onImport={saveItems} />}>
      <SummaryCard source={source} summary={foundSummary} />
      {storedItems.itemCount > 0 && (
        <Notice
          icon={CheckCheck}
          color="success"
          message={`${formatItemCount(storedItems)} that you imported before won’t be added again.`}
        />
      )}
      {review.unitlessExamples.map((example) => (
        <UnitQuestion
          key={example.quantity}
          example={example}
          value={review.fileUnits[example.quantity] ?? null}
          onChange={(unitSystem) => review.chooseUnits({ [example.quantity]: unitSystem })}
        />
      ))}
      <ExerciseMatches matches={review.matches} onChoose={review.chooseExercise} />
      <LatestItems items={review.items} />
      {skippedRows}
      <Button label="Choose another file" variant="plain" onPress={onChooseFile} />
    </ImportPage>
  );
}
