import { runInNewContext } from 'node:vm';

import { Problem } from '../http/problem';

const PARSE_TIMEOUT_MS = 2000;
const MAX_UNCLOSED_ELEMENT_COUNT = 5000;
/** Captures the slash of an end tag, and the tag's name. */
const TAG_PATTERN = /<(\/?)([a-z][a-z\d-]*)(?:\s[^<>]*)?>/gi;
/** Void elements and those whose end tag is optional. */
const SELF_ENDING_TAG_PATTERN = /^(?:area|br|col|dd|dt|hr|img|input|li|link|meta|option|p|source|td|th|tr|wbr)$/;

/** Rejects deeply nested `html` in one linear pass, before the HTML parser spends quadratic time on it. */
export function checkNestingDepth(html: string): void {
  const unclosedCounts = new Map<string, number>();
  let totalCount = 0;
  for (const [tag, slash, name = ''] of html.toLowerCase().matchAll(TAG_PATTERN)) {
    const step = slash ? -1 : 1;
    const count = (unclosedCounts.get(name) ?? 0) + step;
    if (count < 0 || tag.endsWith('/>') || SELF_ENDING_TAG_PATTERN.test(name)) continue;
    unclosedCounts.set(name, count);
    totalCount += step;
    if (totalCount > MAX_UNCLOSED_ELEMENT_COUNT) {
      throw new Problem(422, 'page_too_large', `The page at url nests over ${MAX_UNCLOSED_ELEMENT_COUNT} elements`);
    }
  }
}

/**
 * Runs a synchronous parser of an untrusted page. Markup that passes `checkNestingDepth` can still be slow or overflow
 * the stack, so `parsePage` is interrupted after `PARSE_TIMEOUT_MS`. No code of the page is evaluated.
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
