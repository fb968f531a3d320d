import {z} from 'zod';
import {idSchema, timestampSchema} from '../records/fields';
import type {Revision} from '../revisions/revision';
import {REJECTION_CODES} from '../revisions/validation';
import type {Endpoint} from './endpoint';

export const MAX_CHANGES_PER_PUSH = 500;

/** The token is random per sequence number, so a restored backup is detected. Null is the start. */
export const cursorSchema = z.object({sequence: z.int().min(1), token: idSchema}).nullable();
export type Cursor = z.infer<typeof cursorSchema>;

const rejectionSchema = z.object({
  changeId: idSchema,
  code: z.enum(REJECTION_CODES),
  message: z.string(),
});
export type Rejection = z.infer<typeof rejectionSchema>;

export const pushEndpoint = {
  method: 'post',
  path: '/sync/push',
  // Revisions are validated per change, so that an invalid change does not fail the request.
  request: z.object({
    cursor: cursorSchema,
    changes: z.array(z.object({id: idSchema, revisions: z.unknown()})).max(MAX_CHANGES_PER_PUSH),
  }),
  response: z.object({rejections: z.array(rejectionSchema)}),
} satisfies Endpoint;

export type AcceptedRevision = Revision & {entryNumber: number | null};

const acceptedChangeSchema = z.object({
  id: idSchema,
  receivedAt: timestampSchema,
  // Validated when accepted. Validating again would let a stricter later schema block a pull.
  revisions: z.array(z.custom<AcceptedRevision>(value => typeof value === 'object')),
});

export const pullEndpoint = {
  method: 'post',
  path: '/sync/pull',
  request: z.object({cursor: cursorSchema}),
  response: z.object({
    changes: z.array(acceptedChangeSchema),
    cursor: cursorSchema,
    hasMore: z.boolean(),
  }),
} satisfies Endpoint;
export type PullPage = z.infer<typeof pullEndpoint.response>;
