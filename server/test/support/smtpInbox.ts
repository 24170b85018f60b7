import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** Starts a real SMTP listener on loopback that keeps the latest raw message for each recipient. */
export async function startSmtpInbox() {
  const messagesByRecipient = new Map<string, string>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, acceptMessage) {
      const message = await text(stream);
      for (const { address } of session.envelope.rcptTo) messagesByRecipient.set(address, message);
      acceptMessage();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    findCode: (email: string) => /code is (\d{6})/.exec(messagesByRecipient.get(email) ?? '')?.[1],
    stopInbox: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
