import type {ImportRow} from '../api/imports';
import {type Books, getAccount} from '../books';
import {getYear} from '../dates';
import {proposeEntry} from '../drafts/proposal';
import {findDuplicates} from '../duplicates/findDuplicates';
import type {PaymentKind} from '../records/account';
import type {Entry} from '../records/entry';
import type {ImportBatch} from '../records/importBatch';
import {compareText} from '../text';
import {listClosedYears} from '../years';
import {createBillPaymentFinder} from './billPayments';
import {classifyRow, getPayeeName, type RowClassification} from './classifyRow';
import {createCounterpartFinder, findRepricedToll} from './counterparts';
import {createImportDraft, deriveRowKey, getRowFingerprint, type ImportSource} from './importDraft';
import type {StatementRow} from './readStatement';
import {createSettlementFinder, type Settlement} from './settlements';
import {PRIVATE_ACCOUNT_ID} from './statementAccounts';

export interface PreviewSource extends ImportSource {
  format: ImportBatch['format'];
  issuerKind: PaymentKind | null;
}

/** Why a row is left out unless the user chooses it. */
export type ExclusionReason = 'imported' | 'alreadyBooked' | 'privateTransfer' | 'yearClosed';

export interface PreviewRow {
  /** What POST /imports receives if the row is chosen. */
  importRow: ImportRow;
  category: RowClassification['category'];
  /** The account that the draft proposes opposite the payment account. */
  accountId: string;
  /** The draft will need review until its account is chosen or its payee has a history. */
  isAccountGuessed: boolean;
  exclusionReason: ExclusionReason | null;
  /** An entry that records, or may record, the same transaction. */
  duplicate: Entry | null;
}

function buildImportRow(
  books: Books,
  row: StatementRow,
  {category, isUncertain, ...accounts}: RowClassification,
  settlement: Settlement | null,
): Omit<ImportRow, 'occurrenceIndex' | 'isRepeat'> {
  const {line, date, description, direction, amountYen} = row;
  const hasPayee = category === 'ordinary' || category === 'refund';
  return {
    line,
    date,
    description,
    direction,
    amountYen,
    ...accounts,
    payee: hasPayee ? getPayeeName(books, row) : '',
    ...(settlement && {
      accountId: settlement.accountId,
      payee: settlement.counterpartyName,
      deductions: settlement.deductions,
    }),
    flags: row.isDoubtful || isUncertain || settlement?.isUncertain ? ['needsReview'] : [],
  };
}

/**
 * Yields each row as it would be saved, so that a caller can pause between rows. The oldest comes
 * first, because an earlier deposit settles the earlier invoice.
 */
export function* previewRows(
  books: Books,
  rows: readonly StatementRow[],
  source: PreviewSource,
): Generator<PreviewRow> {
  const {accountId} = source;
  const kind = getAccount(books, accountId).paymentKind ?? source.issuerKind;
  const lastClosedYear = listClosedYears(books).pop() ?? 0;
  const settlementFinders = {
    in: createSettlementFinder(books),
    out: createBillPaymentFinder(books),
  };
  const findCounterpart = createCounterpartFinder(books, source);
  const occurrenceCounts = new Map<string, number>();

  for (const row of [...rows].sort((left, right) => compareText(left.date, right.date))) {
    const fingerprint = getRowFingerprint(row);
    const occurrenceIndex = occurrenceCounts.get(fingerprint) ?? 0;
    occurrenceCounts.set(fingerprint, occurrenceIndex + 1);
    const rowKey = deriveRowKey(accountId, fingerprint, occurrenceIndex);
    const isRepeat = books.entries.has(rowKey);

    const classification = classifyRow(books, row, {accountId, kind});
    const canSettle = !isRepeat && classification.category === 'ordinary';
    const settlement = canSettle ? settlementFinders[row.direction](row) : null;
    const importRow = {
      ...buildImportRow(books, row, classification, settlement),
      occurrenceIndex,
      isRepeat,
    };
    const proposal = proposeEntry(books, createImportDraft(importRow, rowKey, source));
    const counterpart = isRepeat ? null : findCounterpart(proposal.entry);
    const duplicate = isRepeat
      ? null
      : (counterpart ??
        findDuplicates(books, proposal.entry)[0] ??
        findRepricedToll(books, proposal.entry));

    const exclusions: [ExclusionReason, boolean][] = [
      ['imported', isRepeat],
      ['yearClosed', getYear(row.date) <= lastClosedYear],
      ['alreadyBooked', counterpart !== null],
      [
        'privateTransfer',
        classification.category === 'transfer' && accountId === PRIVATE_ACCOUNT_ID,
      ],
    ];
    const exclusionReason = exclusions.find(([, applies]) => applies)?.[0] ?? null;
    // Review recomputes duplicateSuspect by the general rule, so any other doubt needs needsReview.
    const flags = new Set(importRow.flags);
    if (exclusionReason || (duplicate && source.format === 'toll')) flags.add('needsReview');
    if (isRepeat || duplicate) flags.add('duplicateSuspect');
    yield {
      importRow: {...importRow, flags: [...flags]},
      category: settlement ? 'settlement' : classification.category,
      accountId: proposal.accountId,
      isAccountGuessed: proposal.isAccountGuessed,
      exclusionReason,
      duplicate,
    };
  }
}

/** The first `remainingCount` new rows are processed. A row that was imported before is free. */
export function applyQuota(
  chosenRows: readonly PreviewRow[],
  remainingCount: number,
): {processedRows: PreviewRow[]; deferredRows: ReadonlySet<PreviewRow>; quotaCost: number} {
  const newRows = chosenRows.filter(({importRow}) => !importRow.isRepeat);
  const deferredRows = new Set(newRows.slice(remainingCount));
  return {
    processedRows: chosenRows.filter(row => !deferredRows.has(row)),
    deferredRows,
    quotaCost: newRows.length - deferredRows.size,
  };
}
