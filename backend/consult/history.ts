import type {Advice, Exchange} from '@aotoji/books/api/consult';
import {type Queryable, queryOne} from '../database/pool';
import type {Inquiry} from './inquiry';

export interface StoredExchange {
  question: string;
  text: string;
  entryId: string | null;
  at: Date;
  advice: Advice;
  inquiry: Inquiry | null;
}

type ExchangeRow = StoredExchange & {id: string};

const SELECT_EXCHANGES = `
  SELECT answer.id, question.text AS question, answer.text, answer.entry_id AS "entryId",
    answer.at, answer.advice, answer.inquiry
  FROM ai_messages AS answer JOIN ai_messages AS question ON question.id = answer.question_id
  WHERE answer.user_id = $1`;

function toExchange({id, question, text, entryId, at, advice}: ExchangeRow): Exchange {
  return {id, question, text, entryId, at: at.toISOString(), ...advice};
}

export async function insertExchange(
  database: Queryable,
  userId: string,
  exchange: StoredExchange,
): Promise<Exchange> {
  const {question, text, entryId, at, advice, inquiry} = exchange;
  const {id} = await queryOne<{id: string}>(
    database,
    `WITH question AS (
       INSERT INTO ai_messages (user_id, role, text, entry_id, at)
       VALUES ($1, 'user', $2, $4, $5) RETURNING id
     )
     INSERT INTO ai_messages (user_id, role, text, entry_id, at, question_id, advice, inquiry)
     SELECT $1, 'assistant', $3, $4, $5, id, $6, $7 FROM question RETURNING id`,
    [userId, question, text, entryId, at, advice, inquiry],
  );
  return toExchange({id, ...exchange});
}

/** Newest first. */
export async function listExchanges(
  database: Queryable,
  userId: string,
  {entryId, beforeId, limit}: {entryId?: string; beforeId?: string; limit: number},
): Promise<Exchange[]> {
  const {rows} = await database.query<ExchangeRow>(
    `${SELECT_EXCHANGES}
       AND ($2::text IS NULL OR answer.entry_id = $2)
       AND ($3::uuid IS NULL
         OR answer.sequence < (SELECT sequence FROM ai_messages WHERE id = $3 AND user_id = $1))
     ORDER BY answer.sequence DESC LIMIT $4`,
    [userId, entryId, beforeId, limit],
  );
  return rows.map(toExchange);
}

const CONVERSATION_EXCHANGE_COUNT = 3;

/** The last exchanges about one draft, or about none if `entryId` is null, oldest first. */
export async function loadConversation(
  database: Queryable,
  userId: string,
  entryId: string | null,
): Promise<{exchanges: Exchange[]; lastInquiry: Inquiry | null}> {
  const {rows} = await database.query<ExchangeRow>(
    `${SELECT_EXCHANGES} AND answer.entry_id IS NOT DISTINCT FROM $2
     ORDER BY answer.sequence DESC LIMIT $3`,
    [userId, entryId, CONVERSATION_EXCHANGE_COUNT],
  );
  return {exchanges: rows.map(toExchange).reverse(), lastInquiry: rows[0]?.inquiry ?? null};
}
