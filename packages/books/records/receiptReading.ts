import {z} from 'zod';
import {dateSchema, idSchema, nameSchema, positiveYenSchema, taxCategorySchema} from './fields';

const MIN_TRUSTED_CONFIDENCE = 0.7;

export const READING_FIELDS = ['amountYen', 'date', 'shop'] as const;
export type ReadingField = (typeof READING_FIELDS)[number];

const fractionSchema = z.number().min(0).max(1);

/** Fractions of the stored image's width and height, after its EXIF orientation is applied. */
const fieldBoxSchema = z.object({
  x: fractionSchema,
  y: fractionSchema,
  width: fractionSchema,
  height: fractionSchema,
});
export type FieldBox = z.infer<typeof fieldBoxSchema>;

const receiptPartSchema = z.object({
  amountYen: positiveYenSchema,
  taxCategory: taxCategorySchema,
  /** Set where the part has its own account, such as revenue stamps. */
  accountId: idSchema.optional(),
});
export type ReceiptPart = z.infer<typeof receiptPartSchema>;

export const receiptReadingSchema = z.object({
  date: dateSchema.nullable(),
  amountYen: positiveYenSchema.nullable(),
  shop: nameSchema.nullable(),
  /** The minimum of fieldConfidence. */
  confidence: fractionSchema,
  fieldConfidence: z.record(z.enum(READING_FIELDS), fractionSchema),
  fieldBoxes: z.partialRecord(z.enum(READING_FIELDS), fieldBoxSchema),
  /** Other figures on the receipt, such as tendered minus change, reproduce amountYen. */
  isTotalVerified: z.boolean(),
  /** Tax-inclusive totals per rate, as printed. */
  total10: positiveYenSchema.nullable(),
  total8: positiveYenSchema.nullable(),
  /** Sums to amountYen, or is empty where the receipt prints no rates. */
  parts: z.array(receiptPartSchema).max(10),
  registrationNumber: z
    .string()
    .regex(/^T\d{13}$/)
    .nullable(),
  /** Digits only. */
  phoneNumber: z
    .string()
    .regex(/^\d{10,11}$/)
    .nullable(),
  payment: z.enum(['cash', 'card', 'emoney', 'qr']).nullable(),
  /** Default-chart accounts indicated by words on the receipt, best first. */
  keywordAccountIds: z.array(idSchema).max(3),
});
export type ReceiptReading = z.infer<typeof receiptReadingSchema>;

export function isFieldTrusted(reading: ReceiptReading, field: ReadingField): boolean {
  return reading[field] !== null && reading.fieldConfidence[field] >= MIN_TRUSTED_CONFIDENCE;
}

export function isReviewNeeded(reading: ReceiptReading): boolean {
  return READING_FIELDS.some(field => !isFieldTrusted(reading, field));
}
