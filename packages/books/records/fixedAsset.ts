import {z} from 'zod';
import {
  dateSchema,
  idSchema,
  nameSchema,
  percentSchema,
  positiveYenSchema,
  yearSchema,
  yenSchema,
} from './fields';

/** Earlier acquisitions use the old methods (旧定額法, 旧定率法), which are not supported. */
export const EARLIEST_ACQUISITION_DATE = '2007-04-01';
export const MIN_USEFUL_LIFE_YEARS = 2;
export const MAX_USEFUL_LIFE_YEARS = 50;

export const DEPRECIATION_METHODS = [
  'straightLine',
  'decliningBalance',
  'lumpSum3y',
  'smallAmount',
] as const;
export type DepreciationMethod = (typeof DEPRECIATION_METHODS)[number];

/** How the asset's value reached its account, so that an edit or a removal can rebook it. */
const assetOriginSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('alreadyBooked')}),
  z.object({kind: z.literal('purchase'), paymentAccountId: idSchema}),
  z.object({kind: z.literal('expense'), entryId: idSchema, expenseAccountId: idSchema}),
  z.object({kind: z.literal('openingBalance')}),
]);
export type AssetOrigin = z.infer<typeof assetOriginSchema>;

export const fixedAssetSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    accountId: idSchema,
    /** Decides the rate table and the small-amount limit. */
    acquiredOn: dateSchema.refine(date => date >= EARLIEST_ACQUISITION_DATE, {
      error: `acquiredOn must be ${EARLIEST_ACQUISITION_DATE} or later`,
    }),
    /** First used in the business. Months are counted from this date. */
    inServiceOn: dateSchema,
    costYen: positiveYenSchema,
    usefulLifeYears: z.int().min(MIN_USEFUL_LIFE_YEARS).max(MAX_USEFUL_LIFE_YEARS),
    method: z.enum(DEPRECIATION_METHODS),
    /** Applies until the first of `ratioChanges`. */
    businessUseRatio: percentSchema,
    /** Oldest first. */
    ratioChanges: z.array(z.object({fromYear: yearSchema, ratio: percentSchema})).max(100),
    /** The value on 1 January of `year` as filed earlier. Overrides the computed one. */
    filedBookValue: z.object({year: yearSchema, amountYen: yenSchema}).nullable(),
    origin: assetOriginSchema,
    disposedOn: dateSchema.nullable(),
    /** Null for an asset that is in use or was scrapped. */
    sale: z.object({priceYen: positiveYenSchema, paymentAccountId: idSchema}).nullable(),
    archived: z.boolean(),
  })
  .refine(asset => asset.inServiceOn >= asset.acquiredOn, {
    error: 'inServiceOn must not precede acquiredOn',
  })
  .refine(asset => asset.disposedOn === null || asset.disposedOn >= asset.inServiceOn, {
    error: 'disposedOn must not precede inServiceOn',
  });
export type FixedAsset = z.infer<typeof fixedAssetSchema>;

/** One asset in one year: a row of 減価償却費の計算 on page 3 of the blue-return statement. */
export const scheduleRowSchema = z.object({
  assetId: idSchema,
  year: z.int(),
  name: nameSchema,
  accountId: idSchema,
  acquiredOn: dateSchema,
  costYen: positiveYenSchema,
  method: z.enum(DEPRECIATION_METHODS),
  /** Null for the lump-sum and small-amount methods, as is `ratePerMille`. */
  usefulLifeYears: z.int().nullable(),
  /** 償却保証額. Declining balance only. */
  guaranteeYen: yenSchema.nullable(),
  /** 償却の基礎になる金額. */
  baseYen: yenSchema,
  /** 償却率又は改定償却率 × 1,000. */
  ratePerMille: z.int().nullable(),
  isRevisedRate: z.boolean(),
  /** 本年中の償却期間, 0 to 12. Null for the methods that count no months. */
  monthCount: z.int().nullable(),
  /** The book value on 1 January, or the cost in the year of acquisition. */
  openingYen: yenSchema,
  /** 本年分の普通償却費, which is also 償却費合計. Includes the private share. */
  depreciationYen: yenSchema,
  businessUseRatio: percentSchema,
  /** 本年分の必要経費算入額. */
  expenseYen: yenSchema,
  /** `depreciationYen` and `expenseYen` as the tax agency's filing site rounds them. */
  roundedUpDepreciationYen: yenSchema,
  roundedUpExpenseYen: yenSchema,
  /** Set in the year of disposal. `priceYen` is null for scrapping. */
  disposal: z
    .object({date: dateSchema, bookValueYen: yenSchema, priceYen: positiveYenSchema.nullable()})
    .nullable(),
  /** 未償却残高 on 31 December. */
  closingYen: yenSchema,
});
export type ScheduleRow = z.infer<typeof scheduleRowSchema>;
