import {ApiError} from '@aotoji/books/api/errors';
import type {Cursor} from '@aotoji/books/api/sync';
import {type Queryable, queryOne} from '../database/pool';

/** Selects the token of the change at `request."userId"` and `request."cursorSequence"`, or NULL. */
export const CURSOR_TOKEN_COLUMN = `(
  SELECT cursor_token FROM changes
  WHERE user_id = request."userId" AND sequence = request."cursorSequence"
) AS "cursorToken"`;

/** Binds the `request` row of CURSOR_TOKEN_COLUMN to parameters $1 and $2. */
export const CURSOR_REQUEST_ROW = `(SELECT $1::uuid AS "userId", $2::bigint AS "cursorSequence") AS request`;

export interface CursorTokenRow {
  cursorToken: string | null;
}

export function getCursorSequence(cursor: Cursor): number {
  return cursor?.sequence ?? 0;
}

export function loadCursorToken(
  database: Queryable,
  userId: string,
  cursor: Cursor,
): Promise<CursorTokenRow> {
  return queryOne(database, `SELECT ${CURSOR_TOKEN_COLUMN} FROM ${CURSOR_REQUEST_ROW}`, [
    userId,
    getCursorSequence(cursor),
  ]);
}

/** False if the device has seen a history that this database does not hold. */
export function isCursorValid(cursor: Cursor, {cursorToken}: CursorTokenRow): boolean {
  return cursor === null || cursor.token === cursorToken;
}

export function assertCursorValid(cursor: Cursor, row: CursorTokenRow): void {
  if (!isCursorValid(cursor, row)) {
    throw new ApiError(
      'cursor_mismatch',
      `No change matches the cursor at sequence ${getCursorSequence(cursor)}`,
    );
  }
}
