import {listFiles} from '../../backend/evidence/fileStore';
import {savePageProgress} from '../../backend/imports/pageProgress';
import {FONT_FAMILY} from '../../dev/receipts/renderPhoto';
import {queryPostedLines} from '../support/backend';
import {buildBooks} from '../support/books';
import {expect, test} from '../support/browser';
import {countDeviceFiles} from '../support/deviceFiles';
import {expectFinishedScreen} from '../support/finishedScreen';
import {chooseFile, getButton, getVisibleText, tapButton} from '../support/page';
import {createPdf} from '../support/pdf';
import {readFixture} from '../support/statements';
import {closeYears} from '../support/yearEnd';

const BANK_HEADER = '年月日,お引出し,お預入れ,お取り扱い内容,残高';

function chooseCsv(page, lines) {
  const buffer = Buffer.from(lines.join('\r\n'));
  return chooseFile(page, 'ファイルを選ぶ', {
    name: 'meisai.csv',
    mimeType: 'application/vnd.ms-excel',
    buffer,
  });
}

function chooseFixture(page, name) {
  const buffer = readFixture(name);
  return chooseFile(page, 'ファイルを選ぶ', {name, mimeType: 'application/octet-stream', buffer});
}

function getRow(page, text) {
  return page.getByRole('checkbox').filter({hasText: text, visible: true});
}

test('@acceptance 6: a row one day from an equal entry at the same shop is flagged', async ({
  page,
  openHome,
}) => {
  await openHome({books: buildBooks(['2026-12-10 みなと文具店 | 消耗品費 1,320 / 現金 1,320'])});
  await tapButton(page, '明細の取込');
  await expectFinishedScreen(page, 'imports/pick');
  await chooseCsv(page, ['日付,店名,金額', '2026/12/11,みなと文具店,1320']);
  await expect(page.getByTestId('sample-rows')).toContainText('みなと文具店');
  await expectFinishedScreen(page, 'imports/mapping');
  await tapButton(page, '次へ');
  await page.getByRole('radio', {name: /事業用カード/}).click();
  await expect(getRow(page, 'みなと文具店')).toContainText('重複の可能性');
  await expectFinishedScreen(page, 'imports/preview-duplicate');
  await tapButton(page, '下書きを1件作る');
  await tapButton(page, '下書きを確認する');
  await expect(getButton(page, /みなと文具店.*重複の可能性/)).toBeVisible();
});

test('the chosen rows of a PASMO PDF are posted in bulk as fares and top-ups', async ({
  page,
  openHome,
  backend,
}) => {
  const user = await openHome({tier: 'standard'});
  await tapButton(page, '明細の取込');
  await chooseFixture(page, 'pasmo.pdf');
  await tapButton(page, 'すべて外す');
  await getRow(page, '渋谷 → 北参道').click();
  await getRow(page, 'オートチャージ').click();
  await expect(page.getByTestId('quota-cost')).toHaveText(/2件使います.*28件/s);
  await tapButton(page, '下書きを2件作る');
  await tapButton(page, '下書きを確認する');
  await tapButton(page, '問題のない2件をまとめて記帳');
  await expect
    .poll(() => queryPostedLines(backend, user))
    .toEqual([
      '2026-02-02 debit travel 178',
      '2026-02-02 credit prepayments 178',
      '2026-02-05 debit prepayments 5000',
      '2026-02-05 credit otherPayables 5000',
    ]);
});

test('rows past the quota are listed as not processed and resumed after an upgrade', async ({
  page,
  openHome,
  backend,
}) => {
  const user = await openHome();
  await tapButton(page, '明細の取込');
  await chooseFixture(page, 'mufg.csv');
  await getRow(page, 'セブンギンコウ').click();
  await tapButton(page, '下書きを3件作る');
  await expect(getVisibleText(page, '未処理 3件')).toBeVisible();
  await expect(getVisibleText(page, /利息/)).toBeVisible();
  await expectFinishedScreen(page, 'imports/result-over-quota');

  await backend.context.pool.query(
    "UPDATE users SET plan_tier = 'standard', plan_source = 'web' WHERE id = $1",
    [user.id],
  );
  await page.reload();
  await tapButton(page, '明細の取込');
  await tapButton(page, '続きを取り込む');
  await expect(getRow(page, 'ミホンシヨウジ')).toContainText('取込済み');
  await expect(getRow(page, 'セブンギンコウ')).not.toBeChecked();
  await tapButton(page, '下書きを3件作る');
  await tapButton(page, '下書きを確認する');
  await expect(getButton(page, '問題のない4件をまとめて記帳')).toBeVisible();
});

