import {ApiError} from '@aotoji/books/api/errors';
import type {Cursor} from '@aotoji/books/api/sync';
import {prepareStatement, type Queryable} from '../database/pool';

/** Throws cursor_mismatch if the device has seen a history that this database does not hold. */
export async function assertCursorMatches(
  database: Queryable,
  userId: string,
  cursor: Cursor,
): Promise<void> {
  if (cursor === null) return;
  const {rowCount} = await database.query(
    prepareStatement(
      'SELECT FROM changes WHERE user_id = $1 AND sequence = $2::bigint AND cursor_token::text = $3',
    ),
    [userId, cursor.sequence, cursor.token],
  );
  if (rowCount === 0)
    throw new ApiError(
      'cursor_mismatch',
      `No change matches the cursor at sequence ${cursor.sequence}`,
    );
}
