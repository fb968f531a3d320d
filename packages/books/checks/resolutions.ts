import type {Books, RecordWrite} from '../books';
import {memoizeByIdentity} from '../collections';
import {getEntryAmountYen} from '../entries/lines';
import {deriveId} from '../ids';
import type {CheckResolution} from '../records/checkResolution';
import type {Entry} from '../records/entry';
import type {Finding} from './finding';

type ResolvableFinding = Finding & {check: string};

/** Its findings only group entries for display, so each entry stays resolved on its own. */
const PER_ENTRY_CHECK = 'noEvidence';
/** Short, because one resolution can store thousands. */
const ENTRY_HASH_LENGTH = 12;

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

/** Stored in resolutions, like the result of hashFacts. */
export const hashEntry = memoizeByIdentity((entry: Entry) =>
  deriveId('entry', entry.id, entry.date ?? '', getEntryAmountYen(entry)).slice(-ENTRY_HASH_LENGTH),
);

const indexByEntryHash = memoizeByIdentity(
  (resolutions: Books['checkResolutions']) =>
    new Map(
      [...resolutions.values()]
        .filter(resolution => !resolution.archived)
        .flatMap(
          resolution => resolution.entryHashes?.map(hash => [hash, resolution] as const) ?? [],
        ),
    ),
);

/** The resolution that accepts this entry without evidence, if any. */
export function findEntryResolution(books: Books, entry: Entry): CheckResolution | null {
  const resolutions = indexByEntryHash(books.checkResolutions);
  return resolutions.size === 0 ? null : (resolutions.get(hashEntry(entry)) ?? null);
}

/** The resolution that covers the finding as it now stands, if any. */
export function findResolution(books: Books, finding: ResolvableFinding): CheckResolution | null {
  const [entry] = finding.entries;
  if (entry && finding.check === PER_ENTRY_CHECK) return findEntryResolution(books, entry);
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
      ...(finding.check === PER_ENTRY_CHECK && {entryHashes: finding.entries.map(hashEntry)}),
      reason: reason.trim(),
      resolvedAt: now,
      archived: false,
    },
  };
}

export function reopenFinding(books: Books, finding: ResolvableFinding): RecordWrite[] {
  const resolution = findResolution(books, finding);
  if (!resolution) return [];
  return [{collection: 'checkResolutions', record: {...resolution, archived: true}}];
}
