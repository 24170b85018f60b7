import { router } from 'expo-router';

import { type CoachContext, MAX_CONTEXT_DETAILS_LENGTH, MAX_CONTEXT_TITLE_LENGTH } from '@core/coach/coachContext';

/** Cuts at a code point, because the server rejects half a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

/** Opens the coach above the current screen. `context` is sent with each message. */
export function openCoach(context: CoachContext): void {
  const title = truncateText(context.title, MAX_CONTEXT_TITLE_LENGTH);
  const details = truncateText(context.details, MAX_CONTEXT_DETAILS_LENGTH);
  // The navigator reserves the parameter name `screen`.
  router.push({
    pathname: '/ask-coach',
    params: { source: context.screen, exerciseId: context.exerciseId, title, details },
  });
}
