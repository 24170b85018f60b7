import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

export type Responder = (response: ServerResponse) => void;

export function respondWithJson(body: unknown, status = 200, headers: Record<string, string> = {}): Responder {
  return (response) =>
    response.writeHead(status, { 'Content-Type': 'application/json', ...headers }).end(JSON.stringify(body));
}

export function respondWithContent(content: string, finishReason = 'stop'): Responder {
  return respondWithJson({ choices: [{ finish_reason: finishReason, message: { role: 'assistant', content } }] });
}

/** Starts a loopback model server for one test. Requests get `responders` in order, and the last one repeats. */
export async function startModelServer(...responders: Responder[]) {
  const requests: { path?: string; headers: IncomingHttpHeaders; body: string; receivedAtMs: number }[] = [];
  const server = createServer(async (request, response) => {
    requests.push({
      path: request.url,
      headers: request.headers,
      body: await readText(request),
      receivedAtMs: Date.now(),
    });
    responders[Math.min(requests.length, responders.length) - 1]?.(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;
  return { requests, endpoint: { url, modelName: 'test-model', apiKey: 'test-key', timeoutMs: 20_000 } };
}
