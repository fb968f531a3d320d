import type {Books} from '../../books';
import {findDuplicates} from '../../duplicates/findDuplicates';
import {compareMergePriority} from '../../duplicates/mergeDuplicates';
import {isPosted} from '../../entries/entries';
import {getEntryAmountYen} from '../../entries/lines';
import {listEvidence} from '../../entries/readings';
import {collectIncrementally, type Incremental} from '../../incremental';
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

function findCopyFinding(books: Books, copy: Entry): Finding | null {
  const original = findDuplicates(books, copy, isOlder).sort(compareMergePriority)[0];
  if (!original) return null;
  const entries = [original, copy] as const;
  const cause = sharesDocument(books, original, copy) ? 'sameDocument' : 'similarEntries';
  const isAcrossClosing = isReadOnly(books, original) && !isReadOnly(books, copy);
  return createFinding({
    cause: isAcrossClosing ? 'copyOfClosedEntry' : cause,
    // Sorted, because posting a draft can swap the two.
    key: [original.id, copy.id].sort().join('/'),
    entries,
    amountYen: getEntryAmountYen(copy),
    fix: isAcrossClosing ? null : {kind: 'merge', entries},
  });
}

/** Pairs each entry with its oldest duplicate, so n copies make n − 1 findings. */
export function checkDuplicate(input: CheckInput): Incremental<Finding[]> {
  return collectIncrementally(listDraftAndPostedEntries(input), copy =>
    findCopyFinding(input.books, copy),
  );
}
