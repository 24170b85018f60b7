import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { RecoverySegment } from '@/components/body/recovery/RecoverySegment';
import { TrendsSegment } from '@/components/body/trends/TrendsSegment';
import { type ChartRange, RANGE_LABELS } from '@/components/charts/chartRange';
import { MedsSegment } from '@/components/intakes/MedsSegment';
import { TabHeader } from '@/components/shell/TabHeader';
import { TabSegments } from '@/components/shell/TabSegments';
import { Button } from '@/components/ui/controls/Button';
import { Screen } from '@/components/ui/layout/Screen';
import { useSegment } from '@/hooks/useSegment';

const SEGMENTS = ['trends', 'recovery', 'meds'] as const;

export default function BodyRoute(): ReactElement {
  const [segment, setSegment] = useSegment(SEGMENTS);
  const [range, setRange] = useState<ChartRange>('1M');
  return (
    <Screen
      isTab
      header={<TabHeader overline={segment === 'trends' ? RANGE_LABELS[range] : 'Today'} title="Body" />}
      footer={
        segment === 'trends' && (
          <Button isCompact icon={Plus} label="Add a reading" onPress={() => router.push('/metrics/add')} />
        )
      }
    >
      <TabSegments segments={SEGMENTS} value={segment} onChange={setSegment} />
      {segment === 'trends' && <TrendsSegment range={range} onRangeChange={setRange} />}
      {segment === 'recovery' && <RecoverySegment />}
      {segment === 'meds' && <MedsSegment />}
    </Screen>
  );
}
