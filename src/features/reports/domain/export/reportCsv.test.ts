import Papa from 'papaparse';
import {buildBooks} from '../../../../../test/support/books';
import {buildTestReport} from '../../../../../test/support/reports';
import {formatReportCsv} from './reportCsv';

const TITLE = {reportName: 'レポート', businessName: 'みなと制作室', periodLabel: '2026年'};

function exportCsv(reportId, description = '文具') {
  const books = buildBooks([['2026-03-01 文具 | 消耗品費 1,200 / 現金 1,200', {description}]]);
  return formatReportCsv(TITLE, buildTestReport(books, reportId));
}

test('a CSV starts with a byte-order mark and ends its lines with CRLF', () => {
  expect(exportCsv('journal')).toMatch(/^\ufeffレポート,みなと制作室,2026年\r\n/);
});

test('a negative amount is a plain number', () => {
  expect(exportCsv('profitAndLoss')).toContain('利益（青色申告特別控除前）,-1200\r\n');
});

test.each([
  ['=1+1', "'=1+1"],
  ['＠SUM(A1)', "'＠SUM(A1)"],
  ['<b>"紙", ペン\n2本', '<b>"紙", ペン\n2本'],
])('the description %j stays text in one cell', (description, expectedCell) => {
  const entryRow = Papa.parse(exportCsv('journal', description)).data.find(
    row => row[0] === '2026-03-01',
  );
  expect(entryRow[2]).toBe(expectedCell);
});

test('the general ledger has each account in full after its index', () => {
  expect(exportCsv('generalLedger').match(/^2026-03-01,/gm)).toHaveLength(2);
});

test('the blue-return statement carries its banner', () => {
  expect(exportCsv('blueReturn').split('\r\n')[1]).toBe('参考資料です。このまま提出はできません。');
});
