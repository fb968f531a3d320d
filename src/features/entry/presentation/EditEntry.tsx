import {Button} from '@/components/ui/Button';
import {Screen} from '@/components/ui/Screen';
import {useAction} from '@/hooks/useAction';
import {usePostedToast} from '@/hooks/usePostedToast';
import {getToday} from '@/services/today';
import {useBooks, useSaveChange} from '@/store/hooks';
import type {Entry} from '@aotoji/books/records/entry';
import {toTemplateContent} from '@aotoji/books/simpleEntry/templates';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {buildEditWrites, NO_EVIDENCE_EDITS} from '../domain/entryForm';
import {loadTransactionForm} from '../domain/transactionForm';
import {DifferenceBadge} from './form/DifferenceBadge';
import {EntryFields} from './form/EntryFields';
import {ModeToggle} from './form/TransactionFields';
import {useEntryForm} from './form/useEntryForm';

export function EditEntry({entry}: {entry: Entry}) {
  const {t} = useTranslation();
  const books = useBooks();
  const saveChange = useSaveChange();
  const showPostedToast = usePostedToast();
  const [original] = useState(entry);
  const state = useEntryForm(() => ({
    transaction: loadTransactionForm(books, toTemplateContent(books, original)),
    date: original.date ?? getToday(),
    evidenceEdits: NO_EVIDENCE_EDITS,
  }));

  const saveEntry = useAction(async () => {
    if (!state.validateForm()) return;
    await saveChange(
      currentBooks => buildEditWrites(currentBooks, state.values, original),
      state.closeScreen,
    );
    await showPostedToast([state.values.date], t('common.saved'));
  });

  return (
    <Screen
      title={t('entry.editTitle')}
      headerRight={<ModeToggle {...state.control} />}
      footer={
        <>
          <DifferenceBadge form={state.values.transaction} />
          <Button className="flex-1" label={t('common.save')} onPress={saveEntry.run} />
        </>
      }
    >
      <EntryFields state={state} original={original} />
    </Screen>
  );
}
