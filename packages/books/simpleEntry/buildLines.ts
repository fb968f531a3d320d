import {createLine, getOppositeSide} from '../entries/lines';
import type {EntryLine, Side} from '../records/entry';
import type {TaxCategory} from '../records/fields';
import type {Formula, TemplateLine} from '../records/template';
import {computeIncludedTaxYen} from '../tax/rates';
import {computeWithholdingYen} from '../tax/withholding';
import {prorateYen, sumYen} from '../yen';
import {ADJUSTMENT_RULES, type AdjustmentRule, type AdjustmentType} from './adjustments';
import {getMainSide, type TransactionType} from './transactionTypes';

export interface Adjustment {
  type: AdjustmentType;
  accountId: string;
  taxCategory: TaxCategory;
  amountYen: number;
  /** Set if amountYen was computed with computeFormulaYen. */
  formula?: Formula;
}

/** A transaction without debit and credit. */
export interface SimpleEntry {
  type: TransactionType;
  /** The main account: what the money was for. */
  accountId: string;
  taxCategory: TaxCategory;
  paymentAccountId: string;
  /** The total on the receipt or invoice: splits included, before deductions and surcharges. */
  amountYen: number;
  adjustments: Adjustment[];
}

export function computeFormulaYen(
  formula: Formula,
  {type, amountYen, taxCategory}: Pick<SimpleEntry, 'type' | 'amountYen' | 'taxCategory'>,
): number {
  if (formula.type === 'percent') return prorateYen(amountYen, formula.percent, 100);
  // A receivable has no tax category, and every fee subject to withholding is taxed at 10%.
  const feeTaxCategory = type === 'collection' ? 'taxable10' : taxCategory;
  const excludedTaxYen = formula.isTaxInBase ? 0 : computeIncludedTaxYen(amountYen, feeTaxCategory);
  return computeWithholdingYen(amountYen - excludedTaxYen);
}

/** What the adjustments leave for the main line and the payment line. Either can be negative. */
export function computeRemainders(
  amountYen: number,
  adjustments: readonly Pick<Adjustment, 'type' | 'amountYen'>[],
): {mainYen: number; paymentYen: number} {
  const sumEffect = (effect: AdjustmentRule['effect']) =>
    sumYen(adjustments, adjustment =>
      ADJUSTMENT_RULES[adjustment.type].effect === effect ? adjustment.amountYen : 0,
    );
  return {
    mainYen: amountYen - sumEffect('split'),
    paymentYen: amountYen + sumEffect('surcharge') - sumEffect('deduction'),
  };
}

export function getAdjustmentSide(type: TransactionType, adjustmentType: AdjustmentType): Side {
  const mainSide = getMainSide(type);
  return ADJUSTMENT_RULES[adjustmentType].effect === 'deduction'
    ? getOppositeSide(mainSide)
    : mainSide;
}

/** Balanced lines, debits first, zero amounts included. Throws if a remainder is negative. */
export function buildTemplateLines(entry: SimpleEntry): TemplateLine[] {
  const {mainYen, paymentYen} = computeRemainders(entry.amountYen, entry.adjustments);
  if (mainYen < 0 || paymentYen < 0)
    throw new RangeError(`Adjustments exceed amountYen ${entry.amountYen}`);
  const mainSide = getMainSide(entry.type);
  const lines: TemplateLine[] = [
    createLine(mainSide, entry.accountId, mainYen, entry.taxCategory),
    createLine(getOppositeSide(mainSide), entry.paymentAccountId, paymentYen),
    ...entry.adjustments.map(({type, accountId, amountYen, taxCategory, formula}) => ({
      ...createLine(getAdjustmentSide(entry.type, type), accountId, amountYen, taxCategory),
      ...(type === 'withholding' && {isWithholding: true as const}),
      ...(formula && {formula}),
    })),
  ];
  return [
    ...lines.filter(line => line.side === 'debit'),
    ...lines.filter(line => line.side === 'credit'),
  ];
}

/** Drops what only a template keeps: zero amounts and formulas. */
export function toEntryLines(lines: readonly TemplateLine[]): EntryLine[] {
  return lines.filter(line => line.amountYen > 0).map(({formula, ...line}) => line);
}
