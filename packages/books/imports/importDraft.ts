import type {ImportRow} from '../api/imports';
import {createEntry} from '../entries/entries';
import {deriveId} from '../ids';
import type {Entry} from '../records/entry';
import {foldText} from '../text';

type RowIdentity = Pick<ImportRow, 'date' | 'direction' | 'amountYen' | 'description'>;

export interface ImportSource {
  requestId: string;
  /** The account that the statement belongs to. */
  accountId: string;
  batchId: string;
  evidenceId: string;
  createdAt: string;
}

export function deriveBatchId(accountId: string, fileSha256: string): string {
  return deriveId('batch', accountId, fileSha256);
}

/** Equal for rows that only their order in the file tells apart. */
export function getRowFingerprint({date, direction, amountYen, description}: RowIdentity): string {
  return `${date} ${direction} ${amountYen} ${foldText(description)}`;
}

/** Stored in entries and quota charges: a change here makes every imported row look new. */
export function deriveRowKey(
  accountId: string,
  fingerprint: string,
  occurrenceIndex: number,
): string {
  return deriveId('row', accountId, fingerprint, occurrenceIndex);
}

/**
 * The draft for a row, the same in the preview and on the backend. Its id is the row's key, so
 * neither a retry nor a second device can create it twice.
 */
export function createImportDraft(
  row: ImportRow,
  importRowKey: string,
  {requestId, accountId, batchId, evidenceId, createdAt}: ImportSource,
): Entry {
  const {line, date, description, occurrenceIndex, flags, isRepeat, ...draftFields} = row;
  return createEntry({
    id: isRepeat ? deriveId('row', importRowKey, requestId) : importRowKey,
    status: 'draft',
    source: 'import',
    date,
    description,
    flags,
    evidenceIds: [evidenceId],
    importBatchId: batchId,
    importRowKey,
    createdAt,
    draftFields: {paymentAccountId: accountId, ...draftFields},
  });
}
