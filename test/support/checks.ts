import {applyWrites} from '@aotoji/books/books';
import {buildFixWrites} from '@aotoji/books/checks/fixes';
import {listOpenFindings, runChecks} from '@aotoji/books/checks/report';
import {createEntry, toEntryWrite} from '@aotoji/books/entries/entries';
import {createYearSettings} from '@aotoji/books/years';
import {hash} from 'node:crypto';
import {formatLines} from './books';

export const CHECKED_AT = '2027-01-08T03:00:00.000Z';
/** Enough opening money that no balance goes negative. */
export const FUNDED = {opening: {現金: 1_000_000, 普通預金: 9_000_000}};

/** The report on 2026 as of 8 January 2027, unless `input` says otherwise. */
export function buildReport(books, input = {}) {
  return runChecks({books, year: 2026, today: '2027-01-08', conflicts: [], ...input});
}

export function listFindings(books, check?, input?) {
  return listOpenFindings(buildReport(books, input), check);
}

/** One "CAUSE ENTRY_ID…" string per open finding. */
export function describeFindings(books, check?, input?) {
  return listFindings(books, check, input).map(({cause, entries}) =>
    [cause, ...entries.map(entry => entry.id)].join(' '),
  );
}

/** `userInput` is what the user enters on the fix's sheet. */
export function applyFix(books, finding, userInput = {}) {
  return applyWrites(books, buildFixWrites(books, {...finding.fix, ...userInput}, CHECKED_AT));
}

/** The lines of the first entry that the check's first fix writes. */
export function formatFixedLines(books, check, userInput = {}) {
  const [{fix}] = listFindings(books, check);
  const [write] = buildFixWrites(books, {...fix, ...userInput}, CHECKED_AT);
  return formatLines(books, write.record.lines);
}

/**
 * One entry per month of 2026 on `day`, with the ids m1 to m12 and "{month}" replaced.
 * `exceptions` gives a month another text, or null to leave it out.
 */
export function repeatMonthly(day, text, exceptions = {}, fields = {}) {
  return Array.from({length: 12}, (_, index) => index + 1)
    .filter(month => exceptions[month] !== null)
    .map(month => [
      `2026-${String(month).padStart(2, '0')}-${day} ${(exceptions[month] ?? text).replace('{month}', month)}`,
      {ref: `m${month}`, ...fields},
    ]);
}

export function addEvidence(books, id, reading = null) {
  const record = {
    id,
    fileName: `${id}.jpg`,
    mime: 'image/jpeg',
    sha256: hash('sha256', id),
    capturedAt: CHECKED_AT,
    extracted: reading,
  };
  return applyWrites(books, [{collection: 'evidence', record}]);
}

/** Adds a photographed receipt's draft, with the id "draft". */
export function addReceiptDraft(books, reading) {
  const draft = createEntry({
    id: 'draft',
    status: 'draft',
    source: 'ocr',
    createdAt: CHECKED_AT,
    evidenceIds: ['draftPhoto'],
  });
  return applyWrites(addEvidence(books, 'draftPhoto', reading), [toEntryWrite(draft)]);
}

export function startYear(books, year) {
  return applyWrites(books, [{collection: 'yearSettings', record: createYearSettings(year)}]);
}
