import {formatCsv} from './csv';

test('text that looks like a formula is escaped, and a negative number is not', () => {
  expect(formatCsv([['=1+1', '＝1', -500]])).toBe(`\ufeff"'=1+1","'＝1",-500\r\n`);
});
