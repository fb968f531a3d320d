import type {BrowserContext, Page} from '@playwright/test';
import {TEST_NOW} from './backend';

/** Shifts Date and nothing else. Playwright's clock would also replace the timers that animate. */
export async function setBrowserDate(context: BrowserContext, now = TEST_NOW): Promise<void> {
  const offsetMs = now.getTime() - Date.now();
  await context.addInitScript(`{
    const RealDate = (window.RealDate ??= Date);
    window.Date = class extends RealDate {
      constructor(...values) { super(...(values.length > 0 ? values : [Date.now()])); }
      static now() { return RealDate.now() + ${offsetMs}; }
    };
  }`);
}

/** Changes the device's language while the app is running. */
export function setBrowserLocale(page: Page, locale: string): Promise<void> {
  return page.evaluate(value => {
    Object.defineProperty(navigator, 'language', {value, configurable: true});
    window.dispatchEvent(new Event('languagechange'));
  }, locale);
}

/** A string must be the button's whole name; use a RegExp for part of it. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

export function tapButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

/** Screens below the top of the stack stay in the DOM, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({visible: true});
}

export async function chooseFile(
  page: Page,
  buttonName: string | RegExp,
  file: {name: string; mimeType: string; buffer: Buffer},
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).first().click(),
  ]);
  await chooser.setFiles(file);
}

/** Unlike context.setOffline, this still lets the page reload. Returns the function that unblocks. */
export async function blockApi(page: Page) {
  await page.route('**/api/**', route => route.abort());
  return () => page.unroute('**/api/**');
}
