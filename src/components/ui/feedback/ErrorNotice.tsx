import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { isNetworkError } from '@/lib/api/apiError';
import { describeError } from '@/lib/api/describeError';

import { Notice } from './Notice';

interface ErrorNoticeProps {
  /** Null renders nothing. */
  error: unknown;
  onRetry?: () => unknown;
  /** Messages for the feature's own problem codes. */
  messages?: Record<string, string>;
}

/** Shows a failed request in the member's words; an unreachable server reads "Needs connection". */
export function ErrorNotice({ error, onRetry, messages }: ErrorNoticeProps): ReactElement | null {
  if (!error) return null;
  const action = onRetry && { label: 'Retry', onPress: onRetry };
  const message = describeError(error, messages);
  return isNetworkError(error) ? (
    <Notice role="alert" icon={CloudOff} color="warning" title="Needs connection" message={message} action={action} />
  ) : (
    <Notice role="alert" icon={CircleAlert} color="danger" message={message} action={action} />
  );
}
