import type { ReactElement } from 'react';

import { ChatScreen } from '@/components/coach/ChatScreen';
import { TabHeader } from '@/components/shell/TabHeader';

export default function CoachRoute(): ReactElement {
  return <ChatScreen isTab header={<TabHeader overline="Not medical advice" title="Coach" />} />;
}
