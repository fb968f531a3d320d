import {parseAmountText} from './amountText';
import {normalizeCell} from './table';

test.each([
  ['1200', 1200],
  ['２，４８０円', 2480],
  ['￥3,300', 3300],
  ['\\1,936', 1936],
  ['+3,000', 3000],
  ['1,200.00', 1200],
  ['1 200', 1200],
  ['JPY 1,200', 1200],
  ['¥1,200-', 1200],
  ['-0', 0],
  ['△1,200円', -1200],
  ['▲３００', -300],
  ['−208', -208],
  ['\u00ad208', -208],
  ['-¥500', -500],
  ['¥-500', -500],
  ['(500)', -500],
  ['500-', -500],
])('parses %s as %d', (text, expected) => {
  expect(parseAmountText(normalizeCell(text))).toBe(expected);
});

test.each(['', '未定', '1.200', '12.5', '1,2', '10.00 USD', '1.2万', '1e3', '--5', '100 2'])(
  'rejects "%s"',
  text => {
    expect(parseAmountText(normalizeCell(text))).toBeNull();
  },
);
