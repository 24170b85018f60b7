// Usage: COACH_MODEL_URL=... COACH_MODEL_NAME=... npm run eval:coach [-- taskName ...]
import { groupItems } from '@core/collections/lists';
import { computeMedian } from '@core/math/statistics';

import { createHttpCoachModel } from '../src/coach/model/httpCoachModel';
import { getCoachModelEndpoint, readSettingsWithoutMail } from '../src/config';
import { runCommand } from '../src/runCommand';
import { type CaseResult, scoreCase } from './coachEvaluation/evaluationCase';
import { EVALUATION_CASES } from './coachEvaluation/evaluationCases';

/** The settings schema requires these two, and the evaluation uses neither. */
const UNUSED_SETTINGS = { DATABASE_URL: 'postgres://', MEDIA_DIRECTORY: 'unused' };

runCommand(async () => {
  const endpoint = getCoachModelEndpoint(readSettingsWithoutMail({ ...process.env, ...UNUSED_SETTINGS }));
  if (!endpoint) throw new Error('COACH_MODEL_URL and COACH_MODEL_NAME must name the model to evaluate');
  const taskNames = process.argv.slice(2);
  const cases = EVALUATION_CASES.filter(({ taskName }) => taskNames.length === 0 || taskNames.includes(taskName));
  if (cases.length === 0) throw new Error(`No case has one of the task names ${taskNames.join(', ')}`);

  const model = createHttpCoachModel(endpoint);
  const results: CaseResult[] = [];
  for (const evaluationCase of cases) {
    const result = await scoreCase(model, evaluationCase);
    results.push(result);
    console.log(`${result.outcome.padEnd(6)} ${result.taskName}: ${evaluationCase.name}`);
    if (result.outcome !== 'passed') console.log(`       ${result.detail}`);
  }

  const groups = [...groupItems(results, ({ taskName }): string => taskName), ['all tasks', results] as const];
  console.table(
    groups.map(([task, taskResults]) => ({
      task,
      cases: taskResults.length,
      passed: taskResults.filter(({ outcome }) => outcome === 'passed').length,
      errors: taskResults.filter(({ outcome }) => outcome === 'error').length,
      medianMs: Math.round(computeMedian(taskResults.map(({ durationMs }) => durationMs)) ?? 0),
    })),
  );
});
