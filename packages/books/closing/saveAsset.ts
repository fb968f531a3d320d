import isEqual from 'fast-deep-equal';
import {applyWrites, type Books, type RecordWrite} from '../books';
import type {FixedAsset} from '../records/fixedAsset';
import {hasSameContent} from '../revisions/conflicts';
import {
  bookAcquisition,
  computeBroughtForwardYen,
  isAcquisitionClosed,
  reverseAcquisition,
} from './acquisition';
import {getDisposalEntryId, planDisposalEntry} from './depreciation';
import {postPlannedEntry, voidPostedEntry} from './plannedEntry';
import {computeAssetSchedule, listClosedRows} from './schedule';

/** The values that decide what bookAcquisition writes. */
function listAcquisitionFacts(books: Books, asset: FixedAsset): unknown[] {
  const {origin, accountId, acquiredOn, archived} = asset;
  const amountYen =
    origin.kind === 'openingBalance' ? computeBroughtForwardYen(books, asset) : asset.costYen;
  return [origin, accountId, acquiredOn, archived, amountYen];
}

function rebookAcquisition(books: Books, asset: FixedAsset, now: string): RecordWrite[] {
  const previous = books.fixedAssets.get(asset.id);
  if (!previous || previous.archived)
    return asset.archived ? [] : bookAcquisition(books, asset, now);
  const isUnchanged = isEqual(
    listAcquisitionFacts(books, previous),
    listAcquisitionFacts(books, asset),
  );
  if (isUnchanged || isAcquisitionClosed(books, previous)) return [];

  const reversals = reverseAcquisition(books, previous, now);
  const bookings = asset.archived ? [] : bookAcquisition(applyWrites(books, reversals), asset, now);
  // A change may revise a record only once, so a booking replaces the reversal of the same entry.
  const writesById = new Map([...reversals, ...bookings].map(write => [write.record.id, write]));
  return [...writesById.values()].filter(({record}) => {
    const existing = books.entries.get(record.id);
    return !existing || !hasSameContent(existing, record);
  });
}

function rebookDisposal(books: Books, asset: FixedAsset, now: string): RecordWrite[] {
  if (listClosedRows(books, asset.id).some(row => row.disposal)) return [];
  const disposalRow = computeAssetSchedule(books, asset).find(row => row.disposal);
  const planned =
    disposalRow && !asset.archived ? planDisposalEntry(books, disposalRow) : undefined;
  return planned
    ? postPlannedEntry(books, planned, now)
    : voidPostedEntry(books, getDisposalEntryId(asset.id));
}

/**
 * Registers, edits, disposes of or archives an asset, and keeps the entries for its acquisition and
 * disposal in step with it. Entries in closed years stay as they are.
 */
export function saveAsset(books: Books, asset: FixedAsset, now: string): RecordWrite[] {
  const assetWrite: RecordWrite = {collection: 'fixedAssets', record: asset};
  return [
    assetWrite,
    ...rebookAcquisition(books, asset, now),
    ...rebookDisposal(applyWrites(books, [assetWrite]), asset, now),
  ];
}
