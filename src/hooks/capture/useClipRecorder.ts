import {
  type AudioRecorder,
  type RecordingOptions,
  RecordingPresets,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useLayoutEffect, useState } from 'react';

import type { LocalFile } from '@/lib/adapters/fileStore';

/** Mono AAC in an M4A container: about 0.5 MB a minute. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

interface ClipRecorder {
  recorder: AudioRecorder;
  isRecording: boolean;
  /** Needs the microphone permission. */
  startClip: () => Promise<void>;
  /** Resolves with a temporary file. */
  stopClip: () => Promise<LocalFile>;
}

async function stopRecorder(recorder: AudioRecorder): Promise<void> {
  try {
    await recorder.stop();
  } finally {
    // While recording is allowed, iOS lowers the quality of other audio.
    await setAudioModeAsync({ allowsRecording: false });
  }
}

export function useClipRecorder(): ClipRecorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [isRecording, setIsRecording] = useState(false);

  // A layout cleanup runs before `useAudioRecorder` releases the recorder. The abandoned clip's errors do not matter.
  useLayoutEffect(
    () => () => {
      if (recorder.isRecording) stopRecorder(recorder).catch(() => undefined);
    },
    [recorder],
  );

  return {
    recorder,
    isRecording,
    async startClip() {
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
      setIsRecording(true);
    },
    async stopClip() {
      setIsRecording(false);
      await stopRecorder(recorder);
      if (!recorder.uri) throw new Error('The recorder stopped without a file');
      return { uri: recorder.uri, mediaType: 'audio/mp4' };
    },
  };
}
