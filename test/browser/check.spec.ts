import {applyWrites} from '@aotoji/books/books';
import {closeYear} from '@aotoji/books/closing/closeYear';
import {queryPostedLines} from '../support/backend';
import {buildBooks} from '../support/books';
import {expect, expectSynced, test} from '../support/browser';
import {expectFinishedScreen} from '../support/finishedScreen';
import {repeatMonthly} from '../support/checks';
import {blockApi, chooseFile, getButton, getVisibleText, tapButton} from '../support/page';
import {createBlankJpeg} from '../support/receipts';

const BANK_ROW = {source: 'import', batch: 'bank', evidence: 'bank'};
const RESIDENT_TAX = ['2026-08-28 住民税 第2期 | 租税公課 77,000 / 普通預金 77,000', BANK_ROW];
const OPTIONS = {opening: {普通預金: 2_000_000}};
const UNCHANGED_RENT_LINE = /-(?!06)\d\d-27 /;

function getSheet(page) {
  return page.getByRole('dialog').first();
}

async function applyFix(page, check, buttonName, fillSheet = async () => {}) {
  const card = page.getByTestId(`check-${check}`);
  await card.getByRole('button', {name: buttonName}).click();
  await fillSheet();
  await tapButton(page, 'この内容で直す');
  await expect(card).toBeHidden();
}

async function chooseAccount(page, accountName) {
  await tapButton(page, /^正しい科目/);
  await page.getByRole('radio', {name: new RegExp(`^${accountName}`)}).click();
}

test('a faulty year reaches all-clear through the fixes, offline', async ({
  page,
  backend,
  openHome,
}) => {
  const books = buildBooks(
    [
      RESIDENT_TAX,
      ['2026-04-08 ヨドバシカメラ | 消耗品費 8,980 / 未払金 8,980', {}],
      [
        '2026-04-09 ﾖﾄﾞﾊﾞｼｶﾒﾗ | 消耗品費 8,980 / 未払金 8,980',
        {source: 'import', batch: 'card', evidence: 'card'},
      ],
      ['2026-05-29 原稿料 | 普通預金 99,790 / 売上高 99,790', BANK_ROW],
      ['2026-09-07 出張の仮払い | 仮払金 50,000 / 普通預金 50,000', BANK_ROW],
      [
        '2026-10-02 会場費 | 会議費 5,000 / 普通預金 5,000',
        {...BANK_ROW, flags: ['amountUnconfirmed']},
      ],
      '2026-12-19 画材 | 消耗品費 6,401 / 現金 6,401',
      ...repeatMonthly(
        27,
        '家賃 {month}月分 | 地代家賃 80,000 / 普通預金 80,000',
        {6: null},
        BANK_ROW,
      ),
    ],
    {...OPTIONS, businessUse: {地代家賃: 50}},
  );
  const user = await openHome({books});
  const unblockApi = await blockApi(page);
  await tapButton(page, /申告前チェック.*10件/);
  await expect(page.getByTestId('readiness')).toHaveText('あと10件で準備完了');
  await expect(getVisibleText(page, '申告期限 3月15日まで 66日')).toBeVisible();
  await expectFinishedScreen(page, 'check/findings');

  await applyFix(page, 'negativeBalance', '個人のお金に直す');
  await applyFix(page, 'duplicate', '1件にまとめる', async () => {
    await expect(page.getByTestId('profit-change')).toHaveText('+¥8,980');
    await expectFinishedScreen(page, 'check/merge-preview');
  });
  await applyFix(page, 'privateExpense', '科目を直す');
  await applyFix(page, 'netOfWithholding', '請求額に直す');
  await applyFix(page, 'openSuspense', '科目を直す', () => chooseAccount(page, '旅費交通費'));
  await applyFix(page, 'missingMonth', 'この月を追加する');
  await applyFix(page, 'yearEndStep', '計算して記帳する');

  await tapButton(page, /^金額未確定/);
  await tapButton(page, '金額を入力する');
  await page.getByLabel('正しい金額').fill('５５００');
  await tapButton(page, 'この内容で直す');
  await tapButton(page, 'チェックに戻る');

  await tapButton(page, /^証憑なし/);
  await expect(page.getByTestId('finding')).toHaveCount(2);
  await expectFinishedScreen(page, 'check/no-evidence');
  await chooseFile(page, 'ファイル', {
    name: 'rent.jpg',
    mimeType: 'image/jpeg',
    buffer: await createBlankJpeg(),
  });
  await expect(page.getByTestId('finding')).toHaveCount(1);
  await tapButton(page, '対応済みにする');
  await tapButton(page, '紙で保管している');
  await getSheet(page).getByRole('button', {name: '対応済みにする'}).click();
  await tapButton(page, 'チェックに戻る');

  await expect(page.getByTestId('readiness')).toHaveText('申告の準備完了');
  await expect(getButton(page, 'レポートを見る')).toBeVisible();
  await expectFinishedScreen(page, 'check/all-clear');
  await unblockApi();
  await page.reload();
  await expectSynced(page);
  await expect
    .poll(async () =>
      (await queryPostedLines(backend, user))
        .filter(line => !UNCHANGED_RENT_LINE.test(line))
        .sort(),
    )
    .toEqual([
      '2026-01-01 credit ownerCapital 2000000',
      '2026-01-01 debit ordinaryDeposit 2000000',
      '2026-04-08 credit otherPayables 8980',
      '2026-04-08 debit supplies 8980',
      '2026-05-29 credit sales 110000',
      '2026-05-29 debit ordinaryDeposit 99790',
      '2026-05-29 debit ownerDrawings 10210',
      '2026-06-27 credit ordinaryDeposit 80000',
      '2026-06-27 debit rent 80000',
      '2026-08-28 credit ordinaryDeposit 77000',
      '2026-08-28 debit ownerDrawings 77000',
      '2026-09-07 credit ordinaryDeposit 50000',
      '2026-09-07 debit travel 50000',
      '2026-10-02 credit ordinaryDeposit 5500',
      '2026-10-02 debit meetings 5500',
      '2026-12-19 credit ownerContributions 6401',
      '2026-12-19 debit supplies 6401',
      '2026-12-31 credit rent 480000',
      '2026-12-31 debit ownerDrawings 480000',
    ]);
});

