import {useFormatters} from '@/i18n/useFormatters';
import {useBooks} from '@/store/hooks';
import {getCounterpartyName} from '@aotoji/books/counterparties';
import type {Entry, EntryLine, Side} from '@aotoji/books/records/entry';
import {formatYen} from '@aotoji/books/yen';
import {useTranslation} from 'react-i18next';

export interface SnapshotField {
  label: string;
  /** "" if the snapshot has no value. */
  text: string;
}

/** Returns a function that describes a snapshot as the same fields in the same order every time. */
export function useSnapshotFields(): (snapshot: Entry) => SnapshotField[] {
  const {t} = useTranslation();
  const {formatAccount, formatFullDate, joinParts} = useFormatters();
  const books = useBooks();

  // A rejected revision may name an account that is not in the books.
  function formatAccountId(accountId: string): string {
    const account = books.accounts.get(accountId);
    return account ? formatAccount(account) : accountId;
  }

  function formatLine({accountId, amountYen, taxCategory, isWithholding}: EntryLine): string {
    return joinParts(
      `${formatAccountId(accountId)} ${formatYen(amountYen)}`,
      taxCategory !== 'outside' && t(`accounts.taxCategories.${taxCategory}`),
      isWithholding && t('journal.detail.withheld'),
    );
  }

  function formatSide({lines}: Entry, side: Side): string {
    return lines
      .filter(line => line.side === side)
      .map(formatLine)
      .join('\n');
  }

  function formatDraftFields({draftFields = {}}: Entry): string {
    const {amountYen, payee, accountId, paymentAccountId} = draftFields;
    return joinParts(
      amountYen !== undefined && formatYen(amountYen),
      payee,
      accountId && formatAccountId(accountId),
      paymentAccountId && formatAccountId(paymentAccountId),
    );
  }

  return snapshot => [
    {label: t('common.date'), text: snapshot.date ? formatFullDate(snapshot.date) : ''},
    {label: t('common.description'), text: snapshot.description},
    {label: t('common.counterparty'), text: getCounterpartyName(books, snapshot)},
    {label: t('common.debit'), text: formatSide(snapshot, 'debit')},
    {label: t('common.credit'), text: formatSide(snapshot, 'credit')},
    {label: t('common.statuses.draft'), text: formatDraftFields(snapshot)},
    {
      label: t('evidence.title'),
      text: snapshot.evidenceIds.map(id => books.evidence.get(id)?.fileName ?? id).join('\n'),
    },
    {
      label: t('journal.history.flags'),
      text: joinParts(...snapshot.flags.map(flag => t(`common.flags.${flag}`))),
    },
  ];
}
