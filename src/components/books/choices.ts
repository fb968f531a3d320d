import {useFormatters} from '@/i18n/useFormatters';
import {useBooks} from '@/store/hooks';
import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import {listPaymentMethods} from '@aotoji/books/accounts/paymentMethods';
import {getAccount} from '@aotoji/books/books';
import type {Direction} from '@aotoji/books/records/entry';
import {TAX_CATEGORIES, type TaxCategory} from '@aotoji/books/records/fields';
import {useTranslation} from 'react-i18next';
import type {Choice} from '../ui/ChoiceSheet';

/** Payment methods in plain words. Each value is an account id. */
export function usePaymentChoices(direction: Direction): Choice<string>[] {
  const {t} = useTranslation();
  const {formatAccount} = useFormatters();
  const books = useBooks();
  const plainLabels: Record<string, string> = {
    [ACCOUNT_ID.otherPayables]: t('accounts.payment.card'),
    [ACCOUNT_ID.prepayments]: t('accounts.payment.prepaid'),
    [ACCOUNT_ID.ownerContributions]: t('accounts.payment.private'),
    [ACCOUNT_ID.ownerDrawings]: t('accounts.payment.private'),
    [ACCOUNT_ID.accountsPayable]: t('accounts.payment.payLater'),
    [ACCOUNT_ID.accountsReceivable]: t('accounts.payment.receiveLater'),
  };
  return listPaymentMethods(books, direction).map(({accountId, kind}) => ({
    value: accountId,
    label: plainLabels[accountId] ?? formatAccount(getAccount(books, accountId)),
    description: t(`accounts.paymentHints.${kind}`),
  }));
}

export function useTaxCategoryChoices(): Choice<TaxCategory>[] {
  const {t} = useTranslation();
  return TAX_CATEGORIES.map(value => ({
    value,
    label: t(`accounts.taxCategories.${value}`),
    description: t(`accounts.taxCategoryHints.${value}`),
  }));
}
