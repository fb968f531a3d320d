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

/** The revision and its ancestors. A rejected parent is unknown, so the search resumes at the root. */
function listAncestry<Candidate extends Revision>(
  revision: Candidate,
  revisions: readonly Candidate[],
): Candidate[] {
  const earlierRevisions = revisions.filter(({version}) => version < revision.version);
  const parent =
    earlierRevisions.find(({id}) => id === revision.parentId) ??
    pickCurrentRevision(earlierRevisions.filter(({parentId}) => parentId === null));
  return parent ? [revision, ...listAncestry(parent, earlierRevisions)] : [revision];
}

/**
 * Of one record's revisions, those whose content never took effect: they are no ancestor of the
 * current one, and no ancestor of the same or a later version repeats them.
 */
export function findLostRevisions<Candidate extends Revision>(
  revisions: readonly Candidate[],
): Candidate[] {
  const current = pickCurrentRevision(revisions);
  if (!current || revisions.length === 1) return [];
  const ancestry = listAncestry(current, revisions);
  const otherRevisions = revisions.filter(revision => !ancestry.includes(revision));
  const repeatedRevisions = otherRevisions
    .filter(({version, snapshot}) =>
      ancestry.some(
        ancestor => ancestor.version >= version && hasSameContent(ancestor.snapshot, snapshot),
      ),
    )
    .flatMap(revision => listAncestry(revision, revisions));
  return otherRevisions.filter(revision => !repeatedRevisions.includes(revision));
}
