import {buildBooks} from '../../../../test/support/books';
import {getGuidedStatus} from './guidedStatus';

const RENT = '2026-04-01 家賃 | 地代家賃 90,000 / 現金 90,000';
const CAMERA = '2026-04-01 カメラ | 工具器具備品 150,000 / 現金 150,000';
const MANUAL_DEPRECIATION = '2026-12-31 償却 | 減価償却費 22,500 / 工具器具備品 22,500';

test.each([
  ['apportion', 'todo', 'rent without a ratio', buildBooks([RENT])],
  [
    'apportion',
    'notNeeded',
    'rent confirmed at 100%',
    buildBooks([RENT], {businessUse: {地代家賃: 100}}),
  ],
  ['depreciation', 'todo', 'equipment outside the ledger', buildBooks([CAMERA])],
  [
    'depreciation',
    'notNeeded',
    'equipment depreciated by hand',
    buildBooks([CAMERA, MANUAL_DEPRECIATION]),
  ],
])('%s is "%s" for %s', (step, expectedStatus, _, books) => {
  expect(getGuidedStatus(books, 2026, step, 'notNeeded')).toBe(expectedStatus);
});
