import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { BackgroundTasks } from '@/components/shell/BackgroundTasks';
import { getStackOptions } from '@/lib/navigation';

export const unstable_settings = { anchor: '(tabs)' };

export default function SubscribedLayout(): ReactElement {
  return (
    <>
      <Stack screenOptions={getStackOptions} />
      <BackgroundTasks />
    </>
  );
}
