import {showToast} from '@/components/ui/Toast';
import {AttachEvidenceButtons} from '@/features/evidence/presentation/AttachEvidenceButtons';
import {useSaveChange} from '@/store/hooks';
import {getRecord, type RecordWrite} from '@aotoji/books/books';
import {toEntryWrite} from '@aotoji/books/entries/entries';
import type {Evidence} from '@aotoji/books/records/evidence';
import {useTranslation} from 'react-i18next';

export function AttachToEntryButtons({entryId}: {entryId: string}) {
  const {t} = useTranslation();
  const saveChange = useSaveChange();

  async function attachEvidence(evidence: Evidence[]) {
    await saveChange(books => {
      const entry = getRecord(books, 'entries', entryId);
      const evidenceIds = [...entry.evidenceIds, ...evidence.map(({id}) => id)];
      return [
        ...evidence.map((record): RecordWrite => ({collection: 'evidence', record})),
        toEntryWrite({...entry, evidenceIds}),
      ];
    });
    showToast({message: t('common.saved')});
  }

  return <AttachEvidenceButtons onAttach={attachEvidence} />;
}
