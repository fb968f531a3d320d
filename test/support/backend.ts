import {onboardingEndpoint} from '@aotoji/books/api/onboarding';
import {randomUUID} from 'node:crypto';
import {createSession} from '../../backend/auth/sessions';
import {insertUser} from '../../backend/auth/users';
import type {BackendContext} from '../../backend/context';
import {dropDatabase, getDevDatabaseUrl, replaceDatabaseName} from '../../dev/backend/database';
import {type LocalBackend, startLocalBackend} from '../../dev/backend/startLocalBackend';
import {createApiClient} from '../../src/api/client';
import {createMemoryFiles} from './memoryFiles';

/** 10:00 on 8 January 2027 in Japan: 2026 is being closed and 2027 has begun. */
export const TEST_NOW = new Date('2027-01-08T01:00:00.000Z');
export const TEST_PASSWORD = 'indigo ledger river stone';

export function createTestDatabaseUrl(): string {
  return replaceDatabaseName(getDevDatabaseUrl(), `aotoji_test_${randomUUID().slice(0, 8)}`);
}

/** The real backend on a new PostgreSQL database, which close() drops. Its clock is TEST_NOW. */
export async function startTestBackend(
  overrides: Partial<BackendContext> = {},
  databaseUrl = createTestDatabaseUrl(),
): Promise<LocalBackend> {
  const backend = await startLocalBackend(databaseUrl, 0, {getNow: () => TEST_NOW, ...overrides});
  return {
    ...backend,
    async close() {
      await backend.close();
      await dropDatabase(databaseUrl);
    },
  };
}

/** A signed-in user. Unless `isOnboarded` is false, 2026 and 2027 are open and the books empty. */
export async function createTestUser(
  backend: LocalBackend,
  {tier = 'free', isOnboarded = true} = {},
) {
  const email = `${randomUUID()}@example.com`;
  const id = await insertUser(backend.context.pool, email, TEST_PASSWORD);
  if (tier !== 'free') {
    await backend.context.pool.query(
      "UPDATE users SET plan_tier = $2, plan_source = 'web' WHERE id = $1",
      [id, tier],
    );
  }
  const token = await createSession(backend.context, id);
  const files = createMemoryFiles();
  const api = createApiClient({baseUrl: backend.url, token, files});
  if (isOnboarded)
    await api.call(onboardingEndpoint, {name: 'みなと制作室', year: 2026, taxStatus: 'exempt'});

  async function uploadEvidence(
    content: Uint8Array,
    mime = 'image/jpeg',
    fileKey: string = randomUUID(),
  ) {
    files.contents.set(fileKey, content);
    await api.uploadEvidence(fileKey, fileKey, mime);
    return fileKey;
  }

  return {
    id,
    email,
    password: TEST_PASSWORD,
    token,
    baseUrl: backend.url,
    api,
    files,
    uploadEvidence,
  };
}

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

/** The user's posted lines in PostgreSQL, each as "2026-12-18 debit supplies 1320". */
export async function queryPostedLines(backend: LocalBackend, user: {id: string}) {
  const {rows} = await backend.context.pool.query(
    `SELECT concat_ws(' ', date, side, account_id, amount_yen) AS line
     FROM entries JOIN entry_lines ON entry_lines.user_id = entries.user_id AND entry_id = id
     WHERE entries.user_id = $1 AND status = 'posted' ORDER BY entry_number, position`,
    [user.id],
  );
  return rows.map(row => row.line);
}
