import {formatRows, readCsv} from '../../../test/support/statements';
import {parseCsvTable} from './csvTable';
import {createPreset, proposeLayout} from './layout';

const EXPECTED_ROWS = ['2026-03-02 -1200 文具', '2026-03-05 +30000 報酬', '2026-03-09 -450 切手'];

test.each([
  [
    'year, month and day columns',
    [
      '操作日(年),操作日(月),操作日(日),操作時刻(時),取引順番号,摘要,お支払金額,お預り金額,残高',
      '2026,3,2,10,101,文具,1200,,8800',
      '2026,3,5,11,101,報酬,,30000,38800',
      '2026,3,9,12,101,切手,450,,38350',
    ],
  ],
  [
    'a month written only once',
    [
      '令和8年 現金出納帳',
      '月,日,摘　要,収入金額,支払金額,差引残高',
      '3,2,文具,,1200,8800',
      ',5,報酬,30000,,38800',
      ',9,切手,,450,38350',
    ],
  ],
  [
    'a column that names the direction',
    [
      '取扱日付,入払区分,金額,摘要',
      '2026/3/2,出金,1200,文具',
      '2026/3/5,入金,30000,報酬',
      '2026/3/9,出金,450,切手',
    ],
  ],
  [
    'a direction column beside signed amounts',
    [
      '日付,収支,金額,内容',
      '2026/3/2,支出,-1200,文具',
      '2026/3/5,収入,30000,報酬',
      '2026/3/9,支出,-450,切手',
    ],
  ],
  [
    'minus for money out',
    [
      '計算対象,日付,内容,金額（円）,ID',
      '1,2026/3/2,文具,-1200,a',
      '1,2026/3/5,報酬,30000,b',
      '1,2026/3/9,切手,-450,c',
    ],
  ],
  [
    'English names',
    [
      'Transaction Date,Posted Date,Description,Debit,Credit,Balance',
      '2026-03-02,2026-03-03,文具,1200,,8800',
      '2026-03-05,2026-03-06,報酬,,30000,38800',
      '2026-03-09,2026-03-10,切手,450,,38350',
    ],
  ],
  [
    'a summary table above',
    [
      'お支払日,今回ご請求額',
      '2026/4/27,"1,650"',
      '',
      'お支払日,ご利用日,ご利用場所,今回お支払金額,ご利用金額',
      '2026/4/27,2026/3/2,文具,600,1200',
      '2026/4/27,2026/3/5,報酬,-30000,-30000',
      '2026/4/27,2026/3/9,切手,450,450',
    ],
  ],
  [
    'amounts before and after tax',
    [
      '日付,品名,単価,数量,金額,消費税,税込金額',
      '2026/3/2,文具,1091,1,1091,109,1200',
      '2026/3/5,報酬,,,-27273,-2727,-30000',
      '2026/3/9,切手,410,1,410,40,450',
    ],
  ],
  [
    'unknown names',
    [
      'No,いつ,なに,もらった,つかった,のこり',
      '1,2026/3/2,文具,,1200,8800',
      '2,2026/3/5,報酬,30000,,38800',
      '3,2026/3/9,切手,,450,38350',
    ],
  ],
  [
    'one known name of a pair',
    [
      '日付,内容,入金,つかった',
      '2026/3/2,文具,,1200',
      '2026/3/5,報酬,30000,',
      '2026/3/9,切手,,450',
    ],
  ],
  [
    'a header on two lines',
    [
      '日付,摘要,金額,,残高',
      ',,入金,出金,',
      '2026/3/2,文具,,1200,8800',
      '2026/3/5,報酬,30000,,38800',
      '2026/3/9,切手,,450,38350',
    ],
  ],
  ['no header', ['2026/3/2,文具,1200,', '2026/3/5,報酬,,30000', '2026/3/9,切手,450,']],
  [
    'only balances, newest first',
    [
      '日付,内容,残高',
      '2026/3/9,切手,38350',
      '2026/3/5,報酬,38800',
      '2026/3/2,文具,8800',
      '2026/3/1,前回,10000',
    ],
  ],
])('maps a file with %s', (_, lines) => {
  const statement = readCsv(lines);
  expect(formatRows(statement).sort()).toEqual(EXPECTED_ROWS);
  expect(statement.unreadLines).toEqual([]);
});

test('takes the amounts of a sales ledger as money in', () => {
  expect(formatRows(readCsv(['売上帳', '日付,取引先,金額', '2026/3/5,見本商事,30000']))).toEqual([
    '2026-03-05 +30000 見本商事',
  ]);
});

test('takes a card reader app’s charge column as top-ups', () => {
  const {rows} = readCsv([
    'No,日付,支払額,チャージ額,処理,詳細,残高',
    '2,2026年02月02日,208,,運賃支払,"新宿\n東京",3292',
    '1,2026年02月02日,,3000,券売機,新宿,3500',
  ]);
  expect(rows.map(row => [row.kind === 'topup', row.amountYen])).toEqual([
    [false, 208],
    [true, 3000],
  ]);
});

describe('a saved preset', () => {
  const parseLines = lines => parseCsvTable(Buffer.from(lines.join('\n')));
  const table = parseLines(['日付,内容,金額', '2026/1/5,報酬,30000']);
  const layout = proposeLayout(table, []);
  const preset = createPreset(
    table,
    {...layout, mapping: {...layout.mapping, positiveDirection: 'in'}},
    '口座',
  );

  test('applies to a file with the same header under a title', () => {
    const nextTable = parseLines(['2月分', '日付,内容,金額,', '2026/2/1,報酬,500,']);
    expect(proposeLayout(nextTable, [preset]).mapping.positiveDirection).toBe('in');
  });

  test('does not apply once deleted', () => {
    expect(proposeLayout(table, [{...preset, archived: true}]).savedPreset).toBeNull();
  });
});
