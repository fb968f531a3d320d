import {loadBooks} from '../../backend/sync/revisionRows';
import {buildBooks} from '../support/books';
import {expect, expectSynced, test} from '../support/browser';
import {expectFinishedScreen} from '../support/finishedScreen';
import {getButton, getVisibleText, tapButton} from '../support/page';
import {closeFirstYear, fillField, openSetting, renameBusiness} from '../support/settings';

async function saveAndLoadBooks(page, backend, user) {
  await tapButton(page, '保存');
  await expect(getButton(page, '保存')).toBeHidden();
  await expectSynced(page);
  return loadBooks(backend.context.pool, user.id);
}

async function openWithClosedYear(page, user) {
  await closeFirstYear(user);
  await page.reload();
}

function findByName(records, name) {
  return [...records.values()].find(record => record.name === name);
}

test('a new business name shows on Home', async ({page, openHome}) => {
  await openHome();

  await renameBusiness(page, 'こもれび図案室');
  await expectFinishedScreen(page, 'settings/list');
  await tapButton(page, '戻る');

  await expect(page.getByRole('heading', {name: 'こもれび図案室'})).toBeVisible();
});

test('the tax status changes for one year only', async ({page, backend, openHome}) => {
  const user = await openHome();
  await openSetting(page, /消費税の設定/);

  await page.getByRole('radio', {name: '2027年'}).click();
  await page.getByRole('radio', {name: /簡易課税/}).click();
  await expectFinishedScreen(page, 'settings/tax-simplified');
  const {yearSettings} = await saveAndLoadBooks(page, backend, user);

  expect(yearSettings.get('2026')).toMatchObject({taxStatus: 'exempt'});
  expect(yearSettings.get('2027')).toMatchObject({taxStatus: 'simplified', simplifiedCategory: 5});
});

test('a corrected opening balance reaches Home and keeps the others', async ({page, openHome}) => {
  await openHome({books: buildBooks([], {opening: {現金: 10_000, 普通預金: 500_000}})});
  await openSetting(page, /開始残高/);

  await fillField(page, '現金', '48200');
  await expectFinishedScreen(page, 'settings/opening-balances');
  await tapButton(page, '保存');

  await expect(page.getByTestId('cash-total')).toHaveText('¥48,200');
  await expect(page.getByTestId('deposits-total')).toHaveText('¥500,000');
});

test('the sign button enters an overdrawn bank account', async ({page, openHome}) => {
  await openHome();
  await openSetting(page, /開始残高/);

  await fillField(page, '普通預金', '35000');
  await tapButton(page, 'プラスとマイナスを切り替える');
  await expectFinishedScreen(page, 'settings/overdrawn-account');
  await tapButton(page, '保存');

  await expect(page.getByTestId('deposits-total')).toHaveText('−¥35,000');
});

test('a closed year’s tax status is read-only', async ({page, openHome}) => {
  await openWithClosedYear(page, await openHome());
  await openSetting(page, /消費税の設定/);

  await page.getByRole('radio', {name: '2026年'}).click();

  await expect(getVisibleText(page, /2026年は締め済みです/)).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText(['2026年', '2027年']);
});

test('a closed year’s notice leads to Year-end for that year', async ({page, openHome}) => {
  await openWithClosedYear(page, await openHome());
  await openSetting(page, /開始残高/);

  await tapButton(page, '決算を開く');

  await expect(page.getByRole('heading', {name: '決算', exact: true})).toBeVisible();
  await expect(getVisibleText(page, /^2026年$/)).toBeVisible();
});

