import type { ReactElement } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { WelcomeAccessoryProps } from '@/lib/adapters/adapters';
import { requireSuccess, sendWithFetch } from '@/lib/api/http';

export function DemoSignInButton({ apiUrl, onSignIn }: WelcomeAccessoryProps): ReactElement {
  const signIn = useAsyncAction(async () => {
    const { body } = await requireSuccess(
      sendWithFetch({ url: `${apiUrl}/dev/demo-session`, method: 'POST', headers: {}, body: undefined }),
    );
    await onSignIn(JSON.parse(body));
  });
  return (
    <>
      <Button label="Use the demo member" variant="plain" isLoading={signIn.isPending} onPress={signIn.run} />
      <ErrorNotice error={signIn.error} />
    </>
  );
}
