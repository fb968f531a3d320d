import {queryPostedLines} from '../support/backend';
import {buildBooks} from '../support/books';
import {expect, expectSynced, test} from '../support/browser';
import {
  CAFE,
  MIXED_RATES,
  photographReceipts,
  reviewReceipt,
  STATIONERY,
  UNDATED,
} from '../support/camera';
import {expectFinishedScreen} from '../support/finishedScreen';
import {blockApi, getButton, getVisibleText, tapButton} from '../support/page';
import {createBlankJpeg} from '../support/receipts';

function getAmountField(page) {
  return page.getByRole('textbox', {name: '金額', exact: true});
}

test('a double tap posts one entry and leaves the next draft unposted', async ({
  page,
  backend,
  openHome,
}) => {
  const user = await openHome();
  await photographReceipts(page, [STATIONERY, CAFE]);
  await expect(getButton(page, '2枚目：¥1,170')).toBeVisible();
  await tapButton(page, '確認へ (2)');

  await getButton(page, '記帳して次へ').dblclick();

  await expect(getAmountField(page)).toHaveValue('1,170');
  await expectSynced(page);
  expect(await queryPostedLines(backend, user)).toHaveLength(2);
});

test('a draft without a date is refused until one is chosen', async ({page, backend, openHome}) => {
  const user = await openHome();
  await reviewReceipt(page, UNDATED);
  await expect(getAmountField(page)).toHaveValue('2,420');

  await tapButton(page, '記帳する');
  await expect(page.getByTestId('draft-fields')).toContainText('日付を選んでください。');
  await page.getByLabel('日付', {exact: true}).fill('2026-11-30');
  await tapButton(page, '記帳する');

  await expect
    .poll(() => queryPostedLines(backend, user))
    .toEqual(['2026-11-30 debit publications 2420', '2026-11-30 credit cash 2420']);
});

test('a receipt with 8% and 10% items becomes two debit lines', async ({page, openHome}) => {
  await openHome();

  await reviewReceipt(page, MIXED_RATES);

  await expect(page.getByTestId('debit-lines')).toContainText('770課税10%');
  await expect(page.getByTestId('debit-lines')).toContainText('1,080軽減8%');
  await expect(page.getByTestId('credit-lines')).toContainText('未払金1,850');
  await expectFinishedScreen(page, 'drafts/split');
});

test('a late reading fills empty fields and keeps the typed amount', async ({page, openHome}) => {
  await openHome();
  const unblockApi = await blockApi(page);
  await reviewReceipt(page, STATIONERY);
  await getAmountField(page).fill('９９０円');

  await unblockApi();

  await expect(page.getByRole('textbox', {name: '取引先'})).toHaveValue('みなと文具店');
  await expect(getAmountField(page)).toHaveValue('990');
});

test('a receipt typed in before it is read is uploaded but not charged', async ({
  page,
  backend,
  openHome,
}) => {
  const user = await openHome();
  const unblockApi = await blockApi(page);
  await reviewReceipt(page, STATIONERY);
  await getAmountField(page).fill('990');
  await page.getByLabel('日付', {exact: true}).fill('2026-12-01');
  await tapButton(page, '記帳する');
  await expect(page.getByTestId('recent-entries')).toBeVisible();

  await unblockApi();
  await expectSynced(page);

  const {rows} = await backend.context.pool.query(
    'SELECT reading FROM evidence_files LEFT JOIN receipt_readings USING (user_id, file_key) WHERE user_id = $1',
    [user.id],
  );
  expect(rows).toEqual([{reading: null}]);
  await expect(page.getByTestId('quota-usage')).toHaveText('0 / 3件');
});

test('edits are kept when the review screen is left', async ({page, openHome}) => {
  await openHome();
  await reviewReceipt(page, STATIONERY);
  await tapButton(page, 'ほか…');
  await page.getByRole('textbox', {name: /ことばで探す/}).fill('名刺');
  await page.getByRole('radio', {name: /広告宣伝費/}).click();

  await tapButton(page, '戻る');
  await tapButton(page, /確認待ちの下書き/);

  await expect(getButton(page, /みなと文具店.*広告宣伝費/)).toBeVisible();
});

