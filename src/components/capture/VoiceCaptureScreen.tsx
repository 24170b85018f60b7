import AudioLines from 'lucide-react-native/icons/audio-lines';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { TextField } from '@/components/ui/controls/TextField';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { IconTile } from '@/components/ui/Icon';
import { Card } from '@/components/ui/layout/Card';
import { Column } from '@/components/ui/layout/Flex';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { Text } from '@/components/ui/Text';
import { useCaptureMethods } from '@/hooks/capture/useCaptureMethods';
import { useVoiceInput, type VoiceInput } from '@/hooks/capture/useVoiceInput';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDraft } from '@/hooks/useDraft';

import { DeviceUnavailable } from './DeviceUnavailable';
import { RecordingMeter } from './RecordingMeter';
import { RoundActionButton } from './RoundActionButton';
import { VoiceInputBar } from './VoiceInputBar';

const METER_HEIGHT = 72;
const ERROR_MESSAGES = { network_error: 'Your words are saved on this phone. Try again when you’re back online.' };

interface VoiceCaptureScreenProps {
  title: string;
  /** A sentence that the member could say. */
  example: string;
  /** The clip, and then the transcript, stay under this name until `onSubmit` resolves. */
  draftName: string;
  submitLabel?: string;
  /** Receives the edited transcript. A rejection is shown, and the member can submit again. */
  onSubmit: (text: string) => Promise<unknown>;
  onTypeInstead: () => void;
  /** Messages for the problem codes of `onSubmit`. */
  errorMessages?: Record<string, string>;
}

function RecordingPrompt({ voice, example }: { voice: VoiceInput; example: string }): ReactElement {
  const isRecording = voice.status === 'recording';
  if (voice.status === 'saved' || voice.status === 'transcribing') {
    return (
      <Card fill gap={20} style={styles.prompt}>
        <IconTile icon={AudioLines} color="success" size={METER_HEIGHT} />
        <Text variant="title">Recorded</Text>
      </Card>
    );
  }
  return (
    <Card fill gap={20} style={styles.prompt}>
      {isRecording ? (
        <RecordingMeter recorder={voice.recorder} height={METER_HEIGHT} />
      ) : (
        <IconTile icon={AudioLines} size={METER_HEIGHT} />
      )}
      <Column gap={8} align="center">
        <Text variant="overline" color="textTertiary" aria-live="polite">
          {isRecording ? 'Listening · say something like' : 'Say something like'}
        </Text>
        <Text variant="title" align="center">
          “{example}”
        </Text>
      </Column>
    </Card>
  );
}

function RecordingControls({ voice, onTypeInstead }: { voice: VoiceInput; onTypeInstead: () => void }): ReactElement {
  if (voice.status === 'recording') {
    return (
      <Column align="center">
        <RoundActionButton icon={Check} label="Finish recording" onPress={voice.finishRecording} />
        <Button label="Cancel recording" variant="plain" onPress={voice.discardClip} />
      </Column>
    );
  }
  return (
    <Column align={voice.status === 'idle' ? 'center' : 'stretch'}>
      {voice.status === 'idle' ? (
        <RoundActionButton icon={Mic} label="Start recording" onPress={voice.startRecording} />
      ) : (
        <VoiceInputBar voice={voice} />
      )}
      <Button label="Type it instead" variant="plain" onPress={onTypeInstead} />
    </Column>
  );
}

/** A modal screen that records speech, transcribes it, and passes the corrected text to a feature. */
export function VoiceCaptureScreen({
  title,
  example,
  draftName,
  submitLabel = 'Continue',
  onSubmit,
  onTypeInstead,
  errorMessages,
}: VoiceCaptureScreenProps): ReactElement {
  const { canUseMicrophone } = useCaptureMethods();
  const [transcript, setTranscript] = useDraft<string>(`${draftName}/transcript`);
  const voice = useVoiceInput({ draftName, onTranscript: setTranscript });
  const submission = useAsyncAction(async (text: string) => {
    await onSubmit(text);
    setTranscript(null);
  });
  const header = <ScreenHeader isModal title={title} />;

  function discardTranscript(): void {
    submission.clearError();
    setTranscript(null);
  }

  if (transcript !== null) {
    const footer = (
      <>
        <Button
          label={submission.error ? 'Retry' : submitLabel}
          disabled={!transcript.trim()}
          isLoading={submission.isPending}
          onPress={() => submission.run(transcript.trim())}
        />
        <Button label="Record again" variant="secondary" disabled={submission.isPending} onPress={discardTranscript} />
      </>
    );
    return (
      <Screen header={header} footer={footer}>
        <ScreenScroll>
          <TextField
            multiline
            label="Transcript"
            hint="Fix anything that was misheard, especially names and numbers."
            value={transcript}
            onChangeText={setTranscript}
            style={styles.transcript}
          />
          <ErrorNotice error={submission.error} messages={{ ...ERROR_MESSAGES, ...errorMessages }} />
        </ScreenScroll>
      </Screen>
    );
  }

  const isRefused = !canUseMicrophone && voice.status === 'idle';
  return (
    <Screen header={header} footer={!isRefused && <RecordingControls voice={voice} onTypeInstead={onTypeInstead} />}>
      <ScreenScroll>
        {isRefused ? (
          <DeviceUnavailable device="microphone" cause="refused" onTypeInstead={onTypeInstead} />
        ) : (
          <RecordingPrompt voice={voice} example={example} />
        )}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', justifyContent: 'center', minHeight: 230, padding: 24 },
  transcript: { minHeight: 140 },
});
