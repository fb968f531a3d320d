import {z} from 'zod';
import {passwordConfirmationSchema} from './auth';
import type {Endpoint} from './endpoint';

/** GET streams a ZIP archive. */
export const EXPORT_PATH = '/export';

export const exportSummaryEndpoint = {
  method: 'get',
  path: '/export/summary',
  request: z.void(),
  response: z.object({
    postedEntryCount: z.int(),
    revisionCount: z.int(),
    fileCount: z.int(),
    /** Evidence records whose file the backend does not hold. */
    missingFileKeys: z.array(z.string()),
    /** The archive is compressed as it is sent, so its exact size is unknown in advance. */
    estimatedByteCount: z.int(),
  }),
} satisfies Endpoint;
export type ExportSummary = z.infer<typeof exportSummaryEndpoint.response>;

export const deleteUserEndpoint = {
  method: 'post',
  path: '/me/delete',
  request: passwordConfirmationSchema,
  response: z.void(),
} satisfies Endpoint;

/** Needs no token, because a signed-out device holds none. User ids are random and unguessable. */
export const deletedUsersEndpoint = {
  method: 'post',
  path: '/auth/deleted-users',
  request: z.object({userIds: z.array(z.guid())}),
  response: z.object({deletedUserIds: z.array(z.string())}),
} satisfies Endpoint;
