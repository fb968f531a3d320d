import {once} from 'node:events';
import type {BackendContext} from './context';
import {createBackend} from './createBackend';
import {migrateDatabase} from './database/migrate';
import {createPool} from './database/pool';
import {startServer} from './http/server';
import {createLogger} from './logger';
import {createSmtpMailer} from './mail/mailer';
import {startMaintenance} from './maintenance';
import {createStoreClients} from './plans/stores/createStoreClients';
import {createDocumentReader} from './reader/createDocumentReader';
import {parseSettings, type Settings} from './settings';

function getChatEndpoint({
  CHAT_BASE_URL: baseUrl,
  CHAT_MODEL: model,
  CHAT_API_KEY: apiKey,
  CHAT_TIMEOUT_MS: timeoutMs,
}: Settings) {
  return baseUrl && model ? {baseUrl, model, apiKey, timeoutMs} : undefined;
}

async function runBackend(settings: Settings): Promise<void> {
  const logger = createLogger(settings.LOG_LEVEL);
  await migrateDatabase(settings.DATABASE_URL, logger);
  const pool = createPool(settings.DATABASE_URL, logger);
  const reader = createDocumentReader();
  const context: BackendContext = {
    pool,
    reader,
    logger,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    getNow: () => new Date(),
    secretKey: Buffer.from(settings.SECRET_KEY, 'hex'),
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    chatEndpoint: getChatEndpoint(settings),
    stores: createStoreClients(settings),
    storeTesterEmails: settings.STORE_TESTER_EMAILS,
  };
  const server = await startServer(createBackend(context), settings.HOST, settings.PORT);
  logger.info({host: settings.HOST, port: server.port}, 'Listening');
  const stopMaintenance = startMaintenance(context);

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  logger.info('Shutting down');
  await Promise.all([server.close(), stopMaintenance()]);
  await Promise.all([reader.close(), pool.end()]);
}

try {
  await runBackend(parseSettings(process.env));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
