import { PermissionStatus } from 'expo';
import { useStore } from 'zustand';

import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { capturePermissionStore, refreshCapturePermissions } from '@/lib/media/capturePermissions';

/** Tells which input methods to offer. A method is available until its permission is refused; nothing is prompted. */
export function useCaptureMethods(): { canUseCamera: boolean; canUseMicrophone: boolean } {
  useForegroundEffect(refreshCapturePermissions);
  return {
    canUseCamera: useStore(capturePermissionStore, ({ camera }) => camera !== PermissionStatus.DENIED),
    canUseMicrophone: useStore(capturePermissionStore, ({ microphone }) => microphone !== PermissionStatus.DENIED),
  };
}
