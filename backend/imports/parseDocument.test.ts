import {ApiError} from '@aotoji/books/api/errors';
import {createCanvas} from '@napi-rs/canvas';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {FONT_FAMILY} from '../../dev/receipts/renderPhoto';
import {renderReceipt} from '../../dev/receipts/renderReceipt';
import {listSampleReceipts} from '../../dev/receipts/sampleReceipts';
import {createPdf} from '../../test/support/pdf';
import {
  formatRows,
  listFixtureNames,
  pairWithLabels,
  readCsv,
  readFixture,
  readTable,
} from '../../test/support/statements';
import {createDocumentReader} from '../reader/createDocumentReader';
import {parseDocument} from './parseDocument';

const PDF = 'application/pdf';
const BANK_LINES = [
  '入出金明細',
  '日付|摘　要|お支払金額|お預り金額|差引残高',
  '2026/03/02|電気料金|8,200||91,800',
  '2026/03/05|振込 見本商事||330,000|421,800',
  '2026/03/09|手数料|220||421,580',
];
const BANK_ROWS = [
  '2026-03-02 -8200 電気料金',
  '2026-03-05 +330000 振込 見本商事',
  '2026-03-09 -220 手数料',
];

const reader = createDocumentReader();
after(() => reader.close());

/** Draws cells separated by "|" in columns 105 wide, with figures aligned right. */
function drawLines(context, lines) {
  context.font = `10px "${FONT_FAMILY}"`;
  lines.forEach((line, lineIndex) =>
    line.split('|').forEach((cell, column) => {
      const isFigure = column > 1 && /^[\d,+-]+円?$/.test(cell);
      context.textAlign = isFigure ? 'right' : 'left';
      if (cell)
        context.fillText(cell, 30 + column * 105 + (isFigure ? 90 : 0), 40 + lineIndex * 20);
    }),
  );
}

async function readDocument(content, mime = PDF) {
  return parseDocument(await reader.readPages({content, mime}), mime);
}

function readDrawnPdf(lines) {
  return readDocument(createPdf(context => drawLines(context, lines)));
}

for (const name of listFixtureNames(/\.pdf$/)) {
  test(`reads exactly the labelled rows of ${name}`, async () => {
    const statement = readTable((await readDocument(readFixture(name))).table);
    const {actual, expected} = pairWithLabels(name, statement);
    assert.deepEqual(actual, expected);
    assert.deepEqual(
      [statement.unreadLines, statement.rows.filter(row => row.isDoubtful)],
      [[], []],
    );
  });
}

test('the toll PDF gives the same rows as the toll CSV', async () => {
  const {table} = await readDocument(readFixture('etc-meisai.pdf'));
  assert.deepEqual(formatRows(readTable(table)), formatRows(readCsv(readFixture('etc-13col.csv'))));
});

test('rows without a year count back from the print date, across New Year', async () => {
  const {table} = await readDrawnPdf([
    '月|日|種別|利用駅|入金・利用額',
    '12|31|バス等|都バス|-210',
    '01|05|バス等|都バス|-210',
    '02|01|バス等|都バス|-210',
    '2026/2/3',
  ]);
  assert.deepEqual(
    readTable(table).rows.map(row => row.date),
    ['2025-12-31', '2026-01-05', '2026-02-01'],
  );
});

test('an unknown bank’s figures go to the columns that they stand under', async () => {
  assert.deepEqual(formatRows(readTable((await readDrawnPdf(BANK_LINES)).table)), BANK_ROWS);
});

test('a row that contradicts the running balance is doubtful', async () => {
  const {table} = await readDrawnPdf(BANK_LINES.map(line => line.replace('|220|', '|720|')));
  assert.deepEqual(
    readTable(table).rows.map(row => row.isDoubtful),
    [false, false, true],
  );
});

test('a list without column names is read', async () => {
  const {table} = await readDrawnPdf([
    '2026年3月',
    '3月2日|文具店|1,200円',
    '3月5日|書店 本店|900円',
    '3月9日|郵便局|110円',
  ]);
  assert.deepEqual(formatRows(readTable(table)), [
    '2026-03-02 -1200 文具店',
    '2026-03-05 -900 書店 本店',
    '2026-03-09 -110 郵便局',
  ]);
});

test('an image of a statement is read by OCR', async () => {
  const canvas = createCanvas(1500, 400);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = 'black';
  context.scale(2.5, 2.5);
  drawLines(context, BANK_LINES);
  const {table} = await readDocument(canvas.toBuffer('image/png'), 'image/png');
  assert.deepEqual(formatRows(readTable(table)), BANK_ROWS);
});

test('an invoice with dated items is one receipt', async () => {
  const lines = [
    '請求書',
    '日付|品名|金額',
    '2026/03/02|名刺|5,500',
    '2026/03/09|封筒|3,300',
    '|合計|8,800円',
  ];
  assert.equal((await readDrawnPdf(lines)).kind, 'receipt');
});

test('a photographed receipt is one receipt', async () => {
  const photo = await renderReceipt(listSampleReceipts('2027-01-08')[0]);
  assert.equal((await readDocument(photo, 'image/jpeg')).kind, 'receipt');
});

test('a document without amounts is refused', async () => {
  await assert.rejects(
    readDrawnPdf([
      '町内会からのお知らせです。',
      '来月の清掃は雨天の場合は中止といたしますのでご了承ください。',
    ]),
    {code: 'statement_not_found'},
  );
});

test('randomly placed text gives a result or an ApiError', () => {
  const spanArbitrary = fc.record({
    text: fc.oneof(
      fc.constantFrom(
        '日付',
        '月',
        '日',
        '金額',
        '残高',
        '通行料金',
        '割引前料金',
        '26/05/11',
        '12',
        '1,060',
        '-208',
        '****1111',
      ),
      fc.string({unit: 'grapheme'}),
    ),
    x: fc.nat(500),
    y: fc.nat(6).map(lineIndex => lineIndex * 12),
    width: fc.nat(60),
    height: fc.constantFrom(0, 9, 40),
    confidence: fc.constantFrom(0.5, 1),
  });
  fc.assert(
    fc.property(fc.array(spanArbitrary, {maxLength: 60, size: 'max'}), spans => {
      try {
        const content = parseDocument([{width: 595, height: 842, spans}], PDF);
        if (content.kind === 'statement') readTable(content.table, {latestYear: 2026});
      } catch (error) {
        assert.ok(error instanceof ApiError, error);
      }
    }),
    {seed: 6, numRuns: 500},
  );
});
