import {useFormatters} from '@/i18n/useFormatters';
import {useBooks} from '@/store/hooks';
import {getCounterpartyName} from '@aotoji/books/counterparties';
import {getEntryAmountYen} from '@aotoji/books/entries/lines';
import type {Entry} from '@aotoji/books/records/entry';
import {formatYen} from '@aotoji/books/yen';
import {useTranslation} from 'react-i18next';

/** Returns a function that names an entry in one line, by its date, subject and amount. */
export function useDescribeEntry(): (entry: Entry) => string {
  const {t} = useTranslation();
  const {formatMonthDay, joinParts} = useFormatters();
  const books = useBooks();
  return entry =>
    joinParts(
      entry.date && formatMonthDay(entry.date),
      entry.description || getCounterpartyName(books, entry),
      entry.lines.length > 0 && formatYen(getEntryAmountYen(entry)),
    ) || t('evidence.photo');
}
