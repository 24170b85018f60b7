import { formatCount } from '@core/units/formatNumber';
import type { CameraView } from 'expo-camera';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Video from 'lucide-react-native/icons/video';
import { type ReactElement, useRef, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import type { Option } from '@/components/ui/controls/option';
import { SegmentedControl } from '@/components/ui/controls/SegmentedControl';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Screen } from '@/components/ui/layout/Screen';
import { useCaptureMethods } from '@/hooks/capture/useCaptureMethods';
import type { PhotoDraft } from '@/hooks/capture/usePhotoDraft';
import { type CaptureMode, PAN_FRAME_COUNT, useShutter } from '@/hooks/capture/useShutter';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { CameraViewfinder } from './CameraViewfinder';
import { PhotoStrip } from './PhotoStrip';
import { RoundActionButton } from './RoundActionButton';

const MODE_OPTIONS: Option<CaptureMode>[] = [
  { value: 'photo', label: 'Photo' },
  { value: 'pan', label: 'Video scan' },
];

interface PhotoCameraProps {
  header: ReactElement;
  hint: string;
  draft: PhotoDraft;
  maxPhotoCount: number;
  canPan: boolean;
  initialMode: CaptureMode;
  onSubmit: (mode: CaptureMode) => void;
  onTypeInstead: () => void;
}

/** The step of `PhotoCaptureScreen` that fills `draft` from the camera or the library. */
export function PhotoCamera({
  header,
  hint,
  draft,
  maxPhotoCount,
  canPan,
  initialMode,
  onSubmit,
  onTypeInstead,
}: PhotoCameraProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  const { canUseCamera } = useCaptureMethods();
  const { panFrameCount, captureFrames } = useShutter(cameraRef);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [mode, setMode] = useState(draft.photos.length > 0 ? 'photo' : initialMode);
  const remainingCount = maxPhotoCount - draft.photos.length;
  const panHint = panFrameCount === null ? 'Start, then move slowly around the plate' : 'Keep moving slowly…';

  const capture = useAsyncAction(async () => {
    const isAdded = await draft.addImages(() => captureFrames(mode));
    if (isAdded && (mode === 'pan' || maxPhotoCount === 1)) onSubmit(mode);
  });
  const hasCollectedPhotos = mode === 'photo' && draft.photos.length > 0;
  const isDisabled = capture.isPending || draft.isAdding || remainingCount <= 0;

  async function pickPhotos(): Promise<void> {
    setMode('photo');
    if ((await draft.pickPhotos(remainingCount)) && maxPhotoCount === 1) onSubmit('photo');
  }

  const footer = (
    <>
      {panFrameCount !== null && <ProgressBar label="Scanning" fraction={(panFrameCount + 1) / PAN_FRAME_COUNT} />}
      {canPan && canUseCamera && !hasCollectedPhotos && (
        <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={setMode} />
      )}
      {hasCollectedPhotos && (
        <Row>
          <Column fill>
            <PhotoStrip photos={draft.photos} onRemove={draft.removePhoto} />
          </Column>
          <Button
            label={`Use ${formatCount(draft.photos.length, 'photo')}`}
            isLoading={draft.isAdding}
            onPress={() => onSubmit('photo')}
          />
        </Row>
      )}
      {canUseCamera ? (
        <Row justify="space-around">
          <IconButton icon={Images} label="Choose from library" disabled={isDisabled} onPress={pickPhotos} />
          <RoundActionButton
            icon={mode === 'pan' ? Video : Camera}
            label={mode === 'pan' ? 'Start scan' : 'Take photo'}
            disabled={isDisabled || !isCameraReady}
            onPress={capture.run}
          />
          <IconButton icon={Keyboard} label="Type it instead" onPress={onTypeInstead} />
        </Row>
      ) : (
        <Button
          icon={Images}
          label="Choose from library"
          variant="secondary"
          disabled={isDisabled}
          onPress={pickPhotos}
        />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <CameraViewfinder
        cameraRef={cameraRef}
        frame="photo"
        hint={mode === 'pan' ? panHint : hint}
        onCameraReady={() => setIsCameraReady(true)}
        onTypeInstead={onTypeInstead}
      />
    </Screen>
  );
}
