import type { ReactElement } from 'react';

import { SignInScreen } from '@/components/account/signIn/SignInScreen';
import { useMember } from '@/hooks/useMember';
import { closeScreen } from '@/lib/navigation';

export default function RenewSessionRoute(): ReactElement {
  return <SignInScreen intent="sign_in" fixedEmail={useMember().user.email} onSignedIn={closeScreen} />;
}
