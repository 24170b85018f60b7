import type { ReactElement } from 'react';

import { TabHeader } from '@/components/shell/TabHeader';
import { Screen } from '@/components/ui/layout/Screen';

export default function CoachRoute(): ReactElement {
  return <Screen isTab header={<TabHeader overline="Not medical advice" title="Coach" />} />;
}
