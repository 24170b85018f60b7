import { createHash, randomBytes, randomInt } from 'node:crypto';

export function generateCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}
