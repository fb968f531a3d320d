import type {AcceptedRevision} from '@aotoji/books/api/sync';
import type {Change} from '@aotoji/books/revisions/revision';
import {prepareStatement, queryOne} from '../database/pool';
import type {BusinessLock} from './businessLock';
import {replaceEntryRows} from './entryRows';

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

export async function insertChanges(
  lock: BusinessLock,
  changes: readonly SequencedChange[],
): Promise<void> {
  const changeRows = changes.map(({id, sequence, revisions}) => ({
    id,
    sequence,
    revisionCount: revisions.length,
  }));
  const revisionRows = changes.flatMap(({sequence, revisions}) =>
    revisions.map((revision, position) => ({...revision, sequence, position})),
  );
  await lock.transaction.query(
    prepareStatement(`WITH updated_counters AS (
       UPDATE businesses SET last_sequence = $2, last_entry_number = $3 WHERE user_id = $1
     ), inserted_changes AS (
       INSERT INTO changes (user_id, received_at, id, sequence, revision_count)
       SELECT $1, $4, * FROM json_to_recordset($5) AS (id text, sequence int, "revisionCount" int)
     )
     INSERT INTO revisions (user_id, id, sequence, position, collection, record_id, version,
       parent_id, action, at, device_id, device_name, snapshot, entry_number)
     SELECT $1, * FROM json_to_recordset($6) AS (id text, sequence int, position int,
       collection text, "recordId" text, version int, "parentId" text, action text, at timestamptz,
       "deviceId" text, "deviceName" text, snapshot json, "entryNumber" int)`),
    [
      lock.userId,
      lock.lastSequence,
      lock.lastEntryNumber,
      lock.now,
      JSON.stringify(changeRows),
      JSON.stringify(revisionRows),
    ],
  );
}

export async function updateCurrentRecords(
  lock: BusinessLock,
  revisions: readonly AcceptedRevision[],
): Promise<void> {
  await lock.transaction.query(
    prepareStatement(`INSERT INTO records (user_id, collection, record_id, revision_id)
     SELECT $1, * FROM unnest($2::text[], $3::text[], $4::text[])
     ON CONFLICT (user_id, collection, record_id) DO UPDATE SET revision_id = excluded.revision_id`),
    [
      lock.userId,
      revisions.map(revision => revision.collection),
      revisions.map(revision => revision.recordId),
      revisions.map(revision => revision.id),
    ],
  );
  await replaceEntryRows(
    lock,
    revisions.filter(revision => revision.collection === 'entries'),
  );
}
