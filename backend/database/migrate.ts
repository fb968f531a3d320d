import {fileURLToPath} from 'node:url';
import {runner} from 'node-pg-migrate';
import type {Logger} from 'pino';

export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    // Several backend processes may start at once.
    advisoryLockMode: 'wait',
    log: message => logger.debug(message),
  });
}
