import Encoding from 'encoding-japanese';
import fc from 'fast-check';
import Papa from 'papaparse';
import {
  formatRows,
  listFixtureNames,
  pairWithLabels,
  readCsv,
  readFixture,
} from '../../../test/support/statements';
import {ApiError} from '../api/errors';
import {addDays} from '../dates';
import {LIMITS} from '../limits';
import {dateSchema, descriptionSchema, positiveYenSchema} from '../records/fields';
import {formatNumber} from '../yen';

const FIXTURE_NAMES = listFixtureNames(/\.(csv|txt)$/);
const HEADER = '日付,内容,金額';
const BANK_HEADER = '年月日,お引出し,お預入れ,お取り扱い内容,残高,メモ,ラベル';

test.each(FIXTURE_NAMES)('reads exactly the labelled rows of %s', name => {
  const statement = readCsv(readFixture(name), {latestYear: 2026});
  const {actual, expected} = pairWithLabels(name, statement);
  expect(actual).toEqual(expected);
  expect(statement.unreadLines).toEqual([]);
});

test.each(FIXTURE_NAMES.filter(name => !name.startsWith('sheet')))(
  'recognizes the issuer of %s',
  name => {
    expect(readCsv(readFixture(name)).layout.issuer).not.toBeNull();
  },
);

test('a withdrawal written with a minus is money out', () => {
  expect(formatRows(readCsv([BANK_HEADER, '2026/6/5,-12200,,"ミホンカ-ド (カ",157335,,']))).toEqual(
    ['2026-06-05 -12200 ミホンカード (カ'],
  );
});

test('a row with 0 in both amount columns is skipped and the next is read', () => {
  const statement = readCsv([
    '日付,摘要,出金,入金',
    '2026/1/21,手数料,0,0',
    '2026/1/22,切手,110,0',
  ]);
  expect(formatRows(statement)).toEqual(['2026-01-22 -110 切手']);
  expect(statement.skippedLines).toMatchObject([{line: 2, reason: 'zero'}]);
});

test('a row with both an out and an in figure gives two rows', () => {
  expect(formatRows(readCsv(['日付,摘要,出金,入金', '2026/1/21,朝市,500,8000']))).toEqual([
    '2026-01-21 -500 朝市',
    '2026-01-21 +8000 朝市',
  ]);
});

test('the order of the columns does not change a description', () => {
  const original = readCsv(['日付,支払先,内容,金額', '2026/1/5,文具店,ノート,500']);
  const reversed = readCsv(['金額,内容,支払先,日付', '500,ノート,文具店,2026/1/5']);
  expect(formatRows(reversed)).toEqual(formatRows(original));
});

test('an unpaired surrogate is replaced', () => {
  const content = Buffer.from(`\ufeff${HEADER}\n2026/1/5,文\ud800具,500`, 'utf16le');
  expect(readCsv(content).rows[0].description).toBe('文\ufffd具');
});

test('a name that contains a word for a total is a transaction', () => {
  expect(readCsv([HEADER, '2026/1/5,腕時計,9000', '2026/1/6,総合計画社,500']).rows).toHaveLength(2);
});

test('an undated row of a sheet takes the date above and is doubtful', () => {
  expect(readCsv([HEADER, '2026/1/5,文具,500', ',切手,110']).rows[1]).toMatchObject({
    date: '2026-01-05',
    isDoubtful: true,
  });
});

test('the repayment row of a revolving account is no purchase', () => {
  const statement = readCsv([
    '見本　太郎　様,4980-00**-****-****,カード',
    '2026/04/02,ミホンマート,540,,,,',
    ',※マイ・ペイすリボ　お支払い※,,,,5000,',
  ]);
  expect(formatRows(statement)).toEqual(['2026-04-02 -540 ミホンマート']);
});

test.each([
  ['2026/2/30,切手,110', 'dateInvalid'],
  ['先週,切手,110', 'dateInvalid'],
  ['2026/2/3,切手,', 'amountMissing'],
  ['2026/2/3,切手,約100', 'amountInvalid'],
  ['2026/2/3,切手,1.100', 'amountInvalid'],
  ['2026/2/3,切手,100000000000', 'amountTooLarge'],
  ['2026/2/3,切手,1,100', 'shiftedCells'],
  ['2026/2/3;切手;110', 'shiftedCells'],
  ['2026/2/3,"切手,110', 'unbalancedQuote'],
])('lists "%s" with its line number as %s', (line, reason) => {
  const statement = readCsv([
    '経費',
    '',
    HEADER,
    '2026/2/1,"文具\n2行目",500',
    '2026/2/2,文具,600',
    line,
  ]);
  expect(statement.unreadLines).toMatchObject([{line: 7, reason}]);
  expect(statement.rows).toHaveLength(2);
});

test('the lines after an unbalanced quote are still read', () => {
  const {rows} = readCsv([
    HEADER,
    '2026/2/1,"文具,500',
    '2026/2/2,切手,110',
    '2026/2/3,本,"1,200"',
    '2026/2/4,紙,90',
  ]);
  expect(rows.map(({line, amountYen}) => [line, amountYen])).toEqual([
    [3, 110],
    [4, 1200],
    [5, 90],
  ]);
});

