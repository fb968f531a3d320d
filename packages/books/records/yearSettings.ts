import {z} from 'zod';
import {getYear} from '../dates';
import {
  dateSchema,
  descriptionSchema,
  idSchema,
  percentSchema,
  taxCategorySchema,
  yearSchema,
  yenSchema,
} from './fields';

export const taxStatusSchema = z.enum(['exempt', 'general', 'simplified']);
export type TaxStatus = z.infer<typeof taxStatusSchema>;

export const simplifiedCategorySchema = z.int().min(1).max(6);

export const filingRouteSchema = z.enum(['eTax', 'paper', 'late']);
export type FilingRoute = z.infer<typeof filingRouteSchema>;

const MAX_SALES_CATEGORY_COUNT = 1000;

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
    /** Sales, by revenue account and rate, that have their own simplified category. */
    salesCategories: z
      .array(
        z.object({
          accountId: idSchema,
          taxCategory: taxCategorySchema,
          simplifiedCategory: simplifiedCategorySchema,
        }),
      )
      .max(MAX_SALES_CATEGORY_COUNT)
      .optional(),
    /** Below 12 in a year that the business opens or closes. Absent until the user states it. */
    businessMonthCount: z.int().min(1).max(12).optional(),
    /** The first taxable day, and the stock held then if that is after 1 January. */
    taxableFrom: z.object({date: dateSchema, stockYen: yenSchema}).optional(),
    /** 中間納付税額 and 中間納付譲渡割額. Absent until the user states them. */
    interimTax: z.object({nationalYen: yenSchema, localYen: yenSchema}).optional(),
  })
  .refine(settings => settings.id === String(settings.year), {error: 'id must equal year'})
  .refine(({taxableFrom, year}) => !taxableFrom || getYear(taxableFrom.date) === year, {
    error: 'taxableFrom.date must be in year',
  })
  .refine(settings => settings.taxStatus !== 'simplified' || settings.simplifiedCategory !== null, {
    error: 'simplifiedCategory is required when taxStatus is "simplified"',
  });
export type YearSettings = z.infer<typeof yearSettingsSchema>;
