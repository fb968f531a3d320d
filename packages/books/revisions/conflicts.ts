import isEqual from 'fast-deep-equal';
import type {AnyRecord} from '../books';
import {compareText} from '../text';
import type {Revision, RevisionRank} from './revision';
import type {RejectionCode} from './validation';

/** A saved revision that is not in effect: it lost to another device's, or was rejected. */
export interface Conflict {
  revision: Revision;
  changeId: string;
  reason: 'lost' | RejectionCode;
}

/** The higher version, then the later time, then the greater id. */
export function compareRevisions(left: RevisionRank, right: RevisionRank): number {
  return (
    left.version - right.version || compareText(left.at, right.at) || compareText(left.id, right.id)
  );
}

/** The app and the backend both use this, so they agree whatever the order of arrival. */
export function pickCurrentRevision<Candidate extends RevisionRank>(
  revisions: readonly Candidate[],
): Candidate | undefined {
  return [...revisions].sort(compareRevisions).pop();
}

/** Ignores input time and entry number: two devices that post the same entry do not conflict. */
export function hasSameContent(left: AnyRecord, right: AnyRecord): boolean {
  const ignoredFields = {createdAt: null, entryNumber: null};
  return isEqual({...left, ...ignoredFields}, {...right, ...ignoredFields});
}

/** A rejected parent is not among the candidates; the ancestry resumes at the version before it. */
function findParent<Candidate extends Revision>(
  child: Candidate,
  candidatesById: ReadonlyMap<string, Candidate>,
): Candidate | undefined {
  if (child.parentId === null) return undefined;
  return (
    candidatesById.get(child.parentId) ??
    pickCurrentRevision(
      [...candidatesById.values()].filter(({version}) => version < child.version - 1),
    )
  );
}

/** Of one record's revisions, those that are no ancestor of the current one and differ from it. */
export function findLostRevisions<Candidate extends Revision>(
  revisions: readonly Candidate[],
): Candidate[] {
  const current = pickCurrentRevision(revisions);
  if (!current) return [];
  const candidatesById = new Map(revisions.map(revision => [revision.id, revision]));
  let ancestor: Candidate | undefined = current;
  while (ancestor) {
    candidatesById.delete(ancestor.id);
    ancestor = findParent(ancestor, candidatesById);
  }
  return [...candidatesById.values()].filter(
    revision => !hasSameContent(revision.snapshot, current.snapshot),
  );
}
