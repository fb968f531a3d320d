import {ApiError} from '@aotoji/books/api/errors';
import type {ImportRequest, ImportResult} from '@aotoji/books/api/imports';
import type {Books, RecordWrite} from '@aotoji/books/books';
import {toEntryWrite} from '@aotoji/books/entries/entries';
import {
  createImportDraft,
  deriveBatchId,
  deriveRowKey,
  getRowFingerprint,
} from '@aotoji/books/imports/importDraft';
import {LIMITS} from '@aotoji/books/limits';
import type {Evidence} from '@aotoji/books/records/evidence';
import type {BackendContext} from '../context';
import {promoteTemporaryFile} from '../evidence/temporaryFiles';
import {getCurrentPlan} from '../plans/currentPlan';
import {chargeQuota} from '../plans/quota';
import {saveWrites} from '../sync/appendChanges';
import {type BusinessLock, withBusinessLock} from '../sync/businessLock';
import {loadBooks} from '../sync/revisionRows';

async function describeFile(
  {transaction, userId, now}: BusinessLock,
  {fileKey, fileName}: ImportRequest,
): Promise<Evidence> {
  const {rows} = await transaction.query<Pick<Evidence, 'mime' | 'sha256'>>(
    'SELECT mime, sha256 FROM evidence_files WHERE user_id = $1 AND file_key = $2',
    [userId, fileKey],
  );
  if (!rows[0]) throw new ApiError('not_found', `No file with fileKey "${fileKey}"`);
  return {...rows[0], id: fileKey, fileName, capturedAt: now.toISOString(), extracted: null};
}

function assertAccountsExist({accounts}: Books, {accountId, rows}: ImportRequest): void {
  const rowAccountIds = rows.flatMap(row => [
    row.accountId,
    row.paymentAccountId,
    ...(row.deductions ?? []).map(line => line.accountId),
  ]);
  const unknownId = [accountId, ...rowAccountIds].find(id => id !== undefined && !accounts.has(id));
  if (unknownId) throw new ApiError('invalid_record', `Unknown accountId "${unknownId}"`);
}

async function writeImport(lock: BusinessLock, request: ImportRequest): Promise<ImportResult> {
  const {transaction, userId, now} = lock;
  await promoteTemporaryFile(transaction, userId, request.fileKey);
  const evidence = await describeFile(lock, request);
  const batchId = deriveBatchId(request.accountId, evidence.sha256);
  const source = {...request, batchId, evidenceId: evidence.id, createdAt: now.toISOString()};
  const items = request.rows.map(row => {
    const rowKey = deriveRowKey(request.accountId, getRowFingerprint(row), row.occurrenceIndex);
    return {line: row.line, rowKey, draft: createImportDraft(row, rowKey, source)};
  });
  const rowKeys = items.map(({rowKey}) => rowKey);
  if (new Set(rowKeys).size < rowKeys.length)
    throw new ApiError('invalid_request', 'Identical rows must differ in occurrenceIndex');

  const books = await loadBooks(transaction, userId, {
    collections: ['accounts'],
    records: [
      {collection: 'evidence', recordId: evidence.id},
      {collection: 'importBatches', recordId: batchId},
      ...items.map(({draft}) => ({collection: 'entries' as const, recordId: draft.id})),
    ],
  });
  assertAccountsExist(books, request);

  const paidKeys = await chargeQuota(transaction, userId, rowKeys, now);
  const drafts = items.filter(({rowKey}) => paidKeys.has(rowKey)).map(({draft}) => draft);
  const newDrafts = drafts.filter(draft => !books.entries.has(draft.id));
  const unpaidLines = items.filter(({rowKey}) => !paidKeys.has(rowKey)).map(({line}) => line);
  const unprocessedLines = [...new Set([...unpaidLines, ...request.deferredLines])];

  const {fileName, format, accountId, presetId, mappingPreset, latestYear, rowsTotal} = request;
  const writes: RecordWrite[] = [
    {
      collection: 'importBatches',
      record: {
        id: batchId,
        fileName,
        format,
        evidenceId: evidence.id,
        accountId,
        presetId,
        mappingPreset,
        latestYear,
        rowsTotal,
        draftsCreated: (books.importBatches.get(batchId)?.draftsCreated ?? 0) + newDrafts.length,
        unprocessedLines,
        importedAt: now.toISOString(),
      },
    },
    ...newDrafts.map(toEntryWrite),
  ];
  if (!books.evidence.has(evidence.id)) writes.unshift({collection: 'evidence', record: evidence});
  for (let start = 0; start < writes.length; start += LIMITS.changeRevisions)
    await saveWrites(lock, writes.slice(start, start + LIMITS.changeRevisions));
  return {batchId, entryIds: drafts.map(draft => draft.id), unprocessedLines};
}

/** Charges the quota and writes the drafts in one transaction. A retry does neither again. */
export async function saveImport(
  context: BackendContext,
  userId: string,
  request: ImportRequest,
): Promise<ImportResult> {
  await getCurrentPlan(context, userId);
  return withBusinessLock(context, userId, lock => writeImport(lock, request));
}
