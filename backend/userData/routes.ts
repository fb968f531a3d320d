import {
  deletedUsersEndpoint,
  deleteUserEndpoint,
  EXPORT_PATH,
  exportSummaryEndpoint,
} from '@aotoji/books/api/userData';
import {getJapanDate} from '@aotoji/books/dates';
import {confirmPassword} from '../auth/credentials';
import {createRateLimit} from '../auth/rateLimits';
import type {BackendContext} from '../context';
import {definePublicRoute, defineRoute, type Route} from '../http/route';
import {deleteUser, filterDeletedUserIds} from './deletion';
import {generateExportFiles, summarizeExport} from './exportFiles';
import {writeZip} from './zipWriter';

const EXPORT_LIMIT = {name: 'export', maxCount: 10, windowSeconds: 60 * 60};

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
    definePublicRoute(deletedUsersEndpoint, async ({input}) => ({
      deletedUserIds: await filterDeletedUserIds(context.pool, input.userIds),
    })),
  ];
}
