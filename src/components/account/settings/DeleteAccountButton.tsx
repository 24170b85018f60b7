import CreditCard from 'lucide-react-native/icons/credit-card';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { Notice } from '@/components/ui/feedback/Notice';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { Text } from '@/components/ui/Text';
import { useManageSubscription } from '@/hooks/account/useManageSubscription';
import { useAccountManager } from '@/hooks/useAccountManager';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useApi } from '@/hooks/useMember';
import { showToast } from '@/lib/toasts';

export function DeleteAccountButton(): ReactElement {
  const api = useApi();
  const accountManager = useAccountManager();
  const manageSubscription = useManageSubscription();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(async () => {
    await api.DELETE('/account');
    await accountManager.signOut();
    showToast({ message: 'Your account has been deleted.' });
  });

  const footer = (
    <>
      <Button label="Delete everything" variant="danger" isLoading={deletion.isPending} onPress={deletion.run} />
      <Button label="Keep my account" onPress={() => setIsConfirming(false)} />
    </>
  );
  return (
    <>
      <Button label="Delete account" variant="danger" onPress={() => setIsConfirming(true)} />
      <Sheet visible={isConfirming} title="Delete your account?" onClose={() => setIsConfirming(false)} footer={footer}>
        <Text color="textSecondary">
          Every log, plan, chat and photo is removed from Quotient and from your phones. This can’t be undone, so export
          first if you want a copy.
        </Text>
        <Notice
          icon={CreditCard}
          color="warning"
          message="This doesn’t stop your subscription. Cancel that separately in the store."
          action={{ label: 'Open the store', onPress: manageSubscription }}
        />
        <ErrorNotice error={deletion.error} />
      </Sheet>
    </>
  );
}
