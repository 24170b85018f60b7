import { Image } from 'expo-image';
import { useFocusEffect } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { Notice } from '@/components/ui/feedback/Notice';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { Text } from '@/components/ui/Text';
import { type DraftPhoto, usePhotoDraft } from '@/hooks/capture/usePhotoDraft';
import type { CaptureMode } from '@/hooks/capture/useShutter';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDraft } from '@/hooks/useDraft';
import { createThemedStyles, useTheme } from '@/theme/themeContext';
import { RADII } from '@/theme/tokens';

import { PhotoCamera } from './PhotoCamera';

const ERROR_MESSAGES = {
  network_error: 'Your photo is saved on this phone. Try again when you’re back online.',
  media_not_found: 'This photo is no longer on the server. Take it again.',
};

interface PhotoCaptureScreenProps<Result> {
  title: string;
  hint: string;
  /** The photos stay under this name until `sendRequest` succeeds or the member discards them. */
  draftName: string;
  /** Shown while `sendRequest` is pending. */
  progressLabel: string;
  /** With the default of 1, the photo is sent as soon as it is taken. */
  maxPhotoCount?: number;
  /** Offers the video scan mode. */
  canPan?: boolean;
  initialMode?: CaptureMode;
  sendRequest: (mediaIds: string[], mode: CaptureMode) => Promise<Result>;
  onResult: (result: Result, capture: { mediaIds: string[]; mode: CaptureMode }) => void;
  onTypeInstead: () => void;
  /** Replaces leaving the route, for a screen that renders this one in place. */
  onClose?: () => void;
  /** Messages for the problem codes of `sendRequest`. */
  errorMessages?: Record<string, string>;
}

function PhotoGrid({ photos }: { photos: readonly DraftPhoto[] }): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap>
      {photos.map(({ id, file }, index) => (
        <Image key={id} source={file.uri} accessibilityLabel={`Photo ${index + 1}`} style={styles.photo} />
      ))}
    </Row>
  );
}

function RequestProgress({ label, uploadProgress }: { label: string; uploadProgress: number | null }): ReactElement {
  const { colors } = useTheme();
  return (
    <Card>
      <Row gap={10}>
        <ActivityIndicator color={colors.text} aria-hidden />
        <Text variant="titleSmall" aria-live="polite" fill>
          {uploadProgress === null ? label : 'Uploading…'}
        </Text>
      </Row>
      <ProgressBar label="Upload" fraction={uploadProgress ?? 1} />
    </Card>
  );
}

/** A modal screen that takes or picks photos, uploads them, and passes their media ids to a feature's request. */
export function PhotoCaptureScreen<Result>({
  title,
  hint,
  draftName,
  progressLabel,
  maxPhotoCount = 1,
  canPan = false,
  initialMode = 'photo',
  sendRequest,
  onResult,
  onTypeInstead,
  onClose,
  errorMessages,
}: PhotoCaptureScreenProps<Result>): ReactElement {
  const isFocusedRef = useRef(false);
  const draft = usePhotoDraft(draftName);
  const [submittedMode, setSubmittedMode] = useDraft<CaptureMode>(`${draftName}/mode`);
  const [isComplete, setIsComplete] = useState(false);
  const header = <ScreenHeader isModal title={title} onClose={onClose} />;

  function discardCapture(): void {
    draft.discardPhotos();
    setSubmittedMode(null);
  }

  const submission = useAsyncAction(async (mode: CaptureMode) => {
    setSubmittedMode(mode);
    const mediaIds = await draft.uploadPhotos();
    const result = await sendRequest(mediaIds, mode);
    // After the member has closed this screen, `onResult` would navigate from another one.
    if (!isFocusedRef.current) return;
    setIsComplete(true);
    discardCapture();
    onResult(result, { mediaIds, mode });
  });

  useFocusEffect(
    useCallback(() => {
      isFocusedRef.current = true;
      setIsComplete(false);
      return () => {
        isFocusedRef.current = false;
      };
    }, []),
  );

  // The camera must not restart during the transition to the result.
  if (isComplete) return <Screen header={header} />;
  if (!submittedMode) {
    return (
      <PhotoCamera
        header={header}
        hint={hint}
        draft={draft}
        maxPhotoCount={maxPhotoCount}
        canPan={canPan}
        initialMode={initialMode}
        onSubmit={submission.run}
        onTypeInstead={onTypeInstead}
      />
    );
  }

  const footer = !submission.isPending && (
    <>
      <Button label={submission.error ? 'Retry' : 'Continue'} onPress={() => submission.run(submittedMode)} />
      <Row>
        <Button label="Discard" variant="secondary" onPress={discardCapture} />
        <Button fill label="Type it instead" variant="secondary" onPress={onTypeInstead} />
      </Row>
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScreenScroll>
        {submission.isPending && <RequestProgress label={progressLabel} uploadProgress={draft.uploadProgress} />}
        <ErrorNotice error={submission.error} messages={{ ...ERROR_MESSAGES, ...errorMessages }} />
        {!submission.isPending && !submission.error && (
          <Notice
            icon={Clock}
            color="body"
            title="Saved from earlier"
            message="Continue, or discard it to start over."
          />
        )}
        <PhotoGrid photos={draft.photos} />
      </ScreenScroll>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  photo: { flexGrow: 1, flexBasis: '40%', height: 260, borderRadius: RADII.card, backgroundColor: colors.track },
}));
