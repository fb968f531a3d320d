import type {Conflict} from '@aotoji/books/revisions/conflicts';
import type {Change, Revision} from '@aotoji/books/revisions/revision';
import type {RejectionCode} from '@aotoji/books/revisions/validation';
import {type KeyValueStorage, type Manifest, readJsonValues} from './storage';

const MAX_SEGMENT_LENGTH = 128_000;

/** A revision and what this device knows of its outcome. */
export interface LogRow {
  revision: Revision;
  changeId: string;
  /** "pending" until the change is pulled back or rejected. */
  state: 'pending' | 'accepted' | RejectionCode;
  isLost: boolean;
  /** When the backend received the change. */
  receivedAt: string | null;
  entryNumber: number | null;
}

export function isRejected({state}: LogRow): boolean {
  return state !== 'pending' && state !== 'accepted';
}

function toConflicts({revision, changeId, state, isLost}: LogRow): Conflict[] {
  if (state !== 'pending' && state !== 'accepted') return [{revision, changeId, reason: state}];
  return isLost ? [{revision, changeId, reason: 'lost'}] : [];
}

function getSegmentKey(segmentIndex: number): string {
  return `log/${segmentIndex}`;
}

/**
 * Every revision that the device holds, in order of arrival, in size-bounded segments. It is both
 * the history and the sync queue. Changes are buffered until flush.
 */
export class RevisionLog {
  private readonly loadedSegments = new Map<number, LogRow[]>();
  private readonly dirtyIndexes = new Set<number>();
  private readonly conflictsBySegment = new Map<number, Conflict[]>();
  private conflicts: readonly Conflict[] = [];
  private lastSegmentLength = Infinity;

  private constructor(
    private readonly storage: KeyValueStorage,
    /** Updated in place. */
    private readonly index: Manifest['log'],
  ) {}

  static async open(storage: KeyValueStorage, index: Manifest['log']): Promise<RevisionLog> {
    const log = new RevisionLog(storage, index);
    if (index.segmentCount === 0) return log;
    const lastIndex = index.segmentCount - 1;
    await log.loadSegments([...index.conflictSegmentIndexes, lastIndex]);
    log.lastSegmentLength = JSON.stringify(log.getRows(lastIndex)).length;
    for (const segmentIndex of index.conflictSegmentIndexes) log.indexConflicts(segmentIndex);
    return log;
  }

  getConflicts(): readonly Conflict[] {
    return this.conflicts;
  }

  async loadSegments(segmentIndexes: Iterable<number>): Promise<void> {
    const missingIndexes = [...new Set(segmentIndexes)].filter(
      segmentIndex => !this.loadedSegments.has(segmentIndex),
    );
    const segments = await readJsonValues<LogRow[]>(
      this.storage,
      missingIndexes.map(getSegmentKey),
    );
    missingIndexes.forEach((segmentIndex, position) =>
      this.loadedSegments.set(segmentIndex, segments[position] ?? []),
    );
  }

  getRows(segmentIndex: number): LogRow[] {
    const rows = this.loadedSegments.get(segmentIndex);
    if (!rows) throw new Error(`Log segment ${segmentIndex} is not loaded`);
    return rows;
  }

  /** Returns the index of the segment that received the row. */
  appendRow(row: LogRow): number {
    if (this.lastSegmentLength >= MAX_SEGMENT_LENGTH) {
      this.loadedSegments.set(this.index.segmentCount++, []);
      this.lastSegmentLength = 0;
    }
    const segmentIndex = this.index.segmentCount - 1;
    this.getRows(segmentIndex).push(row);
    this.lastSegmentLength += JSON.stringify(row).length;
    this.dirtyIndexes.add(segmentIndex);
    return segmentIndex;
  }

  updateRow(segmentIndex: number, row: LogRow, fields: Partial<Omit<LogRow, 'revision'>>): void {
    Object.assign(row, fields);
    this.dirtyIndexes.add(segmentIndex);
  }

  /** The oldest pending changes, whole, stopping once they hold `revisionLimit` revisions. */
  async readPendingChanges(revisionLimit: number): Promise<Change[]> {
    const changes: Change[] = [];
    let revisionCount = 0;
    // Integer keys iterate in ascending order, and one change's rows are adjacent.
    for (const segmentIndex of Object.keys(this.index.pendingChangeCounts).map(Number)) {
      await this.loadSegments([segmentIndex]);
      for (const {state, changeId, revision} of this.getRows(segmentIndex)) {
        if (state !== 'pending') continue;
        const lastChange = changes.at(-1);
        if (lastChange?.id === changeId) lastChange.revisions.push(revision);
        else if (revisionCount >= revisionLimit) return changes;
        else changes.push({id: changeId, revisions: [revision]});
        revisionCount++;
      }
    }
    return changes;
  }

  /** Serializes the changed segments and unloads all but the last. */
  flush(): Record<string, string> {
    const values: Record<string, string> = {};
    for (const segmentIndex of this.dirtyIndexes) {
      values[getSegmentKey(segmentIndex)] = JSON.stringify(this.getRows(segmentIndex));
      this.indexPendingChanges(segmentIndex);
      this.indexConflicts(segmentIndex);
    }
    this.dirtyIndexes.clear();
    for (const segmentIndex of this.loadedSegments.keys()) {
      if (segmentIndex < this.index.segmentCount - 1) this.loadedSegments.delete(segmentIndex);
    }
    return values;
  }

  private indexPendingChanges(segmentIndex: number): void {
    const pendingRows = this.getRows(segmentIndex).filter(row => row.state === 'pending');
    if (pendingRows.length === 0) delete this.index.pendingChangeCounts[segmentIndex];
    else
      this.index.pendingChangeCounts[segmentIndex] = new Set(
        pendingRows.map(row => row.changeId),
      ).size;
  }

  private indexConflicts(segmentIndex: number): void {
    const conflicts = this.getRows(segmentIndex).flatMap(toConflicts);
    if (conflicts.length === 0 && !this.conflictsBySegment.has(segmentIndex)) return;
    if (conflicts.length === 0) this.conflictsBySegment.delete(segmentIndex);
    else this.conflictsBySegment.set(segmentIndex, conflicts);
    this.conflicts = [...this.conflictsBySegment.values()].flat();
    this.index.conflictSegmentIndexes = [...this.conflictsBySegment.keys()];
  }
}
