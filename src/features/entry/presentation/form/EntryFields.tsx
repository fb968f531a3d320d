import {EntryLinesCard} from '@/components/books/EntryLinesCard';
import {Button} from '@/components/ui/Button';
import {useValidationToast} from '@/hooks/useValidationToast';
import {useMainNavigation} from '@/navigation/routes';
import type {Entry} from '@aotoji/books/records/entry';
import {toEntryLines} from '@aotoji/books/simpleEntry/buildLines';
import Bookmark from 'lucide-react-native/icons/bookmark';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {readTemplateContent} from '../../domain/transactionForm';
import {findFirstError, validateTransactionForm} from '../../domain/validation';
import {DateRow} from './DateRow';
import {EvidenceField} from './EvidenceField';
import {OpenInvoices} from './OpenInvoices';
import {OutstandingBalance} from './OutstandingBalance';
import {TransactionFields} from './TransactionFields';
import type {EntryFormState} from './useEntryForm';

interface EntryFieldsProps {
  state: EntryFormState;
  /** The entry being edited. Absent for a new one. */
  original?: Entry;
  /** Shown under the fields. */
  notice?: ReactNode;
}

export function EntryFields({state, original, notice}: EntryFieldsProps) {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const {values, setValues, control} = state;
  const showValidationToast = useValidationToast(values);
  const {simple} = values.transaction;
  const [isInitiallyBlank] = useState(simple.amountText === '');
  const content = readTemplateContent(values.transaction);

  function openTemplateForm() {
    const message = findFirstError(validateTransactionForm(values.transaction, {isOptional: true}));
    if (message) showValidationToast(message);
    else navigation.push('TemplateForm', {content});
  }

  return (
    <>
      <TransactionFields
        {...control}
        autoFocus={isInitiallyBlank}
        dateRow={
          <DateRow date={values.date} onChange={date => setValues(form => ({...form, date}))} />
        }
      >
        {!original && simple.type === 'collection' && <OpenInvoices {...control} />}
        {!original && <OutstandingBalance accountId={simple.accountId} date={values.date} />}
      </TransactionFields>
      {notice}
      <EvidenceField
        savedEvidenceIds={original?.evidenceIds ?? []}
        edits={values.evidenceEdits}
        onUpdate={update =>
          setValues(form => ({...form, evidenceEdits: update(form.evidenceEdits)}))
        }
      />
      {!values.transaction.advancedLines && <EntryLinesCard lines={toEntryLines(content.lines)} />}
      <Button
        variant="text"
        size="compact"
        icon={Bookmark}
        label={t('journal.actions.template')}
        onPress={openTemplateForm}
      />
    </>
  );
}
