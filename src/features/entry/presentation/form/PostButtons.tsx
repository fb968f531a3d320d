import {useDescribeEntry} from '@/components/books/useDescribeEntry';
import {Button} from '@/components/ui/Button';
import {confirmAction} from '@/components/ui/Dialog';
import {showErrorToast, useAction} from '@/hooks/useAction';
import {usePostedToast} from '@/hooks/usePostedToast';
import {useFormatters} from '@/i18n/useFormatters';
import {useSaveChange} from '@/store/hooks';
import {getRecord} from '@aotoji/books/books';
import {voidEntry} from '@aotoji/books/entries/entries';
import {getEntryAmountYen} from '@aotoji/books/entries/lines';
import type {Entry} from '@aotoji/books/records/entry';
import {formatYen} from '@aotoji/books/yen';
import {useTranslation} from 'react-i18next';
import {buildPostWrites, type EntryIdentity} from '../../domain/entryForm';
import {readFormLines} from '../../domain/transactionForm';
import {DifferenceBadge} from './DifferenceBadge';
import type {EntryFormState} from './useEntryForm';

interface PostButtonsProps {
  state: EntryFormState;
  identity: EntryIdentity;
  duplicate: Entry | undefined;
  /** Called after "post and next" has saved the entry. */
  onContinue: () => void;
}

export function PostButtons({state, identity, duplicate, onContinue}: PostButtonsProps) {
  const {t} = useTranslation();
  const {formatFullDate} = useFormatters();
  const describeEntry = useDescribeEntry();
  const saveChange = useSaveChange();
  const showPostedToast = usePostedToast();
  const {transaction, date} = state.values;

  function confirmDuplicate(entry: Entry): Promise<boolean> {
    return confirmAction({
      title: t('entry.duplicate.title'),
      message: t('entry.duplicate.message', {summary: describeEntry(entry)}),
      confirmLabel: t('entry.duplicate.confirm'),
    });
  }

  function undoPosting() {
    saveChange(currentBooks => [voidEntry(getRecord(currentBooks, 'entries', identity.id))]).catch(
      showErrorToast,
    );
  }

  const postEntry = useAction(async (onPosted: () => void) => {
    if (!state.validateForm() || (duplicate && !(await confirmDuplicate(duplicate)))) return;
    await saveChange(
      (currentBooks, {now}) => buildPostWrites(currentBooks, state.values, identity, now),
      onPosted,
    );
    const amount = formatYen(getEntryAmountYen({lines: readFormLines(transaction)}));
    await showPostedToast([date], t('entry.posted', {date: formatFullDate(date), amount}), {
      label: t('common.undo'),
      onPress: undoPosting,
    });
  });

  return (
    <>
      <DifferenceBadge form={transaction}>
        <Button
          variant="secondary"
          className="shrink"
          label={t('entry.postAndContinue')}
          onPress={() => postEntry.run(onContinue)}
        />
      </DifferenceBadge>
      <Button
        className="grow"
        label={t('entry.post')}
        onPress={() => postEntry.run(state.closeScreen)}
      />
    </>
  );
}
