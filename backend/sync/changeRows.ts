import type {AcceptedRevision} from '@aotoji/books/api/sync';
import type {Change} from '@aotoji/books/revisions/revision';
import {prepareStatement, queryOne} from '../database/pool';
import type {BusinessLock} from './businessLock';

interface SequencedChange {
  id: string;
  sequence: number;
  revisions: AcceptedRevision[];
}

/** Which of the changes' ids, and of their revisions' ids, the database already holds. */
export async function findStoredIds(
  {transaction, userId}: BusinessLock,
  changes: readonly Change[],
) {
  const {changeIds, revisionIds} = await queryOne<{changeIds: string[]; revisionIds: string[]}>(
    transaction,
    prepareStatement(`SELECT ARRAY(SELECT id FROM changes WHERE id = ANY($2) AND user_id = $1) AS "changeIds",
            ARRAY(SELECT id FROM revisions WHERE id = ANY($3) AND user_id = $1) AS "revisionIds"`),
    [
      userId,
      changes.map(change => change.id),
      changes.flatMap(change => change.revisions.map(revision => revision.id)),
    ],
  );
  return {changeIds: new Set(changeIds), revisionIds: new Set(revisionIds)};
}

// One statement, because a round trip to PostgreSQL costs more than any of these writes. Entries
// are mirrored into relational rows so that PostgreSQL can check that they balance.
const STORE_CHANGES = prepareStatement(`
  WITH updated_counters AS (
    UPDATE businesses SET last_sequence = $2, last_entry_number = $3 WHERE user_id = $1
  ), inserted_changes AS (
    INSERT INTO changes (user_id, received_at, id, sequence, revision_count)
    SELECT $1, $4, * FROM json_to_recordset($5) AS (id text, sequence int, "revisionCount" int)
  ), inserted_revisions AS (
    INSERT INTO revisions (user_id, id, sequence, position, collection, record_id, version,
      parent_id, action, at, device_id, device_name, snapshot, entry_number)
    SELECT $1, * FROM json_to_recordset($6) AS (id text, sequence int, position int,
      collection text, "recordId" text, version int, "parentId" text, action text, at timestamptz,
      "deviceId" text, "deviceName" text, snapshot json, "entryNumber" int)
  ), upserted_records AS (
    INSERT INTO records (user_id, collection, record_id, revision_id)
    SELECT $1, * FROM json_to_recordset($7) AS (collection text, "recordId" text, id text)
    ON CONFLICT (user_id, collection, record_id) DO UPDATE SET revision_id = excluded.revision_id
  ), upserted_entries AS (
    INSERT INTO entries (user_id, id, entry_number, date, description, counterparty_id, status,
      source, flags, evidence_ids, import_batch_id, version, created_at, updated_at)
    SELECT $1, * FROM json_to_recordset($8) AS (id text, "entryNumber" int, date date,
      description text, "counterpartyId" text, status text, source text, flags text[],
      "evidenceIds" text[], "importBatchId" text, version int, "createdAt" timestamptz,
      "updatedAt" timestamptz)
    ON CONFLICT (user_id, id) DO UPDATE SET entry_number = excluded.entry_number,
      date = excluded.date, description = excluded.description,
      counterparty_id = excluded.counterparty_id, status = excluded.status,
      source = excluded.source, flags = excluded.flags, evidence_ids = excluded.evidence_ids,
      import_batch_id = excluded.import_batch_id, version = excluded.version,
      created_at = excluded.created_at, updated_at = excluded.updated_at
  ), upserted_lines AS (
    INSERT INTO entry_lines
      (user_id, entry_id, position, account_id, side, amount_yen, tax_category, tax_amount_yen)
    SELECT $1, * FROM json_to_recordset($9) AS ("entryId" text, position int, "accountId" text,
      side text, "amountYen" bigint, "taxCategory" text, "taxAmountYen" bigint)
    ON CONFLICT (user_id, entry_id, position) DO UPDATE SET account_id = excluded.account_id,
      side = excluded.side, amount_yen = excluded.amount_yen,
      tax_category = excluded.tax_category, tax_amount_yen = excluded.tax_amount_yen
    RETURNING entry_id, position
  )
  DELETE FROM entry_lines WHERE user_id = $1 AND entry_id = ANY($10)
    AND (entry_id, position) NOT IN (SELECT entry_id, position FROM upserted_lines)`);

/** `currentRevisions` are those of the changes' revisions that became their records' current one. */
export async function storeChanges(
  lock: BusinessLock,
  changes: readonly SequencedChange[],
  currentRevisions: readonly AcceptedRevision[],
): Promise<void> {
  const changeRows = changes.map(({id, sequence, revisions}) => ({
    id,
    sequence,
    revisionCount: revisions.length,
  }));
  const revisionRows = changes.flatMap(({sequence, revisions}) =>
    revisions.map((revision, position) => ({...revision, sequence, position})),
  );
  const recordRows = currentRevisions.map(({collection, recordId, id}) => ({
    collection,
    recordId,
    id,
  }));
  const entryRevisions = currentRevisions.filter(revision => revision.collection === 'entries');
  const entryRows = entryRevisions.map(({snapshot, entryNumber, version, at}) => ({
    ...snapshot,
    lines: undefined,
    entryNumber,
    version,
    updatedAt: at,
  }));
  const lineRows = entryRevisions.flatMap(({snapshot}) =>
    snapshot.lines.map((line, position) => ({...line, entryId: snapshot.id, position})),
  );
  await lock.transaction.query(STORE_CHANGES, [
    lock.userId,
    lock.lastSequence,
    lock.lastEntryNumber,
    lock.now,
    ...[changeRows, revisionRows, recordRows, entryRows, lineRows].map(rows =>
      JSON.stringify(rows),
    ),
    entryRows.map(entry => entry.id),
  ]);
}
