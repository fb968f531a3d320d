import type {Books} from '../../books';
import {findDuplicates} from '../../duplicates/findDuplicates';
import {compareMergePriority} from '../../duplicates/mergeDuplicates';
import {isPosted} from '../../entries/entries';
import {getEntryAmountYen} from '../../entries/lines';
import {listEvidence} from '../../entries/readings';
import type {Entry} from '../../records/entry';
import {isInOpenYear} from '../../years';
import {createFinding, type Finding} from '../finding';
import type {CheckInput} from '../transactions';
import {listDraftAndPostedEntries} from './yearDrafts';

function sharesDocument(books: Books, left: Entry, right: Entry): boolean {
  return listEvidence(books, left).some(({sha256}) =>
    listEvidence(books, right).some(evidence => evidence.sha256 === sha256),
  );
}

function isReadOnly(books: Books, entry: Entry): boolean {
  return isPosted(entry) && !isInOpenYear(books, entry.date);
}

function isOlder(entry: Entry, copy: Entry): boolean {
  return compareMergePriority(entry, copy) < 0;
}

/** Pairs each entry with its oldest duplicate, so n copies make n − 1 findings. */
export function checkDuplicate(input: CheckInput): Finding[] {
  const findings: Finding[] = [];
  for (const copy of listDraftAndPostedEntries(input)) {
    const original = findDuplicates(input.books, copy, isOlder).sort(compareMergePriority)[0];
    if (!original) continue;
    const entries = [original, copy] as const;
    const cause = sharesDocument(input.books, original, copy) ? 'sameDocument' : 'similarEntries';
    const isAcrossClosing = isReadOnly(input.books, original) && !isReadOnly(input.books, copy);
    findings.push(
      createFinding({
        cause: isAcrossClosing ? 'copyOfClosedEntry' : cause,
        // Sorted, because posting a draft can swap the two.
        key: [original.id, copy.id].sort().join('/'),
        entries,
        amountYen: getEntryAmountYen(copy),
        fix: isAcrossClosing ? null : {kind: 'merge', entries},
      }),
    );
  }
  return findings;
}
