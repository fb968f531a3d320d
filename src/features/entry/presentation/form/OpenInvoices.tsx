import {ListCard} from '@/components/ui/Card';
import type {Choice} from '@/components/ui/ChoiceSheet';
import {OptionRow} from '@/components/ui/ListRow';
import {Notice} from '@/components/ui/Notice';
import {SearchSheet} from '@/components/ui/SearchSheet';
import {SectionHeader} from '@/components/ui/SectionHeader';
import {useSheet} from '@/hooks/useSheet';
import {useFormatters} from '@/i18n/useFormatters';
import {useBooks} from '@/store/hooks';
import {getCounterpartyName} from '@aotoji/books/counterparties';
import {listOpenInvoices, type OpenInvoice} from '@aotoji/books/receivables';
import {formatYen} from '@aotoji/books/yen';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {selectInvoice} from '../../domain/prefill';
import type {FormControl} from './formControl';

const INLINE_ROW_COUNT = 3;

function getInvoiceId(invoice: OpenInvoice): string {
  return invoice.entry?.id ?? 'broughtForward';
}

/** Choosing an unpaid invoice fills in its collection. */
export function OpenInvoices({form, onChange}: FormControl) {
  const {t} = useTranslation();
  const {formatMonthDay, joinParts} = useFormatters();
  const books = useBooks();
  const sheet = useSheet();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const invoices = listOpenInvoices(books);
  if (invoices.length === 0) return <Notice tone="warning" message={t('entry.invoices.none')} />;

  const selected = invoices.find(invoice => getInvoiceId(invoice) === selectedId);
  const inlineInvoices = new Set(invoices.slice(0, INLINE_ROW_COUNT));
  if (selected) inlineInvoices.add(selected);

  const getSubject = ({entry}: OpenInvoice) =>
    entry?.description ?? t('entry.invoices.broughtForward');

  function toChoice(invoice: OpenInvoice): Choice<OpenInvoice> {
    return {
      value: invoice,
      label: joinParts(formatYen(invoice.remainingYen), getCounterpartyName(books, invoice)),
      description: joinParts(formatMonthDay(invoice.date), getSubject(invoice)),
    };
  }

  function chooseInvoice(invoice: OpenInvoice) {
    setSelectedId(getInvoiceId(invoice));
    const description = joinParts(t('entry.invoices.payment'), getSubject(invoice));
    onChange(selectInvoice(books, form, invoice, description));
  }

  return (
    <>
      <SectionHeader
        title={t('entry.invoices.title')}
        action={
          invoices.length > INLINE_ROW_COUNT
            ? {label: t('common.seeAll'), onPress: sheet.open}
            : undefined
        }
      />
      <ListCard>
        {[...inlineInvoices].map(toChoice).map(({value, label, description}) => (
          <OptionRow
            key={getInvoiceId(value)}
            title={label}
            subtitle={description}
            numberOfLines={1}
            isSelected={value === selected}
            onPress={() => chooseInvoice(value)}
          />
        ))}
      </ListCard>
      {sheet.control.isOpen && (
        <SearchSheet
          title={t('entry.invoices.title')}
          placeholder={t('journal.filter.search')}
          choices={invoices.map(toChoice)}
          value={selected}
          onSelect={invoice => invoice && chooseInvoice(invoice)}
          onClose={sheet.control.onClose}
        />
      )}
    </>
  );
}
