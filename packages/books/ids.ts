import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';

const DERIVED_ID_HEX_LENGTH = 24;

/** An id that every device derives identically, for records that two devices could both create. */
export function deriveId(prefix: string, ...parts: readonly (string | number)[]): string {
  const digest = bytesToHex(sha256(utf8ToBytes(JSON.stringify(parts))));
  return `${prefix}:${digest.slice(0, DERIVED_ID_HEX_LENGTH)}`;
}
