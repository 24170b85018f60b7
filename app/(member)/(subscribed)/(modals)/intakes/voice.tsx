import type { ReactElement } from 'react';

import { VoiceCaptureScreen } from '@/components/capture/VoiceCaptureScreen';
import { useIntakeCapture } from '@/hooks/intakes/useIntakeCapture';

export default function IntakeVoiceRoute(): ReactElement {
  const { requestDraft, reviewDraft, openForm } = useIntakeCapture();
  return (
    <VoiceCaptureScreen
      title="Say what you take"
      example="Multivitamin, one tablet every morning, 60 left"
      draftName="intake-voice"
      onSubmit={async (text) => reviewDraft(await requestDraft({ text }), { mediaIds: [], transcript: text })}
      onTypeInstead={openForm}
      errorMessages={{ intake_not_found: 'No name was found in that. Add what you take to the text above.' }}
    />
  );
}
