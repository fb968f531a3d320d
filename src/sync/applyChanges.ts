import type {PullPage, Rejection} from '@aotoji/books/api/sync';
import type {Books, Collection, RecordWrite} from '@aotoji/books/books';
import {hasSameContent} from '@aotoji/books/revisions/conflicts';
import {
  type Author,
  type Change,
  createRevision,
  toRecordWrite,
} from '@aotoji/books/revisions/revision';
import {assertWritesAllowed, parseWrite} from '@aotoji/books/revisions/validation';
import {createEvidenceJobs} from './evidenceJob';
import {getPartition} from './recordShards';
import type {StoredBooks} from './storedBooks';

/** Created along with an entry, and possibly referenced by later entries too. */
const SHARED_COLLECTIONS: readonly Collection[] = ['counterparties', 'evidence', 'accounts'];

function isModification(books: Books, {collection, record}: RecordWrite): boolean {
  const previous = books[collection].get(record.id);
  return !previous || !hasSameContent(previous, record);
}

function toReference({collection, record}: RecordWrite) {
  return {collection, recordId: record.id};
}

/** Validates the writes and adds them as one pending change. Unmodified records are skipped. */
export async function applyLocalWrites(
  stored: StoredBooks,
  unparsedWrites: readonly RecordWrite[],
  author: Author,
): Promise<void> {
  // The JSON round trip drops undefined properties, so memory matches what storage returns.
  const parsedWrites = (JSON.parse(JSON.stringify(unparsedWrites)) as RecordWrite[]).map(
    parseWrite,
  );
  // A conflict that is applied again may belong to an entry in a year that is not loaded.
  const conflictRecordIds = new Set(
    stored.log.getConflicts().map(({revision}) => revision.recordId),
  );
  const mayTouchUnloadedYear = parsedWrites.some(
    write => !stored.shards.isLoaded(getPartition(write)) || conflictRecordIds.has(write.record.id),
  );
  if (mayTouchUnloadedYear) await stored.shards.loadFromYear(0);
  const books = stored.shards.getBooks();
  const writes = parsedWrites.filter(write => isModification(books, write));
  assertWritesAllowed(books, writes);

  const {getHistory, resolveAll} = await stored.loadHistories(writes.map(toReference));
  const changeId = author.createId();
  for (const write of writes) {
    const history = getHistory(toReference(write));
    history.putRevision(changeId, createRevision(write, history.getCurrentRevision(), author), {
      state: 'pending',
    });
  }
  resolveAll();
  const newJobs = createEvidenceJobs(books, writes).filter(
    ({evidenceId}) => !stored.evidenceJobs.some(job => job.evidenceId === evidenceId),
  );
  if (newJobs.length > 0) stored.evidenceJobs = [...stored.evidenceJobs, ...newJobs];
}

export async function applyPullPage(stored: StoredBooks, page: PullPage): Promise<void> {
  const revisions = page.changes.flatMap(change => change.revisions);
  const {entries} = stored.shards.getBooks();
  const hasPendingChanges = Object.keys(stored.manifest.log.pendingChangeCounts).length > 0;
  // An entry that is not in memory is new, unless it has a parent or is our own change returning.
  const mayTouchUnloadedYear = revisions.some(
    revision =>
      !stored.shards.isLoaded(getPartition(toRecordWrite(revision))) ||
      (revision.collection === 'entries' &&
        !entries.has(revision.recordId) &&
        (revision.parentId !== null || hasPendingChanges)),
  );
  if (mayTouchUnloadedYear) await stored.shards.loadFromYear(0);

  const {getHistory, resolveAll} = await stored.loadHistories(revisions);
  for (const {id, receivedAt, revisions: changeRevisions} of page.changes) {
    for (const {entryNumber, ...revision} of changeRevisions) {
      getHistory(revision).putRevision(id, revision, {state: 'accepted', receivedAt, entryNumber});
    }
  }
  resolveAll();
  stored.manifest.cursor = page.cursor;
  if (!page.hasMore) stored.manifest.hasCompletedFirstPull = true;
}

export async function applyRejections(
  stored: StoredBooks,
  pushedChanges: readonly Change[],
  rejections: readonly Rejection[],
  author: Author,
): Promise<void> {
  for (const {changeId, code} of rejections) {
    const revisions = pushedChanges.find(change => change.id === changeId)?.revisions ?? [];
    await stored.shards.loadFromYear(0);
    const {getHistory, resolveAll} = await stored.loadHistories(revisions);
    for (const revision of revisions)
      getHistory(revision).putRevision(changeId, revision, {state: code});

    // Saved again on their own. If they were the whole change, they are what was rejected.
    const sharedRevisions = revisions.filter(revision =>
      SHARED_COLLECTIONS.includes(revision.collection),
    );
    if (sharedRevisions.length < revisions.length) {
      const retryChangeId = author.createId();
      for (const revision of sharedRevisions) {
        getHistory(revision).putRevision(
          retryChangeId,
          {...revision, id: author.createId()},
          {state: 'pending'},
        );
      }
    }
    resolveAll();
  }
}

/** Queues one segment's accepted revisions again, after the backend was restored from a backup. */
export async function requeueSegment({log}: StoredBooks, segmentIndex: number): Promise<void> {
  await log.loadSegments([segmentIndex]);
  for (const row of log.getRows(segmentIndex)) {
    if (row.state !== 'accepted') continue;
    // The backend rejects a pushed closing, which must not take the year that it started with it.
    const changeId = row.revision.collection === 'yearClosings' ? row.revision.id : row.changeId;
    log.updateRow(segmentIndex, row, {changeId, state: 'pending', entryNumber: null});
  }
}

/** Queues every evidence file for upload again; the restored backup may lack any of them. */
export function requeueEvidence(stored: StoredBooks): void {
  const jobsByEvidenceId = new Map(stored.evidenceJobs.map(job => [job.evidenceId, job]));
  stored.evidenceJobs = [...stored.shards.getBooks().evidence.keys()].map(evidenceId => ({
    evidenceId,
    draftId: jobsByEvidenceId.get(evidenceId)?.draftId ?? null,
    isUploaded: false,
    errorCode: null,
  }));
}
