import { runInNewContext } from 'node:vm';

import { Problem } from '../http/problem';

const PARSE_TIMEOUT_MS = 2000;

/**
 * Runs a synchronous parser of an untrusted page. Deep nesting within the size limit can overflow the stack or take
 * quadratic time, so `parsePage` is interrupted after `PARSE_TIMEOUT_MS`. No code of the page is evaluated.
 */
export function runPageParser<Result>(parsePage: () => Result): Result {
  try {
    return runInNewContext('parsePage()', { parsePage }, { timeout: PARSE_TIMEOUT_MS }) as Result;
  } catch (error) {
    throw new Problem(422, 'page_too_large', `The page at url could not be parsed within ${PARSE_TIMEOUT_MS} ms`, {
      cause: error,
    });
  }
}
