import type { Mail, Mailer } from '../src/auth/mailer';

export interface FakeMailer extends Mailer {
  /** Returns the code in the latest mail to `email`, or null when that mail has none. */
  findCode: (email: string) => string | null;
}

export function createFakeMailer(onMail?: (mail: Mail) => void): FakeMailer {
  const latestMails = new Map<string, Mail>();
  return {
    async sendMail(mail) {
      latestMails.set(mail.to, mail);
      onMail?.(mail);
    },
    findCode: (email) => /\b\d{6}\b/.exec(latestMails.get(email.trim().toLowerCase())?.text ?? '')?.[0] ?? null,
  };
}
