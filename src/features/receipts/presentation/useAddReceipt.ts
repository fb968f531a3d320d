import {storeEvidenceFile} from '@/features/evidence/data/storeEvidenceFile';
import {useServices} from '@/services/context';
import type {LocalFile} from '@/services/types';
import {useUserRuntime} from '@/store/hooks';
import {createEntry, toEntryWrite} from '@aotoji/books/entries/entries';

/** Stores a photo or PDF with an empty draft, which queues its reading. Returns the draft's id. */
export function useAddReceipt(): (file: LocalFile) => Promise<string> {
  const services = useServices();
  const {localBooks, user} = useUserRuntime();
  return async file => {
    const evidence = await storeEvidenceFile(services, user.id, file);
    const draftId = services.createId();
    await localBooks.saveChange((_books, {now}) => [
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
