import { formatHistoryReport } from '@core/doses/formatHistoryReport';
import type { IntakeWithLogs } from '@core/doses/intakeSummary';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import type { Option } from '@/components/ui/controls/option';
import { SegmentedControl } from '@/components/ui/controls/SegmentedControl';
import { Card } from '@/components/ui/layout/Card';
import { Column } from '@/components/ui/layout/Flex';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { Text } from '@/components/ui/Text';
import { useAdapters } from '@/hooks/useAdapters';
import { useToday } from '@/hooks/useNow';
import { showToast } from '@/lib/toasts';

const PERIOD_OPTIONS: Option<number>[] = [
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 365, label: '1 year' },
];

/** The first of several lines is a title. */
function ReportParagraph({ paragraph }: { paragraph: string }): ReactElement {
  const lines = paragraph.split('\n');
  return (
    <Column gap={5}>
      {lines.map((line, index) => {
        const isTitle = index === 0 && lines.length > 1;
        return (
          <Text key={index} variant={isTitle ? 'titleSmall' : 'caption'} color={isTitle ? 'text' : 'textSecondary'}>
            {line}
          </Text>
        );
      })}
    </Column>
  );
}

function ShareHistorySheet({
  items,
  onClose,
}: {
  items: readonly IntakeWithLogs[];
  onClose: () => void;
}): ReactElement {
  const { fileStore } = useAdapters();
  const [dayCount, setDayCount] = useState(90);
  const report = formatHistoryReport(items, dayCount, useToday());

  async function shareReport(): Promise<void> {
    await fileStore.shareText(report).catch(() => showToast({ message: 'Sharing didn’t open. Try again.' }));
  }

  const footer = (
    <>
      <SegmentedControl options={PERIOD_OPTIONS} value={dayCount} onChange={setDayCount} />
      <Button label="Share" icon={Share} onPress={shareReport} />
    </>
  );
  return (
    <Sheet visible title="Share history" onClose={onClose} footer={footer}>
      <Card gap={16}>
        {report.split('\n\n').map((paragraph, index) => (
          <ReportParagraph key={index} paragraph={paragraph} />
        ))}
      </Card>
    </Sheet>
  );
}

/** Previews a plain-text summary of `items`, then hands it to the system share sheet. */
export function ShareHistoryButton({ items }: { items: readonly IntakeWithLogs[] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Share history" icon={Share} variant="secondary" onPress={() => setIsOpen(true)} />
      {isOpen && <ShareHistorySheet items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
