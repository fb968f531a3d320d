import {runTransaction} from '../../backend/database/pool';
import {chargeQuota} from '../../backend/plans/quota';
import {TEST_NOW} from '../support/backend';
import {expect, test} from '../support/browser';
import {expectFinishedScreen} from '../support/finishedScreen';
import {blockApi, getButton, getVisibleText, tapButton} from '../support/page';
import {openSetting} from '../support/settings';

/** The local store's payment sheet is a confirm dialog. */
async function openPaymentSheet(page, buttonName) {
  const paymentSheet = page.waitForEvent('dialog');
  await getButton(page, buttonName).dispatchEvent('click');
  return paymentSheet;
}

test('@acceptance 10: a web-managed plan has no purchase buttons', async ({page, openHome}) => {
  await openHome({tier: 'standard'});

  await openSetting(page, /^プラン/);

  await expect(getVisibleText(page, /Webで管理されています/)).toBeVisible();
  await expect(getButton(page, /購入/)).toHaveCount(0);
  await expectFinishedScreen(page, 'plan/web-managed');
});

test('the screen shows the four tiers, the usage and the reset date', async ({page, openHome}) => {
  await openHome();

  await openSetting(page, /^プラン/);

  await expect(page.getByRole('radio')).toHaveText([/月3件/, /月30件/, /月200件/, /月1,000件/]);
  await expect(page.getByTestId('plan-usage')).toHaveText('0 / 3件');
  await expect(page.getByTestId('plan-reset-date')).toHaveText('2月1日');
  await expectFinishedScreen(page, 'plan/free');
});

test('a used-up quota is stated in words', async ({page, backend, openHome}) => {
  const user = await openHome();
  await runTransaction(backend.context.pool, transaction =>
    chargeQuota(transaction, user.id, ['first', 'second', 'third'], TEST_NOW),
  );
  await page.reload();

  await openSetting(page, /^プラン/);

  await expect(getVisibleText(page, /上限に達しました/)).toBeVisible();
  await expectFinishedScreen(page, 'plan/quota-used-up');
});

test('buying a tier raises the limit', async ({page, openHome}) => {
  await openHome();
  await openSetting(page, /^プラン/);

  await page.getByRole('radio', {name: /プレミアム/}).click();
  await (await openPaymentSheet(page, 'プレミアムを購入')).accept();

  await expect(page.getByTestId('plan-usage')).toHaveText('0 / 200件');
});

test('a cancelled purchase changes nothing', async ({page, openHome}) => {
  await openHome();
  await openSetting(page, /^プラン/);

  await (await openPaymentSheet(page, 'スタンダードを購入')).dismiss();

  await expect(getButton(page, 'スタンダードを購入')).toBeEnabled();
  await expect(page.getByTestId('plan-tier')).toHaveText('フリー');
});

test('restore applies a purchase that never reached the backend', async ({page, openHome}) => {
  await openHome();
  await openSetting(page, /^プラン/);
  await page.route('**/plan/purchase', route => route.abort());
  await (await openPaymentSheet(page, 'スタンダードを購入')).accept();
  await expect(page.getByTestId('toast')).toContainText('「購入を復元」を押してください');

  await tapButton(page, '購入を復元');

  await expect(page.getByTestId('plan-tier')).toHaveText('スタンダード');
});

test('offline, the last known plan is shown and labelled', async ({page, openHome}) => {
  await openHome();
  await expect(page.getByTestId('quota-usage')).toContainText('3');
  await blockApi(page);
  await page.reload();

  await openSetting(page, /^プラン/);

  await expect(page.getByTestId('plan-tier')).toHaveText('フリー');
  await expect(getVisibleText(page, /最後に確認した内容/)).toBeVisible();
});
