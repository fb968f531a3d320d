import {ACCOUNT_ID} from '../accounts/defaultChart';
import {findKeywordAccountIds} from '../accounts/keywords';
import {type Books, getAccount} from '../books';
import {memoizeByIdentity} from '../collections';
import {applyKnownShop, findCounterpartyByName, getCounterpartyName} from '../counterparties';
import {getEntryAmountYen} from '../entries/lines';
import {findReading} from '../entries/readings';
import type {Direction, Entry, EntryFlag} from '../records/entry';
import {
  isFieldTrusted,
  READING_FIELDS,
  type ReadingField,
  type ReceiptReading,
} from '../records/receiptReading';
import {type AccountSuggestion, suggestAccounts} from '../suggestions/suggestAccounts';
import {suggestPaymentAccountId} from '../suggestions/suggestPayment';
import {compareText} from '../text';
import {type AmountSplit, buildDraftLines, splitAmount} from './draftLines';

/** A draft as the user sees it: typed values, with the receipt reading wherever nothing was typed. */
export interface DraftProposal extends AmountSplit {
  /** The entry that confirming would post. Its status is still "draft". */
  entry: Entry;
  reading: ReceiptReading | null;
  direction: Direction;
  amountYen: number | null;
  payee: string;
  accountId: string;
  paymentAccountId: string;
  suggestions: AccountSuggestion[];
  /** A statement row whose account is only the fallback suggestion. */
  isAccountGuessed: boolean;
  /** Fields that were neither typed nor read with confidence. */
  doubtfulFields: ReadingField[];
}

function deriveFlags(draft: Entry, needsReview: boolean, amountYen: number | null): EntryFlag[] {
  const flags = new Set(draft.flags);
  if (needsReview) flags.add('needsReview');
  if (amountYen === null) flags.add('amountUnconfirmed');
  return [...flags];
}

export function proposeEntry(books: Books, draft: Entry): DraftProposal {
  const fields = draft.draftFields ?? {};
  const storedReading = findReading(books, draft);
  const reading = storedReading && applyKnownShop(books, storedReading);
  const hasOwnLines = draft.lines.length > 0;
  const typedValues = {
    date: draft.date,
    amountYen: hasOwnLines ? getEntryAmountYen(draft) : (fields.amountYen ?? null),
    // Only a receipt must name a shop; a statement row has its description.
    shop:
      fields.payee ?? (getCounterpartyName(books, draft) || (draft.source === 'ocr' ? null : '')),
  };
  const doubtfulFields = READING_FIELDS.filter(
    field => typedValues[field] === null && !(reading && isFieldTrusted(reading, field)),
  );

  const direction = fields.direction ?? 'out';
  const amountYen = typedValues.amountYen ?? reading?.amountYen ?? null;
  const payee = typedValues.shop ?? reading?.shop ?? '';
  const suggestions = suggestAccounts(books, {
    payee: payee || draft.description,
    direction,
    keywordAccountIds: reading?.keywordAccountIds ?? findKeywordAccountIds(draft.description),
  });
  const account =
    books.accounts.get(fields.accountId ?? '') ??
    getAccount(books, suggestions[0]?.accountId ?? ACCOUNT_ID.miscellaneous);
  const isAccountGuessed =
    draft.source === 'import' &&
    !hasOwnLines &&
    fields.accountId === undefined &&
    (suggestions[0]?.reason ?? 'common') === 'common';
  const paymentAccountId =
    books.accounts.get(fields.paymentAccountId ?? '')?.id ??
    suggestPaymentAccountId(books, payee, reading?.payment ?? null);
  const {parts, isSplitUnconfirmed} = splitAmount(amountYen, account, fields, reading);
  const needsReview = doubtfulFields.length > 0 || isSplitUnconfirmed || isAccountGuessed;

  const entry: Entry = {
    ...draft,
    date: draft.date ?? reading?.date ?? null,
    description: draft.description || payee,
    counterpartyId: findCounterpartyByName(books, payee)?.id ?? null,
    flags: deriveFlags(draft, needsReview, amountYen),
    lines: hasOwnLines
      ? draft.lines
      : buildDraftLines({
          direction,
          accountId: account.id,
          paymentAccountId,
          parts,
          deductions: fields.deductions ?? [],
        }),
  };
  return {
    entry,
    reading,
    direction,
    amountYen,
    payee,
    accountId: account.id,
    paymentAccountId,
    parts,
    isSplitUnconfirmed,
    suggestions,
    isAccountGuessed,
    doubtfulFields,
  };
}

/** Proposals for all drafts, in order of capture. Cached. */
export const listDraftProposals = memoizeByIdentity((books: Books): readonly DraftProposal[] =>
  [...books.entries.values()]
    .filter(entry => entry.status === 'draft')
    .sort(
      (left, right) =>
        compareText(left.createdAt, right.createdAt) ||
        compareText(left.date ?? '', right.date ?? ''),
    )
    .map(draft => proposeEntry(books, draft)),
);
