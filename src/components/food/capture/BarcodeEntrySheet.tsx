import { parseBarcodeDigits } from '@core/nutrition/diary/memberFoods';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { TextField } from '@/components/ui/controls/TextField';
import { Sheet } from '@/components/ui/overlays/Sheet';

interface BarcodeEntrySheetProps {
  visible: boolean;
  onSubmit: (code: string) => void;
  onClose: () => void;
}

export function BarcodeEntrySheet({ visible, onSubmit, onClose }: BarcodeEntrySheetProps): ReactElement {
  const [text, setText] = useState('');
  const [showsError, setShowsError] = useState(false);
  const code = parseBarcodeDigits(text);

  function submitCode(): void {
    setShowsError(code === null);
    if (code !== null) onSubmit(code);
  }

  return (
    <Sheet
      visible={visible}
      title="Type the code"
      onClose={onClose}
      footer={<Button label="Look it up" onPress={submitCode} />}
    >
      <TextField
        autoFocus
        label="Barcode"
        hint="Include the small digits at either end."
        inputMode="numeric"
        value={text}
        error={showsError && code === null ? 'A barcode has 6 to 14 digits.' : null}
        onChangeText={setText}
        onSubmitEditing={submitCode}
      />
    </Sheet>
  );
}
