import type { ReactElement } from 'react';

import { Button } from '../controls/Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => unknown;
  onCancel: () => void;
}

export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  const footer = (
    <>
      <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={onConfirm} />
      <Button label={cancelLabel} variant={isDestructive ? 'primary' : 'secondary'} onPress={onCancel} />
    </>
  );
  return (
    <Sheet visible={visible} title={title} onClose={onCancel} footer={footer}>
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}
