import {storeEvidenceFile} from '@/features/evidence/data/storeEvidenceFile';
import {useServices} from '@/services/context';
import type {LocalFile} from '@/services/types';
import {useSaveChange, useUserRuntime} from '@/store/hooks';
import {createEntry, toEntryWrite} from '@aotoji/books/entries/entries';
import type {Evidence} from '@aotoji/books/records/evidence';
import {recordReadingRequest} from './usePlanOnRefusal';

/** Saves a stored file with an empty draft, which queues its reading. Returns the draft's id. */
export function useAddStoredReceipt(): (evidence: Evidence) => Promise<string> {
  const {createId} = useServices();
  const saveChange = useSaveChange();
  return async evidence => {
    const draftId = createId();
    recordReadingRequest(draftId);
    await saveChange((_books, {now}) => [
      {collection: 'evidence', record: evidence},
      toEntryWrite(
        createEntry({
          id: draftId,
          status: 'draft',
          source: 'ocr',
          evidenceIds: [evidence.id],
          createdAt: now,
        }),
      ),
    ]);
    return draftId;
  };
}

/** The same for a photo or PDF that is not stored yet. */
export function useAddReceipt(): (file: LocalFile) => Promise<string> {
  const services = useServices();
  const {user} = useUserRuntime();
  const addStoredReceipt = useAddStoredReceipt();
  return async file => addStoredReceipt(await storeEvidenceFile(services, user.id, file));
}
