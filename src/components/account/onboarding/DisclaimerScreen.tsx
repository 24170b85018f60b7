import type { ReactElement } from 'react';

import { TabHeader } from '@/components/shell/TabHeader';
import { Button } from '@/components/ui/controls/Button';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';

import { DISCLAIMER_POINTS } from '../about/aboutPages';
import { AboutPoints } from '../about/AboutPoints';

export function DisclaimerScreen({ onAccept }: { onAccept: () => void }): ReactElement {
  return (
    <Screen
      header={<TabHeader overline="Your health" title="Before you start" />}
      footer={<Button label="I understand" onPress={onAccept} />}
    >
      <ScreenScroll>
        <AboutPoints points={DISCLAIMER_POINTS} />
      </ScreenScroll>
    </Screen>
  );
}
