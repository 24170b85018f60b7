import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import type { Option } from '@/components/ui/controls/option';
import { OptionList } from '@/components/ui/controls/OptionList';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { Text } from '@/components/ui/Text';
import { type ExportFormat, useDataExport } from '@/hooks/account/useDataExport';
import { useSyncStatus } from '@/hooks/useSyncStatus';

const FORMAT_OPTIONS: Option<ExportFormat>[] = [
  { value: 'csv', label: 'Spreadsheets and photos', description: 'A zip with one CSV file for each kind of log' },
  { value: 'json', label: 'JSON', description: 'One file, for other apps and scripts' },
];

const ERROR_MESSAGES = { download_failed: 'The download didn’t finish. Check your connection and try again.' };

export function ExportRow(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [format, setFormat] = useState<ExportFormat>('csv');
  const dataExport = useDataExport();
  const { failedCount } = useSyncStatus();
  return (
    <>
      <ListRow
        icon={Download}
        title="Export your data"
        subtitle="Spreadsheets or JSON"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title="Export your data"
        onClose={() => setIsOpen(false)}
        footer={<Button label="Export" isLoading={dataExport.isPending} onPress={() => dataExport.run(format)} />}
      >
        <OptionList label="Format" options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
        {failedCount > 0 && (
          <Text variant="caption" color="warning">
            Changes that didn’t sync are left out. Fix them under Sync first.
          </Text>
        )}
        <ErrorNotice error={dataExport.error} messages={ERROR_MESSAGES} />
      </Sheet>
    </>
  );
}
