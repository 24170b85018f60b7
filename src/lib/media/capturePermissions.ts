import { type PermissionResponse, PermissionStatus } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

export type CaptureDevice = 'camera' | 'microphone';

export const capturePermissionStore = createStore<Record<CaptureDevice, PermissionStatus>>(() => ({
  camera: PermissionStatus.UNDETERMINED,
  microphone: PermissionStatus.UNDETERMINED,
}));

/** Android also reports an expired "Only this time" grant as denied. That is no refusal, and it allows a new prompt. */
function resolveStatus(device: CaptureDevice, { status, canAskAgain }: PermissionResponse): PermissionStatus {
  const wasRefused = capturePermissionStore.getState()[device] === PermissionStatus.DENIED;
  const mayHaveExpired = Platform.OS === 'android' && status === PermissionStatus.DENIED && canAskAgain;
  return mayHaveExpired && !wasRefused ? PermissionStatus.UNDETERMINED : status;
}

export async function refreshCapturePermissions(): Promise<void> {
  const [camera, microphone] = await Promise.all([Camera.getCameraPermissionsAsync(), getRecordingPermissionsAsync()]);
  capturePermissionStore.setState({
    camera: resolveStatus('camera', camera),
    microphone: resolveStatus('microphone', microphone),
  });
}

/** Shows the system prompt if it is needed, and resolves with whether `device` may be used. */
export async function requestCapturePermission(device: CaptureDevice): Promise<boolean> {
  const { status, granted } =
    device === 'camera' ? await Camera.requestCameraPermissionsAsync() : await requestRecordingPermissionsAsync();
  capturePermissionStore.setState({ [device]: status });
  return granted;
}
