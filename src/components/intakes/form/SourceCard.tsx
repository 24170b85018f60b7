import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MediaImage } from '@/components/capture/MediaImage';
import { Button } from '@/components/ui/controls/Button';
import { IconTile } from '@/components/ui/Icon';
import { Card } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useCaptureMethods } from '@/hooks/capture/useCaptureMethods';
import type { IntakeSource } from '@/lib/intakes/intakeForm';
import { RADII } from '@/theme/tokens';

function CaptureButtons(): ReactElement | null {
  const { canUseCamera, canUseMicrophone } = useCaptureMethods();
  if (!canUseCamera && !canUseMicrophone) return null;
  return (
    <Row>
      {canUseCamera && (
        <Column style={styles.button}>
          <Button
            icon={Camera}
            label="Scan label"
            variant="secondary"
            onPress={() => router.replace('/intakes/photo')}
          />
        </Column>
      )}
      {canUseMicrophone && (
        <Column style={styles.button}>
          <Button icon={Mic} label="Say it" variant="secondary" onPress={() => router.replace('/intakes/voice')} />
        </Column>
      )}
    </Row>
  );
}

/** Shows the photos or the transcript that filled the form, or else offers those methods. */
export function SourceCard({ source }: { source: IntakeSource | null }): ReactElement {
  if (!source) return <CaptureButtons />;
  const { mediaIds, transcript } = source;
  return (
    <Card>
      <Row gap={10}>
        {transcript ? <IconTile icon={Mic} color="intake" /> : null}
        {mediaIds.map((mediaId, index) => (
          <MediaImage key={mediaId} mediaId={mediaId} label={`Label photo ${index + 1}`} style={styles.photo} />
        ))}
        <Column fill gap={2}>
          <Text variant="bodyStrong">{transcript ? `“${transcript}”` : 'Read from your label'}</Text>
          <Text variant="caption" color="textTertiary">
            Check each field before you save.
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  photo: { width: 60, height: 72, borderRadius: RADII.control },
});
