import {once} from 'node:events';
import {ensureDatabase, getDevDatabaseUrl} from './backend/database';
import {startInboxPage} from './backend/inboxPage';
import {startLocalBackend} from './backend/startLocalBackend';
import {seedTestLogins} from './seed/seedTestLogins';
import {TEST_LOGIN_PASSWORD, TEST_LOGINS} from './seed/testLogins';
import {startDevWebServer} from './web/webServer';

const {APP_PORT = 5173, BACKEND_PORT = 3000, INBOX_PORT = 8025} = process.env;

async function runDevServers(): Promise<void> {
  const databaseUrl = getDevDatabaseUrl();
  await ensureDatabase(databaseUrl).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `PostgreSQL is not available at ${new URL(databaseUrl).host} (${error.message || error.code}); start it or set DATABASE_URL.`,
    );
  });

  const backend = await startLocalBackend(databaseUrl, Number(BACKEND_PORT));
  const inboxPage = await startInboxPage(backend.inbox, Number(INBOX_PORT));
  process.env.VITE_INBOX_URL = `http://127.0.0.1:${inboxPage.port}`;
  await seedTestLogins(backend.context);
  const webServer = await startDevWebServer(backend, Number(APP_PORT));

  console.log(`App      ${webServer.resolvedUrls?.local[0]}`);
  console.log(`Backend  ${backend.url}`);
  console.log(`Inbox    ${process.env.VITE_INBOX_URL}`);
  console.log(
    `Logins   ${Object.values(TEST_LOGINS)
      .map(login => login.email)
      .join(', ')} (password: ${TEST_LOGIN_PASSWORD})`,
  );

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await Promise.all([webServer.close(), inboxPage.close(), backend.close()]);
}

try {
  await runDevServers();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
