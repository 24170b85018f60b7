import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MemberBubble } from '@/components/ui/chat/MemberBubble';
import { TypingIndicator } from '@/components/ui/chat/TypingIndicator';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { Column, Row } from '@/components/ui/layout/Flex';
import type { PhotoDraft } from '@/hooks/capture/usePhotoDraft';

import { MESSAGE_PHOTO_STYLE } from './MessageItem';

/** The message in flight: its upload progress, then the coach's typing indicator. */
export function OutgoingMessage({ text, attachments }: { text: string; attachments: PhotoDraft }): ReactElement {
  const { photos, uploadProgress } = attachments;
  return (
    <Column gap={10}>
      {photos.length > 0 && (
        <Row wrap justify="flex-end">
          {photos.map((photo) => (
            <Image key={photo.id} source={photo.file.uri} accessibilityLabel="Your photo" style={MESSAGE_PHOTO_STYLE} />
          ))}
        </Row>
      )}
      {uploadProgress !== null && (
        <Column style={styles.progress}>
          <ProgressBar fraction={uploadProgress} label="Sending your photo" />
        </Column>
      )}
      {text ? <MemberBubble text={text} /> : null}
      {uploadProgress === null && <TypingIndicator />}
    </Column>
  );
}

const styles = StyleSheet.create({ progress: { alignSelf: 'flex-end', width: MESSAGE_PHOTO_STYLE.width } });
