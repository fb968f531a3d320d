import {z} from 'zod';
import {LIMITS} from '../limits';

// PostgreSQL's text and jsonb types reject NUL and unpaired surrogates.
const UNPAIRED_SURROGATE =
  /[\ud800-\udbff](?![\udc00-\udfff])|(?:^|[^\ud800-\udbff])[\udc00-\udfff]/;

/** The schema for any text that a user supplies and the backend stores. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine(text => !text.includes('\0') && !UNPAIRED_SURROGATE.test(text), {
      error: 'Text must not contain NUL or an unpaired surrogate',
    });
}

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w:.-]{0,127}$/);
export const nameSchema = createTextSchema(LIMITS.nameLength).trim().min(1);
export const descriptionSchema = createTextSchema(LIMITS.descriptionLength);
export const dateSchema = z.iso.date().regex(/^(19|20)/);
export const yearSchema = z.int().min(2000).max(2099);
/** Always Date.toISOString()'s format, so timestamps sort as text. */
export const timestampSchema = z.iso.datetime({precision: 3}).regex(/^[12]/);
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);
export const percentSchema = z.int().min(0).max(100);
export const yenSchema = z.int().min(0).max(LIMITS.amountYen);
export const positiveYenSchema = yenSchema.min(1);

export const TAX_CATEGORIES = ['taxable10', 'taxable8', 'exempt', 'nontaxable', 'outside'] as const;
export const taxCategorySchema = z.enum(TAX_CATEGORIES);
export type TaxCategory = z.infer<typeof taxCategorySchema>;
