import {useFormatters} from '@/i18n/useFormatters';
import {useBooks} from '@/store/hooks';
import {getAccount} from '@aotoji/books/books';
import type {Finding} from '@aotoji/books/checks/finding';
import type {TaxCategory} from '@aotoji/books/records/fields';
import {formatNumber, formatYen} from '@aotoji/books/yen';
import {useTranslation} from 'react-i18next';

/** `problem` says what is wrong; `advice`, why it matters and what to do. */
export function useFindingText(finding: Finding): {problem: string; advice: string} {
  const {t} = useTranslation();
  const {formatMonthDay, formatMonth, formatAccount} = useFormatters();
  const books = useBooks();
  const {cause, date, details} = finding;
  const formatAccountId = (id?: string | null) => (id ? formatAccount(getAccount(books, id)) : '');
  const formatTaxCategory = (category?: TaxCategory) =>
    category ? t(`accounts.taxCategories.${category}`) : '';
  const values = {
    date: date ? formatMonthDay(date) : '',
    month: date ? formatMonth(date) : '',
    total: formatNumber(finding.entries.length),
    amount: formatYen(finding.amountYen),
    actual: formatYen(details.actualYen ?? 0),
    expected: formatYen(details.expectedYen ?? 0),
    account: formatAccountId(finding.accountId),
    expectedAccount: formatAccountId(details.expectedAccountId),
    actualTaxCategory: formatTaxCategory(details.actualTaxCategory),
    expectedTaxCategory: formatTaxCategory(details.expectedTaxCategory),
    payee: details.payee ?? '',
    asset: details.asset?.name ?? '',
    step: details.step ? t(`check.steps.${details.step}`) : '',
    methodProblem: details.methodProblem
      ? t(`yearEnd.methodProblems.${details.methodProblem}`)
      : '',
  };
  return {
    problem: t(`check.causes.${cause}.problem`, values),
    advice: t(`check.causes.${cause}.advice`, values),
  };
}
