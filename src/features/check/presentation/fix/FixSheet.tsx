import {Button} from '@/components/ui/Button';
import {Notice} from '@/components/ui/Notice';
import {Sheet} from '@/components/ui/Sheet';
import {Text} from '@/components/ui/Text';
import {showToast} from '@/components/ui/Toast';
import {showErrorToast, useAction} from '@/hooks/useAction';
import {describeError} from '@/i18n/describeError';
import {useSaveChange} from '@/store/hooks';
import type {Books, RecordWrite} from '@aotoji/books/books';
import {areWritesStale, buildUndoWrites} from '@aotoji/books/checks/fixEffects';
import {buildFixWrites, type Fix} from '@aotoji/books/checks/fixes';
import type {ReportedFinding} from '@aotoji/books/checks/report';
import {resolveFinding} from '@aotoji/books/checks/resolutions';
import {assertWritesAllowed, ChangeRejectedError} from '@aotoji/books/revisions/validation';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFindingText} from '../useFindingText';
import {FixFields} from './FixFields';
import {EditPreview, EntryVersionCard, ProfitChange} from './FixPreview';
import {MergePreview} from './MergePreview';
import {useFixForm} from './useFixForm';

interface FixSheetProps {
  finding: ReportedFinding;
  proposedFix: Fix;
  /** The books from which the finding was computed. */
  books: Books;
  onClose: () => void;
}

/** Why the writes could not be saved, such as a closed year, or null if they can. */
function findRejection(books: Books, writes: readonly RecordWrite[]): ChangeRejectedError | null {
  try {
    assertWritesAllowed(books, writes);
    return null;
  } catch (error) {
    if (error instanceof ChangeRejectedError) return error;
    throw error;
  }
}

export function FixSheet({finding, proposedFix, books, onClose}: FixSheetProps) {
  const {t} = useTranslation();
  const saveChange = useSaveChange();
  const {problem} = useFindingText(finding);
  const form = useFixForm(proposedFix);
  const [openedAt] = useState(() => new Date().toISOString());
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {fix} = form;
  const hasInvalidPart = form.partFields.some(field => field.error !== null);
  const previewWrites = hasInvalidPart ? [] : buildFixWrites(books, fix, openedAt);
  const rejection = findRejection(books, previewWrites);
  const currentEntry = 'entry' in fix ? books.entries.get(fix.entry.id) : undefined;
  // Any other rejection may mean an unknown account, which a preview cannot name.
  const canPreview = rejection === null || rejection.code === 'year_closed';

  const applyFix = useAction(async () => {
    setIsSubmitted(true);
    if (previewWrites.length === 0) return;
    let undoWrites: RecordWrite[] = [];
    await saveChange((currentBooks, {now}) => {
      if (areWritesStale(books, currentBooks, previewWrites)) return [];
      const writes = [...buildFixWrites(currentBooks, fix, now)];
      // The conflict stays in history, and would be listed again after the record's next edit.
      if (fix.kind === 'reapplyChange') writes.push(resolveFinding(finding, '', now));
      undoWrites = buildUndoWrites(currentBooks, writes);
      return writes;
    });
    onClose();
    if (undoWrites.length === 0) return showToast({message: t('check.fix.stale'), isError: true});
    showToast({
      message: t('check.fix.applied'),
      action: {
        label: t('common.undo'),
        onPress: () => saveChange(() => undoWrites).catch(showErrorToast),
      },
    });
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(`check.fixes.${fix.kind}`)}
      footer={
        <Button
          className="flex-1"
          label={t('check.fix.apply')}
          isDisabled={rejection !== null}
          isLoading={applyFix.isPending}
          onPress={applyFix.run}
        />
      }
    >
      <Text variant="secondary" color="muted">
        {fix.kind === 'payPrivately' ? t('check.fix.payPrivatelyHint') : problem}
      </Text>
      <FixFields form={form} isSubmitted={isSubmitted} />
      {rejection !== null && <Notice tone="danger" message={describeError(rejection)} />}
      {previewWrites.length === 0 && currentEntry && (
        <EntryVersionCard books={books} entry={currentEntry} label={t('check.fix.before')} />
      )}
      {previewWrites.length > 0 && canPreview && (
        <>
          <ProfitChange books={books} writes={previewWrites} />
          {fix.kind === 'merge' ? (
            <MergePreview books={books} entries={fix.entries} />
          ) : (
            <EditPreview books={books} writes={previewWrites} />
          )}
          <Text variant="caption" color="muted">
            {t('check.fix.historyNote')}
          </Text>
        </>
      )}
    </Sheet>
  );
}
