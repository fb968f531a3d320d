export type EntryParamList = {
  /** `entryId` edits that entry. */
  SimpleEntry: {entryId?: string; templateId?: string; refundOfEntryId?: string} | undefined;
  Templates: undefined;
  TransportCalendar: undefined;
};

export const ENTRY_SCREENS = {};
