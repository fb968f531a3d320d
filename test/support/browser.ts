import type {Books} from '@aotoji/books/books';
import {test as base, expect, type Page} from '@playwright/test';
import {seedBooks} from '../../dev/backend/seedBooks';
import type {LocalBackend} from '../../dev/backend/startLocalBackend';
import {startBuiltWebServer} from '../../dev/web/webServer';
import {createTestUser, startTestBackend, type TestUser} from './backend';
import {setBrowserDate} from './page';
import {signIn} from './signIn';

interface TestFixtures {
  /** Creates a user, with `books` as their only records if given, and signs `page` in to Home. */
  openHome: (options?: {books?: Books; tier?: string}) => Promise<TestUser>;
  /** Signs the same user in from a browser with its own storage. */
  openSecondDevice: (user: TestUser) => Promise<Page>;
}

// Chromium logs every refused or blocked request, which tests cause on purpose.
const EXPECTED_CONSOLE_ERROR = /Failed to load resource/;

/** Each worker has its own backend and database. Both clocks start at TEST_NOW. */
export const test = base.extend<TestFixtures, {backend: LocalBackend; webUrl: string}>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
    async ({}, use) => {
      const backend = await startTestBackend();
      await use(backend);
      await backend.close();
    },
    {scope: 'worker'},
  ],
  webUrl: [
    async ({backend}, use) => {
      const server = await startBuiltWebServer(backend);
      await use(server.url);
      await server.close();
    },
    {scope: 'worker'},
  ],
  baseURL: ({webUrl}, use) => use(webUrl),

  async page({page, context}, use) {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(String(error.stack)));
    page.on('console', message => {
      if (message.type() === 'error' && !EXPECTED_CONSOLE_ERROR.test(message.text()))
        errors.push(message.text());
    });
    await setBrowserDate(context);
    await use(page);
    expect(errors).toEqual([]);
  },

  async openHome({backend, page}, use) {
    await use(async ({books, tier} = {}) => {
      const user = await createTestUser(backend, {tier, isOnboarded: !books});
      if (books) await seedBooks(backend.context, user.id, books);
      await signIn(page, user);
      await expectSynced(page);
      return user;
    });
  },

  async openSecondDevice({browser}, use) {
    const context = await browser.newContext();
    await setBrowserDate(context);
    await use(async user => {
      const page = await context.newPage();
      await signIn(page, user);
      await expectSynced(page);
      return page;
    });
    await context.close();
  },
});

/** Reads Home's sync status, which stays in the DOM under any other screen. */
export async function expectSynced(page: Page) {
  await expect(page.getByTestId('sync-status')).toHaveText(/^(同期済み|Synced)$/, {
    timeout: 45_000,
  });
}

export {expect};
