import {applyWrites} from '@aotoji/books/books';
import {closeYear} from '@aotoji/books/closing/closeYear';
import {queryPostedLines} from '../support/backend';
import {buildBooks} from '../support/books';
import {expect, expectSynced, test} from '../support/browser';
import {expectFinishedScreen} from '../support/finishedScreen';
import {getDateField, getField, openProfitAndLoss, tapOption} from '../support/entryForm';
import {blockApi, getButton, getVisibleText, tapButton} from '../support/page';

const BOOKS = buildBooks([
  ['2026-03-31 ｺﾋﾟｰ用紙 | 消耗品費 1,320 / 現金 1,320', {counterparty: 'みなと文具店'}],
  '2026-04-01 コピー機の修理 | 修繕費 22,000 / 普通預金 22,000',
  '2026-04-10 タクシー | 旅費交通費 5,500 / 現金 5,500',
]);

async function editTaxiAmount(page, amount) {
  await tapButton(page, /^タクシー/);
  await tapButton(page, '編集');
  await getField(page, '金額').fill(amount);
  await tapButton(page, '保存');
  await tapOption(page, '履歴');
}

test('@acceptance 5: a deleted entry leaves the reports and stays in history', async ({
  page,
  openHome,
}) => {
  await openHome({books: BOOKS});
  await tapButton(page, /^タクシー/);
  await expectFinishedScreen(page, 'journal/entry');

  await tapButton(page, '削除');
  await tapButton(page, '削除する');

  await tapOption(page, '履歴');
  await expect(page.getByTestId('revision')).toHaveText([
    /^削除.*削除前の内容.*タクシー.*旅費交通費 ¥5,500.*現金 ¥5,500/,
    /^作成/,
  ]);
  await expectFinishedScreen(page, 'journal/history-deleted');
  await tapButton(page, '戻る');
  await openProfitAndLoss(page);
  await expect(page.getByTestId('report-expenses')).toHaveText('¥23,320');
});

test('a deleted entry is found through the filter and restored', async ({page, openHome}) => {
  const books = buildBooks([
    ['2026-04-10 タクシー | 旅費交通費 5,500 / 現金 5,500', {status: 'voided'}],
  ]);
  await openHome({books});
  await tapButton(page, '仕訳帳');
  await tapButton(page, '絞り込み');
  await page.getByRole('switch', {name: '削除済みも表示'}).click();
  await tapButton(page, '1件を表示');
  await expect(page.getByTestId('journal-summary')).toHaveText('1件・合計 ¥0');

  await tapButton(page, /^タクシー/);
  await tapButton(page, '削除を取り消す');
  await tapButton(page, '戻る');

  await expect(page.getByTestId('journal-summary')).toHaveText('1件・合計 ¥5,500');
});

test('text, date, amount and counterparty conditions combine', async ({page, openHome}) => {
  await openHome({books: BOOKS});
  await tapButton(page, '仕訳帳');
  await getField(page, '内容・取引先・金額').fill('こぴー');
  await expect(page.getByTestId('journal-summary')).toHaveText('2件・合計 ¥23,320');

  await tapButton(page, '絞り込み');
  await getDateField(page, 'この日まで').fill('2026-04-01');
  await getField(page, '金額の下限').fill('１０００');
  await expectFinishedScreen(page, 'journal/filter');
  await tapButton(page, '取引先: すべて');
  await expectFinishedScreen(page, 'journal/filter-counterparty');
  await tapOption(page, '取引先なし');
  await tapButton(page, '1件を表示');

  await expect(page.getByTestId('journal-summary')).toHaveText('1件・合計 ¥22,000');
  await expectFinishedScreen(page, 'journal/filtered');
});

test('history shows an edit before and after, with its time and device', async ({
  page,
  openHome,
}) => {
  await openHome({books: BOOKS});

  await editTaxiAmount(page, '5050');

  await expect(page.getByTestId('revision').first()).toHaveText(
    /^訂正2027年1月8日 10:\d\d.+（この端末）借方変更前旅費交通費 ¥5,500.*変更後旅費交通費 ¥5,050/,
  );
});

test('history labels the edit that lost to another device', async ({
  page,
  openHome,
  openSecondDevice,
}) => {
  const user = await openHome({books: BOOKS});
  const secondPage = await openSecondDevice(user);
  const unblockApi = await blockApi(page);
  await editTaxiAmount(page, '5000');
  await editTaxiAmount(secondPage, '6000');
  await tapButton(secondPage, '削除');
  await tapButton(secondPage, '削除する');
  await expect(secondPage.getByTestId('revision').first()).toHaveText(/^削除.*サーバー受付/);

  await unblockApi();
  await expectSynced(page);

  const lostRevisions = page.getByTestId('revision').filter({hasText: '反映されていません'});
  await expect(lostRevisions).toHaveText([/変更後旅費交通費 ¥5,000/]);
});

test('a refund reverses part of the entry that it starts from', async ({
  page,
  backend,
  openHome,
}) => {
  const user = await openHome({books: BOOKS});
  await tapButton(page, /^ｺﾋﾟｰ用紙/);

  await tapButton(page, /^返金・返品を記帳する/);
  await getField(page, '金額').fill('660');
  await getDateField(page).fill('2026-04-02');
  await tapButton(page, '記帳する');

  await expect
    .poll(async () => (await queryPostedLines(backend, user)).slice(-2))
    .toEqual(['2026-04-02 debit cash 660', '2026-04-02 credit supplies 660']);
});

test('an entry of a closed year is read-only', async ({page, openHome}) => {
  await openHome({books: applyWrites(BOOKS, closeYear(BOOKS, 2026))});
  await tapButton(page, '仕訳帳');
  await tapButton(page, /^\d{4}年$/);
  await tapOption(page, /^2026年/);

  await tapButton(page, /^タクシー/);

  await expect(getVisibleText(page, '2026年は締め済みです')).toBeVisible();
  await expect(getButton(page, /^(編集|削除|写真)$/)).toHaveCount(0);
});

test('a search without a match names the year that it covered', async ({page, openHome}) => {
  await openHome({books: BOOKS});
  await tapButton(page, '仕訳帳');

  await getField(page, '内容・取引先・金額').fill('家賃');

  await expect(getVisibleText(page, '2026年の仕訳から探しました')).toBeVisible();
  await expectFinishedScreen(page, 'journal/no-match');
});

test('a photo that another device has not uploaded yet is explained', async ({page, openHome}) => {
  const books = buildBooks([
    ['2026-04-10 タクシー | 旅費交通費 5,500 / 現金 5,500', {evidence: 'photo'}],
  ]);
  await openHome({books});
  await tapButton(page, /^タクシー/);

  await tapButton(page, '証憑1を見る');

  await expect(getVisibleText(page, '登録した端末で同期してから')).toBeVisible();
  await expectFinishedScreen(page, 'journal/missing-photo');
});
