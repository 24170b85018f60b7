import type { CameraView } from 'expo-camera';
import { type RefObject, useState } from 'react';

import { playSelectionHaptic } from '@/lib/haptics';
import type { SourceImage } from '@/lib/media/photoSources';

export const PAN_FRAME_COUNT = 4;
const PAN_FRAME_INTERVAL_MS = 600;

/** `pan` takes `PAN_FRAME_COUNT` frames while the member moves the phone. */
export type CaptureMode = 'photo' | 'pan';

interface Shutter {
  /** The frames taken so far; null outside a pan. */
  panFrameCount: number | null;
  captureFrames: (mode: CaptureMode) => Promise<SourceImage[]>;
}

export function useShutter(cameraRef: RefObject<CameraView | null>): Shutter {
  const [panFrameCount, setPanFrameCount] = useState<number | null>(null);

  /** Resolves with no frame once the camera has been unmounted. */
  async function captureFrame(shutterSound: boolean): Promise<SourceImage[]> {
    if (!cameraRef.current) return [];
    playSelectionHaptic();
    return [await cameraRef.current.takePictureAsync({ shutterSound })];
  }

  async function capturePan(): Promise<SourceImage[]> {
    const frames: SourceImage[] = [];
    for (let frameIndex = 0; frameIndex < PAN_FRAME_COUNT; frameIndex += 1) {
      setPanFrameCount(frameIndex);
      if (frameIndex > 0) await new Promise((resolve) => setTimeout(resolve, PAN_FRAME_INTERVAL_MS));
      frames.push(...(await captureFrame(false)));
    }
    return cameraRef.current ? frames : [];
  }

  return {
    panFrameCount,
    captureFrames: (mode) => (mode === 'pan' ? capturePan().finally(() => setPanFrameCount(null)) : captureFrame(true)),
  };
}
