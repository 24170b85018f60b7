import type { ReactElement } from 'react';

import { PhotoCaptureScreen } from '@/components/capture/PhotoCaptureScreen';
import { useIntakeCapture } from '@/hooks/intakes/useIntakeCapture';

export default function IntakePhotoRoute(): ReactElement {
  const { requestDraft, reviewDraft, openForm } = useIntakeCapture();
  return (
    <PhotoCaptureScreen
      title="Scan a label"
      hint="Take the front, then the directions"
      draftName="intake-photo"
      progressLabel="Reading the label…"
      maxPhotoCount={2}
      sendRequest={(mediaIds) => requestDraft({ mediaIds })}
      onResult={(result, { mediaIds }) => reviewDraft(result, { mediaIds, transcript: null })}
      onTypeInstead={openForm}
      errorMessages={{ intake_not_found: 'No name or dose could be read. Discard this and try closer, in good light.' }}
    />
  );
}
