import type {Collection} from '../../books';
import {groupBy} from '../../collections';
import {getJapanDate, getYear} from '../../dates';
import {getEntryAmountYen} from '../../entries/lines';
import {compareRevisions, type Conflict, hasSameContent} from '../../revisions/conflicts';
import {getRecordKey, type Revision, toRecordWrite} from '../../revisions/revision';
import {isInOpenYear} from '../../years';
import {sumYen} from '../../yen';
import {createFinding, type Finding} from '../finding';
import type {CheckInput} from '../transactions';

/** A lapsed resolution shows as its finding, and a year can be closed only from Year-end. */
const UNLISTED_COLLECTIONS: readonly Collection[] = ['checkResolutions', 'yearClosings'];

export function isListedConflict({revision}: Conflict): boolean {
  return !UNLISTED_COLLECTIONS.includes(revision.collection);
}

/** One finding per change that lost a sync conflict or that the backend rejected. */
export function checkUnappliedChange({books, year, conflicts}: CheckInput): Finding[] {
  // A later unapplied revision of the same record contains its parent's edit.
  const supersededIds = new Set(conflicts.map(({revision}) => revision.parentId));
  const revisionsByRecord = groupBy(
    conflicts.map(conflict => conflict.revision),
    ({collection, recordId}) => getRecordKey(collection, recordId),
  );

  /** True if the revision was applied again, and that attempt did not take effect either. */
  function isRepeatedLater(revision: Revision): boolean {
    const others =
      revisionsByRecord.get(getRecordKey(revision.collection, revision.recordId)) ?? [];
    return others.some(
      other =>
        compareRevisions(other, revision) > 0 && hasSameContent(other.snapshot, revision.snapshot),
    );
  }

  function isOutstanding(conflict: Conflict): boolean {
    const {id, collection, recordId, snapshot} = conflict.revision;
    if (!isListedConflict(conflict) || supersededIds.has(id)) return false;
    if (isRepeatedLater(conflict.revision)) return false;
    const current = books[collection].get(recordId);
    return !current || !hasSameContent(current, snapshot);
  }

  return [...groupBy(conflicts, conflict => conflict.changeId)].flatMap(([changeId, group]) => {
    const conflict = group.find(isOutstanding);
    if (!conflict) return [];
    const writes = group.map(({revision}) => toRecordWrite(revision));
    const entries = writes.flatMap(write => (write.collection === 'entries' ? write.record : []));
    const isOfAnotherOpenYear =
      entries.length > 0 &&
      entries.every(
        ({date, source}) =>
          source !== 'opening' && date && getYear(date) !== year && isInOpenYear(books, date),
      );
    if (isOfAnotherOpenYear) return [];
    return createFinding({
      cause: conflict.reason === 'lost' ? 'lostChange' : 'rejectedChange',
      key: changeId,
      entries,
      date: getJapanDate(conflict.revision.at),
      amountYen: sumYen(entries, getEntryAmountYen),
      fix: {kind: 'reapplyChange', writes},
    });
  });
}
