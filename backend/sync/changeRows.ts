import {prepareStatement, type Transaction} from '../database/pool';
import type {Acceptance} from './acceptChanges';

// One statement, because a round trip to PostgreSQL costs more than any of these writes. Entries
// are mirrored into relational rows so that PostgreSQL can check that they balance.
const STORE_CHANGES = prepareStatement(`
  WITH updated_counters AS (
    INSERT INTO businesses (user_id, last_sequence, last_entry_number)
    SELECT * FROM json_to_recordset($2) AS ("userId" uuid,
      "lastSequence" int, "lastEntryNumber" int)
    ON CONFLICT (user_id) DO UPDATE
    SET last_sequence = excluded.last_sequence, last_entry_number = excluded.last_entry_number
  ), inserted_changes AS (
    INSERT INTO changes (received_at, user_id, id, sequence, revision_count)
    SELECT $1, * FROM json_to_recordset($3) AS ("userId" uuid,
      id text, sequence int, "revisionCount" int)
  ), inserted_revisions AS (
    INSERT INTO revisions (user_id, id, sequence, position, collection, record_id, version,
      parent_id, action, at, device_id, device_name, snapshot, entry_number)
    SELECT * FROM json_to_recordset($4) AS ("userId" uuid, id text, sequence int, position int,
      collection text, "recordId" text, version int, "parentId" text, action text, at timestamptz,
      "deviceId" text, "deviceName" text, snapshot json, "entryNumber" int)
  ), upserted_records AS (
    INSERT INTO records (user_id, collection, record_id, revision_id)
    SELECT * FROM json_to_recordset($5) AS ("userId" uuid, collection text, "recordId" text, id text)
    ON CONFLICT (user_id, collection, record_id) DO UPDATE SET revision_id = excluded.revision_id
  ), upserted_entries AS (
    INSERT INTO entries (user_id, id, entry_number, date, description, counterparty_id, status,
      source, flags, evidence_ids, import_batch_id, version, created_at, updated_at)
    SELECT * FROM json_to_recordset($6) AS ("userId" uuid, id text, "entryNumber" int, date date,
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
    SELECT * FROM json_to_recordset($7) AS ("userId" uuid, "entryId" text, position int,
      "accountId" text, side text, "amountYen" bigint, "taxCategory" text, "taxAmountYen" bigint)
    ON CONFLICT (user_id, entry_id, position) DO UPDATE SET account_id = excluded.account_id,
      side = excluded.side, amount_yen = excluded.amount_yen,
      tax_category = excluded.tax_category, tax_amount_yen = excluded.tax_amount_yen
  )
  -- Lines that an edit removed. Selecting by ctid keeps the planner from scanning the table.
  DELETE FROM entry_lines WHERE ctid = ANY(ARRAY(
    SELECT line.ctid FROM json_to_recordset($6) AS entry("userId" uuid, id text, "lineCount" int),
      LATERAL (
        SELECT ctid FROM entry_lines
        WHERE user_id = "userId" AND entry_id = entry.id AND position >= "lineCount" OFFSET 0
      ) AS line
  ))`);

type UserAcceptance = Acceptance & {userId: string};

function buildRows({
  userId,
  lastSequence,
  lastEntryNumber,
  changes,
  currentRevisions,
}: UserAcceptance) {
  const entryRevisions = currentRevisions.filter(revision => revision.collection === 'entries');
  return {
    counters: {userId, lastSequence, lastEntryNumber},
    changes: changes.map(({id, sequence, revisions}) => ({
      userId,
      id,
      sequence,
      revisionCount: revisions.length,
    })),
    revisions: changes.flatMap(({sequence, revisions}) =>
      revisions.map((revision, position) => ({...revision, userId, sequence, position})),
    ),
    records: currentRevisions.map(({collection, recordId, id}) => ({
      userId,
      collection,
      recordId,
      id,
    })),
    entries: entryRevisions.map(({snapshot: {lines, ...entry}, entryNumber, version, at}) => ({
      ...entry,
      userId,
      entryNumber,
      version,
      updatedAt: at,
      lineCount: lines.length,
    })),
    lines: entryRevisions.flatMap(({snapshot}) =>
      snapshot.lines.map((line, position) => ({...line, userId, entryId: snapshot.id, position})),
    ),
  };
}

export async function storeChanges(
  transaction: Transaction,
  acceptances: readonly UserAcceptance[],
  receivedAt: Date,
): Promise<void> {
  const userRows = acceptances.filter(({changes}) => changes.length > 0).map(buildRows);
  if (userRows.length === 0) return;
  await transaction.query(STORE_CHANGES, [
    receivedAt,
    JSON.stringify(userRows.map(rows => rows.counters)),
    JSON.stringify(userRows.flatMap(rows => rows.changes)),
    JSON.stringify(userRows.flatMap(rows => rows.revisions)),
    JSON.stringify(userRows.flatMap(rows => rows.records)),
    JSON.stringify(userRows.flatMap(rows => rows.entries)),
    JSON.stringify(userRows.flatMap(rows => rows.lines)),
  ]);
}