test('the amount of an entry with two tax rates is fixed in place', async ({
  page,
  backend,
  openHome,
}) => {
  const user = await openHome({
    books: buildBooks([
      [
        '2026-10-02 会場費 | 会議費 5,000 + 会議費 1,080 taxable8 / 事業主借 6,080',
        {flags: ['amountUnconfirmed']},
      ],
    ]),
  });
  await tapButton(page, /申告前チェック/);
  await tapButton(page, /^金額未確定/);
  await tapButton(page, '金額を入力する');
  await page.getByLabel('正しい金額').fill('7,660');
  await page.getByLabel(/^うち 会議費/).fill('2,160');
  await expectFinishedScreen(page, 'check/amount-parts');

  await tapButton(page, 'この内容で直す');

  await expect
    .poll(() => queryPostedLines(backend, user))
    .toEqual([
      '2026-10-02 debit meetings 5500',
      '2026-10-02 debit meetings 2160',
      '2026-10-02 credit ownerContributions 7660',
    ]);
});

test('undoing a merge restores both entries', async ({page, backend, openHome}) => {
  const user = await openHome({
    books: buildBooks(Array(2).fill('2026-05-09 文具 | 消耗品費 500 / 事業主借 500')),
  });
  await tapButton(page, /申告前チェック/);
  await applyFix(page, 'duplicate', '1件にまとめる');

  await tapButton(page, '元に戻す');

  await expect(page.getByTestId('check-duplicate')).toBeVisible();
  await expectSynced(page);
  await expect.poll(() => queryPostedLines(backend, user)).toHaveLength(4);
});

test('a group resolved on one device can be reopened on another', async ({
  page,
  openHome,
  openSecondDevice,
}) => {
  const books = buildBooks([
    '2026-03-01 切手 | 通信費 1,100 / 事業主借 1,100',
    '2026-05-09 文具 | 消耗品費 500 / 事業主借 500',
  ]);
  const user = await openHome({books});
  await tapButton(page, /申告前チェック/);
  await tapButton(page, /^証憑なし/);
  await tapButton(page, '2件すべて対応済みにする');
  await page.getByLabel('理由（任意）').fill('青いファイルに保管');
  await tapButton(getSheet(page), '対応済みにする');
  await expect(getButton(page, 'チェックに戻る')).toBeVisible();
  await expectSynced(page);

  const secondPage = await openSecondDevice(user);
  await tapButton(secondPage, /申告前チェック/);
  await tapButton(secondPage, /^対応済み.*2件/);
  await expect(getVisibleText(secondPage, '理由：青いファイルに保管')).toHaveCount(2);
  await expectFinishedScreen(secondPage, 'check/resolved');
  await getButton(secondPage, '未対応に戻す').first().click();
  await tapButton(secondPage, '戻る');

  await expect(secondPage.getByTestId('readiness')).toHaveText('あと1件で準備完了');
});