test('an amount in another currency is listed and not taken for yen', () => {
  const statement = readCsv([
    'Date,Name,Currency,Amount',
    '2026/2/1,Hosting,USD,12.00',
    '2026/2/2,Paper,JPY,900',
  ]);
  expect(statement).toMatchObject({
    rows: [{amountYen: 900}],
    unreadLines: [{line: 2, reason: 'foreignCurrency'}],
  });
});

test('a ditto mark repeats the cell above in any column', () => {
  expect(formatRows(readCsv([HEADER, '2026/1/5,バス,210', '〃,〃,同上']))).toEqual(
    Array(2).fill('2026-01-05 -210 バス'),
  );
});

test('an issuer’s row rules hold in any order of columns', () => {
  const content = readFixture('paypay.csv');
  const reversedText = Papa.unparse(
    Papa.parse(content.toString()).data.map(cells => cells.reverse()),
  );
  expect(readCsv([reversedText]).rows).toEqual(readCsv(content).rows);
});

function listLines(rowCount) {
  return [HEADER, ...Array(rowCount).fill('2026/1/5,文具,500')];
}

test.each([
  ['no bytes', [], 'file_empty'],
  ['blank rows', [',,', ' '], 'file_empty'],
  ['a letter', ['拝啓', 'お世話になっております。'], 'statement_not_found'],
  ['a workbook', Buffer.from('504b03041400', 'hex'), 'statement_workbook'],
  ['binary data', Buffer.from('1f8b0800fffe80818283fdfcfb01020304', 'hex'), 'statement_not_text'],
  ['too many rows', listLines(LIMITS.statementRows + 1), 'statement_too_long'],
  ['too many columns', [HEADER + ',x'.repeat(100)], 'statement_too_wide'],
])('refuses a file of %s', (_, content, code) => {
  expect(() => readCsv(content)).toThrow(expect.objectContaining({code}));
});

test('reads a file at the row limit', () => {
  expect(readCsv(listLines(LIMITS.statementRows)).rows).toHaveLength(LIMITS.statementRows);
});

const ENCODERS = [
  text => Buffer.from(text),
  text => Buffer.from(`\ufeff${text}`),
  text => Buffer.from(`\ufeff${text}`, 'utf16le'),
  text => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
  text => Buffer.from(Encoding.convert(Encoding.stringToCode(text), 'SJIS', 'UNICODE')),
];

test('rows survive any encoding, separator, line ending and title', () => {
  const rowArbitrary = fc.record({
    date: fc.nat(364).map(dayCount => addDays('2026-01-01', dayCount)),
    description: fc.constantFrom('文具', 'A, "B"; C', '髙橋商店', '=SUM(A1)'),
    amountYen: fc.integer({min: 1, max: LIMITS.amountYen}),
    direction: fc.constantFrom('out', 'in'),
  });
  const formatArbitrary = fc.record({
    encode: fc.constantFrom(...ENCODERS),
    delimiter: fc.constantFrom(',', '\t', ';'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    titleRows: fc.constantFrom([], [['出納帳'], ['作成日', '2027/1/5'], ['']]),
  });
  fc.assert(
    fc.property(
      fc.array(rowArbitrary, {minLength: 1}),
      formatArbitrary,
      (rows, {encode, titleRows, ...format}) => {
        const cells = rows.map(({date, description, amountYen, direction}) => [
          date,
          description,
          ...['out', 'in'].map(side => (side === direction ? `${formatNumber(amountYen)}円` : '')),
        ]);
        const text = Papa.unparse(
          [...titleRows, ['日付', '摘要', '出金', '入金'], ...cells],
          format,
        );
        expect(formatRows(readCsv(encode(text)))).toEqual(formatRows({rows}));
      },
    ),
    {seed: 6, numRuns: 200},
  );
});

test('a damaged file gives storable rows or an ApiError', () => {
  const fragmentArbitrary = fc.oneof(
    fc.uint8Array({maxLength: 4}),
    fc
      .tuple(fc.constantFrom(...'",\n\t-9/ (\0'), fc.constantFrom(1, 1, 12, 3000))
      .map(([text, count]) => Buffer.from(text.repeat(count))),
  );
  const editsArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat(40), fragmentArbitrary), {
    maxLength: 4,
  });
  fc.assert(
    fc.property(fc.constantFrom(...FIXTURE_NAMES), editsArbitrary, (name, edits) => {
      let bytes = readFixture(name);
      for (const [position, deletedCount, fragment] of edits) {
        const offset = position % (bytes.length + 1);
        bytes = Buffer.concat([
          bytes.subarray(0, offset),
          fragment,
          bytes.subarray(offset + deletedCount),
        ]);
      }
      try {
        for (const row of readCsv(bytes, {latestYear: 2026}).rows) {
          dateSchema.parse(row.date);
          positiveYenSchema.parse(row.amountYen);
          descriptionSchema.parse(row.description);
        }
      } catch (error) {
        expect(error).toBeInstanceOf(ApiError);
      }
    }),
    {seed: 6, numRuns: 600},
  );
});
