import {deleteUserEndpoint, EXPORT_PATH, exportSummaryEndpoint} from '@aotoji/books/api/userData';
import {getJapanDate} from '@aotoji/books/dates';
import {confirmPassword} from '../auth/credentials';
import {createRateLimit, deleteRateLimits} from '../auth/rateLimits';
import type {UserCredentials} from '../auth/users';
import type {BackendContext} from '../context';
import {runTransaction} from '../database/pool';
import {defineRoute, type Route} from '../http/route';
import {generateExportFiles, summarizeExport} from './exportFiles';
import {writeZip} from './zipWriter';

const EXPORT_LIMIT = {name: 'export', maxCount: 10, windowSeconds: 60 * 60};

/** Every table with a user_id cascades. Pending sign-ups and rate limits have none. */
function deleteUser(
  {pool, secretKey}: BackendContext,
  {id, email}: UserCredentials,
): Promise<void> {
  return runTransaction(pool, async transaction => {
    await transaction.query('DELETE FROM users WHERE id = $1', [id]);
    await transaction.query('DELETE FROM auth_challenges WHERE email = $1', [email]);
    await deleteRateLimits(transaction, secretKey, [id, email]);
  });
}

function ignoreClientDisconnect(error: NodeJS.ErrnoException): void {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
}

export function createUserDataRoutes(context: BackendContext): Route[] {
  const exportLimit = createRateLimit(context, EXPORT_LIMIT);
  return [
    defineRoute(exportSummaryEndpoint, ({userId}) => summarizeExport(context.pool, userId)),
    {
      method: 'get',
      path: EXPORT_PATH,
      isPublic: false,
      async handle({response, userId}) {
        await exportLimit.consume(userId);
        response.attachment(`aotoji-${getJapanDate(context.getNow())}.zip`);
        await writeZip(generateExportFiles(context, userId), response).catch(
          ignoreClientDisconnect,
        );
      },
    },
    defineRoute(deleteUserEndpoint, async ({input, userId}) =>
      deleteUser(context, await confirmPassword(context, userId, input.password)),
    ),
  ];
}
