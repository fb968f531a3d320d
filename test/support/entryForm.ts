import type {Page} from '@playwright/test';
import {tapButton} from './page';

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', {name, exact: true});
}

/** Taps a chip, segment or sheet row. A string must be its whole name. */
export function tapOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', {name, exact: true}).last().click();
}

export function getDateField(page: Page, name = '日付') {
  return page.getByLabel(name, {exact: true}).filter({visible: true});
}

export function getVisibleByTestId(page: Page, testId: string) {
  return page.getByTestId(testId).filter({visible: true});
}

/** Fills in the open simple-entry form. Without `date`, the default is kept. */
export async function fillExpense(page: Page, account: string, amount: string, date?: string) {
  await getField(page, '金額').fill(amount);
  await tapOption(page, account);
  if (date) await getDateField(page).fill(date);
}

/** Starts from Home. */
export async function openProfitAndLoss(page: Page) {
  await tapButton(page, 'レポート');
  await tapButton(page, /^損益計算書/);
}
