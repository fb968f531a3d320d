import {formatAccountName} from '@aotoji/books/accounts/accounts';
import {isDefaultAccountId} from '@aotoji/books/accounts/defaultChart';
import {formatDate, formatJapanTime} from '@aotoji/books/dates';
import type {Language} from '@aotoji/books/language';
import type {Account} from '@aotoji/books/records/account';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

const WORD_JOINER = '\u2060';

/** Japanese may wrap between any two characters, which would split "Supplies (消耗品費)". */
export function joinBracketedText(text: string): string {
  return text.replace(
    / \(([^ -~]+)\)$/,
    (_match, name: string) => ` (${[...name].join(WORD_JOINER)})`,
  );
}

/** Formatters for the current language. Yen is formatted the same in both: see formatYen. */
export function useFormatters() {
  const {t, i18n} = useTranslation();
  const language = i18n.language as Language;
  return useMemo(
    () => ({
      language,
      formatFullDate: (date: string) => formatDate(date, t('common.formats.fullDate')),
      formatMonthDay: (date: string) => formatDate(date, t('common.formats.monthDay')),
      formatYearMonth: (date: string) => formatDate(date, t('common.formats.yearMonth')),
      formatMonth: (date: string) => formatDate(date, t('common.formats.month')),
      formatTimestamp: (timestamp: string) =>
        formatJapanTime(timestamp, `${t('common.formats.fullDate')} H:mm`),
      formatAccount: (account: Account) => joinBracketedText(formatAccountName(account, language)),
      /** One plain line about a built-in account; "" for the user's own. */
      explainAccount: ({id}: Account) =>
        isDefaultAccountId(id) ? t(`accounts.explanations.${id}`) : '',
      /** Joins the non-empty parts of a subtitle. */
      joinParts: (...parts: (string | null | undefined | false)[]) =>
        parts.filter(Boolean).join(t('common.formats.separator')),
    }),
    [t, language],
  );
}
