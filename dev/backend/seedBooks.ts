import type {Books} from '@aotoji/books/books';
import type {BackendContext} from '../../backend/context';
import {saveWrites} from '../../backend/sync/appendChanges';
import {withBusinessLock} from '../../backend/sync/businessLock';
import {listWriteChunks} from '../books/listWrites';

/** Stores every record of `books` for the user, through the backend's own validation. */
export async function seedBooks(
  context: BackendContext,
  userId: string,
  books: Books,
): Promise<void> {
  for (const writes of listWriteChunks(books))
    await withBusinessLock(context, userId, lock => saveWrites(lock, writes));
}
