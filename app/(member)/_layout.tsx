import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberProvider } from '@/components/shell/MemberProvider';
import { getStackOptions } from '@/lib/navigation';

export const unstable_settings = { anchor: '(subscribed)' };

/** The routes beside `(subscribed)` keep export, deletion and sign-out reachable without a subscription. */
export default function MemberLayout(): ReactElement {
  return (
    <MemberProvider>
      <Stack screenOptions={getStackOptions} />
    </MemberProvider>
  );
}
