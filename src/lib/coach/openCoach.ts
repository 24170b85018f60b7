import { type CoachContext, MAX_CONTEXT_DETAILS_LENGTH, MAX_CONTEXT_TITLE_LENGTH } from '@core/coach/coachContext';
import { truncateText } from '@core/text/truncateText';
import { router } from 'expo-router';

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
