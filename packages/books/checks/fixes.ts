import {isProfitAndLossAccount} from '../accounts/accounts';
import {ACCOUNT_ID} from '../accounts/defaultChart';
import {type Books, getAccount, type RecordWrite} from '../books';
import type {PostingStep} from '../closing/plannedEntry';
import {postStep} from '../closing/steps';
import {mergeDuplicates} from '../duplicates/mergeDuplicates';
import {toEntryWrite} from '../entries/entries';
import {createLine, getEntryAmountYen} from '../entries/lines';
import {LIMITS} from '../limits';
import {createWithholdingLine} from '../receivables';
import type {Entry, EntryLine} from '../records/entry';
import type {TaxCategory} from '../records/fields';
import {isTaxable} from '../tax/rates';
import {prorateYen} from '../yen';
import {type AmountChange, applyAmountChange, computeMinTotalYen, setLineAmount} from './amountFix';

/** A correction that a finding offers. A null amountYen or accountId must come from the user. */
export type Fix =
  | {kind: 'merge'; entries: readonly [Entry, Entry]}
  | ({kind: 'setAmount'} & AmountChange)
  | {
      kind: 'moveAccount';
      entry: Entry;
      line: EntryLine;
      accountId: string | null;
      taxCategory?: TaxCategory;
    }
  /** Moves amountYen of the line to targetAccountId, and the rest to remainderAccountId. */
  | {
      kind: 'splitLine';
      entry: Entry;
      line: EntryLine;
      amountYen: number | null;
      targetAccountId: string;
      remainderAccountId: string;
    }
  | {kind: 'setTaxCategory'; entry: Entry; line: EntryLine; taxCategory: TaxCategory}
  /** amountYen is the sale before withholding. */
  | {kind: 'grossUp'; entry: Entry; line: EntryLine; amountYen: number | null}
  | {kind: 'settleInvoice'; entry: Entry; counterpartyId: string | null; deductions: EntryLine[]}
  | {kind: 'payPrivately'; entries: readonly Entry[]; cashAccountId: string}
  | ({kind: 'addEntry'; date: string} & AmountChange)
  | {kind: 'postStep'; year: number; step: PostingStep}
  | {kind: 'reapplyChange'; writes: readonly RecordWrite[]};

type FixOf<Kind extends Fix['kind']> = Extract<Fix, {kind: Kind}>;

export function isSameAccountAndSide(left: EntryLine, right: EntryLine): boolean {
  return left.accountId === right.accountId && left.side === right.side;
}

export function isAmountChange(fix: Fix): fix is FixOf<'setAmount' | 'addEntry'> {
  return fix.kind === 'setAmount' || fix.kind === 'addEntry';
}

/** The inclusive bounds of the amountYen that a fix accepts. */
export function getAmountRange(fix: Fix): {minYen: number; maxYen: number} {
  if (fix.kind === 'splitLine') return {minYen: 1, maxYen: fix.line.amountYen};
  if (isAmountChange(fix)) return {minYen: computeMinTotalYen(fix), maxYen: LIMITS.amountYen};
  if (fix.kind !== 'grossUp') return {minYen: 1, maxYen: LIMITS.amountYen};
  // The highest withholding rate, 20.42%, leaves 79.58% of a fee.
  const maxYen = Math.min(LIMITS.amountYen, prorateYen(fix.line.amountYen, 10_000, 7958));
  return {minYen: fix.line.amountYen + 1, maxYen};
}

/** What was bought decides its tax category, so it survives a move between taxable accounts. */
function moveLine(books: Books, line: EntryLine, accountId: string, taxCategory?: TaxCategory) {
  if (accountId === line.accountId) return line;
  const source = getAccount(books, line.accountId);
  const {taxDefault} = getAccount(books, accountId);
  const keepsCategory =
    isProfitAndLossAccount(source) && isTaxable(source.taxDefault) && isTaxable(taxDefault);
  const category = taxCategory ?? (keepsCategory ? line.taxCategory : taxDefault);
  return createLine(line.side, accountId, line.amountYen, category);
}

