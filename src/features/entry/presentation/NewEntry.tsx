import {DuplicateNotice} from '@/components/books/DuplicateNotice';
import {Button} from '@/components/ui/Button';
import {confirmAction} from '@/components/ui/Dialog';
import {Screen} from '@/components/ui/Screen';
import {showToast} from '@/components/ui/Toast';
import {showErrorToast, useAction} from '@/hooks/useAction';
import {useFormatters} from '@/i18n/useFormatters';
import {useServices} from '@/services/context';
import {getToday} from '@/services/today';
import {useBooks, useSaveChange, useSelectedYear, useSelectYear} from '@/store/hooks';
import {getRecord} from '@aotoji/books/books';
import {getCounterpartyName} from '@aotoji/books/counterparties';
import {getYear} from '@aotoji/books/dates';
import {voidEntry} from '@aotoji/books/entries/entries';
import {getEntryAmountYen} from '@aotoji/books/entries/lines';
import type {Entry} from '@aotoji/books/records/entry';
import {formatYen} from '@aotoji/books/yen';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {buildPostWrites, NO_EVIDENCE_EDITS} from '../domain/entryForm';
import {
  createTransactionForm,
  readFormLines,
  type TransactionForm,
} from '../domain/transactionForm';
import {DifferenceBadge} from './form/DifferenceBadge';
import {EntryFields, useEntryForm} from './form/EntryFields';
import {ModeToggle} from './form/TransactionFields';
import {useLikelyDuplicate} from './form/useLikelyDuplicate';

interface NewEntryProps {
  createTransaction: () => TransactionForm;
  startsFromTemplate: boolean;
}

export function NewEntry({createTransaction, startsFromTemplate}: NewEntryProps) {
  const {t} = useTranslation();
  const {formatFullDate, joinParts} = useFormatters();
  const {createId} = useServices();
  const books = useBooks();
  const saveChange = useSaveChange();
  const selectedYear = useSelectedYear();
  const selectYear = useSelectYear();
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

  function confirmDuplicate(entry: Entry): Promise<boolean> {
    const summary = joinParts(
      entry.date && formatFullDate(entry.date),
      entry.description || getCounterpartyName(books, entry),
      formatYen(getEntryAmountYen(entry)),
    );
    return confirmAction({
      title: t('entry.duplicate.title'),
      message: t('entry.duplicate.message', {summary}),
      confirmLabel: t('entry.duplicate.confirm'),
    });
  }

  function undoPosting() {
    saveChange(currentBooks => [voidEntry(getRecord(currentBooks, 'entries', identity.id))]).catch(
      showErrorToast,
    );
  }

  const postEntry = useAction(async (onPosted: () => void) => {
    if (!state.validate() || (duplicate && !(await confirmDuplicate(duplicate)))) return;
    await saveChange((currentBooks, {now}) =>
      buildPostWrites(currentBooks, state.values, identity, now),
    );
    const amount = formatYen(getEntryAmountYen({lines: readFormLines(transaction)}));
    showToast({
      message: t('entry.posted', {date: formatFullDate(date), amount}),
      action: {label: t('common.undo'), onPress: undoPosting},
    });
    onPosted();
    // Home and the journal list the selected year only.
    if (getYear(date) !== selectedYear) await selectYear(getYear(date));
  });

  function startNextEntry() {
    setIdentity({id: createId(), isFromTemplate: false});
    state.reset({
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
        <>
          <DifferenceBadge form={transaction}>
            <Button
              variant="secondary"
              className="shrink"
              label={t('entry.postAndContinue')}
              onPress={() => postEntry.run(startNextEntry)}
            />
          </DifferenceBadge>
          <Button
            className="grow"
            label={t('entry.post')}
            onPress={() => postEntry.run(state.closeScreen)}
          />
        </>
      }
    >
      <EntryFields state={state} notice={duplicate && <DuplicateNotice duplicate={duplicate} />} />
    </Screen>
  );
}
