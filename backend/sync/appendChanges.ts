import type {AcceptedRevision, Rejection} from '@aotoji/books/api/sync';
import {applyWrites, EMPTY_BOOKS, type RecordWrite} from '@aotoji/books/books';
import {compareRevisions} from '@aotoji/books/revisions/conflicts';
import {
  type Change,
  createRevision,
  getRecordKey,
  type Revision,
  toRecordWrite,
} from '@aotoji/books/revisions/revision';
import {
  assertWritesAllowed,
  ChangeRejectedError,
  parseWrite,
} from '@aotoji/books/revisions/validation';
import {randomUUID} from 'node:crypto';
import type {BusinessLock} from './businessLock';
import {findStoredIds, storeChanges} from './changeRows';
import {loadCurrentRevisions} from './revisionRows';

function getKey(revision: Revision): string {
  return getRecordKey(revision.collection, revision.recordId);
}

export function toRejection(changeId: string, error: unknown): Rejection {
  if (!(error instanceof ChangeRejectedError)) throw error;
  return {changeId, code: error.code, message: error.message};
}

function claimRevisionIds({revisions}: Change, usedIds: Set<string>): void {
  const ids = new Set(revisions.map(revision => revision.id));
  if (ids.size < revisions.length || revisions.some(revision => usedIds.has(revision.id))) {
    throw new ChangeRejectedError('invalid_record', 'Change reuses a revision id');
  }
  for (const id of ids) usedIds.add(id);
}

/** Validates and stores changes in order. A change that is already stored is skipped. */
export async function appendChanges(
  lock: BusinessLock,
  changes: readonly Change[],
): Promise<Rejection[]> {
  const storedIds = await findStoredIds(lock, changes);
  const loadedRevisions = await loadCurrentRevisions(lock.transaction, lock.userId, {
    collections: ['yearSettings', 'yearClosings'],
    records: changes.flatMap(change => change.revisions).flatMap(listRecordsToValidate),
  });
  const currentRevisions = new Map(loadedRevisions.map(revision => [getKey(revision), revision]));
  let books = applyWrites(EMPTY_BOOKS, loadedRevisions.map(toRecordWrite));
  const newCurrentRevisions = new Map<string, AcceptedRevision>();

  function acceptRevision(revision: Revision): AcceptedRevision {
    const current = currentRevisions.get(getKey(revision));
    const accepted = {...revision, entryNumber: current?.entryNumber ?? null};
    if (current && compareRevisions(revision, current) < 0) return accepted;
    if (revision.collection === 'entries' && revision.snapshot.status === 'posted') {
      accepted.entryNumber ??= ++lock.lastEntryNumber;
    }
    currentRevisions.set(getKey(revision), accepted);
    newCurrentRevisions.set(getKey(revision), accepted);
    return accepted;
  }

  const rejections: Rejection[] = [];
  const acceptedChanges = [];
  for (const change of changes) {
    if (storedIds.changeIds.has(change.id)) continue;
    try {
      assertWritesAllowed(books, change.revisions.map(toRecordWrite));
      claimRevisionIds(change, storedIds.revisionIds);
    } catch (error) {
      rejections.push(toRejection(change.id, error));
      continue;
    }
    const revisions = change.revisions.map(acceptRevision);
    const winners = revisions.filter(
      revision => currentRevisions.get(getKey(revision)) === revision,
    );
    books = applyWrites(books, winners.map(toRecordWrite));
    storedIds.changeIds.add(change.id);
    acceptedChanges.push({id: change.id, sequence: ++lock.lastSequence, revisions});
  }

  if (acceptedChanges.length > 0) {
    await storeChanges(lock, acceptedChanges, [...newCurrentRevisions.values()]);
  }
  return rejections;
}

/** The record itself and the accounts that its lines use. */
function listRecordsToValidate(revision: Revision) {
  const lines = revision.collection === 'entries' ? revision.snapshot.lines : [];
  return [
    revision,
    ...lines.map(line => ({collection: 'accounts' as const, recordId: line.accountId})),
  ];
}

/** Saves writes as one change authored by the backend. Throws ChangeRejectedError if invalid. */
export async function saveWrites(
  lock: BusinessLock,
  writes: readonly RecordWrite[],
): Promise<void> {
  if (writes.length === 0) return;
  const records = writes.map(({collection, record}) => ({collection, recordId: record.id}));
  const parents = await loadCurrentRevisions(lock.transaction, lock.userId, {records});
  const parentsByKey = new Map(parents.map(revision => [getKey(revision), revision]));
  const author = {
    now: lock.now.toISOString(),
    deviceId: 'server',
    deviceName: 'Aotoji',
    createId: randomUUID,
  };
  const revisions = writes
    .map(parseWrite)
    .map(write =>
      createRevision(
        write,
        parentsByKey.get(getRecordKey(write.collection, write.record.id)),
        author,
      ),
    );
  const [rejection] = await appendChanges(lock, [{id: randomUUID(), revisions}]);
  if (rejection) throw new ChangeRejectedError(rejection.code, rejection.message);
}
