import {z} from 'zod';
import {nameSchema, yearSchema} from './fields';

/** A user has one business, so its record id is constant. */
export const BUSINESS_RECORD_ID = 'business';

export const businessSchema = z.object({
  id: z.literal(BUSINESS_RECORD_ID),
  name: nameSchema,
  /** The fiscal year that a newly signed-in device shows first. */
  currentYear: yearSchema,
});
export type Business = z.infer<typeof businessSchema>;
