import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import type { CaptureDevice } from '@/lib/media/capturePermissions';
import { openSystemSettings } from '@/lib/systemSettings';

interface DeviceUnavailableProps {
  device: CaptureDevice;
  cause: 'refused' | 'failed';
  typeInsteadLabel?: string;
  onTypeInstead: () => void;
}

export function DeviceUnavailable({
  device,
  cause,
  typeInsteadLabel = 'Type it instead',
  onTypeInstead,
}: DeviceUnavailableProps): ReactElement {
  const isRefused = cause === 'refused';
  return (
    <EmptyState
      icon={device === 'camera' ? CameraOff : MicOff}
      title={isRefused ? `The ${device} is off` : `The ${device} didn’t start`}
      message={
        isRefused
          ? `Typing works just as well. To use the ${device}, allow it for Quotient in your phone’s settings.`
          : 'Another app may be using it. Typing works just as well.'
      }
      action={{ label: typeInsteadLabel, onPress: onTypeInstead }}
    >
      {isRefused && <Button label="Open Settings" variant="secondary" onPress={openSystemSettings} />}
    </EmptyState>
  );
}
