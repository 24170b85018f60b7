import type { ImportSource } from '@core/imports/importOptions';
import type { ImportSummary } from '@core/imports/summarizeItems';
import { formatNumber } from '@core/units/formatNumber';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { PageIntro } from '@/components/account/PageIntro';
import { Button } from '@/components/ui/controls/Button';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { ImportSave } from '@/hooks/imports/useImportSave';
import { STORAGE_FULL_MESSAGE } from '@/hooks/useSaveChanges';
import { closeScreen } from '@/lib/navigation';

import { ITEM_KINDS } from './describeImport';
import { ImportPage } from './ImportPage';
import { SummaryCard } from './SummaryCard';

interface SaveStepProps {
  source: ImportSource;
  summary: ImportSummary;
  status: Exclude<ImportSave['status'], 'idle'>;
  savedCount: number;
  onRetry: () => unknown;
  onChooseFile: () => unknown;
  /** Shown below the summary once everything is saved. */
  children: ReactNode;
}

export function SaveStep({
  source,
  summary,
  status,
  savedCount,
  onRetry,
  onChooseFile,
  children,
}: SaveStepProps): ReactElement {
  const { color, effect, destination } = ITEM_KINDS[summary.entity];
  const contentByStatus = {
    saving: {
      title: 'Importing',
      message: 'Keep this screen open. If you stop, what’s saved so far stays.',
      footer: <Button label="Stop" variant="secondary" onPress={closeScreen} />,
    },
    failed: {
      title: 'Import paused',
      message: STORAGE_FULL_MESSAGE,
      footer: <Button label="Import the rest" onPress={onRetry} />,
    },
    done: {
      title: 'Your history is in',
      message: effect,
      footer: (
        <>
          <Button label="Import another file" variant="secondary" onPress={onChooseFile} />
          <Button label={destination.label} onPress={() => router.dismissTo(destination.href)} />
        </>
      ),
    },
  };
  const { title, message, footer } = contentByStatus[status];

  return (
    <ImportPage footer={footer}>
      <PageIntro title={title} message={message} />
      <SummaryCard source={source} summary={summary}>
        <ProgressBar fraction={savedCount / summary.itemCount} color={color} />
        <Text variant="label">
          {formatNumber(savedCount)} of {formatNumber(summary.itemCount)} saved
        </Text>
      </SummaryCard>
      {status === 'done' && children}
    </ImportPage>
  );
}
