import {defineConfig} from '@playwright/test';
import {getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS} from './dev/web/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/buildWebApp.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 300_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
});
