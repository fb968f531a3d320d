import {EntryLinesCard} from '@/components/books/EntryLinesCard';
import {TextField} from '@/components/form/TextField';
import {Button} from '@/components/ui/Button';
import {Screen} from '@/components/ui/Screen';
import {Text} from '@/components/ui/Text';
import {showToast} from '@/components/ui/Toast';
import {EvidencePreview} from '@/features/evidence/presentation/EvidencePreview';
import {showErrorToast, useAction} from '@/hooks/useAction';
import {usePostedToast} from '@/hooks/usePostedToast';
import {useFormatters} from '@/i18n/useFormatters';
import {useBooks, useSaveChange} from '@/store/hooks';
import {confirmDrafts} from '@aotoji/books/drafts/review';
import {toEntryWrite, voidEntry} from '@aotoji/books/entries/entries';
import {getEntryAmountYen} from '@aotoji/books/entries/lines';
import {listEvidence} from '@aotoji/books/entries/readings';
import type {Entry} from '@aotoji/books/records/entry';
import {formatYen} from '@aotoji/books/yen';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {applyDraftEdits} from '../../domain/draftEdits';
import {usePlanOnRefusal} from '../usePlanOnRefusal';
import {AccountChoices} from './AccountChoices';
import {DraftFieldsCard} from './DraftFieldsCard';
import {DraftNotices} from './DraftNotices';
import {useDraftForm} from './useDraftForm';

/** The second tap of a double tap must not act on the draft that has just appeared. */
const DOUBLE_TAP_GUARD_MS = 500;

interface DraftEditorProps {
  draft: Entry;
  /** Counted from 1. */
  position: number;
  draftCount: number;
}

export function DraftEditor({draft, position, draftCount}: DraftEditorProps) {
  const {t} = useTranslation();
  const {formatFullDate} = useFormatters();
  const books = useBooks();
  const saveChange = useSaveChange();
  const showPostedToast = usePostedToast();
  const form = useDraftForm(draft);
  const {review} = form;
  const [evidence] = listEvidence(books, draft);
  // A user who has started to type the receipt in no longer waits for its reading.
  usePlanOnRefusal(form.hasEdits ? [] : [draft.id]);

  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);

  const confirmDraft = useAction(async () => {
    const {date} = review.entry;
    if (!form.validateForm() || date === null) return;
    await saveChange(currentBooks => confirmDrafts(currentBooks, [review]));
    const amount = formatYen(getEntryAmountYen(review.entry));
    await showPostedToast([date], t('entry.posted', {date: formatFullDate(date), amount}));
  });

  const discardDraft = useAction(async () => {
    const editedDraft = applyDraftEdits(draft, form.edits);
    await saveChange(({entries}) =>
      entries.get(draft.id)?.status === 'draft' ? [voidEntry(editedDraft)] : [],
    );
    const restoreDraft = () =>
      saveChange(({entries}) =>
        entries.get(draft.id)?.status === 'voided' ? [toEntryWrite(editedDraft)] : [],
      ).catch(showErrorToast);
    showToast({
      message: t('receipts.detail.discarded'),
      action: {label: t('common.undo'), onPress: restoreDraft},
    });
  });

  // A statement row has no picture of its own, so its description is what identifies it.
  const isStatementRow = draft.source === 'import';
  const descriptionField = (
    <TextField
      label={t('common.description')}
      placeholder={t('receipts.detail.notePlaceholder')}
      error={form.errors.description}
      value={form.edits.description ?? draft.description}
      onChangeText={description => form.editDraft({description})}
    />
  );
  return (
    <Screen
      title={t('receipts.detail.title')}
      headerRight={<Text variant="secondary" color="muted">{`${position} / ${draftCount}`}</Text>}
      footer={
        <>
          <Button
            variant="secondary"
            className="min-w-24"
            label={t('receipts.detail.discard')}
            isDisabled={isGuarded}
            onPress={discardDraft.run}
          />
          <Button
            className="flex-1"
            label={t(
              position < draftCount ? 'receipts.detail.confirmAndNext' : 'receipts.detail.confirm',
            )}
            isDisabled={isGuarded}
            onPress={confirmDraft.run}
          />
        </>
      }
    >
      {evidence && <EvidencePreview evidence={evidence} />}
      <DraftNotices review={review} />
      {isStatementRow && descriptionField}
      <DraftFieldsCard form={form} />
      <AccountChoices form={form} />
      <EntryLinesCard lines={form.errors.amount ? [] : review.entry.lines} />
      {!isStatementRow && descriptionField}
    </Screen>
  );
}
