import type {Collection} from '@aotoji/books/books';
import {findLostRevisions, pickCurrentRevision} from '@aotoji/books/revisions/conflicts';
import {type Revision, toRecordWrite} from '@aotoji/books/revisions/revision';
import type {RecordShards} from './recordShards';
import {isRejected, type LogRow, type RevisionLog} from './revisionLog';

export interface RecordReference {
  collection: Collection;
  recordId: string;
}

/** One record's log rows, loaded for the duration of one storage operation. */
export class RecordHistory {
  /** Each row and the index of the segment that holds it, in order of arrival. */
  readonly segmentIndexByRow = new Map<LogRow, number>();

  constructor(
    private readonly reference: RecordReference,
    private readonly log: RevisionLog,
  ) {}

  listRows(): LogRow[] {
    return [...this.segmentIndexByRow.keys()];
  }

  getCurrentRevision(): Revision | undefined {
    return pickCurrentRevision(this.listCompetingRevisions());
  }

  /** Adds the revision, or updates its outcome if it is already in the log. */
  putRevision(
    changeId: string,
    revision: Revision,
    outcome: Partial<Pick<LogRow, 'state' | 'receivedAt' | 'entryNumber'>>,
  ): void {
    for (const [row, segmentIndex] of this.segmentIndexByRow) {
      if (row.revision.id === revision.id) return this.log.updateRow(segmentIndex, row, outcome);
    }
    const row: LogRow = {
      revision,
      changeId,
      state: 'pending',
      isLost: false,
      receivedAt: null,
      entryNumber: null,
      ...outcome,
    };
    this.segmentIndexByRow.set(row, this.log.appendRow(row));
  }

  /** Marks the lost revisions and writes the current one to the shards. */
  resolveInto(shards: RecordShards): void {
    const lostRevisions = findLostRevisions(this.listCompetingRevisions());
    for (const [row, segmentIndex] of this.segmentIndexByRow) {
      const isLost = lostRevisions.includes(row.revision);
      if (row.isLost !== isLost) this.log.updateRow(segmentIndex, row, {isLost});
    }

    const current = this.getCurrentRevision();
    if (!current) return shards.removeRecord(this.reference.collection, this.reference.recordId);
    const write = toRecordWrite(current);
    const entryNumber = this.listRows().find(row => row.entryNumber !== null)?.entryNumber;
    if (write.collection === 'entries' && entryNumber)
      write.record = {...write.record, entryNumber};
    shards.putRecord(write, [...new Set(this.segmentIndexByRow.values())]);
  }

  private listCompetingRevisions(): Revision[] {
    return this.listRows()
      .filter(row => !isRejected(row))
      .map(row => row.revision);
  }
}
