import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';

import { PageIntro } from '@/components/account/PageIntro';
import { Button } from '@/components/ui/controls/Button';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { Notice } from '@/components/ui/feedback/Notice';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { IconTile } from '@/components/ui/Icon';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import type { ImportFileState } from '@/hooks/imports/useImportFile';
import { useIsOffline } from '@/hooks/useSyncStatus';
import { hasErrorCode } from '@/lib/api/apiError';

import { getFileErrorMessages } from '../describeImport';
import { ImportPage } from '../ImportPage';
import { SourceGuides } from './SourceGuides';

export function FileStep({
  file,
  isReading,
  uploadFraction,
  error,
  chooseFile,
  rereadFile,
}: ImportFileState): ReactElement {
  const isOffline = useIsOffline();
  const fileErrorMessages = getFileErrorMessages(error);
  const isFileError = Object.keys(fileErrorMessages).some((code) => hasErrorCode(error, code));
  const idleLabel = file ? 'Choose another file' : 'Choose a file';

  return (
    <ImportPage
      footer={
        <Button
          label={isReading ? 'Reading your file' : idleLabel}
          icon={FileUp}
          isLoading={isReading}
          onPress={chooseFile}
        />
      }
    >
      <PageIntro
        title="Bring your history"
        message="Export a CSV file from your old app and choose it here. You’ll check it before it’s saved."
      />
      {isOffline && !file && (
        <Notice
          icon={CloudOff}
          color="warning"
          title="Needs connection"
          message="Reading a file takes a connection. Try this when you’re back online."
        />
      )}
      {file && (
        <Card gap={12}>
          <Row gap={12}>
            <IconTile icon={FileSpreadsheet} />
            <Text variant="titleSmall" numberOfLines={2} fill>
              {file.name}
            </Text>
          </Row>
          {isReading && <ProgressBar fraction={uploadFraction} label="Sending your file" />}
          <ErrorNotice
            error={error}
            messages={fileErrorMessages}
            onRetry={isFileError ? undefined : () => rereadFile()}
          />
        </Card>
      )}
      <SourceGuides />
    </ImportPage>
  );
}
