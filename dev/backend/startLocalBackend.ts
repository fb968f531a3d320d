import {hash} from 'node:crypto';
import type {BackendContext} from '../../backend/context';
import {createBackend} from '../../backend/createBackend';
import {migrateDatabase} from '../../backend/database/migrate';
import {createPool} from '../../backend/database/pool';
import {startServer} from '../../backend/http/server';
import {createLogger} from '../../backend/logger';
import {createSmtpMailer} from '../../backend/mail/mailer';
import {createDocumentReader} from '../../backend/reader/createDocumentReader';
import {startLocalStore} from '../store/startLocalStore';
import {ensureDatabase} from './database';
import {startInbox} from './inbox';

/** Starts the real backend on loopback, with local stand-ins for the services around it. */
export async function startLocalBackend(
  databaseUrl: string,
  port: number,
  overrides: Partial<BackendContext> = {},
) {
  const logger = overrides.logger ?? createLogger('error');
  await ensureDatabase(databaseUrl);
  await migrateDatabase(databaseUrl, logger);
  const inbox = await startInbox();
  const store = await startLocalStore(() => context.getNow());
  const context: BackendContext = {
    pool: createPool(databaseUrl, logger),
    mailer: createSmtpMailer(inbox.smtpUrl, 'Aotoji <no-reply@aotoji.test>'),
    reader: overrides.reader ?? createDocumentReader(),
    stores: store.clients,
    storeTesterEmails: [],
    logger,
    getNow: () => new Date(),
    secretKey: hash('sha256', 'aotoji local development', 'buffer'),
    trustedProxyCount: 0,
    ...overrides,
  };
  const server = await startServer(createBackend(context), '127.0.0.1', port);
  return {
    url: `http://127.0.0.1:${server.port}`,
    databaseUrl,
    context,
    inbox,
    store,
    async close() {
      await server.close();
      await Promise.all([context.reader.close(), context.pool.end(), inbox.close(), store.close()]);
    },
  };
}

export type LocalBackend = Awaited<ReturnType<typeof startLocalBackend>>;
