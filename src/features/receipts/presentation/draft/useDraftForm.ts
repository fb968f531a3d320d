import {showErrorToast} from '@/hooks/useAction';
import {useIsForeground} from '@/hooks/useIsForeground';
import {useValidationToast} from '@/hooks/useValidationToast';
import {useBooks, useSaveChange} from '@/store/hooks';
import {proposeEntry} from '@aotoji/books/drafts/proposal';
import {reviewProposal} from '@aotoji/books/drafts/review';
import {toEntryWrite} from '@aotoji/books/entries/entries';
import type {Entry} from '@aotoji/books/records/entry';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {applyDraftEdits, type DraftEdits, validateDraftEdits} from '../../domain/draftEdits';

const BLOCKER_MESSAGE_KEYS = {
  amountMissing: 'common.validation.amountRequired',
  dateMissing: 'common.validation.dateRequired',
  splitUnconfirmed: 'receipts.detail.splitUnconfirmed',
  yearClosed: 'errors.year_closed',
  yearNotStarted: 'errors.year_not_started',
} as const;

/** The draft with the user's edits applied. Edits are saved to it when the screen is left. */
export function useDraftForm(draft: Entry) {
  const {t} = useTranslation();
  const books = useBooks();
  const saveChange = useSaveChange();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [edits, setEdits] = useState<DraftEdits>({});
  const [hasTriedToConfirm, setHasTriedToConfirm] = useState(false);
  const showValidationToast = useValidationToast(edits);
  const hasEdits = Object.keys(edits).length > 0;

  const saveEdits = useEffectEvent(async () => {
    if (!hasEdits) return;
    await saveChange(({entries}) => {
      const current = entries.get(draft.id);
      return current?.status === 'draft' ? [toEntryWrite(applyDraftEdits(current, edits))] : [];
    });
    // Clearing them lets a change made on another screen, such as an applied account, show.
    setEdits(current => (current === edits ? {} : current));
  });
  const isVisible = isFocused && isForeground;
  useEffect(() => {
    if (isVisible) return () => void saveEdits().catch(showErrorToast);
  }, [isVisible]);

  const review = reviewProposal(books, proposeEntry(books, applyDraftEdits(draft, edits)));
  const editErrors = validateDraftEdits(edits);
  const isAmountMissing = hasTriedToConfirm && review.amountYen === null;
  const isDateMissing = hasTriedToConfirm && review.entry.date === null;

  return {
    review,
    edits,
    hasEdits,
    errors: {
      ...editErrors,
      amount: editErrors.amount ?? (isAmountMissing ? t('common.validation.amountRequired') : null),
      date: isDateMissing ? t('common.validation.dateRequired') : null,
    },
    editDraft: (newEdits: DraftEdits) => setEdits(current => ({...current, ...newEdits})),
    /** Returns whether the draft can be confirmed. Otherwise a toast repeats the first error. */
    validateForm(): boolean {
      setHasTriedToConfirm(true);
      const message =
        Object.values(editErrors).find(error => error !== null) ??
        (review.blocker && t(BLOCKER_MESSAGE_KEYS[review.blocker]));
      if (message !== null) showValidationToast(message);
      return message === null;
    },
  };
}

export type DraftForm = ReturnType<typeof useDraftForm>;
