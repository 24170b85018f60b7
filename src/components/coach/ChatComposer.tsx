import { MAX_MESSAGE_PHOTO_COUNT } from '@core/coach/coachContext';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoStrip } from '@/components/capture/PhotoStrip';
import { VoiceInputBar } from '@/components/capture/VoiceInputBar';
import { IconButton } from '@/components/ui/controls/IconButton';
import { TextField } from '@/components/ui/controls/TextField';
import { Row } from '@/components/ui/layout/Flex';
import { ActionSheet } from '@/components/ui/overlays/ActionSheet';
import { useCaptureMethods } from '@/hooks/capture/useCaptureMethods';
import type { MessageComposer } from '@/hooks/coach/useMessageComposer';

export function ChatComposer({ composer }: { composer: MessageComposer }): ReactElement {
  const { text, setText, attachments, voice, sendMessage } = composer;
  const { canUseCamera, canUseMicrophone } = useCaptureMethods();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const isSending = composer.outgoingMessage !== null;
  const hasContent = text.trim() !== '' || (!isSending && attachments.photos.length > 0);
  const freePhotoCount = MAX_MESSAGE_PHOTO_COUNT - attachments.photos.length;
  const pickPhotos = (): void => void attachments.pickPhotos(freePhotoCount);
  const sendText = (): void => void sendMessage(text);

  if (voice.status !== 'idle') return <VoiceInputBar voice={voice} />;
  return (
    <>
      {!isSending && <PhotoStrip photos={attachments.photos} onRemove={attachments.removePhoto} />}
      <Row>
        <IconButton
          icon={canUseCamera ? Camera : Images}
          label="Attach a photo"
          disabled={isSending || attachments.isAdding || freePhotoCount <= 0}
          onPress={canUseCamera ? () => setIsChoosingSource(true) : pickPhotos}
        />
        <TextField
          fill
          multiline
          variant="round"
          label="Message"
          isLabelHidden
          placeholder="Ask, or say what to log"
          value={text}
          returnKeyType="send"
          submitBehavior="submit"
          onChangeText={setText}
          onSubmitEditing={sendText}
          style={text === '' && styles.emptyInput}
          trailing={
            hasContent || !canUseMicrophone ? (
              <IconButton
                icon={ArrowUp}
                variant="primary"
                label="Send"
                disabled={!hasContent || isSending || attachments.isAdding}
                onPress={sendText}
              />
            ) : (
              <IconButton
                icon={Mic}
                variant="plain"
                label="Speak your message"
                disabled={isSending}
                onPress={voice.startRecording}
              />
            )
          }
        />
      </Row>
      <ActionSheet
        visible={isChoosingSource}
        title="Attach a photo"
        onClose={() => setIsChoosingSource(false)}
        actions={[
          {
            title: 'Take a photo',
            subtitle: 'A meal, a label, a reading or a cardio screen',
            icon: Camera,
            color: 'nutrition',
            onPress: attachments.takePhoto,
          },
          { title: 'Choose from library', icon: Images, color: 'body', onPress: pickPhotos },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A multiline field would otherwise grow to fit a placeholder that wraps.
  emptyInput: { height: 46 },
});