test('a closed year’s opening balances are read-only', async ({page, openHome}) => {
  await openWithClosedYear(
    page,
    await openHome({books: buildBooks([], {opening: {現金: 10_000}})}),
  );

  await openSetting(page, /開始残高/);

  await expect(getVisibleText(page, '¥10,000')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('an added bank account is a payment method', async ({page, backend, openHome}) => {
  const user = await openHome();
  await openSetting(page, /勘定科目・口座/);
  await expectFinishedScreen(page, 'settings/accounts');

  await tapButton(page, '科目・口座を追加');
  await tapButton(page, /^種類/);
  await page.getByRole('radio', {name: /銀行口座/}).click();
  await fillField(page, '名前', 'みなと銀行');
  await expectFinishedScreen(page, 'settings/new-account');
  const {accounts} = await saveAndLoadBooks(page, backend, user);

  expect(findByName(accounts, 'みなと銀行')).toMatchObject({
    type: 'asset',
    paymentKind: 'bank',
    taxDefault: 'outside',
  });
});

test('an unused account can be renamed and archived', async ({page, backend, openHome}) => {
  const user = await openHome();
  await openSetting(page, /勘定科目・口座/);
  await tapButton(page, '科目・口座を追加');
  await fillField(page, '名前', '取材費');
  await tapButton(page, '保存');

  await tapButton(page, /^取材費/);
  await fillField(page, '名前', '調査費');
  await page.getByRole('switch').click();
  const {accounts} = await saveAndLoadBooks(page, backend, user);

  expect(findByName(accounts, '調査費')).toMatchObject({archived: true});
});

test('a built-in account cannot be renamed or archived', async ({page, openHome}) => {
  await openHome();
  await openSetting(page, /勘定科目・口座/);

  await fillField(page, '名前や内容で探す', '旅費交通費');
  await tapButton(page, /^旅費交通費/);

  await expect(getVisibleText(page, /標準の科目です/)).toBeVisible();
  await expect(page.getByRole('textbox').or(page.getByRole('switch'))).toHaveCount(0);
});

test('an account name that is in use is refused', async ({page, openHome}) => {
  await openHome();
  await openSetting(page, /勘定科目・口座/);
  await tapButton(page, '科目・口座を追加');

  await fillField(page, '名前', 'ﾘｰｽ料');

  await expect(page.getByRole('alert')).toContainText('同じ名前がすでにあります');
  await expect(getButton(page, '保存')).toBeDisabled();
});

test('a counterparty can be added as an unregistered supplier', async ({
  page,
  backend,
  openHome,
}) => {
  const user = await openHome();
  await openSetting(page, /^取引先/);

  await tapButton(page, '取引先を追加');
  await fillField(page, '名前', '山田イラスト工房');
  await page.getByRole('switch', {name: /インボイス未登録/}).click();
  await expectFinishedScreen(page, 'settings/new-counterparty');
  const {counterparties} = await saveAndLoadBooks(page, backend, user);

  expect([...counterparties.values()]).toMatchObject([
    {name: '山田イラスト工房', isUnregisteredSupplier: true},
  ]);
  await expectFinishedScreen(page, 'settings/counterparties');
});

test('an unregistered supplier can be given a later registration date', async ({
  page,
  backend,
  openHome,
}) => {
  const user = await openHome();
  await openSetting(page, /^取引先/);
  await tapButton(page, '取引先を追加');
  await fillField(page, '名前', '山田イラスト工房');
  await page.getByRole('switch', {name: /インボイス未登録/}).click();

  await page.getByRole('switch', {name: '途中から登録した'}).click();
  await fillField(page, '登録日', '2026-10-01');
  const {counterparties} = await saveAndLoadBooks(page, backend, user);

  expect([...counterparties.values()]).toMatchObject([{registeredOn: '2026-10-01'}]);
  await expect(getButton(page, /2026年10月1日からインボイス登録/)).toBeVisible();
});

test('a renamed counterparty keeps its entries', async ({page, backend, openHome}) => {
  const books = buildBooks([
    ['2026-12-01 用紙 | 消耗品費 880 / 現金 880', {counterparty: 'みなと文具'}],
  ]);
  const user = await openHome({books});
  await openSetting(page, /^取引先/);

  await tapButton(page, /みなと文具/);
  await fillField(page, '名前', 'みなと文具店');
  const {counterparties, entries} = await saveAndLoadBooks(page, backend, user);

  const {counterpartyId} = [...entries.values()].find(entry => entry.description === '用紙');
  expect(counterparties.get(counterpartyId).name).toBe('みなと文具店');
});

test('the chosen language survives a restart', async ({page, openHome}) => {
  await openHome();
  await openSetting(page, /言語/);

  await page.getByRole('radio', {name: 'English'}).click();
  await expect(page.getByRole('heading', {name: 'Settings'})).toBeVisible();
  await page.reload();

  await expect(page.getByTestId('sync-status')).toHaveText('Synced');
});

test('a library’s licence can be read', async ({page, openHome}) => {
  await openHome();
  await openSetting(page, /ライセンス/);
  await expectFinishedScreen(page, 'settings/licenses');

  await tapButton(page, /@babel\/runtime/);

  await expect(getVisibleText(page, /Permission is hereby granted/)).toBeVisible();
});
