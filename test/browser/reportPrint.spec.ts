import {addDays} from '@aotoji/books/dates';
import {expect, test} from '@playwright/test';
import {addYearEndRecords} from '../../dev/inspect/books/yearEnd';
import {renderReportHtml} from '../../src/features/reports/domain/export/reportHtml';
import {reports} from '../../src/i18n/ja/reports';
import palette from '../../src/theme/palette.json' with {type: 'json'};
import {buildBooks} from '../support/books';
import {buildTestReport} from '../support/reports';

const LONG_NAME = '<b>株式会社とても長い名前のWORLDWIDE商事'.repeat(3);
const LINES = [
  '売掛金 9,999,999,999 / 売上高 9,999,999,999',
  '仕入高 9,999,999,999 / 買掛金 9,999,999,999',
  '地代家賃 9,999,999,999 / 普通預金 9,999,999,999',
  '消耗品費 1,100 + 会議費 540 taxable8 / 現金 1,640',
];
const BOOKS = addYearEndRecords(
  buildBooks(
    Array.from({length: 180}, (_, index) => [
      `${addDays('2026-01-01', index * 2)} 取引 | ${LINES[index % LINES.length]}`,
      {counterparty: LONG_NAME, description: index % 7 === 0 ? LONG_NAME.repeat(6) : '取引'},
    ]),
    {taxStatus: 'general'},
  ),
  2026,
  {
    assets: [
      {
        name: LONG_NAME,
        account: '機械装置',
        acquiredOn: '2026-07-01',
        costYen: 9_999_999_999,
        usefulLifeYears: 10,
        method: 'decliningBalance',
      },
    ],
  },
);

/** A4 less its margins, in CSS pixels. */
const PRINTABLE_WIDTHS = {portrait: 703, landscape: 1031};
const A4_SIZES_PT = {portrait: '595×842', landscape: '842×595'};

async function loadReport(page, reportId) {
  const title = {
    reportName: reports.names[reportId],
    businessName: LONG_NAME,
    periodLabel: '2026年',
  };
  const {html, orientation} = renderReportHtml(
    title,
    buildTestReport(BOOKS, reportId),
    palette.light,
  );
  await page.setViewportSize({width: PRINTABLE_WIDTHS[orientation], height: 800});
  await page.setContent(html);
  return orientation;
}

for (const reportId of Object.keys(reports.names)) {
  test(`each sheet of ${reportId} prints as one A4 page, with no cell clipped`, async ({page}) => {
    const orientation = await loadReport(page, reportId);

    const pdfText = (await page.pdf({preferCSSPageSize: true})).toString('latin1');
    const pageSizes = [...pdfText.matchAll(/MediaBox \[0 0 (\S+) (\S+)\]/g)].map(
      ([, width, height]) => `${Math.round(width)}×${Math.round(height)}`,
    );
    const clippedTexts = await page
      .locator('body, th, td')
      .evaluateAll(elements =>
        elements
          .filter(element => element.scrollWidth > element.clientWidth + 1)
          .map(element => element.textContent),
      );

    expect(pageSizes).toEqual(
      Array(await page.locator('section').count()).fill(A4_SIZES_PT[orientation]),
    );
    expect(clippedTexts).toEqual([]);
  });
}

test('a long journal repeats its column headings on every sheet and prints every row once', async ({
  page,
}) => {
  await loadReport(page, 'journal');

  await expect(page.locator('section').nth(2)).toBeAttached();
  await expect(page.locator('section').filter({hasNotText: '借方科目'})).toHaveCount(0);
  // 180 entries, 45 second debit lines and the total.
  await expect(page.locator('tbody tr')).toHaveCount(226);
});

test('every sheet of the blue-return statement carries the banner', async ({page}) => {
  await loadReport(page, 'blueReturn');

  await expect(page.locator('section').nth(4)).toBeAttached();
  await expect(page.locator('section').filter({hasNotText: reports.blueReturn.banner})).toHaveCount(
    0,
  );
});
