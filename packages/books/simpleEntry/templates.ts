import type {Books} from '../books';
import {getCounterpartyName} from '../counterparties';
import type {Entry} from '../records/entry';
import type {Template, TemplateContent} from '../records/template';
import {compareText} from '../text';
import {parseLines} from './parseLines';
import {TRANSACTION_RULES} from './transactionTypes';

export function listTemplates(books: Books): Template[] {
  return [...books.templates.values()]
    .filter(template => !template.archived)
    .sort((left, right) => compareText(left.name, right.name));
}

export function toTemplateContent(books: Books, entry: Entry): TemplateContent {
  const simpleEntry = parseLines(books, entry.lines);
  return {
    kind: simpleEntry ? TRANSACTION_RULES[simpleEntry.type].kind : 'advanced',
    description: entry.description,
    payee: getCounterpartyName(books, entry),
    lines: entry.lines,
  };
}
