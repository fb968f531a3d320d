import {pullEndpoint, pushEndpoint, type Rejection} from '@aotoji/books/api/sync';
import type {Change} from '@aotoji/books/revisions/revision';
import {ChangeRejectedError, parseChange} from '@aotoji/books/revisions/validation';
import type {BackendContext} from '../context';
import {defineRoute, type Route} from '../http/route';
import {appendChanges, toRejection} from './appendChanges';
import {withBusinessLock} from './businessLock';
import {assertCursorMatches} from './cursor';
import {readPullPage} from './pull';

/**
 * A device pushes a closing only when replaying its history after a restore. The stored balances
 * may no longer be right then, so the year stays open until the user closes it again.
 */
function assertClosesNoYear({revisions}: Change): void {
  if (
    revisions.some(
      revision => revision.collection === 'yearClosings' && revision.snapshot.status === 'closed',
    )
  ) {
    throw new ChangeRejectedError('invalid_record', 'A year cannot be closed through /sync/push');
  }
}

export function createSyncRoutes(context: BackendContext): Route[] {
  return [
    defineRoute(pushEndpoint, ({input, userId}) => {
      const changes: Change[] = [];
      const rejections: Rejection[] = [];
      for (const unparsedChange of input.changes) {
        try {
          const change = parseChange(unparsedChange);
          assertClosesNoYear(change);
          changes.push(change);
        } catch (error) {
          rejections.push(toRejection(unparsedChange.id, error));
        }
      }
      return withBusinessLock(context, userId, async lock => {
        await assertCursorMatches(lock.transaction, userId, input.cursor);
        return {rejections: [...rejections, ...(await appendChanges(lock, changes))]};
      });
    }),
    defineRoute(pullEndpoint, ({input, userId}) =>
      readPullPage(context.pool, userId, input.cursor),
    ),
  ];
}
