import {compactDecrypt, CompactEncrypt} from 'jose';
import {createHmac, hash, hkdfSync, randomBytes} from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;
const KEY_BYTE_COUNT = 32;

export function createToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

function deriveKey(secretKey: Buffer, usage: 'digest' | 'encryption'): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, '', usage, KEY_BYTE_COUNT));
}

/** A keyed hash, for values short enough to be guessed from a plain one. */
export function computeDigest(secretKey: Buffer, value: string): string {
  return createHmac('sha256', deriveKey(secretKey, 'digest')).update(value).digest('hex');
}

export function encryptSecret(secretKey: Buffer, secret: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(secret))
    .setProtectedHeader({alg: 'dir', enc: 'A256GCM'})
    .encrypt(deriveKey(secretKey, 'encryption'));
}

export async function decryptSecret(secretKey: Buffer, encryptedSecret: string): Promise<string> {
  const {plaintext} = await compactDecrypt(encryptedSecret, deriveKey(secretKey, 'encryption'));
  return Buffer.from(plaintext).toString();
}
