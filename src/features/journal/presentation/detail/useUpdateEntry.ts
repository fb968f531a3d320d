import {useSaveChange} from '@/store/hooks';
import {getRecord, type RecordWrite} from '@aotoji/books/books';
import {toEntryWrite} from '@aotoji/books/entries/entries';
import type {Entry} from '@aotoji/books/records/entry';

/** `getFields` receives the stored entry, so a change pulled since the last render is kept. */
export function useUpdateEntry(entryId: string) {
  const saveChange = useSaveChange();
  return (getFields: (entry: Entry) => Partial<Entry>, otherWrites: RecordWrite[] = []) =>
    saveChange(books => {
      const entry = getRecord(books, 'entries', entryId);
      return [...otherWrites, toEntryWrite({...entry, ...getFields(entry)})];
    });
}
