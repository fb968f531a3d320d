import {EntryDetailScreen} from './detail/EntryDetailScreen';
import {JournalScreen} from './list/JournalScreen';

export type JournalParamList = {
  /** `from` and `to` are inclusive dates. A null `counterpartyId` matches entries without one. */
  Journal:
    | {
        accountId?: string;
        counterpartyId?: string | null;
        from?: string;
        to?: string;
        entryIds?: string[];
      }
    | undefined;
  EntryDetail: {entryId: string; tab?: 'history'};
};

export const JOURNAL_SCREENS = {Journal: JournalScreen, EntryDetail: EntryDetailScreen};
