import { answerQuery, limitToHistory } from '@core/coach/answers/answerQuery';
import type { CoachQuery } from '@core/coach/answers/coachQuery';
import { type CoachReply, mergeReplies } from '@core/coach/coachReply';
import { findMemberExercise } from '@core/coach/memberRecords';
import { parseQuestion } from '@core/coach/questions/parseQuestion';

import type { ChatTurn, CoachScope } from './chatTurn';
import { loadMemberRecords } from './loadMemberRecords';

/** Returns the query of a question that code can read by itself, or null. */
export function findPlainQuery({ member, request: { text, mediaIds = [], context } }: ChatTurn): CoachQuery | null {
  if (mediaIds.length > 0) return null;
  return parseQuestion(text, {
    today: member.today,
    intakeNames: member.intakes.map(({ name }) => name),
    currentExerciseName: findMemberExercise(member, context?.exerciseId ?? '')?.name ?? null,
  });
}

/** Loads the records that `queries` cover, and returns their computed sentences and cards. */
export async function answerQueries(
  { services, userId, member }: CoachScope,
  queries: readonly CoachQuery[],
): Promise<CoachReply> {
  const startDates = queries.flatMap((query) =>
    'period' in query ? limitToHistory(query.period, member.today).from : [],
  );
  const records = await loadMemberRecords(services.pool, userId, member, startDates);
  return mergeReplies(queries.map((query) => answerQuery(records, query)));
}
