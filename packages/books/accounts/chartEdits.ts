import {computeClosingBalances, rollOverBalances} from '../balances';
import type {Books} from '../books';
import type {Account} from '../records/account';
import type {Entry} from '../records/entry';
import {foldText} from '../text';
import {isInOpenYear, listYears} from '../years';
import {isDefaultAccountId} from './defaultChart';

type KindRule = Pick<Account, 'type' | 'paymentKind' | 'taxDefault'> & {codePrefix: string};

// Codes sort as text, so a prefix places an added account after the built-in ones of its kind.
const KIND_RULES = {
  expense: {type: 'expense', paymentKind: null, taxDefault: 'taxable10', codePrefix: '680'},
  revenue: {type: 'revenue', paymentKind: null, taxDefault: 'taxable10', codePrefix: '400'},
  bank: {type: 'asset', paymentKind: 'bank', taxDefault: 'outside', codePrefix: '112'},
  card: {type: 'liability', paymentKind: 'card', taxDefault: 'outside', codePrefix: '220'},
  prepaid: {type: 'asset', paymentKind: 'prepaid', taxDefault: 'outside', codePrefix: '140'},
  asset: {type: 'asset', paymentKind: null, taxDefault: 'outside', codePrefix: '180'},
  liability: {type: 'liability', paymentKind: null, taxDefault: 'outside', codePrefix: '245'},
} satisfies Record<string, KindRule>;

/** What users can add to the chart. It is fixed afterwards, because totals depend on it. */
export type AccountKind = keyof typeof KIND_RULES;
export const ACCOUNT_KINDS = Object.keys(KIND_RULES) as AccountKind[];

function findFreeCode(books: Books, prefix: string): string {
  const usedCodes = new Set([...books.accounts.values()].map(({code}) => code));
  for (let counter = 1; ; counter++) {
    const code = prefix + String(counter).padStart(2, '0');
    if (!usedCodes.has(code)) return code;
  }
}

export function createAccount(books: Books, id: string, kind: AccountKind, name: string): Account {
  const {codePrefix, ...fields} = KIND_RULES[kind];
  return {id, code: findFreeCode(books, codePrefix), name, archived: false, ...fields};
}

/** Compares across width, kana and case, archived accounts included. */
export function isAccountNameTaken(books: Books, {id, name}: Account): boolean {
  return [...books.accounts.values()].some(
    account => account.id !== id && foldText(account.name) === foldText(name),
  );
}

function usesAccount(
  {lines, draftFields}: Pick<Entry, 'lines' | 'draftFields'>,
  accountId: string,
): boolean {
  return (
    lines.some(line => line.accountId === accountId) ||
    draftFields?.accountId === accountId ||
    draftFields?.paymentAccountId === accountId
  );
}

export type ArchiveBlocker = 'builtIn' | 'hasBalance' | 'usedInOpenYear' | 'usedInTemplate';

/** Why the account must stay selectable, or null if it may be archived. */
export function findArchiveBlocker(books: Books, accountId: string): ArchiveBlocker | null {
  if (isDefaultAccountId(accountId)) return 'builtIn';

  const closingBalances = computeClosingBalances(books, Math.max(...listYears(books)));
  if (rollOverBalances(books, closingBalances).get(accountId)) return 'hasBalance';

  const isEditable = ({status, date}: Entry) =>
    status === 'draft' || (status === 'posted' && date !== null && isInOpenYear(books, date));
  if ([...books.entries.values()].some(entry => usesAccount(entry, accountId) && isEditable(entry)))
    return 'usedInOpenYear';

  const templates = [...books.templates.values()].filter(template => !template.archived);
  return templates.some(template => usesAccount(template, accountId)) ? 'usedInTemplate' : null;
}
