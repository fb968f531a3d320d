import {applyWrites} from '@aotoji/books/books';
import {closeYear} from '@aotoji/books/closing/closeYear';
import {readFile} from 'node:fs/promises';
import {addYearEndRecords, postAllSteps} from '../../dev/inspect/books/yearEnd';
import {reports} from '../../src/i18n/ja/reports';
import {buildBooks} from '../support/books';
import {expect, test} from '../support/browser';
import {expectFinishedScreen} from '../support/finishedScreen';
import {blockApi, getButton, getVisibleText, tapButton} from '../support/page';
import {setYearSettings} from '../support/reports';

const BOOKS = postAllSteps(
  addYearEndRecords(
    buildBooks(
      [
        ['2026-03-31 ロゴ制作 | 売掛金 3,300,000 / 売上高 3,300,000', {counterparty: 'つばめ書房'}],
        [
          '2026-04-30 入金 | 普通預金 2,789,500 + 事業主貸 510,500 / 売掛金 3,300,000',
          {counterparty: 'つばめ書房'},
        ],
        '2026-07-01 パソコン | 工具器具備品 330,000 / 普通預金 330,000',
        '2026-11-30 コピー用紙 | 消耗品費 1,100 / 現金 1,100',
        '2026-12-01 =1+1<b> | 旅費交通費 2,200 / 現金 2,200',
      ],
      {taxStatus: 'general', opening: {現金: 50_000}},
    ),
    2026,
    {
      assets: [
        {
          name: 'パソコン',
          account: '工具器具備品',
          acquiredOn: '2026-07-01',
          costYen: 330_000,
          usefulLifeYears: 4,
          method: 'straightLine',
        },
      ],
    },
  ),
  2026,
);

function getFigure(page, name) {
  return page.getByTestId(`report-${name}`).filter({visible: true});
}

async function openReport(page, reportId) {
  await tapButton(page, 'レポート');
  await tapButton(page, new RegExp(reports.purposes[reportId]));
}

test('every report opens offline on the free plan, says what it is for, and is accessible', async ({
  page,
  openHome,
}) => {
  await openHome({books: BOOKS});
  await blockApi(page);
  await tapButton(page, 'レポート');
  await expectFinishedScreen(page, 'reports/list');

  for (const [reportId, purpose] of Object.entries(reports.purposes)) {
    await tapButton(page, new RegExp(purpose));
    await expect(getButton(page, 'PDF')).toBeVisible();
    await expect(getVisibleText(page, purpose)).toBeVisible();
    await expectFinishedScreen(page, `reports/${reportId}`);
    await tapButton(page, '戻る');
  }
});

test("choosing a month shows only that month's entries", async ({page, openHome}) => {
  await openHome({books: BOOKS});
  await openReport(page, 'profitAndLoss');
  await expect(getFigure(page, 'expenses')).toHaveText('¥44,550');

  await page.getByRole('radio', {name: '月ごと'}).click();
  await tapButton(page, '前の月');

  await expect(getFigure(page, 'expenses')).toHaveText('¥1,100');
});

test('an expense is tapped down through its ledger to the entry', async ({page, openHome}) => {
  await openHome({books: BOOKS});
  await openReport(page, 'profitAndLoss');

  await getButton(page, /^消耗品費/)
    .first()
    .click();
  await expect(getFigure(page, 'headline')).toHaveText('¥1,100');
  await tapButton(page, /^コピー用紙/);

  await expect(page.getByTestId('debit-lines')).toContainText('消耗品費1,100');
});

test('a headline figure opens the ledger behind it', async ({page, openHome}) => {
  await openHome({books: BOOKS});
  await openReport(page, 'profitAndLoss');

  await getFigure(page, 'revenue').click();

  await expect(getButton(page, /^ロゴ制作/)).toContainText('¥3,300,000');
});

test('a chart bar is tapped down to that month’s entries', async ({page, openHome}) => {
  await openHome({books: BOOKS});
  await openReport(page, 'profitAndLoss');

  await page.getByRole('radio', {name: /^11月/}).click();
  await expectFinishedScreen(page, 'reports/selected-bar');
  await tapButton(page, /^11月の経費/);

  await expect(getButton(page, /\d+月\d+日/)).toHaveText([/コピー用紙/]);
});

test('a cash flow is tapped down to just its entries', async ({page, openHome}) => {
  await openHome({books: BOOKS});
  await openReport(page, 'cashFlow');

  await tapButton(page, /^経費の支払い/);

  await expect(getButton(page, /\d+月\d+日/)).toHaveText([/旅費交通費/, /コピー用紙/]);
});

test('a trial balance that does not balance lists the damaged entry', async ({page, openHome}) => {
  // Neither the app nor the backend accepts an unbalanced entry, so one is damaged in transit.
  await page.route('**/api/sync/pull*', async route => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/"amountYen": ?1100\b/, '"amountYen":1000');
    await route.fulfill({body, contentType: 'application/json'});
  });
  await openHome({books: BOOKS});

  await openReport(page, 'trialBalance');

  await expect(page.getByRole('alert')).toContainText('合わない仕訳が1件あります');
  await expect(getButton(page, /^コピー用紙/)).toContainText('¥100');
});

