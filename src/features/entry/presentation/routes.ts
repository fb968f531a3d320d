import type {TemplateContent} from '@aotoji/books/records/template';
import {TransportCalendarScreen} from './calendar/TransportCalendarScreen';
import {SimpleEntryScreen} from './SimpleEntryScreen';
import {TemplateFormScreen} from './templates/TemplateFormScreen';
import {TemplatesScreen} from './templates/TemplatesScreen';

export type EntryParamList = {
  /** `entryId` edits that entry. Each other param prefills a new one. */
  SimpleEntry:
    | {entryId?: string; templateId?: string; copyOfEntryId?: string; refundOfEntryId?: string}
    | undefined;
  Templates: undefined;
  /** `templateId` edits that template; `content` prefills a new one. */
  TemplateForm: {templateId?: string; content?: TemplateContent} | undefined;
  TransportCalendar: undefined;
};

export const ENTRY_SCREENS = {
  SimpleEntry: SimpleEntryScreen,
  Templates: TemplatesScreen,
  TemplateForm: TemplateFormScreen,
  TransportCalendar: TransportCalendarScreen,
};