test('bulk confirmation posts only the drafts without flags', async ({page, backend, openHome}) => {
  const user = await openHome({tier: 'standard'});
  await photographReceipts(page, [STATIONERY, UNDATED, CAFE]);
  await expect(getButton(page, '3枚目：¥1,170')).toBeVisible();
  await tapButton(page, '閉じる');
  await tapButton(page, /確認待ちの下書き/);
  await expectFinishedScreen(page, 'drafts/list');

  await tapButton(page, '問題のない2件をまとめて記帳');

  await expect.poll(() => queryPostedLines(backend, user)).toHaveLength(4);
  await expect(getButton(page, /つばめ書店/)).toBeVisible();
});

test('a discarded draft can be restored', async ({page, openHome}) => {
  await openHome();
  await reviewReceipt(page, STATIONERY);
  await tapButton(page, '破棄');
  await expect(getButton(page, /確認待ちの下書き.*なし/)).toBeVisible();

  await tapButton(page, '元に戻す');

  await expect(getButton(page, /確認待ちの下書き.*1件/)).toBeVisible();
});

test('a picture without text offers a retry and costs nothing', async ({page, openHome}) => {
  await openHome();

  await reviewReceipt(page, await createBlankJpeg(600, 800));

  await expect(getVisibleText(page, '金額も日付も読み取れませんでした')).toBeVisible();
  await expect(getButton(page, 'もう一度読み取る')).toBeVisible();
  await expect(page.getByTestId('quota-usage')).toHaveText('0 / 3件');
});

test('a date in a year without books offers to start that year', async ({
  page,
  backend,
  openHome,
}) => {
  const user = await openHome({books: buildBooks()});
  await reviewReceipt(page, STATIONERY);

  await tapButton(page, '2027年の帳簿を始める');
  await tapButton(page, '帳簿を始める');
  await tapButton(page, '記帳する');

  await expect
    .poll(() => queryPostedLines(backend, user))
    .toContain('2027-01-07 debit supplies 1320');
});

test('a corrected total is not posted until its 8% part is confirmed', async ({
  page,
  backend,
  openHome,
}) => {
  const user = await openHome();
  await reviewReceipt(page, MIXED_RATES);
  await expect(getAmountField(page)).toHaveValue('1,850');
  await getAmountField(page).fill('1630');

  await tapButton(page, '記帳する');
  await tapButton(page, '税区分: 選んでください');
  await tapButton(page, '完了');
  await expect(page.getByTestId('debit-lines')).toContainText(/550課税10%.*1,080軽減8%/);
  await tapButton(page, '記帳する');

  await expect.poll(() => queryPostedLines(backend, user)).toHaveLength(3);
});

test('a chosen tax rate is cleared when the account becomes one without tax', async ({
  page,
  openHome,
}) => {
  await openHome();
  await reviewReceipt(page, STATIONERY);
  await tapButton(page, /^税区分/);
  await page.getByRole('radio', {name: /軽減8%/}).click();

  await tapButton(page, 'ほか…');
  await page.getByRole('textbox', {name: /ことばで探す/}).fill('印紙');
  await page.getByRole('radio', {name: /租税公課/}).click();

  await expect(getButton(page, '税区分: 対象外')).toBeVisible();
});

test('Home follows a receipt posted in another year, and says so', async ({page, openHome}) => {
  await openHome();
  await reviewReceipt(page, STATIONERY);
  await expect(getAmountField(page)).toHaveValue('1,320');

  await tapButton(page, '記帳する');

  await expect(page.getByTestId('toast')).toContainText('表示を2027年に切り替えました');
  await expect(page.getByTestId('recent-entries')).toContainText('みなと文具店');
});

test('bulk confirmation across two years names the year that Home does not show', async ({
  page,
  openHome,
}) => {
  await openHome();
  await photographReceipts(page, [{...STATIONERY, date: '2026-12-18'}, CAFE]);
  await expect(getButton(page, '2枚目：¥1,170')).toBeVisible();
  await tapButton(page, '閉じる');
  await tapButton(page, /確認待ちの下書き/);

  await tapButton(page, '問題のない2件をまとめて記帳');

  await expect(page.getByTestId('toast')).toContainText('2027年の分は、ホームで年を切り替えると');
});

test('the reason for a refusal disappears once the draft is edited', async ({page, openHome}) => {
  await openHome();
  await reviewReceipt(page, UNDATED);
  await expect(getAmountField(page)).toHaveValue('2,420');
  await tapButton(page, '記帳する');
  await expect(page.getByTestId('toast')).toHaveText('日付を選んでください。');

  await page.getByLabel('日付', {exact: true}).fill('2026-11-30');

  // Shorter than the toast's own duration.
  await expect(page.getByTestId('toast')).toBeHidden({timeout: 3_000});
});