function replaceLine(entry: Entry, replacedLine: EntryLine, newLines: EntryLine[]): Entry {
  const lines = entry.lines.flatMap(line => (line === replacedLine ? newLines : [line]));
  return {...entry, lines: lines.filter(line => line.amountYen > 0)};
}

function moveAccount(books: Books, fix: FixOf<'moveAccount'>, accountId: string): Entry {
  const lines = fix.entry.lines.map(line =>
    isSameAccountAndSide(line, fix.line) ? moveLine(books, line, accountId, fix.taxCategory) : line,
  );
  return {...fix.entry, lines};
}

function splitLine(books: Books, fix: FixOf<'splitLine'>, amountYen: number): Entry {
  const {entry, line, targetAccountId, remainderAccountId} = fix;
  return replaceLine(entry, line, [
    moveLine(books, setLineAmount(line, amountYen), targetAccountId),
    moveLine(books, setLineAmount(line, line.amountYen - amountYen), remainderAccountId),
  ]);
}

function grossUp({entry, line}: FixOf<'grossUp'>, grossYen: number): Entry {
  return replaceLine(entry, line, [
    createWithholdingLine(grossYen - line.amountYen),
    setLineAmount(line, grossYen),
  ]);
}

function settleInvoice({entry, counterpartyId, deductions}: FixOf<'settleInvoice'>): Entry {
  const debits = [...entry.lines.filter(line => line.side === 'debit'), ...deductions];
  const settledYen = getEntryAmountYen({lines: debits});
  const credit = createLine('credit', ACCOUNT_ID.accountsReceivable, settledYen);
  return {...entry, counterpartyId, lines: [...debits, credit]};
}

function payPrivately(books: Books, entry: Entry, cashAccountId: string): Entry {
  const lines = entry.lines.map(line =>
    line.accountId === cashAccountId ? moveLine(books, line, ACCOUNT_ID.ownerContributions) : line,
  );
  return {...entry, lines};
}

function buildFixedEntries(
  books: Books,
  fix: Exclude<Fix, {kind: 'postStep' | 'reapplyChange'}>,
  now: string,
): Entry[] {
  switch (fix.kind) {
    case 'merge':
      return mergeDuplicates(books, ...fix.entries);
    case 'setAmount':
      return fix.amountYen === null ? [] : [applyAmountChange({...fix, amountYen: fix.amountYen})];
    case 'moveAccount':
      return fix.accountId === null ? [] : [moveAccount(books, fix, fix.accountId)];
    case 'splitLine':
      return fix.amountYen === null ? [] : [splitLine(books, fix, fix.amountYen)];
    case 'setTaxCategory': {
      const line = setLineAmount({...fix.line, taxCategory: fix.taxCategory}, fix.line.amountYen);
      return [replaceLine(fix.entry, fix.line, [line])];
    }
    case 'grossUp':
      return fix.amountYen === null ? [] : [grossUp(fix, fix.amountYen)];
    case 'settleInvoice':
      return [settleInvoice(fix)];
    case 'payPrivately':
      return fix.entries.map(entry => payPrivately(books, entry, fix.cashAccountId));
    case 'addEntry': {
      const entry = {...fix.entry, date: fix.date, createdAt: now};
      return fix.amountYen === null
        ? []
        : [applyAmountChange({...fix, entry, amountYen: fix.amountYen})];
    }
  }
}

/** The writes of one change. Empty while the fix lacks a value or its amountYen is out of range. */
export function buildFixWrites(books: Books, fix: Fix, now: string): readonly RecordWrite[] {
  if (fix.kind === 'reapplyChange') return fix.writes;
  if (fix.kind === 'postStep') return postStep(books, fix.year, fix.step, now);
  if ('amountYen' in fix && fix.amountYen !== null) {
    const {minYen, maxYen} = getAmountRange(fix);
    if (fix.amountYen < minYen || fix.amountYen > maxYen) return [];
  }
  return buildFixedEntries(books, fix, now).map(toEntryWrite);
}
