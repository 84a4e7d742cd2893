import { createHash, randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** Returns 32 URL-safe characters with 192 bits of entropy. */
export function generateToken(): string {
  return randomBytes(24).toString('base64url');
}

/** Rejects text that no token can equal, including NUL, which PostgreSQL refuses in a query. */
export function hasTokenFormat(text: string): boolean {
  return /^[\w-]{32}$/.test(text);
}

export function generateCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

/** A fast hash is sufficient for a token, because its entropy rules out guessing. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Hashes a password or PIN with Argon2id, the library's default algorithm. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize());
}

export function verifySecret(secretHash: string, secret: string): Promise<boolean> {
  return verify(secretHash, secret.normalize());
}
