import {z} from 'zod';
import {descriptionSchema, yearSchema} from '../records/fields';
import type {Endpoint} from './endpoint';
import {cursorSchema} from './sync';

export const YEAR_ERROR_STATUSES = {
  device_out_of_date: 409,
  earlier_year_open: 409,
  later_year_closed: 409,
  year_not_closed: 409,
};

/** The cursor must be the latest and the queue empty, so the user has seen what gets closed. */
const yearRequestSchema = z.object({
  year: yearSchema,
  cursor: cursorSchema,
  pendingChangeCount: z.int().min(0),
});
export type YearRequest = z.infer<typeof yearRequestSchema>;

export const closeYearEndpoint = {
  method: 'post',
  path: '/years/close',
  request: yearRequestSchema,
  response: z.void(),
} satisfies Endpoint;

export const reopenYearEndpoint = {
  method: 'post',
  path: '/years/reopen',
  request: yearRequestSchema.extend({reason: descriptionSchema.default('')}),
  response: z.void(),
} satisfies Endpoint;
