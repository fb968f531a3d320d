import {DuplicateNotice} from '@/components/books/DuplicateNotice';
import {Screen} from '@/components/ui/Screen';
import {useServices} from '@/services/context';
import {getToday} from '@/services/today';
import {useBooks} from '@/store/hooks';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {NO_EVIDENCE_EDITS} from '../domain/entryForm';
import {createTransactionForm, type TransactionForm} from '../domain/transactionForm';
import {EntryFields} from './form/EntryFields';
import {PostButtons} from './form/PostButtons';
import {ModeToggle} from './form/TransactionFields';
import {useEntryForm} from './form/useEntryForm';
import {useLikelyDuplicate} from './form/useLikelyDuplicate';

interface NewEntryProps {
  createTransaction: () => TransactionForm;
  startsFromTemplate: boolean;
}

export function NewEntry({createTransaction, startsFromTemplate}: NewEntryProps) {
  const {t} = useTranslation();
  const {createId} = useServices();
  const books = useBooks();
  // The id is fixed before saving, so a tap during the closing animation cannot post twice.
  const [identity, setIdentity] = useState(() => ({
    id: createId(),
    isFromTemplate: startsFromTemplate,
  }));
  const state = useEntryForm(() => ({
    transaction: createTransaction(),
    date: getToday(),
    evidenceEdits: NO_EVIDENCE_EDITS,
  }));
  const {transaction, date} = state.values;
  const duplicate = useLikelyDuplicate(state.values, identity);

  function startNextEntry() {
    setIdentity({id: createId(), isFromTemplate: false});
    state.resetForm({
      transaction: createTransactionForm(books, transaction.simple.type),
      date,
      evidenceEdits: NO_EVIDENCE_EDITS,
    });
  }

  return (
    <Screen
      key={identity.id}
      title={t(transaction.advancedLines ? 'entry.advanced.title' : 'home.simpleEntry')}
      headerRight={<ModeToggle {...state.control} />}
      footer={
        <PostButtons
          state={state}
          identity={identity}
          duplicate={duplicate}
          onContinue={startNextEntry}
        />
      }
    >
      <EntryFields state={state} notice={duplicate && <DuplicateNotice duplicate={duplicate} />} />
    </Screen>
  );
}