test('a saved preset keeps its sign setting after a restart', async ({page, openHome}) => {
  await openHome();
  await tapButton(page, '明細の取込');
  await chooseCsv(page, ['日付,内容,金額', '2026/1/5,報酬,30000']);
  await expect(page.getByTestId('sample-rows')).toContainText('−¥30,000');
  await page.getByRole('radio', {name: 'マイナスが出金'}).click();
  await expect(page.getByTestId('sample-rows')).toContainText('+¥30,000');
  await page.getByRole('switch').click();
  await tapButton(page, '次へ');
  await expect(getVisibleText(page, 'どの口座・カードの明細ですか？')).toBeVisible();

  await page.reload();
  await tapButton(page, '明細の取込');
  await chooseCsv(page, [
    '日付,内容,金額',
    '2026/2/1,文具,-500',
    '2026/2/2,報酬,800',
    '2026/2/3,報酬,900',
  ]);
  await page.getByRole('radio', {name: /普通預金/}).click();
  await expect(getRow(page, '文具')).toContainText('−¥500');
});

test('a file without a year asks for it before anything is previewed', async ({page, openHome}) => {
  await openHome();
  await tapButton(page, '明細の取込');
  await chooseFixture(page, 'suica-web-table-2026.csv');
  await expect(getButton(page, '次へ')).toBeDisabled();
  await page.getByRole('radio', {name: '2026年'}).click();
  await tapButton(page, '次へ');
  await expect(getVisibleText(page, '2026年4月3日 〜 2026年4月21日')).toBeVisible();
});

test('the preview explains why a closed year’s rows are left out', async ({page, openHome}) => {
  await openHome({books: closeYears(buildBooks(), 2026)});
  await tapButton(page, '明細の取込');
  await chooseCsv(page, [BANK_HEADER, '2026/12/28,500,,文具,', '2027/1/5,800,,切手,']);
  await expect(getVisibleText(page, /^2026年は締め済みのため/)).toBeVisible();
  await expect(getButton(page, '下書きを1件作る')).toBeVisible();
});

test('an unreadable line is listed with its number and cause', async ({page, openHome}) => {
  await openHome();
  await tapButton(page, '明細の取込');
  await chooseCsv(page, [BANK_HEADER, '2026/2/27,500,,文具,', '2026/2/30,800,,切手,']);
  await page.getByRole('radio', {name: '読めない 1'}).click();
  await expect(getVisibleText(page, '3行目：日付を読めません')).toBeVisible();
});

test('a statement row’s draft opens with its description in view', async ({page, openHome}) => {
  await page.setViewportSize({width: 320, height: 568});
  await openHome();
  await tapButton(page, '明細の取込');
  await chooseCsv(page, [BANK_HEADER, '2026/2/27,500,,ミホンシヨウテン,']);
  await tapButton(page, '下書きを1件作る');
  await tapButton(page, '下書きを確認する');
  await tapButton(page, /^ミホンシヨウテン/);
  await expect(page.getByRole('textbox', {name: '内容'})).toBeInViewport();
  await expectFinishedScreen(page, 'imports/draft');
});

test('a wrong or empty file gets a message that names the cause, and costs no quota', async ({
  page,
  openHome,
}) => {
  await openHome();
  await tapButton(page, '明細の取込');
  await chooseCsv(page, []);
  await expect(page.getByRole('alert')).toContainText('ファイルが空です');
  await chooseCsv(page, ['PK\u0003\u0004']);
  await expect(page.getByRole('alert')).toContainText('Excelのブック');
  await expect(getVisibleText(page, 'あと3件')).toBeVisible();
});

