import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { TextField } from '@/components/ui/controls/TextField';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { useAccountManager } from '@/hooks/useAccountManager';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useBackButton } from '@/hooks/useBackButton';
import { describeError } from '@/lib/api/describeError';
import type { SignInIntent } from '@/lib/auth/accountManager';

import { PageIntro } from '../PageIntro';
import { CodeScreen } from './CodeScreen';

const ERROR_MESSAGES = {
  invalid_request: 'That doesn’t look like an email address.',
  rate_limited: 'That’s a lot of codes. Try again in an hour.',
};

interface SignInScreenProps {
  intent: SignInIntent;
  /** Restricts sign-in to the member whose data is already on the phone. */
  fixedEmail?: string;
  onSignedIn?: () => void;
}

export function SignInScreen({ intent, fixedEmail, onSignedIn }: SignInScreenProps): ReactElement {
  const accountManager = useAccountManager();
  const [email, setEmail] = useState(fixedEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const title = intent === 'sign_up' ? 'Create account' : 'Sign in';
  const request = useAsyncAction(async () => {
    await accountManager.requestCode(email, intent);
    setIsCodeSent(true);
  });
  const returnToEmail = (): void => setIsCodeSent(false);
  useBackButton(isCodeSent ? returnToEmail : null);

  function changeEmail(text: string): void {
    request.clearError();
    setEmail(text);
  }

  if (isCodeSent) {
    return (
      <CodeScreen
        email={email.trim()}
        intent={intent}
        header={<ScreenHeader title={title} onClose={returnToEmail} />}
        onSignedIn={onSignedIn}
      />
    );
  }
  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={<Button label="Send code" isLoading={request.isPending} onPress={request.run} />}
    >
      <ScreenScroll>
        <PageIntro
          title={intent === 'sign_up' ? 'What’s your email?' : 'Welcome back'}
          message="We’ll send you a six-digit code. There’s no password to remember."
        />
        <TextField
          label="Email"
          value={email}
          readOnly={Boolean(fixedEmail)}
          autoFocus={!fixedEmail}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={254}
          placeholder="you@example.com"
          returnKeyType="send"
          error={request.error ? describeError(request.error, ERROR_MESSAGES) : null}
          onChangeText={changeEmail}
          onSubmitEditing={() => request.run()}
        />
      </ScreenScroll>
    </Screen>
  );
}
