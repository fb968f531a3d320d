import {type Books, COLLECTIONS, type RecordWrite} from '@aotoji/books/books';
import {splitIntoChunks} from '@aotoji/books/collections';
import {LIMITS} from '@aotoji/books/limits';

/** Every record of the books as writes, in dependency order, in chunks that each fit one change. */
export function listWriteChunks(books: Books): RecordWrite[][] {
  // A closing makes its year read-only, so it is written last.
  const collections = [
    ...COLLECTIONS.filter(collection => collection !== 'yearClosings'),
    'yearClosings' as const,
  ];
  const writes = collections.flatMap(collection =>
    [...books[collection].values()].map(record => ({collection, record}) as RecordWrite),
  );
  return splitIntoChunks(writes, LIMITS.changeRevisions);
}
