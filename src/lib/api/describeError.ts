import { ApiError } from './apiError';

const DEFAULT_MESSAGE = 'Something went wrong on our side. Nothing was lost, so try again in a moment.';

const MESSAGES_BY_CODE: Record<string, string> = {
  network_error: 'Quotient can’t be reached right now. Try again when you’re back online.',
  unauthorized: 'Your sign-in has run out. Sign in again to continue.',
  rate_limited: 'You’ve reached the limit for now. Try again later.',
  invalid_code: 'That code isn’t right. Check the latest email and try again.',
  expired_code: 'That code has expired. Ask for a new one.',
  too_many_attempts: 'Too many tries with this code. Ask for a new one.',
  mail_unavailable: 'We couldn’t send the email. Try again in a few minutes.',
  model_not_configured: 'The coach isn’t switched on for this server, so enter this yourself for now.',
  transcriber_not_configured: 'Voice input isn’t switched on for this server, so type it for now.',
  model_unavailable: 'The coach is busy right now. Try again in a moment.',
  model_timeout: 'The coach took too long to answer. Try again.',
  model_invalid_output: 'The coach couldn’t make sense of that. Try again.',
  model_refused: 'The coach couldn’t help with that one. Try putting it another way.',
  file_too_large: 'That file is too large to send.',
  image_too_large: 'That photo is too large to send.',
  unreadable_image: 'That photo couldn’t be read. Try another one.',
  unsupported_media: 'That kind of file can’t be used here.',
  media_unavailable: 'We couldn’t store your file just now. It’s still on your phone, so try again shortly.',
};

/** Words a failure for the member. `overrides` gives the messages of a feature's own problem codes. */
export function describeError(error: unknown, overrides: Record<string, string> = {}): string {
  if (!(error instanceof ApiError)) return DEFAULT_MESSAGE;
  return overrides[error.code] ?? MESSAGES_BY_CODE[error.code] ?? DEFAULT_MESSAGE;
}
