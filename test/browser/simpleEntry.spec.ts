import {queryPostedLines} from '../support/backend';
import {buildBooks} from '../support/books';
import {expect, expectSynced, test} from '../support/browser';
import {countDeviceFiles} from '../support/deviceFiles';
import {expectFinishedScreen} from '../support/finishedScreen';
import {
  fillExpense,
  getDateField,
  getField,
  getVisibleByTestId,
  openProfitAndLoss,
  tapOption,
} from '../support/entryForm';
import {holdRequests} from '../support/heldRequests';
import {chooseFile, getButton, getVisibleText, setBrowserDate, tapButton} from '../support/page';
import {createBlankJpeg} from '../support/receipts';

const TRAVEL_LINES = ['2027-01-08 debit travel 1200', '2027-01-08 credit cash 1200'];

async function createPhotoFile() {
  return {name: 'receipt.jpg', mimeType: 'image/jpeg', buffer: await createBlankJpeg()};
}

test('@acceptance 1: a simple expense balances and reaches the profit and loss', async ({
  page,
  openHome,
}) => {
  await openHome();
  await tapButton(page, 'かんたん入力');
  await fillExpense(page, '旅費交通費', '１，２００円');
  await expect(getButton(page, '支払い: 現金')).toBeVisible();
  await expectFinishedScreen(page, 'simpleEntry/expense');

  await tapButton(page, '記帳する');

  await tapButton(page, '仕訳帳');
  await tapButton(page, /旅費交通費.*¥1,200/);
  await expect(page.getByTestId('debit-lines')).toContainText('旅費交通費1,200');
  await expect(page.getByTestId('credit-lines')).toContainText('現金1,200');
  await tapButton(page, '戻る');
  await tapButton(page, '戻る');
  await openProfitAndLoss(page);
  await expect(page.getByTestId('report-expenses')).toHaveText('¥1,200');
});

test('@acceptance 4: an unbalanced manual entry is refused with its difference', async ({
  page,
  backend,
  openHome,
}) => {
  const user = await openHome();
  await tapButton(page, 'かんたん入力');
  await tapButton(page, '詳細入力へ');
  await tapButton(page, '科目: 選んでください');
  await tapOption(page, /^消耗品費/);
  await getField(page, '借方1の金額').fill('1000');
  await getField(page, '貸方1の金額').fill('900');
  await expect(page.getByTestId('line-difference')).toHaveText('¥100');

  await tapButton(page, '記帳する');

  await expect(page.getByRole('alert')).toContainText('¥100の差があります');
  await expectFinishedScreen(page, 'simpleEntry/advanced-unbalanced');
  await getField(page, '貸方1の金額').fill('1000');
  await tapButton(page, '記帳する');
  await expect
    .poll(() => queryPostedLines(backend, user))
    .toEqual(['2027-01-08 debit supplies 1000', '2027-01-08 credit cash 1000']);
});

test('@acceptance 12: an offline entry appears at once and syncs after reconnecting', async ({
  page,
  context,
  backend,
  openHome,
}) => {
  const user = await openHome();
  await context.setOffline(true);
  await tapButton(page, 'かんたん入力');
  await fillExpense(page, '旅費交通費', '1200');
  await tapButton(page, '詳細入力へ');

  await tapButton(page, '記帳する');

  await expect(page.getByTestId('recent-entries')).toContainText('¥1,200');
  expect(await queryPostedLines(backend, user)).toEqual([]);
  await context.setOffline(false);
  await expectSynced(page);
  expect(await queryPostedLines(backend, user)).toEqual(TRAVEL_LINES);
});

test('an entry saved while the server does not answer is listed at once and synced once', async ({
  page,
  backend,
  openHome,
}) => {
  const user = await openHome();
  await tapButton(page, '仕訳帳');
  const resumeServer = await holdRequests(page, '**/api/**');
  await tapButton(page, '新しく記帳する');
  await fillExpense(page, '旅費交通費', '1200');

  await tapButton(page, '記帳する');

  await expect(page.getByTestId('journal-summary')).toHaveText('1件・合計 ¥1,200');
  expect(await queryPostedLines(backend, user)).toEqual([]);
  resumeServer();
  await expectSynced(page);
  expect(await queryPostedLines(backend, user)).toEqual(TRAVEL_LINES);
});

test.describe('on a device set to Honolulu', () => {
  test.use({timezoneId: 'Pacific/Honolulu'});

  test('the default date just after midnight in Japan is the new day', async ({
    page,
    context,
    openHome,
  }) => {
    await setBrowserDate(context, new Date('2027-01-01T00:30:00+09:00'));
    await openHome();

    await tapButton(page, 'かんたん入力');

    await expect(getDateField(page)).toHaveValue('2027-01-01');
  });
});

test('an open invoice is collected net of withholding and a fee', async ({
  page,
  backend,
  openHome,
}) => {
  const books = buildBooks([
    ['2026-11-20 ロゴ制作 | 売掛金 110,000 / 売上高 110,000', {counterparty: 'あおば出版'}],
  ]);
  const user = await openHome({books});
  await tapButton(page, 'かんたん入力');
  await tapOption(page, '振替');
  await tapOption(page, /^請求したお金が入った/);

  await tapOption(page, /^¥110,000・あおば出版/);
  await tapButton(page, '源泉徴収');
  await tapButton(page, '引かれた手数料');
  await getField(page, '引かれた手数料').fill('440');
  await getDateField(page).fill('2026-12-25');

  await expect(page.getByTestId('settled-amount')).toHaveText('¥99,350');
  await expectFinishedScreen(page, 'simpleEntry/collection');
  await tapButton(page, '記帳する');
  await expect
    .poll(async () => (await queryPostedLines(backend, user)).slice(2))
    .toEqual([
      '2026-12-25 debit ordinaryDeposit 99350',
      '2026-12-25 debit ownerDrawings 10210',
      '2026-12-25 debit fees 440',
      '2026-12-25 credit accountsReceivable 110000',
    ]);
});

