import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/overlays/ConfirmSheet';
import { Sheet } from '@/components/ui/overlays/Sheet';

interface FormSheetProps extends PropsWithChildren {
  title: string;
  isEdited: boolean;
  footer: ReactNode;
  onClose: () => void;
}

/** An open sheet that asks before edits are discarded. */
export function FormSheet({ title, isEdited, footer, onClose, children }: FormSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet visible title={title} footer={footer} onClose={isEdited ? () => setIsConfirming(true) : onClose}>
      {children}
      <ConfirmSheet
        visible={isConfirming}
        title="Discard your changes?"
        message="What you entered here hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onClose}
        onCancel={() => setIsConfirming(false)}
      />
    </Sheet>
  );
}
