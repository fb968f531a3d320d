import {buildBooks} from '../../../test/support/books';
import {setYearSettings} from '../../../test/support/reports';
import {buildAsset, closeYears, saveAssets} from '../../../test/support/yearEnd';
import {findMethodProblem, listAllowedMethods, listMethodViolations} from './methods';

const BOOKS = buildBooks();

test.each([
  [99_999, []],
  [100_000, ['straightLine', 'decliningBalance', 'lumpSum3y', 'smallAmount']],
  [199_999, ['straightLine', 'decliningBalance', 'lumpSum3y', 'smallAmount']],
  [200_000, ['straightLine', 'decliningBalance', 'smallAmount']],
  [400_000, ['straightLine', 'decliningBalance']],
])('a cost of %d allows %j', (costYen, expectedMethods) => {
  expect(listAllowedMethods(BOOKS, buildAsset({costYen}))).toEqual(expectedMethods);
});

test.each([
  [299_999, '2026-03-31', null],
  [300_000, '2026-03-10', 'overSmallAmountLimit'],
  [350_000, '2026-03-31', 'overSmallAmountLimit'],
  [350_000, '2026-04-01', null],
  [400_000, '2026-04-01', 'overSmallAmountLimit'],
  [150_000, '2029-04-01', 'smallAmountExpired'],
])(
  'the small-amount rule for %d acquired on %s gives %s',
  (costYen, acquiredOn, expectedProblem) => {
    expect(findMethodProblem(BOOKS, buildAsset({costYen, acquiredOn}), 'smallAmount')).toBe(
      expectedProblem,
    );
  },
);

test.each([
  ['software', '2026-01-01', 'straightLineOnly'],
  ['buildings', '2010-01-01', 'straightLineOnly'],
  ['buildingFixtures', '2016-04-01', 'straightLineOnly'],
  ['buildingFixtures', '2016-03-31', null],
  ['land', '2026-01-01', 'notDepreciable'],
])('declining balance for %s acquired on %s gives %s', (accountId, acquiredOn, expectedProblem) => {
  expect(findMethodProblem(BOOKS, buildAsset({accountId, acquiredOn}), 'decliningBalance')).toBe(
    expectedProblem,
  );
});

test('an asset acquired before April 2007 is rejected', () => {
  expect(() => saveAssets(BOOKS, buildAsset({acquiredOn: '2007-03-31'}))).toThrow(
    'acquiredOn must be 2007-04-01 or later',
  );
});

describe('the yearly cap', () => {
  const assets = Array.from({length: 8}, (_, index) =>
    buildAsset({id: `pc${index}`, costYen: 390_000, method: 'smallAmount'}),
  );
  const books = saveAssets(
    buildBooks(['2026-01-31 売上 | 現金 1,000 / 売上高 1,000']),
    ...assets.slice(0, 7),
  );

  test.each([
    [{costYen: 270_000}, null],
    [{costYen: 270_001}, 'overYearlyCap'],
    [{costYen: 390_000, inServiceOn: '2027-01-05'}, null],
    [{costYen: 399_000, id: 'pc0'}, null],
  ])('with ¥2,730,000 claimed, %j gives %s', (fields, expectedProblem) => {
    expect(findMethodProblem(books, buildAsset(fields), 'smallAmount')).toBe(expectedProblem);
  });

  test('only the assets past the cap are violations', () => {
    expect(listMethodViolations(saveAssets(books, assets[7]), 2026)).toEqual([
      {asset: assets[7], problem: 'overYearlyCap'},
    ]);
  });
});

describe('the cap in books whose first transaction is on 31 October', () => {
  const books = saveAssets(
    buildBooks(['2026-10-31 売上 | 現金 1,000 / 売上高 1,000']),
    buildAsset({id: 'camera', acquiredOn: '2026-11-01', costYen: 390_000, method: 'smallAmount'}),
  );
  const findProblem = (testedBooks, costYen, acquiredOn = '2026-12-01') =>
    findMethodProblem(testedBooks, buildAsset({costYen, acquiredOn}), 'smallAmount');

  test.each([
    [360_000, null],
    [360_001, 'businessMonthsUnknown'],
  ])('is at least ¥750,000, so %d beside ¥390,000 gives %s', (costYen, expectedProblem) => {
    expect(findProblem(books, costYen)).toBe(expectedProblem);
  });

  test.each([
    [12, 390_000, null],
    [2, 110_001, 'overYearlyCap'],
  ])('follows %d stated months of business', (businessMonthCount, costYen, expectedProblem) => {
    expect(findProblem(setYearSettings(books, 2026, {businessMonthCount}), costYen)).toBe(
      expectedProblem,
    );
  });

  test('does not rule the method out while the months are unknown', () => {
    const asset = buildAsset({costYen: 390_000, acquiredOn: '2026-12-01'});
    expect(listAllowedMethods(books, asset)).toContain('smallAmount');
  });

  test('is whole if an asset was in use the year before', () => {
    const olderAsset = buildAsset({id: 'desk', acquiredOn: '2025-07-01'});
    expect(findProblem(saveAssets(books, olderAsset), 390_000)).toBeNull();
  });

  test('is not inferred once the year is closed', () => {
    expect(findProblem(closeYears(books, 2026), 390_000)).toBeNull();
  });

  test('is whole in the next year', () => {
    const closedBooks = closeYears(setYearSettings(books, 2026, {businessMonthCount: 1}), 2026);
    expect(findProblem(closedBooks, 390_000, '2027-12-01')).toBeNull();
  });
});

test('an asset that was written off in an earlier year is no violation', () => {
  const books = saveAssets(BOOKS, buildAsset({acquiredOn: '2025-07-01', method: 'smallAmount'}));
  expect(listMethodViolations(books, 2026)).toEqual([]);
});
