import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import supertest from 'supertest';

import { startSmtpInbox } from './smtpInbox';

/**
 * Starts the production entry as a child process, with a real SMTP listener and no model.
 * `environment` must give DATABASE_URL and MEDIA_DIRECTORY. Call `stopServer` when done.
 */
export async function startProductionServer(environment: Record<string, string>) {
  const inbox = await startSmtpInbox();
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    env: { PORT: '0', SMTP_URL: inbox.url, MAIL_FROM: 'quotient@example.com', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on(
      'line',
      (line) => line.includes('Server is listening') && resolve(JSON.parse(line).port),
    );
    exit.then(([status]) => reject(new Error(`The server exited with status ${status}`)));
  });
  const url = `http://127.0.0.1:${port}`;
  const request = supertest(url);

  return {
    url,
    /** Sends requests without a token. */
    request,
    /** Signs up through the mailed code. */
    async signUp(email = `${randomUUID()}@example.com`) {
      await request.post('/auth/request-code').send({ email, intent: 'sign_up' }).expect(202);
      const { body } = await request
        .post('/auth/verify')
        .send({ email, code: inbox.findCode(email) })
        .expect(200);
      const session: { accessToken: string; refreshToken: string; user: { id: string; email: string } } = body;
      return { ...session, request: supertest.agent(url).auth(session.accessToken, { type: 'bearer' }) };
    },
    /** Returns the exit status. */
    async stopServer(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      const [status] = await exit;
      await inbox.stopInbox();
      return status;
    },
  };
}
