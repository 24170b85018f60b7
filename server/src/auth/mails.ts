import type { Mail } from './mailer';

export function createCodeMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your Quotient code`,
    text: `Your Quotient code is ${code}.\n\nIt works once, for 10 minutes.\nIf you didn't ask for it, you can ignore this email.`,
  };
}

export function createNoAccountMail(to: string): Mail {
  return {
    to,
    subject: 'Signing in to Quotient',
    text: `There is no account for this address.\n\nTo join, open Quotient and choose "Create account".\nIf you didn't try to sign in, you can ignore this email.`,
  };
}
