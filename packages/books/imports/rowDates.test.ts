import {readCsv} from '../../../test/support/statements';

function readDates(dateTexts, {title = '', ...answers} = {}) {
  const statement = readCsv(
    [title, '日付\t内容\t金額', ...dateTexts.map(text => `${text}\t文具\t500`)],
    answers,
  );
  return {...statement, dates: statement.rows.map(row => row.date)};
}

test.each([
  '2026/3/15',
  '2026-03-15',
  '2026.03.15',
  '20260315',
  '260315',
  '26/03/15',
  '２０２６／３／１５',
  '2026年03月15日',
  '令和8年3月15日',
  '令和 08 年 03 月 15 日',
  'R08.03.15',
  'r8/3/15',
  '2026/3/15(日)',
  '2026年3月15日 日曜日',
  '2026/03/15 23:58:10',
  '2026-03-14T15:30:00Z',
  '15/03/2026',
  '3/15/2026',
  '15-Mar-26',
  'March 15, 2026',
  '2026-Mar-15',
  '46096',
])('reads %s as 15 March 2026', text => {
  expect(readDates([text]).dates).toEqual(['2026-03-15']);
});

test('reads the first year of an era', () => {
  expect(readDates(['令和元年5月1日']).dates).toEqual(['2019-05-01']);
});

test('reads a passbook’s bare Reiwa year', () => {
  expect(readDates(['08-03-05', '08-03-30']).dates).toEqual(['2026-03-05', '2026-03-30']);
});

test('asks for the order when every date can be read both ways', () => {
  const {isAnswerNeeded, dateOrderQuestion} = readDates(['01/02/2026', '03/04/2026']);
  expect(isAnswerNeeded).toBe(true);
  expect(dateOrderQuestion.choices).toEqual([
    {order: 'mdy', date: '2026-01-02'},
    {order: 'dmy', date: '2026-02-01'},
  ]);
});

test('applies the answered order', () => {
  expect(readDates(['01/02/2026'], {dateOrder: 'dmy'}).dates).toEqual(['2026-02-01']);
});

test('one unambiguous date settles the order for the file', () => {
  expect(readDates(['01/02/2026', '25/02/2026']).dates).toEqual(['2026-02-01', '2026-02-25']);
});

test('asks for the year when the file has none', () => {
  expect(readDates(['04/21'])).toMatchObject({isAnswerNeeded: true, isYearless: true, rows: []});
});

test.each([
  ['oldest first', ['12/31', '01/05', '02/01'], ['2025-12-31', '2026-01-05', '2026-02-01']],
  ['newest first', ['02/01', '01/05', '12/31'], ['2026-02-01', '2026-01-05', '2025-12-31']],
  [
    'out of order',
    ['01/05', '01/20', '09/01', '08/30'],
    ['2026-01-05', '2026-01-20', '2026-09-01', '2026-08-30'],
  ],
  [
    'mixed around New Year',
    ['12/28', '01/03', '12/30'],
    ['2025-12-28', '2026-01-03', '2025-12-30'],
  ],
  ['only two', ['12/31', '01/05'], ['2025-12-31', '2026-01-05']],
  ['months apart', ['01/05', '02/01', '11/20'], ['2026-01-05', '2026-02-01', '2026-11-20']],
])('gives the answered year to the newest of rows that are %s', (_, texts, expected) => {
  expect(readDates(texts, {latestYear: 2026}).dates).toEqual(expected);
});

test.each([
  ['令和7年 経費帳', ['2025-11-02', '2025-12-28']],
  ['2026年1月 ご請求分', ['2025-11-02', '2025-12-28']],
  ['出力日 2026/2/3', ['2025-11-02', '2025-12-28']],
])('takes the year from the title "%s"', (title, expected) => {
  expect(readDates(['11/2', '12月28日'], {title}).dates).toEqual(expected);
});

test('asks for the year when the title’s only date is long after the rows', () => {
  expect(readDates(['2/3'], {title: '作成日 2026/1/5'}).isAnswerNeeded).toBe(true);
});

test('takes the month of a bare day from the title', () => {
  expect(readDates(['5', '21日'], {title: '令和8年4月分'}).dates).toEqual([
    '2026-04-05',
    '2026-04-21',
  ]);
});

test('reports 29 February in a year that has none', () => {
  expect(readDates(['2/28', '2/29'], {latestYear: 2026}).unreadLines).toMatchObject([
    {line: 4, reason: 'dateInvalid'},
  ]);
});
