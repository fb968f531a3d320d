import {DEFAULT_ACCOUNTS} from '@aotoji/books/accounts/defaultChart';
import type {Side} from '@aotoji/books/records/entry';
import {taxCategorySchema} from '@aotoji/books/records/fields';
import type {YearFileEntry} from './yearFile';

/**
 * "DATE DESCRIPTION | DEBITS / CREDITS", where a line is "ACCOUNT AMOUNT [TAX_CATEGORY]":
 * "2026-03-01 弁当と電池 | 会議費 540 taxable8 + 消耗品費 1,100 / 現金 1,640".
 */
export type EntryNotation = string | [text: string, fields: Partial<YearFileEntry>];

function parseLines(side: Side, text: string): YearFileEntry['lines'] {
  return text.split(' + ').map(lineText => {
    const [account = '', amount = '', taxCategory] = lineText.trim().split(/\s+/);
    const taxDefault = DEFAULT_ACCOUNTS.find(({name}) => name === account)?.taxDefault ?? 'outside';
    return {
      side,
      account,
      amountYen: Number(amount.replaceAll(',', '')),
      taxCategory: taxCategorySchema.parse(taxCategory ?? taxDefault),
    };
  });
}

/** Entries get the ids e1, e2 and so on, unless `ref` is given. */
export function parseEntryNotation(notation: EntryNotation, index: number): YearFileEntry {
  const [text, fields] = typeof notation === 'string' ? [notation] : notation;
  const [, date, description = '', debits, credits] =
    /^(\S+) (.*)\| (.+) \/ (.+)$/.exec(text) ?? [];
  if (!date || !debits || !credits) throw new Error(`Invalid entry notation "${text}"`);
  return {
    ref: `e${index + 1}`,
    date,
    description: description.trim(),
    source: 'simple',
    lines: [...parseLines('debit', debits), ...parseLines('credit', credits)],
    ...fields,
  };
}
