import {z} from 'zod';
import {descriptionSchema, idSchema, percentSchema, yearSchema} from './fields';

export const taxStatusSchema = z.enum(['exempt', 'general', 'simplified']);
export type TaxStatus = z.infer<typeof taxStatusSchema>;

export const simplifiedCategorySchema = z.int().min(1).max(6);

export const filingRouteSchema = z.enum(['eTax', 'paper', 'late']);
export type FilingRoute = z.infer<typeof filingRouteSchema>;

/** A fiscal year exists once it has settings. The record id is the year as a string. */
export const yearSettingsSchema = z
  .object({
    id: idSchema,
    year: yearSchema,
    taxStatus: taxStatusSchema,
    simplifiedCategory: simplifiedCategorySchema.nullable(),
    /** Keyed by expense account id. An absent account is 100% business use. */
    businessUse: z.record(idSchema, z.object({ratio: percentSchema, basis: descriptionSchema})),
    /** Taxable only because of invoice registration: the condition for 2割特例 and 3割特例. */
    isSpecialRuleEligible: z.boolean(),
    filingRoute: filingRouteSchema,
    /** The notice for 優良な電子帳簿 has been filed. */
    hasQualifiedBooksNotice: z.boolean(),
  })
  .refine(settings => settings.id === String(settings.year), {error: 'id must equal year'})
  .refine(settings => settings.taxStatus !== 'simplified' || settings.simplifiedCategory !== null, {
    error: 'simplifiedCategory is required when taxStatus is "simplified"',
  });
export type YearSettings = z.infer<typeof yearSettingsSchema>;
