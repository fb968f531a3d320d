import {useFormatters} from '@/i18n/useFormatters';
import type {ScreenProps} from '@/navigation/routes';
import {useBooks} from '@/store/hooks';
import {toTemplateContent} from '@aotoji/books/simpleEntry/templates';
import {REFUND_TYPES} from '@aotoji/books/simpleEntry/transactionTypes';
import {useTranslation} from 'react-i18next';
import {editTransactionType} from '../domain/prefill';
import {
  createTransactionForm,
  editDescription,
  loadTransactionForm,
  type TransactionForm,
} from '../domain/transactionForm';
import {EditEntry} from './EditEntry';
import {NewEntry} from './NewEntry';

export function SimpleEntryScreen({route}: ScreenProps<'SimpleEntry'>) {
  const {t} = useTranslation();
  const {joinParts} = useFormatters();
  const books = useBooks();
  const {entryId = '', templateId = '', copyOfEntryId = '', refundOfEntryId} = route.params ?? {};
  const entry = books.entries.get(entryId);
  const template = books.templates.get(templateId);

  function createTransaction(): TransactionForm {
    if (template) {
      const description = template.description || template.name;
      return loadTransactionForm(books, {...template, description});
    }
    const sourceEntry = books.entries.get(refundOfEntryId ?? copyOfEntryId);
    if (!sourceEntry) return createTransactionForm(books, 'expense');
    const copy = loadTransactionForm(books, toTemplateContent(books, sourceEntry));
    const refundType = REFUND_TYPES[copy.simple.type];
    if (!refundOfEntryId || !refundType) return copy;
    const description = joinParts(t('entry.form.refund'), sourceEntry.description);
    return editTransactionType(books, editDescription(copy, description), refundType);
  }

  // The key resets the form when a mounted screen is navigated to with other params.
  const key = JSON.stringify(route.params);
  return entry ? (
    <EditEntry key={key} entry={entry} />
  ) : (
    <NewEntry
      key={key}
      createTransaction={createTransaction}
      startsFromTemplate={template !== undefined}
    />
  );
}