test('a PDF invoice gives one draft', async ({page, openHome}) => {
  const lines = [
    '請求書',
    'みなと制作室 御中',
    '発行日 2026年11月30日',
    'ご請求金額 ¥33,000',
    '株式会社ひばり印刷',
  ];
  const buffer = createPdf(context => {
    context.font = `14px "${FONT_FAMILY}"`;
    lines.forEach((line, index) => context.fillText(line, 60, 100 + 30 * index));
  });
  await openHome();
  await tapButton(page, '明細の取込');
  await chooseFile(page, 'ファイルを選ぶ', {
    name: 'invoice.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
  await expect(getVisibleText(page, '1件の領収書・請求書のようです')).toBeVisible({
    timeout: 30_000,
  });
  await expectFinishedScreen(page, 'imports/single-receipt');
  await tapButton(page, '下書きを1件作る');
  await expect(getVisibleText(page, '2026年11月30日')).toBeVisible();
});

test('offline, a CSV file is previewed and saving waits for the connection', async ({
  page,
  openHome,
  context,
}) => {
  await openHome();
  await tapButton(page, '明細の取込');
  await context.setOffline(true);
  await chooseCsv(page, [BANK_HEADER, '2026/2/27,500,,文具,']);
  await expect(getButton(page, '下書きを1件作る')).toBeDisabled();
  await context.setOffline(false);
  await tapButton(page, '下書きを1件作る');
  await expect(getVisibleText(page, '下書きを1件作りました')).toBeVisible();
});

test('reading a PDF shows progress and can be cancelled', async ({page, openHome}) => {
  await openHome();
  await page.route('**/api/imports/read', () => undefined);
  await tapButton(page, '明細の取込');
  await chooseFixture(page, 'pasmo.pdf');
  await expect(page.getByRole('progressbar', {name: '文字を読み取っています'})).toBeVisible();
  await tapButton(page, 'キャンセル');
  await expect(getButton(page, 'ファイルを選ぶ')).toBeVisible();
});

test('reading a scanned PDF shows the page that it has reached', async ({
  page,
  openHome,
  backend,
}) => {
  const user = await openHome();
  await page.route('**/api/imports/read', route =>
    savePageProgress(backend.context.pool, user.id, route.request().postDataJSON().fileKey, {
      pageNumber: 3,
      pageCount: 8,
    }),
  );
  await tapButton(page, '明細の取込');
  await chooseFixture(page, 'pasmo.pdf');
  await expect(getVisibleText(page, '全8ページのうち3ページ目')).toBeVisible();
  await expectFinishedScreen(page, 'imports/page-progress');
});

test('a PDF that is only previewed does not become evidence', async ({page, openHome, backend}) => {
  const user = await openHome();
  await tapButton(page, '明細の取込');
  await chooseFixture(page, 'pasmo.pdf');
  await expect(getButton(page, '下書きを3件作る')).toBeVisible();
  expect(await listFiles(backend.context.pool, user.id)).toEqual([]);
});

test('leaving without importing removes the file from the device', async ({page, openHome}) => {
  await openHome();
  await tapButton(page, '明細の取込');
  await chooseFixture(page, 'mufg.csv');
  await expect(getButton(page, '下書きを3件作る')).toBeVisible();
  expect(await countDeviceFiles(page)).toBe(1);
  await tapButton(page, '戻る');
  await tapButton(page, '戻る');
  await expect.poll(() => countDeviceFiles(page)).toBe(0);
});

test('saving again after a lost response creates each draft once', async ({
  page,
  openHome,
  backend,
}) => {
  const user = await openHome();
  await tapButton(page, '明細の取込');
  await chooseCsv(page, [BANK_HEADER, '2026/2/27,500,,文具,']);
  const dropResponse = async route => {
    await route.fetch();
    await route.abort();
  };
  await page.route('**/api/imports', dropResponse, {times: 1});
  await tapButton(page, '下書きを1件作る');
  await expect(page.getByRole('alert')).toContainText('サーバーにつながりません');
  await tapButton(page, '下書きを1件作る');
  await expect(getVisibleText(page, '下書きを1件作りました')).toBeVisible();
  const {rowCount} = await backend.context.pool.query(
    "SELECT FROM entries WHERE user_id = $1 AND status = 'draft'",
    [user.id],
  );
  expect(rowCount).toBe(1);
});

test.describe('on a phone set to Honolulu', () => {
  test.use({timezoneId: 'Pacific/Honolulu'});

  test('an imported date keeps its day', async ({page, openHome, backend}) => {
    const user = await openHome();
    await tapButton(page, '明細の取込');
    await chooseCsv(page, [BANK_HEADER, '2026/01/01,110,,切手,']);
    await tapButton(page, '下書きを1件作る');
    await tapButton(page, '下書きを確認する');
    await tapButton(page, /まとめて記帳/);
    await expect
      .poll(() => queryPostedLines(backend, user))
      .toContain('2026-01-01 credit ordinaryDeposit 110');
  });
});