test('a tap on a blue-return figure copies its bare digits', async ({page, context, openHome}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openHome({books: BOOKS});
  await openReport(page, 'blueReturn');

  await page.getByRole('radio', {name: '源泉'}).click();
  await tapButton(page, /^つばめ書房の源泉徴収税額/);

  await expect(page.getByTestId('toast')).toHaveText('¥510,500 をコピーしました');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('510500');
});

test('owner’s drawings on page 4 stand in the closing column', async ({page, openHome}) => {
  await page.setViewportSize({width: 390, height: 2400});
  await openHome({books: BOOKS});
  await openReport(page, 'blueReturn');

  await page.getByRole('radio', {name: 'P.4'}).click();

  const getLeftEdge = async name => (await getButton(page, name).boundingBox()).x;
  expect(await getLeftEdge(/^事業主貸の期末/)).toBe(await getLeftEdge(/^現金の期末/));
});

test('the blue-return statement shows its banner and offers no way to submit', async ({
  page,
  openHome,
}) => {
  await openHome({books: BOOKS});
  await openReport(page, 'blueReturn');

  await expect(getVisibleText(page, '参考資料です。このまま提出はできません。')).toBeVisible();
  await expect(getButton(page, /提出|送信/)).toHaveCount(0);
});

test('the filing route and the electronic-books notice change the deduction', async ({
  page,
  openHome,
}) => {
  await openHome({books: BOOKS});
  await openReport(page, 'blueReturn');

  await tapButton(page, /^申告のしかた/);
  await page.getByRole('radio', {name: /^紙で期限内/}).click();
  await expect(getFigure(page, 'deduction')).toHaveText('¥550,000');

  await page.getByRole('switch', {name: /優良な電子帳簿/}).click();
  await expect(getFigure(page, 'deduction')).toHaveText('¥650,000');
});

test('qualifying for the 20% rule shows its figure beside the own method', async ({
  page,
  openHome,
}) => {
  await openHome({books: BOOKS});
  await openReport(page, 'consumptionTax');

  await page.getByRole('switch', {name: /2割特例/}).click();

  await expect(getFigure(page, 'headline')).toHaveText('¥269,600');
  await expect(getFigure(page, 'special-rule')).toHaveText('¥60,000');
});

test('a registration date leaves earlier sales out of the consumption tax', async ({
  page,
  openHome,
}) => {
  await openHome({books: BOOKS});
  await openReport(page, 'consumptionTax');
  await tapButton(page, /^課税事業者になった日/);
  await page.getByRole('radio', {name: /^2026年の途中/}).click();
  await page.getByLabel('インボイスの登録日').fill('2026-10-01');
  await expectFinishedScreen(page, 'reports/taxable-from');

  await tapButton(page, /^保存/);

  await expect(getButton(page, /^還付される消費税/)).toContainText('¥300');
});

test('interim payments are deducted from the tax due', async ({page, openHome}) => {
  await openHome({books: BOOKS});
  await openReport(page, 'consumptionTax');
  await tapButton(page, /^中間納付/);
  await page.getByRole('textbox', {name: '国の消費税'}).fill('78,000');
  await page.getByRole('textbox', {name: '地方消費税'}).fill('２２０００');

  await tapButton(page, /^保存/);

  await expect(getFigure(page, 'headline')).toHaveText('¥169,600');
});

test('choosing a category for takeaway sales turns the estimate into the tax due', async ({
  page,
  openHome,
}) => {
  const books = buildBooks(
    ['2026-03-01 売上 | 現金 10,920,000 / 売上高 6,600,000 + 売上高 4,320,000 taxable8'],
    {taxStatus: 'simplified', simplifiedCategory: 4},
  );
  await openHome({
    books: setYearSettings(books, 2026, {taxableFrom: {date: '2026-01-01', stockYen: 0}}),
  });
  await openReport(page, 'consumptionTax');
  await expectFinishedScreen(page, 'reports/tax-estimate');

  await tapButton(page, /8%.*の種類/);
  await page.getByRole('radio', {name: /^第3種/}).click();

  await expect(getButton(page, /^納める消費税/)).toContainText('¥335,800');
});

test("a closed year's setting explains why it cannot change", async ({page, openHome}) => {
  await openHome({
    books: applyWrites(
      BOOKS,
      closeYear(BOOKS, 2026).filter(write => write.collection === 'yearClosings'),
    ),
  });
  await openReport(page, 'consumptionTax');

  await page.getByRole('switch', {name: /2割特例/}).click();

  await expect(page.getByTestId('toast')).toContainText('2026年は締め済みです');
});

test('an exempt business is told that it has no consumption tax', async ({page, openHome}) => {
  await openHome({books: buildBooks()});
  await openReport(page, 'consumptionTax');

  await expect(getVisibleText(page, '2026年分は免税です')).toBeVisible();
});

test('the CSV button shares the report as a named file', async ({page, openHome}) => {
  await openHome({books: BOOKS});
  await openReport(page, 'journal');

  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'CSV')]);

  expect(download.suggestedFilename()).toBe('仕訳帳_2026.csv');
  expect(await readFile(await download.path(), 'utf8')).toContain(`"'=1+1<b>",,旅費交通費,2200`);
});

test("the PDF button prints the report with the user's text as text", async ({page, openHome}) => {
  await openHome({books: BOOKS});
  await openReport(page, 'journal');

  await tapButton(page, 'PDF');

  await expect(page.frameLocator('#print-frame').locator('tbody')).toContainText('=1+1<b>');
});
