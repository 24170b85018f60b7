// Every address in this file belongs to a loopback server that the test starts.
import { once } from 'node:events';
import { Agent, createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';

import { RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { describe, expect, onTestFinished, test } from 'vitest';

import { createPageFetcher, downloadPage } from '../../src/recipes/pageFetcher';

const FILTERED_PROBLEM = { code: 'page_unreachable', cause: { message: expect.stringContaining('is not allowed') } };

/** HTTP is unfiltered, so that a request can reach the test's server. */
const AGENTS = { http: new Agent(), https: new RequestFilteringHttpsAgent() };

async function startPageServer(listener: RequestListener, host = '127.0.0.1') {
  const server = createServer(listener).listen(0, host);
  await once(server, 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  const address = `${host}:${(server.address() as AddressInfo).port}`;
  const pageServer = { address, url: `http://${address}`, connectionCount: 0 };
  server.on('connection', () => (pageServer.connectionCount += 1));
  return pageServer;
}

/** Redirects /3 to /2, and so on down to the page at /0. */
function startRedirectServer(delayMs = 0) {
  return startPageServer((request, response) => {
    const remainingCount = Number(request.url?.slice(1));
    if (remainingCount > 0) response.writeHead(302, { location: `/${remainingCount - 1}` });
    setTimeout(() => response.end('Crème brûlée'), delayMs);
  });
}

describe('createPageFetcher', () => {
  test.each([
    ['http', '127.0.0.1'],
    ['https', '127.0.0.1'],
    ['http', 'localhost'],
  ])('opens no %s connection to %s', async (scheme, host) => {
    const server = await startPageServer((_, response) => response.end('private'), host);
    await expect(createPageFetcher().fetchPage(`${scheme}://${server.address}`)).rejects.toMatchObject(
      FILTERED_PROBLEM,
    );
    expect(server.connectionCount).toBe(0);
  });
});

describe('downloadPage', () => {
  test('applies the filter to the target of a redirect', async () => {
    const target = await startPageServer((_, response) => response.end('private'));
    const server = await startPageServer((_, response) =>
      response.writeHead(302, { location: `https://${target.address}` }).end(),
    );
    await expect(downloadPage(server.url, AGENTS, 10_000)).rejects.toMatchObject(FILTERED_PROBLEM);
    expect([server.connectionCount, target.connectionCount]).toEqual([1, 0]);
  });

  test('follows five redirects', async () => {
    const server = await startRedirectServer();
    expect(await downloadPage(`${server.url}/5`, AGENTS, 10_000)).toBe('Crème brûlée');
  });

  test('rejects a sixth redirect', async () => {
    const server = await startRedirectServer();
    await expect(downloadPage(`${server.url}/6`, AGENTS, 10_000)).rejects.toMatchObject({ code: 'page_unreachable' });
  });

  test('applies one timeout to all redirects together', async () => {
    const server = await startRedirectServer(100);
    await expect(downloadPage(`${server.url}/5`, AGENTS, 300)).rejects.toMatchObject({ code: 'page_timeout' });
  });

  test('times out on a body that never ends', async () => {
    const server = await startPageServer((_, response) => response.write('<html>'));
    await expect(downloadPage(server.url, AGENTS, 200)).rejects.toMatchObject({ code: 'page_timeout' });
  });

  test('rejects a small response that decompresses to over 5 MB', async () => {
    const body = gzipSync(Buffer.alloc(5 * 1024 * 1024 + 1));
    const server = await startPageServer((_, response) =>
      response.writeHead(200, { 'content-encoding': 'gzip' }).end(body),
    );
    await expect(downloadPage(server.url, AGENTS, 10_000)).rejects.toMatchObject({ code: 'page_too_large' });
  });

  test('rejects an error status', async () => {
    const server = await startPageServer((_, response) => response.writeHead(404).end('Not found'));
    await expect(downloadPage(server.url, AGENTS, 10_000)).rejects.toMatchObject({ code: 'page_unreachable' });
  });
});
