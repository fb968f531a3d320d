import {ACCOUNT_ID} from '../accounts/defaultChart';
import {allocateYen} from '../allocation';
import {listMovementEntries} from '../balances';
import {type Books, getAccount} from '../books';
import {listAssetSales, listPrivateAssetPurchases} from '../closing/assetTax';
import {getDisposalEntryId} from '../closing/depreciation';
import {computeOpeningStockYen, computePostedStock} from '../closing/inventory';
import {groupBy} from '../collections';
import {getYearRange} from '../dates';
import {getSignedYen} from '../entries/lines';
import type {EntryLine, PostedEntry} from '../records/entry';
import {getYearSettings} from '../years';
import {prorateYen, sumYen} from '../yen';
import {type DealingKind, type DealingTotal} from './consumptionTaxReturn';
import {
  FULL_CREDIT_PERCENT,
  getUnregisteredCreditPercent,
  SMALL_PURCHASE_RULE,
} from './creditRates';
import {isTaxable} from './rates';
import {estimateBaseYearSalesYen, estimateTaxableSalesYen} from './salesLimits';
import {findMidYearStart, getFirstTaxableDate} from './taxablePeriod';
import {getTaxFacts, isExemptYear} from './taxFacts';

/** One amount that the consumption tax summary counts. */
export interface Dealing extends DealingTotal {
  date: string;
  /** Null for a stock adjustment, which is never journalled. */
  entryId: string | null;
  /** Set where the amount is an entry's line. */
  accountId?: string;
}

type GetCreditPercent = (entry: PostedEntry, line: EntryLine) => number;

/** Null for a line that is neither a sale nor a purchase, such as a payment. */
function classifyLine(books: Books, line: EntryLine): DealingKind | null {
  const {id, type, paymentKind} = getAccount(books, line.accountId);
  if (type === 'revenue') return line.side === 'credit' ? 'sales' : 'salesReturns';
  if (id === ACCOUNT_ID.badDebts && isTaxable(line.taxCategory)) return 'badDebts';
  const isAssetPurchase = type === 'asset' && paymentKind === null && isTaxable(line.taxCategory);
  if (type !== 'expense' && !isAssetPurchase) return null;
  return line.side === 'debit' || !isTaxable(line.taxCategory) ? 'purchases' : 'purchaseReturns';
}

function isTaxablePurchaseLine(books: Books, line: EntryLine): boolean {
  const kind = classifyLine(books, line);
  return isTaxable(line.taxCategory) && (kind === 'purchases' || kind === 'purchaseReturns');
}

/** Tests the sales of two years earlier, or those of `year` where the books start later. */
function isSmallBusiness(books: Books, year: number): boolean {
  const salesYen = estimateBaseYearSalesYen(books, year) ?? estimateTaxableSalesYen(books, year);
  return salesYen <= SMALL_PURCHASE_RULE.maxSalesYen;
}

function createCreditPercentLookup(books: Books, year: number): GetCreditPercent {
  const canUseSmallPurchaseRule = isSmallBusiness(books, year);
  const unregisteredSuppliers = new Map(
    getTaxFacts(books, year).unregisteredSuppliers.map(supplier => [supplier.id, supplier]),
  );
  return ({counterpartyId, date, lines}, line) => {
    const supplier = unregisteredSuppliers.get(counterpartyId ?? '');
    const isRegistered =
      !supplier || (supplier.registeredOn !== null && date >= supplier.registeredOn);
    if (isRegistered || !isTaxablePurchaseLine(books, line)) return FULL_CREDIT_PERCENT;
    // The limit applies to the whole transaction, not to each line.
    const purchaseYen = Math.abs(
      sumYen(
        lines.filter(other => isTaxablePurchaseLine(books, other)),
        getSignedYen,
      ),
    );
    const isSmallPurchase =
      purchaseYen < SMALL_PURCHASE_RULE.underYen && date <= SMALL_PURCHASE_RULE.lastDate;
    return canUseSmallPurchaseRule && isSmallPurchase
      ? FULL_CREDIT_PERCENT
      : getUnregisteredCreditPercent(date);
  };
}

function listLineDealings(
  books: Books,
  entries: readonly PostedEntry[],
  getCreditPercent: GetCreditPercent,
): Dealing[] {
  const dealings: Dealing[] = [];
  for (const entry of entries) {
    for (const line of entry.lines) {
      const kind = classifyLine(books, line);
      if (kind === null) continue;
      dealings.push({
        kind,
        taxCategory: line.taxCategory,
        creditPercent: getCreditPercent(entry, line),
        amountYen:
          kind === 'purchases' || kind === 'badDebts' ? getSignedYen(line) : line.amountYen,
        date: entry.date,
        entryId: entry.id,
        accountId: line.accountId,
      });
    }
  }
  return dealings;
}

/** Adds up the dealings of each kind, tax category, credit percentage and simplified category. */
export function sumDealings(dealings: readonly Dealing[]): (DealingTotal & {entryIds: string[]})[] {
  let groups = [dealings];
  for (const key of ['kind', 'taxCategory', 'creditPercent', 'simplifiedCategory'] as const)
    groups = groups.flatMap(group => [...groupBy(group, dealing => dealing[key]).values()]);
  return groups.flatMap(group => {
    if (!group[0]) return [];
    const {kind, taxCategory, creditPercent, simplifiedCategory} = group[0];
    return {
      kind,
      taxCategory,
      creditPercent,
      simplifiedCategory,
      amountYen: sumYen(group, dealing => dealing.amountYen),
      entryIds: group.map(dealing => dealing.entryId).filter(entryId => entryId !== null),
    };
  });
}