test('a payee’s entries take their evidence one by one', async ({page, openHome}) => {
  await openHome({
    books: buildBooks([
      '2026-03-01 切手 | 通信費 1,100 / 事業主借 1,100',
      '2026-06-01 切手 | 通信費 850 / 事業主借 850',
    ]),
  });
  await tapButton(page, /申告前チェック/);
  await tapButton(page, /^証憑なし/);
  await tapButton(page, '証憑を添付する');
  await expect(getButton(page, 'ファイル')).toHaveCount(2);
  await expectFinishedScreen(page, 'check/missing-evidence');

  await chooseFile(page, 'ファイル', {
    name: 'stamps.jpg',
    mimeType: 'image/jpeg',
    buffer: await createBlankJpeg(),
  });

  await expect(getButton(page, /切手/)).toHaveText([/6月1日/]);
});

test('an edit that lost a sync conflict can be applied again', async ({
  page,
  backend,
  openHome,
  openSecondDevice,
}) => {
  const user = await openHome({books: buildBooks([RESIDENT_TAX], OPTIONS)});
  const secondPage = await openSecondDevice(user);
  const unblockApi = await blockApi(page);
  await tapButton(page, /申告前チェック/);
  await applyFix(page, 'privateExpense', '科目を直す');
  await tapButton(secondPage, /申告前チェック/);
  await applyFix(secondPage, 'privateExpense', '科目を直す', () =>
    chooseAccount(secondPage, '貸付金'),
  );
  await expect
    .poll(() => queryPostedLines(backend, user))
    .toContain('2026-08-28 debit loansReceivable 77000');
  await unblockApi();
  await page.reload();
  await tapButton(page, /申告前チェック.*1件/);

  await expect(page.getByTestId('check-unappliedChange')).toBeVisible();
  await expectFinishedScreen(page, 'check/lost-change');
  await applyFix(page, 'unappliedChange', 'もう一度反映する');

  await expect
    .poll(() => queryPostedLines(backend, user))
    .toContain('2026-08-28 debit ownerDrawings 77000');
});

test('a likely fixed asset leads to the asset form, filled in', async ({page, openHome}) => {
  await openHome({
    books: buildBooks(
      [['2026-03-14 液晶タブレット | 消耗品費 168,300 / 普通預金 168,300', BANK_ROW]],
      OPTIONS,
    ),
  });
  await tapButton(page, /申告前チェック/);

  await tapButton(page, '固定資産にする');

  await expect(page.getByRole('textbox').first()).toHaveValue('液晶タブレット');
});

test('negative cash opens the cash entries around that day', async ({page, openHome}) => {
  const books = buildBooks(
    [
      '2026-03-01 切手 | 通信費 600 / 現金 600',
      '2026-12-18 書籍 | 新聞図書費 900 / 事業主借 900',
      '2026-12-19 画材 | 消耗品費 6,401 / 現金 6,401',
    ],
    {opening: {現金: 1000}},
  );
  await openHome({books});
  await tapButton(page, /申告前チェック/);

  await tapButton(page, '仕訳を見る');

  await expect(getButton(page, /切手|書籍|画材/)).toHaveText([/画材/]);
});

test('a closed year shows its findings without their fixes', async ({page, openHome}) => {
  const books = buildBooks([RESIDENT_TAX], OPTIONS);
  await openHome({books: applyWrites(books, closeYear(books, 2026))});
  await tapButton(page, '2027年');
  await page.getByRole('radio', {name: /^2026年/}).click();

  await tapButton(page, /申告前チェック/);

  await expect(page.getByTestId('check-privateExpense')).toBeVisible();
  await expect(getButton(page, '科目を直す')).toBeHidden();
});

test('a sentence cannot break between a minus sign and its amount', async ({page, openHome}) => {
  await openHome({books: buildBooks(['2026-12-19 画材 | 消耗品費 6,401 / 現金 6,401'])});

  await tapButton(page, /申告前チェック/);

  await expect(page.getByTestId('check-negativeBalance')).toContainText('−\u2060¥6,401');
});