test('the account picker finds an account by an everyday word', async ({page, openHome}) => {
  await openHome();
  await tapButton(page, 'かんたん入力');
  await tapButton(page, 'ほかの科目');

  await page.getByRole('textbox', {name: /^ことばで探す/}).fill('すまほ');

  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([/^通信費/]);
});

test('a known payee fills in the form, and the duplicate is pointed out', async ({
  page,
  openHome,
}) => {
  const books = buildBooks([
    ['2026-12-01 携帯料金 | 通信費 7,700 / 未払金 7,700', {counterparty: 'みなとモバイル'}],
  ]);
  await openHome({books});
  await tapButton(page, 'かんたん入力');
  await getField(page, '取引先').fill('みなと');
  await tapButton(page, 'みなとモバイル');
  await expect(getField(page, '金額')).toHaveValue('7,700');
  await expect(getButton(page, '支払い: 事業用カード')).toBeVisible();
  await getDateField(page).fill('2026-12-02');

  await tapButton(page, '記帳する');

  await expect(getVisibleText(page, '同じ取引があるようです')).toBeVisible();
});

test('an attached photo is saved with the entry', async ({page, openHome}) => {
  await openHome();
  await tapButton(page, 'かんたん入力');
  await fillExpense(page, '消耗品費', '880');
  await chooseFile(page, '写真', await createPhotoFile());
  await expect(getButton(page, '証憑1を見る')).toBeVisible();

  await tapButton(page, '記帳する');

  await tapButton(page, /消耗品費.*¥880/);
  await expect(getVisibleByTestId(page, 'entry-details')).toContainText('No.1');
  await expect(getButton(page, '証憑1を見る')).toBeVisible();
});

test('a corrupt photo does not drop the one chosen with it', async ({page, openHome}) => {
  await openHome();
  await tapButton(page, 'かんたん入力');
  const photo = await createPhotoFile();

  await chooseFile(page, '写真', [{...photo, buffer: Buffer.from('not an image')}, photo]);

  await expect(getButton(page, '証憑1を見る')).toBeVisible();
});

test('only the attachments that were saved stay on the device', async ({
  page,
  context,
  openHome,
}) => {
  await openHome();
  await context.setOffline(true);
  await tapButton(page, 'かんたん入力');
  await fillExpense(page, '消耗品費', '880');
  await chooseFile(page, '写真', [await createPhotoFile(), await createPhotoFile()]);
  await tapButton(page, '証憑2を外す');

  await tapButton(page, '記帳する');

  await expect(page.getByTestId('recent-entries')).toContainText('¥880');
  await expect.poll(() => countDeviceFiles(page)).toBe(1);
});

test('a top-up names its destination in plain words', async ({page, openHome}) => {
  await openHome();
  await tapButton(page, 'かんたん入力');
  await tapOption(page, '振替');
  await tapOption(page, /^現金・口座のあいだで移した/);
  await getField(page, '金額').fill('3000');
  await getDateField(page).fill('2026-12-28');

  await tapOption(page, 'チャージ残高');

  await expect(page.getByTestId('debit-lines')).toContainText('前払金3,000');
  await expectFinishedScreen(page, 'simpleEntry/top-up');
});

test('posting and continuing keeps the date for the next entry', async ({
  page,
  backend,
  openHome,
}) => {
  const user = await openHome();
  await tapButton(page, 'かんたん入力');
  await fillExpense(page, '消耗品費', '880', '2026-03-05');

  await tapButton(page, '記帳して続ける');
  await expect(getField(page, '金額')).toHaveValue('');
  await fillExpense(page, '会議費', '550');
  await tapButton(page, '記帳する');

  await expect
    .poll(() => queryPostedLines(backend, user))
    .toEqual([
      '2026-03-05 debit supplies 880',
      '2026-03-05 credit cash 880',
      '2026-03-05 debit meetings 550',
      '2026-03-05 credit cash 550',
    ]);
});

test('leaving with typed input asks first', async ({page, openHome}) => {
  await openHome();
  await tapButton(page, 'かんたん入力');
  await getField(page, '金額').fill('1200');

  await tapButton(page, '戻る');
  await tapButton(page, '入力を続ける');

  await expect(getField(page, '金額')).toHaveValue('1,200');
});

test('leaving after only choosing a kind does not ask', async ({page, openHome}) => {
  await openHome();
  await tapButton(page, 'かんたん入力');
  await tapOption(page, '売上');

  await tapButton(page, '戻る');

  await expect(getButton(page, 'レシートを撮る')).toBeVisible();
});

test('a toast does not cover a sheet that is opened after it', async ({page, openHome}) => {
  await openHome();
  await tapButton(page, 'かんたん入力');
  await tapButton(page, '記帳する');
  await expect(page.getByTestId('toast')).toBeVisible();

  await tapButton(page, /^支払い/);

  // Shorter than the toast's own duration.
  await expect(page.getByTestId('toast')).toBeHidden({timeout: 3_000});
});
