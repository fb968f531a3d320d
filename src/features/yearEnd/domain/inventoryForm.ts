import {validateAmountText, validateText} from '@/i18n/validation';
import type {Books} from '@aotoji/books/books';
import {computeItemYen, computeOpeningStockYen} from '@aotoji/books/closing/inventory';
import {getFirstYear} from '@aotoji/books/closing/openingAdjustment';
import {LIMITS} from '@aotoji/books/limits';
import {type InventoryItem, MAX_ITEM_QUANTITY} from '@aotoji/books/records/inventoryCount';
import {formatNumber, formatYen, parseYen, sumYen} from '@aotoji/books/yen';
import {t} from 'i18next';
import {formatQuantity, parseQuantityThousandths} from './numberText';

export interface InventoryFormValues {
  /** Used in the first year only. Later years inherit their opening stock. */
  openingText: string;
  mode: 'items' | 'total';
  items: InventoryItem[];
  totalText: string;
}

export interface ItemFormValues {
  name: string;
  quantityText: string;
  unitCostText: string;
}

export const EMPTY_ITEM_FORM: ItemFormValues = {name: '', quantityText: '', unitCostText: ''};

export function readInventoryForm(books: Books, year: number): InventoryFormValues {
  const count = books.inventoryCounts.get(String(year));
  const isTotal =
    count !== undefined && count.items.length === 0 && (count.posted || count.closingYen > 0);
  const openingYen =
    count && !count.posted ? count.openingYen : computeOpeningStockYen(books, year);
  return {
    openingText: openingYen > 0 ? formatNumber(openingYen) : '',
    mode: isTotal ? 'total' : 'items',
    items: count?.items ?? [],
    totalText: isTotal ? formatNumber(count.closingYen) : '',
  };
}

function validateClosingStock(
  {mode, items, totalText}: InventoryFormValues,
  closingYen: number,
): string | null {
  // Zero stock must be typed, so that an untouched form is never posted as a count.
  if (mode === 'items' && items.length === 0) return t('yearEnd.validation.itemRequired');
  if (mode === 'total' && totalText.trim() === '') return t('yearEnd.validation.totalRequired');
  if (mode === 'total') return validateAmountText(totalText, {isOptional: true});
  return closingYen > LIMITS.amountYen
    ? t('common.validation.amountTooLarge', {max: formatYen(LIMITS.amountYen)})
    : null;
}

/** `count` is usable only where `errors` are null. */
export function evaluateInventoryForm(books: Books, year: number, values: InventoryFormValues) {
  const items = values.mode === 'items' ? values.items : [];
  const closingYen =
    values.mode === 'items' ? sumYen(items, computeItemYen) : (parseYen(values.totalText) ?? 0);
  const openingYen =
    year === getFirstYear(books)
      ? (parseYen(values.openingText) ?? 0)
      : computeOpeningStockYen(books, year);
  return {
    count: {year, openingYen, closingYen, items},
    errors: {
      opening: validateAmountText(values.openingText, {isOptional: true}),
      closing: validateClosingStock(values, closingYen),
    },
  };
}

export function readItemForm({
  name,
  quantityThousandths,
  unitCostYen,
}: InventoryItem): ItemFormValues {
  return {
    name,
    quantityText: formatQuantity(quantityThousandths),
    unitCostText: formatNumber(unitCostYen),
  };
}

/** `item` is null while any field has an error. */
export function evaluateItemForm({name, quantityText, unitCostText}: ItemFormValues) {
  const quantityThousandths = parseQuantityThousandths(quantityText);
  const unitCostYen = parseYen(unitCostText);
  const isQuantityValid =
    quantityThousandths !== null && quantityThousandths <= MAX_ITEM_QUANTITY * 1_000;
  const errors = {
    name: validateText(name, LIMITS.nameLength),
    quantity: isQuantityValid
      ? null
      : t('yearEnd.validation.quantity', {max: formatNumber(MAX_ITEM_QUANTITY)}),
    unitCost: validateAmountText(unitCostText),
  };
  const isValid = isQuantityValid && unitCostYen !== null && !errors.name && !errors.unitCost;
  return {errors, item: isValid ? {name: name.trim(), quantityThousandths, unitCostYen} : null};
}
