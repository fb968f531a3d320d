import {pullEndpoint} from '@aotoji/books/api/sync';
import {closeYearEndpoint} from '@aotoji/books/api/years';
import {expect, type Page} from '@playwright/test';
import type {TestUser} from './backend';
import {getButton, tapButton} from './page';

/** Screens below the top of the stack may hold a hidden field with the same label. */
export function fillField(page: Page, label: string, text: string) {
  return page.getByLabel(label, {exact: true}).filter({visible: true}).fill(text);
}

/** From Home, opens a row of Settings. */
export async function openSetting(page: Page, rowName: RegExp) {
  await tapButton(page, '設定');
  await tapButton(page, rowName);
}

/** Starts on Home and ends on Settings. */
export async function renameBusiness(page: Page, name: string) {
  await openSetting(page, /事業の情報/);
  await fillField(page, '屋号またはお名前', name);
  await tapButton(page, '保存');
  await expect(getButton(page, /事業の情報/)).toContainText(name);
}

export async function signOutFromSettings(page: Page) {
  await tapButton(page, 'ログアウト');
  await tapButton(page, 'ログアウトする');
  await expect(getButton(page, 'ログイン')).toBeVisible();
}

/** Closes 2026 on the backend, as another device would. */
export async function closeFirstYear({api}: TestUser) {
  const {cursor} = await api.call(pullEndpoint, {cursor: null});
  await api.call(closeYearEndpoint, {year: 2026, cursor, pendingChangeCount: 0});
}
