export type JournalParamList = {
  /** `from` and `to` are inclusive dates. */
  Journal:
    | {accountId?: string; counterpartyId?: string; from?: string; to?: string; entryIds?: string[]}
    | undefined;
  EntryDetail: {entryId: string; tab?: 'history'};
};

export const JOURNAL_SCREENS = {};
