import { createHash, randomBytes, randomInt } from 'node:crypto';
import { CODE_ALPHABET } from '@pinecap/contracts/accounts';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function generateCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

/** Secrets are random with over 100 bits of entropy, so a fast unsalted hash is sufficient. */
export function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}
