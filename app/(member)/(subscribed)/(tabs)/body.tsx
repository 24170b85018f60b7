import type { ReactElement } from 'react';

import { MedsSegment } from '@/components/intakes/MedsSegment';
import { TabHeader } from '@/components/shell/TabHeader';
import { TabSegments } from '@/components/shell/TabSegments';
import { Screen } from '@/components/ui/layout/Screen';
import { useSegment } from '@/hooks/useSegment';

const SEGMENTS = ['trends', 'recovery', 'meds'] as const;

export default function BodyRoute(): ReactElement {
  const [segment, setSegment] = useSegment(SEGMENTS);
  return (
    <Screen isTab header={<TabHeader overline="Today" title="Body" />}>
      <TabSegments segments={SEGMENTS} value={segment} onChange={setSegment} />
      {segment === 'meds' && <MedsSegment />}
    </Screen>
  );
}
