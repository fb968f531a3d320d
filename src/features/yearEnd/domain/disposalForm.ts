import {validateAmountText} from '@/i18n/validation';
import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import type {Books} from '@aotoji/books/books';
import type {FixedAsset} from '@aotoji/books/records/fixedAsset';
import {isInOpenYear} from '@aotoji/books/years';
import {formatNumber, parseYen} from '@aotoji/books/yen';
import {t} from 'i18next';

export const DISPOSAL_KINDS = ['sale', 'scrap'] as const;

interface DisposalFormValues {
  kind: (typeof DISPOSAL_KINDS)[number];
  date: string | null;
  priceText: string;
  paymentAccountId: string;
}

export function readDisposalForm({disposedOn, sale}: FixedAsset): DisposalFormValues {
  return {
    kind: disposedOn !== null && sale === null ? 'scrap' : 'sale',
    date: disposedOn,
    priceText: sale ? formatNumber(sale.priceYen) : '',
    paymentAccountId: sale?.paymentAccountId ?? ACCOUNT_ID.ordinaryDeposit,
  };
}

function validateDisposalDate(books: Books, asset: FixedAsset, date: string | null): string | null {
  if (date === null) return t('common.validation.dateRequired');
  if (date < asset.inServiceOn) return t('yearEnd.validation.disposedBeforeUse');
  return isInOpenYear(books, date) ? null : t('yearEnd.validation.yearNotOpen');
}

/** `disposedAsset` is null while any field has an error. */
export function evaluateDisposalForm(
  books: Books,
  asset: FixedAsset,
  {kind, date, priceText, paymentAccountId}: DisposalFormValues,
) {
  const errors = {
    date: validateDisposalDate(books, asset, date),
    price: kind === 'sale' ? validateAmountText(priceText) : null,
  };
  const priceYen = kind === 'sale' ? parseYen(priceText) : null;
  const sale = priceYen === null ? null : {priceYen, paymentAccountId};
  return {
    errors,
    disposedAsset: errors.date || errors.price ? null : {...asset, disposedOn: date, sale},
  };
}
