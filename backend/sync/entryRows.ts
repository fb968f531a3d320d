import type {AcceptedRevision} from '@aotoji/books/api/sync';
import {prepareStatement} from '../database/pool';
import type {BusinessLock} from './businessLock';

type EntryRevision = Extract<AcceptedRevision, {collection: 'entries'}>;

/** Mirrors current entries into relational rows, where PostgreSQL checks that they balance. */
export async function replaceEntryRows(
  {transaction, userId}: BusinessLock,
  revisions: readonly EntryRevision[],
): Promise<void> {
  if (revisions.length === 0) return;
  const entryRows = revisions.map(({snapshot, entryNumber, version, at}) => ({
    ...snapshot,
    lines: undefined,
    entryNumber,
    version,
    updatedAt: at,
  }));
  const lineRows = revisions.flatMap(({snapshot}) =>
    snapshot.lines.map((line, position) => ({...line, entryId: snapshot.id, position})),
  );

  await transaction.query(
    prepareStatement(`WITH deleted_lines AS (DELETE FROM entry_lines WHERE user_id = $1 AND entry_id = ANY($3))
     INSERT INTO entries (user_id, id, entry_number, date, description, counterparty_id, status,
       source, flags, evidence_ids, import_batch_id, version, created_at, updated_at)
     SELECT $1, * FROM json_to_recordset($2) AS (id text, "entryNumber" int, date date,
       description text, "counterpartyId" text, status text, source text, flags text[],
       "evidenceIds" text[], "importBatchId" text, version int, "createdAt" timestamptz,
       "updatedAt" timestamptz)
     ON CONFLICT (user_id, id) DO UPDATE SET entry_number = excluded.entry_number,
       date = excluded.date, description = excluded.description,
       counterparty_id = excluded.counterparty_id, status = excluded.status,
       source = excluded.source, flags = excluded.flags, evidence_ids = excluded.evidence_ids,
       import_batch_id = excluded.import_batch_id, version = excluded.version,
       created_at = excluded.created_at, updated_at = excluded.updated_at`),
    [userId, JSON.stringify(entryRows), entryRows.map(entry => entry.id)],
  );
  await transaction.query(
    prepareStatement(`INSERT INTO entry_lines
       (user_id, entry_id, position, account_id, side, amount_yen, tax_category, tax_amount_yen)
     SELECT $1, * FROM json_to_recordset($2) AS ("entryId" text, position int, "accountId" text,
       side text, "amountYen" bigint, "taxCategory" text, "taxAmountYen" bigint)`),
    [userId, JSON.stringify(lineRows)],
  );
}
