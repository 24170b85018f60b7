import { claimsSavedChange, containsDoseAdvice, containsUnsupportedNumber } from '@core/coach/safety/checkReply';

import { Problem } from '../../http/problem';
import { callCoachModel } from '../model/callModel';
import type { CoachModel } from '../model/coachModel';
import type { CoachScope } from './chatTurn';
import type { Wording } from './tasks';

/**
 * Returns the model's wording of computed facts. Returns null, so that the caller keeps its own sentences, when the
 * model is missing or fails, or when the wording has dose advice, a claim to have saved, or a number not in `sourceText`.
 */
export async function rewordFacts(
  { services, userId, member }: CoachScope,
  sourceText: string,
  runTask: (model: CoachModel) => Promise<Wording>,
): Promise<string | null> {
  if (!services.coachModel) return null;
  try {
    const { text } = await callCoachModel(services, userId, runTask);
    const intakeNames = member.intakes.map(({ name }) => name);
    const isRejected =
      containsDoseAdvice(text, intakeNames) || claimsSavedChange(text) || containsUnsupportedNumber(text, sourceText);
    return isRejected ? null : text;
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    services.logger.warn({ code: error.code }, 'Rewording failed; using the computed sentences');
    return null;
  }
}
