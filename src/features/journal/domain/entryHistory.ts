import {isRejected, type LogRow} from '@/sync/revisionLog';
import type {Entry} from '@aotoji/books/records/entry';
import {compareRevisions} from '@aotoji/books/revisions/conflicts';
import type {RevisionOf} from '@aotoji/books/revisions/revision';

export interface HistoryItem extends LogRow {
  revision: RevisionOf<'entries'>;
  /** The snapshot that the revision replaced. Undefined for the first revision. */
  previous: Entry | undefined;
}

/** An entry's revisions, newest first. */
export function buildHistory(rows: readonly LogRow[]): HistoryItem[] {
  const entryRows = rows.flatMap(({revision, ...row}) =>
    revision.collection === 'entries' ? [{...row, revision}] : [],
  );
  const snapshots = new Map(entryRows.map(({revision}) => [revision.id, revision.snapshot]));
  return entryRows
    .map(row => ({...row, previous: snapshots.get(row.revision.parentId ?? '')}))
    .sort((left, right) => compareRevisions(right.revision, left.revision));
}

/** The status to restore a voided entry to: a discarded draft must not come back as posted. */
export function findStatusBeforeDeletion(history: readonly HistoryItem[]): Entry['status'] {
  const lastLiveItem = history.find(
    item => !item.isLost && !isRejected(item) && item.revision.snapshot.status !== 'voided',
  );
  return lastLiveItem?.revision.snapshot.status ?? 'posted';
}
