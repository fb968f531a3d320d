import {buildBooks} from '../../../test/support/books';
import {computeWithholdingYen, getWithheldYen} from './withholding';

test.each([
  [100_000, 10_210],
  [110_000, 11_231],
  [1_500_000, 204_200],
])('withholding on ¥%i is ¥%i', (feeYen, expectedYen) => {
  expect(computeWithholdingYen(feeYen)).toBe(expectedYen);
});

test.each([
  ['普通預金 99790 + 事業主貸 10210 / 売掛金 110000', 10_210],
  ['事業主貸 110000 / 売上高 110000', 0],
  ['消耗品費 500 + 事業主貸 1 / 現金 501', 0],
])('the tax withheld in "%s" is ¥%i', (lines, expectedYen) => {
  expect(getWithheldYen(buildBooks([`2026-05-01 入金 | ${lines}`]).entries.get('e1'))).toBe(
    expectedYen,
  );
});
