import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/controls/IconButton';
import { TextField } from '@/components/ui/controls/TextField';
import { Row } from '@/components/ui/layout/Flex';

interface AddItemFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Receives the trimmed text, which is never empty. */
  onAdd: (text: string) => unknown;
}

/** A field that keeps the keyboard open while several items are added. */
export function AddItemField({ onAdd, ...fieldProps }: AddItemFieldProps): ReactElement {
  const text = fieldProps.value.trim();

  function submitText(): void {
    if (text !== '') onAdd(text);
  }

  return (
    <Row>
      <TextField
        {...fieldProps}
        fill
        isLabelHidden
        label="New item"
        variant="round"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitText}
      />
      <IconButton icon={Plus} variant="primary" label="Add item" disabled={text === ''} onPress={submitText} />
    </Row>
  );
}
