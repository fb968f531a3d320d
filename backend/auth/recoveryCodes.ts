import {normalizeCode} from '@aotoji/books/api/auth';
import {hash, randomInt} from 'node:crypto';
import type {Queryable, Transaction} from '../database/pool';

const CODE_COUNT = 10;
/** Without the look-alikes 0, 1, i, l and o. */
const ALPHABET = '23456789abcdefghjkmnpqrstuvwxyz';
const GROUP_COUNT = 4;
const GROUP_LENGTH = 6;

function createGroup(): string {
  return Array.from({length: GROUP_LENGTH}, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

/** A code has 118 random bits, so a plain hash is enough, and it outlives a lost SECRET_KEY. */
function hashRecoveryCode(code: string): string {
  return hash('sha256', normalizeCode(code));
}

export async function deleteRecoveryCodes(database: Queryable, userId: string): Promise<void> {
  await database.query('DELETE FROM recovery_codes WHERE user_id = $1', [userId]);
}

export async function replaceRecoveryCodes(
  transaction: Transaction,
  userId: string,
): Promise<string[]> {
  const codes = Array.from({length: CODE_COUNT}, () =>
    Array.from({length: GROUP_COUNT}, createGroup).join('-'),
  );
  await deleteRecoveryCodes(transaction, userId);
  await transaction.query(
    'INSERT INTO recovery_codes (user_id, code_digest) SELECT $1, unnest($2::text[])',
    [userId, codes.map(hashRecoveryCode)],
  );
  return codes;
}

/** Returns whether `code` was one of the user's unused recovery codes. */
export async function consumeRecoveryCode(
  database: Queryable,
  userId: string,
  code: string,
): Promise<boolean> {
  const {rowCount} = await database.query(
    'DELETE FROM recovery_codes WHERE user_id = $1 AND code_digest = $2',
    [userId, hashRecoveryCode(code)],
  );
  return rowCount === 1;
}
