import { createHash, randomBytes, randomInt } from 'node:crypto';

export const DIGITS = '0123456789';
/** Omits 0, 1, I, L and O, which are easily misread. */
export const UNAMBIGUOUS_CHARACTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function generateToken(byteCount = 32): string {
  return randomBytes(byteCount).toString('base64url');
}

export function generateCode(length: number, alphabet: string): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function hashSecret(secret: string | Buffer): string {
  return createHash('sha256').update(secret).digest('base64url');
}

/** For a code that a person types: letter case, spaces and hyphens are ignored. */
export function hashTypedCode(code: string): string {
  return hashSecret(code.replace(/[\s-]/g, '').toUpperCase());
}
