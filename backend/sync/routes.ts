import {pullEndpoint, pushEndpoint, type Rejection} from '@aotoji/books/api/sync';
import type {Change} from '@aotoji/books/revisions/revision';
import {ChangeRejectedError, parseChange} from '@aotoji/books/revisions/validation';
import type {BackendContext} from '../context';
import {defineRoute, type Route} from '../http/route';
import {toRejection} from './acceptChanges';
import {readPullPage} from './pull';
import {createPushWriter} from './pushWriter';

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
  const writePush = createPushWriter(context);
  return [
    defineRoute(pushEndpoint, async ({input, userId}) => {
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
      rejections.push(...(await writePush({userId, cursor: input.cursor, changes})));
      return {rejections};
    }),
    defineRoute(pullEndpoint, ({input, userId}) =>
      readPullPage(context.pool, userId, input.cursor),
    ),
  ];
}
