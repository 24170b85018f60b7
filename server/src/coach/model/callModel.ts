import { Problem } from '../../http/problem';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit';
import type { MediaFile } from '../../media/prepareMedia';
import type { Services } from '../../services';
import type { CoachModel } from './coachModel';

const MODEL_CALL_LIMIT: RateLimit = {
  name: 'model-call',
  maxCount: 200,
  windowSeconds: 86_400,
  description: 'model calls a day for a member',
};

/** Runs one model task within the member's daily limit. Throws a 503 problem when no model is configured. */
export async function callCoachModel<Output>(
  { coachModel, pool }: Services,
  userId: string,
  runTask: (model: CoachModel) => Promise<Output>,
): Promise<Output> {
  if (!coachModel) throw new Problem(503, 'model_not_configured', 'COACH_MODEL_URL is not set');
  await consumeRateLimit(pool, MODEL_CALL_LIMIT, userId);
  return runTask(coachModel);
}

export async function callTranscriber(
  { transcriber, pool }: Services,
  userId: string,
  clip: MediaFile,
): Promise<string> {
  if (!transcriber) throw new Problem(503, 'transcriber_not_configured', 'TRANSCRIBER_URL is not set');
  await consumeRateLimit(pool, MODEL_CALL_LIMIT, userId);
  return transcriber.transcribeClip(clip);
}
