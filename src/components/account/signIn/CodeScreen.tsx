import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { TextField } from '@/components/ui/controls/TextField';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { useAccountManager } from '@/hooks/useAccountManager';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { describeError } from '@/lib/api/describeError';
import type { SignInIntent } from '@/lib/auth/accountManager';
import { showToast } from '@/lib/toasts';
import { TEXT_STYLES } from '@/theme/tokens';

import { PageIntro } from '../PageIntro';

const CODE_LENGTH = 6;

interface CodeScreenProps {
  email: string;
  intent: SignInIntent;
  header: ReactElement;
  onSignedIn?: () => void;
}

export function CodeScreen({ email, intent, header, onSignedIn }: CodeScreenProps): ReactElement {
  const accountManager = useAccountManager();
  const [code, setCode] = useState('');
  const verification = useAsyncAction(async (typedCode: string) => {
    await accountManager.verifyCode(email, typedCode);
    onSignedIn?.();
  });
  const resend = useAsyncAction(async () => {
    verification.clearError();
    await accountManager.requestCode(email, intent);
    setCode('');
    showToast({ message: 'A new code is on its way.' });
  });
  const error = verification.error ?? resend.error;

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code) return;
    verification.clearError();
    setCode(digits);
    if (digits.length === CODE_LENGTH) void verification.run(digits);
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Continue"
          disabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => verification.run(code)}
        />
      }
    >
      <ScreenScroll>
        <PageIntro title="Check your email" message={`We wrote to ${email}. The code works for 10 minutes.`} />
        <TextField
          label="Code"
          value={code}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          placeholder="••••••"
          error={error ? describeError(error) : null}
          style={styles.code}
          onChangeText={changeCode}
        />
        <Button label="Send a new code" variant="plain" isLoading={resend.isPending} onPress={resend.run} />
      </ScreenScroll>
    </Screen>
  );
}

const { fontFamily, fontSize } = TEXT_STYLES.numberLarge;
const styles = StyleSheet.create({
  code: { minHeight: 64, fontFamily, fontSize, letterSpacing: 10, textAlign: 'center' },
});
