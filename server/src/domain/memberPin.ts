import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

const SALT_BYTE_COUNT = 16;
const KEY_BYTE_COUNT = 32;
const SCRYPT_OPTIONS = { N: 2 ** 14, r: 8, p: 5 };

function deriveKey(memberPin: string, salt: Buffer): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    scrypt(memberPin, salt, KEY_BYTE_COUNT, SCRYPT_OPTIONS, (error, key) => (error ? reject(error) : resolve(key)));
  });
}

/** Returns a random salt followed by the scrypt key, in base64url. */
export async function hashMemberPin(memberPin: string): Promise<string> {
  const salt = randomBytes(SALT_BYTE_COUNT);
  return Buffer.concat([salt, await deriveKey(memberPin, salt)]).toString('base64url');
}

export async function isMemberPinCorrect(memberPin: string, memberPinHash: string): Promise<boolean> {
  const storedBytes = Buffer.from(memberPinHash, 'base64url');
  const key = await deriveKey(memberPin, storedBytes.subarray(0, SALT_BYTE_COUNT));
  return timingSafeEqual(key, storedBytes.subarray(SALT_BYTE_COUNT));
}
