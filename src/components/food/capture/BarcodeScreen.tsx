import type { BarcodeScanningResult, BarcodeType } from 'expo-camera';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ReactElement, useRef, useState } from 'react';

import { CameraViewfinder } from '@/components/capture/CameraViewfinder';
import { Button } from '@/components/ui/controls/Button';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { Row } from '@/components/ui/layout/Flex';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useCaptureMethods } from '@/hooks/capture/useCaptureMethods';
import { useBarcodeLookup } from '@/hooks/food/useBarcodeLookup';
import { playSelectionHaptic } from '@/lib/haptics';

import { BarcodeEntrySheet } from './BarcodeEntrySheet';

const BARCODE_TYPES: BarcodeType[] = ['ean13', 'ean8', 'upc_a', 'upc_e'];
const ERROR_MESSAGES = { network_error: 'This isn’t one of your own foods, and the rest can’t be checked offline.' };

export function BarcodeScreen(): ReactElement {
  const lookup = useBarcodeLookup();
  const { canUseCamera } = useCaptureMethods();
  const lastScannedCodeRef = useRef('');
  const [code, setCode] = useState('');
  const [isTyping, setIsTyping] = useState(false);

  function lookUpCode(nextCode: string): void {
    setIsTyping(false);
    setCode(nextCode);
    void lookup.run(nextCode);
  }

  function handleScan({ data }: BarcodeScanningResult): void {
    // The camera reports a code on every frame that shows it.
    if (data === lastScannedCodeRef.current) return;
    lastScannedCodeRef.current = data;
    playSelectionHaptic();
    lookUpCode(data);
  }

  const footer = (canUseCamera || code !== '') && (
    <>
      <ErrorNotice error={lookup.error} messages={ERROR_MESSAGES} />
      {lookup.error !== null && (
        <Row>
          <Button fill label="Enter label" variant="secondary" onPress={() => lookup.openManualEntry(code)} />
          <Button fill label="Retry" onPress={() => lookup.run(code)} />
        </Row>
      )}
      <Button
        icon={Keyboard}
        label={lookup.isPending ? 'Looking it up' : 'Type the code'}
        variant="secondary"
        isLoading={lookup.isPending}
        onPress={() => setIsTyping(true)}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader isModal title="Scan a barcode" />} footer={footer}>
      <CameraViewfinder
        frame="barcode"
        hint={code || 'Line up the barcode'}
        barcodeTypes={BARCODE_TYPES}
        typeInsteadLabel="Type the code"
        onBarcodeScanned={isTyping || lookup.isPending ? undefined : handleScan}
        onTypeInstead={() => setIsTyping(true)}
      />
      <BarcodeEntrySheet visible={isTyping} onSubmit={lookUpCode} onClose={() => setIsTyping(false)} />
    </Screen>
  );
}
