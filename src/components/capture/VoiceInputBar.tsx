import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { Notice } from '@/components/ui/feedback/Notice';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import type { VoiceInput } from '@/hooks/capture/useVoiceInput';
import { useTheme } from '@/theme/themeContext';

import { RecordingMeter } from './RecordingMeter';

const ERROR_MESSAGES = { network_error: 'Your recording is saved on this phone. Try again when you’re back online.' };

/** The controls of a voice input that is not idle, sized to replace a text field. */
export function VoiceInputBar({ voice }: { voice: VoiceInput }): ReactElement {
  const { colors } = useTheme();

  if (voice.status === 'recording') {
    return (
      <Row gap={10} style={styles.bar}>
        <IconButton icon={X} label="Cancel recording" onPress={voice.discardClip} />
        <Column fill>
          <RecordingMeter recorder={voice.recorder} height={32} />
        </Column>
        <IconButton icon={Check} label="Finish recording" variant="primary" onPress={voice.finishRecording} />
      </Row>
    );
  }
  if (voice.status === 'transcribing') {
    return (
      <Row gap={10} justify="center" style={styles.bar}>
        <ActivityIndicator color={colors.text} aria-hidden />
        <Text color="textSecondary" aria-live="polite">
          Writing down what you said…
        </Text>
      </Row>
    );
  }
  return (
    <Column gap={8}>
      {voice.error ? (
        <ErrorNotice error={voice.error} messages={ERROR_MESSAGES} />
      ) : (
        <Notice icon={Mic} color="body" title="Saved from earlier" message="You have a recording that wasn’t sent." />
      )}
      <Row>
        <Button fill label="Discard" variant="secondary" onPress={voice.discardClip} />
        <Button fill label={voice.error ? 'Retry' : 'Use recording'} onPress={voice.transcribeClip} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { minHeight: 48 } });
