import {createTestUser} from '../support/backend';
import {expect, expectSynced, test} from '../support/browser';
import {expectFinishedScreen} from '../support/finishedScreen';
import {getButton, getVisibleText, setBrowserDate, tapButton} from '../support/page';
import {fillField} from '../support/settings';
import {signIn} from '../support/signIn';

test('onboarding with last year creates the books with their opening balances', async ({
  page,
  backend,
}) => {
  await signIn(page, await createTestUser(backend, {isOnboarded: false}));

  await page.getByLabel('屋号またはお名前').fill('こもれび図案室');
  await page.getByRole('radio', {name: /2026年（昨年）/}).click();
  await expectFinishedScreen(page, 'onboarding/business');
  await tapButton(page, '次へ');
  await expectFinishedScreen(page, 'onboarding/tax');
  await tapButton(page, '次へ');
  await expectFinishedScreen(page, 'onboarding/opening-balances');
  await page.getByLabel('現金').fill('48200');
  await page.getByLabel('普通預金').fill('１，８６４，３００円');
  await tapButton(page, '帳簿を始める');

  await expect(page.getByRole('heading', {name: 'こもれび図案室'})).toBeVisible();
  await expect(page.getByTestId('cash-total')).toHaveText('¥48,200');
  await expect(page.getByTestId('deposits-total')).toHaveText('¥1,864,300');
});

test('last year is not offered from April', async ({page, context, backend}) => {
  await setBrowserDate(context, new Date('2027-03-31T15:00:00Z'));

  await signIn(page, await createTestUser(backend, {isOnboarded: false}));

  await expect(page.getByRole('radio')).toHaveText([/2027年（今年）/]);
});

test('an empty business name is refused', async ({page, backend}) => {
  await signIn(page, await createTestUser(backend, {isOnboarded: false}));

  await tapButton(page, '次へ');

  await expect(getVisibleText(page, '入力してください。')).toBeVisible();
});

test('balances that together pass the limit on amounts name it', async ({page, backend}) => {
  await signIn(page, await createTestUser(backend, {isOnboarded: false}));
  await fillField(page, '屋号またはお名前', 'こもれび図案室');
  await tapButton(page, '次へ');
  await tapButton(page, '次へ');

  await fillField(page, '現金', '99999999999');
  await fillField(page, '普通預金', '1');

  await expect(page.getByRole('alert')).toContainText('上限の¥99,999,999,999');
  await expect(getButton(page, '帳簿を始める')).toBeDisabled();
  await expectFinishedScreen(page, 'onboarding/capital-too-large');
});

test('a failed first sync says why, and continues once the backend answers', async ({
  page,
  backend,
}) => {
  await page.route('**/sync/pull', route => route.abort());
  await signIn(page, await createTestUser(backend));
  await expect(getVisibleText(page, /サーバーにつながりません/)).toBeVisible();

  await page.unroute('**/sync/pull');

  await expectSynced(page);
});

test('an earlier year starts from Home with its own opening balances', async ({page, openHome}) => {
  await openHome();
  await tapButton(page, '2026年');
  await page.getByRole('radio', {name: '2025年の帳簿を始める'}).click();

  await fillField(page, '現金', '30000');
  await expectFinishedScreen(page, 'onboarding/earlier-year');
  await tapButton(page, '帳簿を始める');

  await expect(getButton(page, '2025年')).toBeVisible();
  await expect(page.getByTestId('cash-total')).toHaveText('¥30,000');
});
