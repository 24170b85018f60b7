import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Express } from 'express';

import { scheduleJobs } from './jobs/scheduleJobs';
import type { Services } from './services';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Serves requests and runs jobs until SIGINT or SIGTERM, then lets both finish. Returns the bound port. */
export async function startServer(app: Express, services: Services, host: string, port: number): Promise<number> {
  const server = createServer(app).listen(port, host);
  await once(server, 'listening');
  const boundPort = (server.address() as AddressInfo).port;
  const stopJobs = scheduleJobs(services);
  services.logger.info({ host, port: boundPort }, 'Server is listening');

  async function stopServer(): Promise<void> {
    if (!server.listening) return;
    services.logger.info('Server is stopping');
    server.close();
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
    await Promise.all([once(server, 'close'), stopJobs()]);
    await services.pool.end();
  }
  process.on('SIGINT', stopServer);
  process.on('SIGTERM', stopServer);
  return boundPort;
}
