import {chacha20poly1305} from '@noble/ciphers/chacha.js';
import {pbkdf2Async} from '@noble/hashes/pbkdf2.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, hexToBytes, utf8ToBytes} from '@noble/hashes/utils.js';

/** Low because Hermes has no JIT. The result must therefore be kept in the keychain only. */
const ITERATION_COUNT = 5_000;
const KEY_BYTE_COUNT = 32;
/** Each salt gives a new key, which encrypts once, so the nonce can be constant. */
const NONCE = new Uint8Array(12);

export interface EncryptedToken {
  salt: string;
  ciphertext: string;
}

async function createCipher(password: string, salt: string) {
  const options = {c: ITERATION_COUNT, dkLen: KEY_BYTE_COUNT};
  return chacha20poly1305(
    await pbkdf2Async(sha256, password.normalize('NFKC'), salt, options),
    NONCE,
  );
}

/** `token` must be ASCII, and `salt` random. */
export async function encryptToken(
  token: string,
  password: string,
  salt: string,
): Promise<EncryptedToken> {
  const cipher = await createCipher(password, salt);
  return {salt, ciphertext: bytesToHex(cipher.encrypt(utf8ToBytes(token)))};
}

/** Resolves to null if `password` is wrong. */
export async function decryptToken(
  {salt, ciphertext}: EncryptedToken,
  password: string,
): Promise<string | null> {
  const cipher = await createCipher(password, salt);
  try {
    return String.fromCharCode(...cipher.decrypt(hexToBytes(ciphertext)));
  } catch {
    return null;
  }
}
