import { PermissionStatus } from 'expo';
import { type BarcodeScanningResult, type BarcodeType, CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { type ReactElement, type Ref, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/controls/IconButton';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { Text } from '@/components/ui/Text';
import { useCaptureMethods } from '@/hooks/capture/useCaptureMethods';
import { capturePermissionStore, requestCapturePermission } from '@/lib/media/capturePermissions';
import { ThemeContext } from '@/theme/themeContext';
import { GUTTER, RADII, THEMES } from '@/theme/tokens';

import { DeviceUnavailable } from './DeviceUnavailable';

const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

interface CameraViewfinderProps {
  hint: string;
  frame: 'barcode' | 'photo';
  onTypeInstead: () => void;
  typeInsteadLabel?: string;
  barcodeTypes?: BarcodeType[];
  /** Called for every frame that shows a code. */
  onBarcodeScanned?: (result: BarcodeScanningResult) => void;
  onCameraReady?: () => void;
  cameraRef?: Ref<CameraView>;
}

/** The live camera, with its own gutters. It asks for permission, and offers typing when the camera is unavailable. */
export function CameraViewfinder({
  hint,
  frame,
  barcodeTypes,
  onBarcodeScanned,
  onCameraReady,
  cameraRef,
  ...fallbackProps
}: CameraViewfinderProps): ReactElement {
  const isFocused = useIsFocused();
  const { canUseCamera } = useCaptureMethods();
  const isGranted = useStore(capturePermissionStore, ({ camera }) => camera === PermissionStatus.GRANTED);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasMountFailed, setHasMountFailed] = useState(false);

  useEffect(() => void requestCapturePermission('camera'), []);

  if (!canUseCamera || hasMountFailed) {
    return (
      <ScreenScroll>
        <DeviceUnavailable device="camera" cause={canUseCamera ? 'failed' : 'refused'} {...fallbackProps} />
      </ScreenScroll>
    );
  }
  return (
    <ThemeContext value={THEMES.dark}>
      <View style={styles.viewfinder}>
        {isGranted && isFocused && (
          <CameraView
            ref={cameraRef}
            enableTorch={isTorchOn}
            barcodeScannerSettings={barcodeTypes && { barcodeTypes }}
            onBarcodeScanned={onBarcodeScanned}
            onCameraReady={onCameraReady}
            onMountError={() => setHasMountFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.torch}>
          <IconButton
            icon={isTorchOn ? FlashlightOff : Flashlight}
            label={isTorchOn ? 'Turn the light off' : 'Turn the light on'}
            variant={isTorchOn ? 'primary' : 'secondary'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
        <View style={styles[frame]}>
          {CORNERS.map((corner) => (
            <View key={corner} style={[styles.corner, styles[corner]]} />
          ))}
        </View>
        <View style={styles.hint}>
          <Text variant="label" align="center" aria-live="polite">
            {hint}
          </Text>
        </View>
      </View>
    </ThemeContext>
  );
}

const { colors } = THEMES.dark;

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    marginHorizontal: GUTTER,
    marginBottom: 10,
    padding: 12,
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    backgroundColor: colors.surfaceInset,
  },
  torch: { alignSelf: 'flex-end' },
  photo: { flex: 1, width: '88%' },
  barcode: { flexShrink: 1, width: '88%', height: 150 },
  corner: {
    position: 'absolute',
    width: 32,
    height: 32,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: RADII.card,
    borderColor: colors.text,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
  hint: { paddingHorizontal: 14, paddingVertical: 8, borderRadius: RADII.sheet, backgroundColor: colors.surface },
});
