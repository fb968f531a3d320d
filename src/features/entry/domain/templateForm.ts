import type {RecordWrite} from '@aotoji/books/books';
import type {Template} from '@aotoji/books/records/template';
import {readTemplateContent, type TransactionForm} from './transactionForm';

export interface TemplateForm {
  name: string;
  isTransportRoute: boolean;
  transaction: TransactionForm;
}

export function canBeRoute({simple, advancedLines}: TransactionForm): boolean {
  return advancedLines === null && simple.type === 'expense';
}

export function isRouteForm({isTransportRoute, transaction}: TemplateForm): boolean {
  return isTransportRoute && canBeRoute(transaction);
}

export function toTemplateWrite(record: Template): RecordWrite {
  return {collection: 'templates', record};
}

export function buildTemplate(id: string, form: TemplateForm): Template {
  return {
    ...readTemplateContent(form.transaction),
    id,
    name: form.name.trim(),
    isTransportRoute: isRouteForm(form),
    archived: false,
  };
}
