import got, { type Agents } from 'got';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';

import { Problem } from '../http/problem';

const MAX_PAGE_BYTES = 5 * 1024 * 1024;
const MAX_REDIRECT_COUNT = 5;
const PAGE_TIMEOUT_MS = 10_000;
const REQUEST_HEADERS = {
  accept: 'text/html,application/xhtml+xml',
  'user-agent': 'Mozilla/5.0 (compatible; Quotient recipe import)',
};

export interface PageFetcher {
  /** Resolves with the page's HTML, or rejects with a 422 problem. */
  fetchPage: (url: string) => Promise<string>;
}

/** Counts bytes after decompression, because got inflates a response without a limit. */
async function readPageBody(stream: AsyncIterable<Buffer>): Promise<string> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > MAX_PAGE_BYTES) {
      throw new Problem(422, 'page_too_large', `The page at url exceeds the limit of ${MAX_PAGE_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

/** Downloads `url`. Every connection, also after a redirect, is opened by one of `agents`; `timeoutMs` covers them all. */
export async function downloadPage(
  url: string,
  agents: Required<Pick<Agents, 'http' | 'https'>>,
  timeoutMs: number,
): Promise<string> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    return await readPageBody(
      got.stream(url, { agent: agents, headers: REQUEST_HEADERS, maxRedirects: MAX_REDIRECT_COUNT, signal }),
    );
  } catch (error) {
    if (error instanceof Problem) throw error;
    if (signal.aborted) throw new Problem(422, 'page_timeout', `The page at url did not load within ${timeoutMs} ms`);
    // A filtered address and a failed lookup get the same response, so that it reveals no internal host name.
    const detail = `url must be a public address that answers 2xx within ${MAX_REDIRECT_COUNT} redirects`;
    throw new Problem(422, 'page_unreachable', detail, { cause: error });
  }
}

/** Returns the fetcher that connects to public addresses only. The agents check each address after its DNS lookup. */
export function createPageFetcher(): PageFetcher {
  const agents = { http: new RequestFilteringHttpAgent(), https: new RequestFilteringHttpsAgent() };
  return { fetchPage: (url) => downloadPage(url, agents, PAGE_TIMEOUT_MS) };
}
