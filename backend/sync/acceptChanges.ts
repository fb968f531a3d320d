import type {AcceptedRevision, Rejection} from '@aotoji/books/api/sync';
import {applyWrites, EMPTY_BOOKS} from '@aotoji/books/books';
import {compareRevisions} from '@aotoji/books/revisions/conflicts';
import {
  type Change,
  getRecordKey,
  type Revision,
  toRecordWrite,
} from '@aotoji/books/revisions/revision';
import {assertWritesAllowed, ChangeRejectedError} from '@aotoji/books/revisions/validation';
import type {StoredState} from './storedState';

export interface Acceptance {
  lastSequence: number;
  lastEntryNumber: number;
  changes: {id: string; sequence: number; revisions: AcceptedRevision[]}[];
  /** Those of the accepted revisions that became their records' current one. */
  currentRevisions: AcceptedRevision[];
  rejections: Rejection[];
}

export function getRevisedRecordKey(revision: Revision): string {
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

/** Validates and numbers changes in order. A change that is already stored is skipped. */
export function acceptChanges(state: StoredState, changes: readonly Change[]): Acceptance {
  const usedChangeIds = new Set(state.changeIds);
  const usedRevisionIds = new Set(state.revisionIds);
  const currentRevisions = new Map(
    state.currentRevisions.map(revision => [getRevisedRecordKey(revision), revision]),
  );
  let books = applyWrites(EMPTY_BOOKS, state.currentRevisions.map(toRecordWrite));
  let {lastEntryNumber} = state;

  function acceptRevision(revision: Revision): AcceptedRevision {
    const current = currentRevisions.get(getRevisedRecordKey(revision));
    const accepted = {...revision, entryNumber: current?.entryNumber ?? null};
    if (current && compareRevisions(revision, current) < 0) return accepted;
    if (revision.collection === 'entries' && revision.snapshot.status === 'posted') {
      accepted.entryNumber ??= ++lastEntryNumber;
    }
    currentRevisions.set(getRevisedRecordKey(revision), accepted);
    return accepted;
  }

  function isCurrent(revision: AcceptedRevision): boolean {
    return currentRevisions.get(getRevisedRecordKey(revision)) === revision;
  }

  const rejections: Rejection[] = [];
  const acceptedChanges: Acceptance['changes'] = [];
  for (const change of changes) {
    if (usedChangeIds.has(change.id)) continue;
    try {
      assertWritesAllowed(books, change.revisions.map(toRecordWrite));
      claimRevisionIds(change, usedRevisionIds);
    } catch (error) {
      rejections.push(toRejection(change.id, error));
      continue;
    }
    const revisions = change.revisions.map(acceptRevision);
    books = applyWrites(books, revisions.filter(isCurrent).map(toRecordWrite));
    usedChangeIds.add(change.id);
    const sequence = state.lastSequence + acceptedChanges.length + 1;
    acceptedChanges.push({id: change.id, sequence, revisions});
  }

  return {
    lastSequence: state.lastSequence + acceptedChanges.length,
    lastEntryNumber,
    changes: acceptedChanges,
    currentRevisions: acceptedChanges.flatMap(change => change.revisions).filter(isCurrent),
    rejections,
  };
}
