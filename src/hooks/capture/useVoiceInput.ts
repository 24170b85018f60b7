import type { AudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/hooks/useAdapters';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDraft } from '@/hooks/useDraft';
import type { LocalFile } from '@/lib/adapters/fileStore';
import { playSelectionHaptic } from '@/lib/haptics';
import { requestCapturePermission } from '@/lib/media/capturePermissions';
import { showToast } from '@/lib/toasts';

import { useClipRecorder } from './useClipRecorder';
import { useMediaUploader } from './useMediaUploader';

export const MAX_CLIP_DURATION_MS = 60_000;

export interface VoiceInput {
  /** `saved` means that a clip is on the phone and has not been transcribed. */
  status: 'idle' | 'recording' | 'transcribing' | 'saved';
  /** The last transcription's failure, or null. */
  error: unknown;
  recorder: AudioRecorder;
  startRecording: () => Promise<void>;
  /** Stops, keeps the clip and transcribes it. */
  finishRecording: () => Promise<void>;
  transcribeClip: () => Promise<void>;
  /** Cancels a recording, or deletes the saved clip. */
  discardClip: () => Promise<void>;
}

interface VoiceInputOptions {
  draftName: string;
  onTranscript: (text: string) => void;
}

function reportRecorderFailure(): null {
  showToast({ message: 'The microphone couldn’t record. Try again, or type instead.' });
  return null;
}

/** Records a clip and transcribes it. The clip stays under `draftName`, across restarts, until that succeeds. */
export function useVoiceInput({ draftName, onTranscript }: VoiceInputOptions): VoiceInput {
  const { fileStore } = useAdapters();
  const uploader = useMediaUploader();
  const { recorder, isRecording, startClip, stopClip } = useClipRecorder();
  const [savedClip, setSavedClip] = useDraft<LocalFile>(draftName);

  async function saveRecording(): Promise<LocalFile> {
    const clip = await fileStore.saveFile(await stopClip());
    setSavedClip(clip);
    return clip;
  }

  async function deleteClip(clip: LocalFile): Promise<void> {
    setSavedClip(null);
    await fileStore.deleteFile(clip);
  }

  const start = useAsyncAction(async () => {
    if (!(await requestCapturePermission('microphone'))) {
      showToast({ message: 'The microphone is off for Quotient. You can type instead.' });
      return;
    }
    playSelectionHaptic();
    await startClip().catch(reportRecorderFailure);
  });

  const transcription = useAsyncAction(async () => {
    const clip = isRecording ? await saveRecording().catch(reportRecorderFailure) : savedClip;
    if (!clip) return;
    const text = await uploader.transcribeClip(clip);
    if (text) onTranscript(text);
    else showToast({ message: 'No words came through. Try again, closer to the phone.' });
    await deleteClip(clip);
  });

  const finishAutomatically = useEffectEvent(() => void transcription.run());
  useEffect(() => {
    if (!isRecording) return;
    const timer = setTimeout(() => finishAutomatically(), MAX_CLIP_DURATION_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') finishAutomatically();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [isRecording]);

  function getStatus(): VoiceInput['status'] {
    if (transcription.isPending) return 'transcribing';
    if (isRecording) return 'recording';
    return savedClip ? 'saved' : 'idle';
  }

  return {
    status: getStatus(),
    error: transcription.error,
    recorder,
    startRecording: start.run,
    finishRecording: transcription.run,
    transcribeClip: transcription.run,
    async discardClip() {
      transcription.clearError();
      const clip = isRecording ? await stopClip().catch(() => null) : savedClip;
      if (clip) await deleteClip(clip);
    },
  };
}
