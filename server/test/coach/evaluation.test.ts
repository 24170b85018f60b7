import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, test } from 'vitest';

import { matchesExpected } from '../../scripts/coachEvaluation/evaluationCase';
import { EVALUATION_CASES } from '../../scripts/coachEvaluation/evaluationCases';
import { COACH_TASKS } from '../../src/coach/model/coachModel';
import { respondWithContent, startModelServer } from '../support/modelServer';

test('the cases cover every task', () => {
  expect(new Set(EVALUATION_CASES.map(({ taskName }) => taskName))).toEqual(new Set(Object.keys(COACH_TASKS)));
});

test.each([
  [{ name: 'Back squat', reps: 5 }, { name: /squat/ }, true],
  [[1, 2], [2, 1], true],
  [[1, 2], [1], false],
  [null, { amount: 5 }, false],
])('%j against %o matches: %s', (actual, expected, isMatch) => {
  expect(matchesExpected(actual, expected)).toBe(isMatch);
});

test('the command scores the configured model', async () => {
  const { endpoint } = await startModelServer(respondWithContent('{"text": "Squats go up to 105 kg."}'));
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'scripts/evaluateCoach.ts', 'rewordMorningMessage'],
    {
      env: { COACH_MODEL_URL: endpoint.url, COACH_MODEL_NAME: endpoint.modelName },
    },
  );
  expect(stdout.match(/^(passed|failed|error)/gm)).toEqual(['passed', 'failed']);
});
