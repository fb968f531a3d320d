import type {Books, RecordWrite} from '../books';
import {memoizeByIdentity} from '../collections';
import {deriveId} from '../ids';
import type {CheckResolution} from '../records/checkResolution';
import type {Finding} from './finding';

type ResolvableFinding = Finding & {check: string};

const listResolvedChecks = memoizeByIdentity(
  (resolutions: Books['checkResolutions']) =>
    new Set([...resolutions.values()].map(resolution => resolution.checkType)),
);

function getResolutionId({check, key}: ResolvableFinding): string {
  return deriveId('resolution', check, key);
}

/** Stored in every resolution: changing what is hashed makes all existing resolutions lapse. */
function hashFacts({cause, date, accountId, amountYen, entries}: Finding): string {
  const entryFacts = entries.flatMap(entry => [
    `${entry.id} ${entry.date} ${entry.description}`,
    ...entry.lines.map(
      line => `${line.side} ${line.accountId} ${line.amountYen} ${line.taxCategory}`,
    ),
  ]);
  return deriveId('facts', cause, date ?? '', accountId ?? '', amountYen, entryFacts.join('\n'));
}

/** The resolution that covers the finding as it now stands, if any. */
export function findResolution(books: Books, finding: ResolvableFinding): CheckResolution | null {
  // Hashing is the slow part, and most checks have no resolution at all.
  if (!listResolvedChecks(books.checkResolutions).has(finding.check)) return null;
  const resolution = books.checkResolutions.get(getResolutionId(finding));
  if (!resolution || resolution.archived) return null;
  return resolution.factsHash === hashFacts(finding) ? resolution : null;
}

export function resolveFinding(
  finding: ResolvableFinding,
  reason: string,
  now: string,
): RecordWrite {
  return {
    collection: 'checkResolutions',
    record: {
      id: getResolutionId(finding),
      entryId: finding.entries[0]?.id ?? null,
      checkType: finding.check,
      factsHash: hashFacts(finding),
      reason: reason.trim(),
      resolvedAt: now,
      archived: false,
    },
  };
}

export function reopenFinding(books: Books, finding: ResolvableFinding): RecordWrite[] {
  const resolution = books.checkResolutions.get(getResolutionId(finding));
  if (!resolution) return [];
  return [{collection: 'checkResolutions', record: {...resolution, archived: true}}];
}
