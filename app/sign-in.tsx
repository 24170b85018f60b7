import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SignInScreen } from '@/components/account/signIn/SignInScreen';

export default function SignInRoute(): ReactElement {
  const { intent } = useLocalSearchParams<{ intent?: string }>();
  return <SignInScreen intent={intent === 'sign_up' ? 'sign_up' : 'sign_in'} />;
}
