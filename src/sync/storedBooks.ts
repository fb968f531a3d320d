import {splitIntoChunks} from '@aotoji/books/collections';
import {getRecordKey} from '@aotoji/books/revisions/revision';
import {listClosedYears} from '@aotoji/books/years';
import {type EvidenceJob, isJobComplete} from './evidenceJob';
import {RecordHistory, type RecordReference} from './recordHistory';
import {RecordShards} from './recordShards';
import {RevisionLog} from './revisionLog';
import {
  type KeyValueStorage,
  type Manifest,
  MANIFEST_KEY,
  readManifest,
  readJsonValues,
} from './storage';

/** A restore queues every file, which could exceed the size limit of one value. */
const JOBS_PER_CHUNK = 2_000;

function getJobChunkKey(chunkIndex: number): string {
  return `evidenceJobs/${chunkIndex}`;
}

/** The in-memory working copy of one user's storage. commit writes all changes atomically. */
export class StoredBooks {
  private constructor(
    private readonly storage: KeyValueStorage,
    readonly manifest: Manifest,
    readonly shards: RecordShards,
    readonly log: RevisionLog,
    public evidenceJobs: readonly EvidenceJob[],
  ) {}

  static async open(storage: KeyValueStorage, createId: () => string): Promise<StoredBooks> {
    const manifest = await readManifest(storage, createId);
    const shards = new RecordShards(storage, manifest.shardCounts);
    const log = await RevisionLog.open(storage, manifest.log);
    const jobKeys = Array.from({length: manifest.evidenceJobChunkCount}, (_, index) =>
      getJobChunkKey(index),
    );
    const jobChunks = await readJsonValues<EvidenceJob[]>(storage, jobKeys);
    const storedBooks = new StoredBooks(storage, manifest, shards, log, jobChunks.flat());
    // The year closings, which have no year partition, decide which years to load.
    await shards.loadFromYear(Infinity);
    await storedBooks.loadActiveYears();
    return storedBooks;
  }

  /** Returns a lookup for the histories of these records. */
  async loadHistories(references: readonly RecordReference[]) {
    const histories = new Map(
      references.map(reference => [
        getRecordKey(reference.collection, reference.recordId),
        new RecordHistory(reference, this.log),
      ]),
    );
    // A record whose only revisions were rejected has no shard row, only conflicts.
    const segmentIndexes = new Set([
      ...references.flatMap(({collection, recordId}) =>
        this.shards.getSegmentIndexes(collection, recordId),
      ),
      ...(this.log
        .getConflicts()
        .some(({revision}) => histories.has(getRecordKey(revision.collection, revision.recordId)))
        ? this.manifest.log.conflictSegmentIndexes
        : []),
    ]);
    await this.log.loadSegments(segmentIndexes);
    for (const segmentIndex of [...segmentIndexes].sort((left, right) => left - right)) {
      for (const row of this.log.getRows(segmentIndex)) {
        histories
          .get(getRecordKey(row.revision.collection, row.revision.recordId))
          ?.segmentIndexByRow.set(row, segmentIndex);
      }
    }
    return {
      getHistory({collection, recordId}: RecordReference): RecordHistory {
        const history = histories.get(getRecordKey(collection, recordId));
        if (!history)
          throw new Error(`History of ${getRecordKey(collection, recordId)} is not loaded`);
        return history;
      },
      resolveAll: () => histories.forEach(history => history.resolveInto(this.shards)),
    };
  }

  async commit(): Promise<void> {
    // A pulled change may have reopened a year.
    await this.loadActiveYears();
    const books = this.shards.getBooks();
    if (this.evidenceJobs.some(job => isJobComplete(books, job))) {
      this.evidenceJobs = this.evidenceJobs.filter(job => !isJobComplete(books, job));
    }
    const jobChunks = splitIntoChunks(this.evidenceJobs, JOBS_PER_CHUNK);
    this.manifest.evidenceJobChunkCount = jobChunks.length;
    // Flushing updates the manifest, so it comes first.
    const values = {...this.shards.flush(), ...this.log.flush()};
    await this.storage.setMany({
      ...values,
      ...Object.fromEntries(
        jobChunks.map((jobs, index) => [getJobChunkKey(index), JSON.stringify(jobs)]),
      ),
      [MANIFEST_KEY]: JSON.stringify(this.manifest),
    });
  }

  /** The open years and the latest closed one. */
  private loadActiveYears(): Promise<void> {
    return this.shards.loadFromYear(listClosedYears(this.shards.getBooks()).pop() ?? 0);
  }
}