/** Divides an adjustment that names no supplier like the purchases that it relates to. */
function spreadOverPurchases(adjustment: Dealing, relatedDealings: readonly Dealing[]): Dealing[] {
  const purchases = sumDealings(relatedDealings).filter(
    ({kind, amountYen}) => kind === 'purchases' && amountYen > 0,
  );
  if (purchases.length === 0) return [adjustment];
  return allocateYen(adjustment.amountYen, purchases, total => total.amountYen).map(
    ([{taxCategory, creditPercent}, amountYen]) => ({
      ...adjustment,
      taxCategory,
      creditPercent,
      amountYen,
    }),
  );
}

/** 消費税法36条: stock earns credit on turning taxable, and loses it before turning exempt. */
function listStockAdjustments(books: Books, year: number): Dealing[] {
  const settings = getYearSettings(books, year);
  if (settings.taxStatus !== 'general') return [];
  const midYearStart = findMidYearStart(settings);
  const {from, to} = getYearRange(year);
  const openingStock = midYearStart
    ? {date: midYearStart.date, amountYen: midYearStart.stockYen}
    : {
        date: from,
        amountYen: isExemptYear(books, year - 1) ? computeOpeningStockYen(books, year) : 0,
      };
  const defaults = {
    taxCategory: 'taxable10',
    creditPercent: FULL_CREDIT_PERCENT,
    entryId: null,
  } as const;
  const adjustments: Dealing[] = [
    {...defaults, ...openingStock, kind: 'openingStock'},
    {
      ...defaults,
      kind: 'closingStock',
      date: to,
      amountYen: getTaxFacts(books, year).isNextYearExempt
        ? computePostedStock(books, year).closingYen
        : 0,
    },
  ];
  return adjustments.filter(({amountYen}) => amountYen > 0);
}

/** What the asset ledger knows and no entry line says: private shares, and the prices of sales. */
function listAssetDealings(
  books: Books,
  year: number,
  getCreditPercent: GetCreditPercent,
): Dealing[] {
  const privateShares = listPrivateAssetPurchases(books, year)
    .filter(({line}) => isTaxable(line.taxCategory))
    .map(({entry, line, privateYen}): Dealing => ({
      kind: 'privateUse',
      taxCategory: line.taxCategory,
      creditPercent: getCreditPercent(entry, line),
      amountYen: privateYen,
      date: entry.date,
      entryId: entry.id,
    }));
  const sales = listAssetSales(books, year)
    .filter(({assetId}) => books.entries.get(getDisposalEntryId(assetId))?.status === 'posted')
    .map(({assetId, date, businessYen}): Dealing => ({
      kind: 'assetSales',
      taxCategory: 'taxable10',
      creditPercent: FULL_CREDIT_PERCENT,
      amountYen: businessYen,
      date,
      entryId: getDisposalEntryId(assetId),
    }));
  return [...privateShares, ...sales];
}

function sumNetPurchasesYen(dealings: readonly Dealing[]): number {
  return sumYen(dealings, ({kind, amountYen}) =>
    kind === 'purchaseReturns' ? -amountYen : amountYen,
  );
}

/** The part of an apportionment line that relates to purchases from `firstTaxableDate` on. */
function listApportionedShares(
  {id, date}: PostedEntry,
  line: EntryLine,
  lineDealings: readonly Dealing[],
  firstTaxableDate: string,
): Dealing[] {
  const purchases = lineDealings.filter(
    ({accountId, taxCategory}) => accountId === line.accountId && taxCategory === line.taxCategory,
  );
  const taxablePurchases = purchases.filter(dealing => dealing.date >= firstTaxableDate);
  const yearYen = sumNetPurchasesYen(purchases);
  if (yearYen === 0 || taxablePurchases.length === 0) return [];
  return spreadOverPurchases(
    {
      kind: 'privateUse',
      taxCategory: line.taxCategory,
      creditPercent: FULL_CREDIT_PERCENT,
      amountYen: prorateYen(-getSignedYen(line), sumNetPurchasesYen(taxablePurchases), yearYen),
      date,
      entryId: id,
    },
    taxablePurchases,
  );
}

/** Includes the dealings dated before the business became taxable. */
export function listYearDealings(books: Books, year: number): Dealing[] {
  const range = getYearRange(year);
  const entries = listMovementEntries(books, range);
  const firstTaxableDate = getFirstTaxableDate(books, year) ?? range.from;
  const getCreditPercent = createCreditPercentLookup(books, year);
  const isApportionment = (entry: PostedEntry) => entry.source === 'apportion';
  const lineDealings = listLineDealings(
    books,
    entries.filter(entry => !isApportionment(entry)),
    getCreditPercent,
  );
  const apportionedShares = entries
    .filter(isApportionment)
    .flatMap(entry =>
      entry.lines
        .filter(line => classifyLine(books, line) !== null)
        .flatMap(line => listApportionedShares(entry, line, lineDealings, firstTaxableDate)),
    );
  const stockAdjustments = listStockAdjustments(books, year).flatMap(adjustment =>
    spreadOverPurchases(
      adjustment,
      lineDealings.filter(({accountId}) => accountId === ACCOUNT_ID.purchases),
    ),
  );
  return [
    ...lineDealings,
    ...apportionedShares,
    ...stockAdjustments,
    ...listAssetDealings(books, year, getCreditPercent),
  ];
}
