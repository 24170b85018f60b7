import { detectSafetyTopic } from '@core/coach/safety/detectSafetyTopic';
import { SAFETY_REPLIES } from '@core/coach/safety/safetyReplies';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';

import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { Notice } from '@/components/ui/feedback/Notice';
import { Column } from '@/components/ui/layout/Flex';
import { useRecords } from '@/hooks/useRecords';
import { hasErrorCode } from '@/lib/api/apiError';

export const SEND_ERROR_MESSAGES = {
  network_error: 'Your coach answers when you’re online. What you write is kept until then.',
  rate_limited: 'That’s all the questions I can take today. Plain commands still work, like “weight 82.4”.',
  model_not_configured:
    'On this server I only read plain sentences, like “weight 82.4”, “2 eggs and toast” or “How was my sleep this week?”',
  media_not_found: 'That photo waited too long to be sent. Remove it and attach it again.',
};

interface SendFailureProps {
  text: string;
  error: unknown;
  onRetry: () => unknown;
}

/** Why `text` was not sent. A safety topic gets its fixed reply here, because help must not wait for a connection. */
export function SendFailure({ text, error, onRetry }: SendFailureProps): ReactElement {
  const intakeNames = useRecords('intakes').map(({ name }) => name);
  const safetyTopic = detectSafetyTopic(text, intakeNames);
  const canRetry = !hasErrorCode(error, 'model_not_configured');
  return (
    <Column gap={10}>
      <ErrorNotice error={error} messages={SEND_ERROR_MESSAGES} onRetry={canRetry ? onRetry : undefined} />
      {safetyTopic && <Notice role="alert" icon={Stethoscope} color="body" message={SAFETY_REPLIES[safetyTopic]} />}
    </Column>
  );
}
