import fc from 'fast-check';
import {buildBooks} from '../../../test/support/books';
import {buildAsset, closeYears, saveAssets} from '../../../test/support/yearEnd';
import {addDays} from '../dates';
import {LIMITS} from '../limits';
import {DEPRECIATION_METHODS, scheduleRowSchema} from '../records/fixedAsset';
import {sumYen} from '../yen';
import {changeBusinessUseRatio} from './assets';
import {computeAssetSchedule, computeYearSchedule, differsOnFilingSite} from './schedule';
import {computeSecondHandLifeYears} from './usefulLives';

const BOOKS = buildBooks();

function computeRows(fields) {
  return computeAssetSchedule(BOOKS, buildAsset(fields));
}

function listAmounts(rows) {
  return rows.map(row => row.depreciationYen);
}

describe('published examples', () => {
  const tenYearAsset = {acquiredOn: '2026-01-01', costYen: 1_000_000, usefulLifeYears: 10};

  test('National Tax Agency: straight line', () => {
    expect(listAmounts(computeRows(tenYearAsset))).toEqual([...Array(9).fill(100_000), 99_999]);
  });

  test('National Tax Agency: 200% declining balance', () => {
    expect(listAmounts(computeRows({...tenYearAsset, method: 'decliningBalance'}))).toEqual([
      200_000, 160_000, 128_000, 102_400, 81_920, 65_536, 65_536, 65_536, 65_536, 65_535,
    ]);
  });

  test('National Tax Agency: the revised base is 262,144 from year 7', () => {
    const rows = computeRows({...tenYearAsset, method: 'decliningBalance'}).filter(
      row => row.isRevisedRate,
    );
    expect(rows.map(row => [row.year, row.baseYen, row.ratePerMille])).toEqual(
      [2032, 2033, 2034, 2035].map(year => [year, 262_144, 250]),
    );
  });

  test('National Tax Agency: scrapping three of ten lump-sum assets leaves the thirds unchanged', () => {
    const assets = Array.from({length: 10}, (_, index) =>
      buildAsset({
        id: `pc${index}`,
        acquiredOn: '2025-01-01',
        costYen: 150_000,
        method: 'lumpSum3y',
        disposedOn: index < 3 ? '2026-06-01' : null,
      }),
    );
    const rows = computeYearSchedule(saveAssets(BOOKS, ...assets), 2026);
    expect(sumYen(rows, row => row.depreciationYen)).toBe(500_000);
  });

  test('keiri-tools: 250% declining balance before April 2012', () => {
    const rows = computeRows({
      ...tenYearAsset,
      acquiredOn: '2012-01-01',
      method: 'decliningBalance',
    });
    expect(listAmounts(rows).slice(0, 4)).toEqual([250_000, 187_500, 140_625, 105_468]);
  });

  test('domble: a computer first used in April', () => {
    expect(listAmounts(computeRows({acquiredOn: '2026-04-10', costYen: 240_000}))).toEqual([
      45_000, 60_000, 60_000, 60_000, 14_999,
    ]);
  });

  test.each([
    [{costYen: 3_000_001, usefulLifeYears: 6}, 0, 501_000, 501_001],
    [{costYen: 100_001, method: 'lumpSum3y'}, 0, 33_333, 33_334],
    [{costYen: 500_000, usefulLifeYears: 6, method: 'decliningBalance'}, 1, 111_055, 111_056],
  ])(
    '%j gives the published rounded-up figure beside its own',
    (fields, index, depreciationYen, roundedUpDepreciationYen) => {
      expect(computeRows({acquiredOn: '2026-01-01', ...fields})[index]).toMatchObject({
        depreciationYen,
        roundedUpDepreciationYen,
      });
    },
  );

  test.each([
    [6, 30, 4],
    [6, 48, 2],
    [22, 400, 4],
  ])(
    'a %d-year asset bought at %d months old has a life of %d years',
    (lifeYears, ageMonths, expectedYears) => {
      expect(computeSecondHandLifeYears(lifeYears, ageMonths)).toBe(expectedYears);
    },
  );
});

test('the guarantee test uses the full-year amount, also in a part year', () => {
  const rows = computeRows({
    acquiredOn: '2026-10-05',
    costYen: 600_000,
    method: 'decliningBalance',
  });
  expect(listAmounts(rows)).toEqual([75_000, 262_500, 131_250, 131_249]);
});

test('a rate is applied in integers: 100,000 × 0.143 is 14,300', () => {
  expect(
    computeRows({acquiredOn: '2026-01-01', costYen: 100_000, usefulLifeYears: 7})[0]
      .depreciationYen,
  ).toBe(14_300);
});

test('software ends at 0', () => {
  const rows = computeRows({
    accountId: 'software',
    acquiredOn: '2026-01-01',
    costYen: 600_000,
    usefulLifeYears: 5,
  });
  expect(listAmounts(rows)).toEqual(Array(5).fill(120_000));
});

test('a lump-sum asset ignores months and its third year takes the remainder', () => {
  expect(
    listAmounts(computeRows({acquiredOn: '2026-12-20', costYen: 160_000, method: 'lumpSum3y'})),
  ).toEqual([53_333, 53_333, 53_334]);
});

test('the last year of a straight line takes the rounding remainder', () => {
  expect(listAmounts(computeRows({acquiredOn: '2026-01-01', costYen: 100_003}))).toEqual([
    25_000, 25_000, 25_000, 25_002,
  ]);
});

test('months run from first use, not from the purchase', () => {
  expect(computeRows({inServiceOn: '2027-02-15'})[0]).toMatchObject({
    year: 2027,
    monthCount: 11,
    depreciationYen: 68_750,
  });
});

test('the business share is rounded down, and the book value falls by the whole amount', () => {
  const [row] = computeRows({
    acquiredOn: '2026-08-20',
    costYen: 2_000_000,
    usefulLifeYears: 6,
    businessUseRatio: 60,
  });
  expect(row).toMatchObject({
    depreciationYen: 139_166,
    expenseYen: 83_499,
    closingYen: 1_860_834,
    roundedUpExpenseYen: 83_501,
  });
});

test('only a year with a fraction of a yen differs on the filing site', () => {
  expect(
    computeRows({acquiredOn: '2026-03-07', costYen: 455_800}).map(differsOnFilingSite),
  ).toEqual([true, false, false, false, false]);
});

test('a filed book value replaces the computed one from its year on', () => {
  const rows = computeRows({
    acquiredOn: '2023-03-07',
    costYen: 455_800,
    filedBookValue: {year: 2026, amountYen: 132_941},
  });
  expect(listAmounts(rows.filter(row => row.year >= 2026))).toEqual([113_950, 18_990]);
});

test('a ratio change leaves earlier years alone', () => {
  const rows = computeAssetSchedule(BOOKS, changeBusinessUseRatio(buildAsset(), 2028, 50));
  expect(rows.map(row => row.expenseYen)).toEqual([37_500, 75_000, 37_500, 37_500, 18_749]);
});

test('a fully depreciated asset stays on the schedule at ¥1', () => {
  const books = saveAssets(BOOKS, buildAsset({acquiredOn: '2015-01-01'}));
  expect(computeYearSchedule(books, 2026)).toMatchObject([{depreciationYen: 0, closingYen: 1}]);
});

describe('an asset edited after two years were closed', () => {
  const asset = buildAsset({acquiredOn: '2026-03-07', costYen: 455_800});
  const closedBooks = closeYears(saveAssets(BOOKS, asset), 2026, 2027);

  test.each([
    [{}, [94_958, 113_950, 113_950, 113_950, 18_991]],
    [{costYen: 200_000}, [94_958, 113_950]],
    [{costYen: 300_000, usefulLifeYears: 5}, [94_958, 113_950, 60_000, 31_091]],
  ])('with %j keeps the closed years and has no negative amount', (changes, expectedAmounts) => {
    expect(listAmounts(computeAssetSchedule(closedBooks, {...asset, ...changes}))).toEqual(
      expectedAmounts,
    );
  });

  test('leaves the closed year’s schedule as stored', () => {
    const books = saveAssets(closedBooks, {...asset, costYen: 200_000});
    expect(computeYearSchedule(books, 2026)).toMatchObject([
      {costYen: 455_800, depreciationYen: 94_958},
    ]);
  });
});

describe('properties', () => {
  const options = {seed: 7, numRuns: 500};
  const anyAsset = fc
    .record({
      accountId: fc.constantFrom('equipment', 'software'),
      acquiredOn: fc.nat(7_500).map(dayCount => addDays('2007-04-01', dayCount)),
      costYen: fc.oneof(
        fc.integer({min: 1, max: 5_000_000}),
        fc.integer({min: 1, max: LIMITS.amountYen}),
      ),
      usefulLifeYears: fc.integer({min: 2, max: 50}),
      method: fc.constantFrom(...DEPRECIATION_METHODS),
      businessUseRatio: fc.nat(100),
    })
    .map(buildAsset);

  test('depreciation adds up to the cost less the final value', () => {
    fc.assert(
      fc.property(anyAsset, asset => {
        const keepsMemoValue =
          asset.accountId === 'equipment' &&
          ['straightLine', 'decliningBalance'].includes(asset.method);
        const totalYen = sumYen(computeAssetSchedule(BOOKS, asset), row => row.depreciationYen);
        expect(totalYen).toBe(asset.costYen - (keepsMemoValue ? 1 : 0));
      }),
      options,
    );
  });

  test('depreciation and the value at disposal add up to the cost', () => {
    fc.assert(
      fc.property(anyAsset, fc.nat(5_000), (asset, dayCount) => {
        const rows = computeAssetSchedule(BOOKS, {
          ...asset,
          disposedOn: addDays(asset.acquiredOn, dayCount),
        });
        expect(sumYen(rows, row => row.depreciationYen + (row.disposal?.bookValueYen ?? 0))).toBe(
          asset.costYen,
        );
      }),
      options,
    );
  });

  test('no edit after a closed year gives a negative or fractional figure', () => {
    fc.assert(
      fc.property(anyAsset, anyAsset, (asset, editedAsset) => {
        const books = closeYears(saveAssets(BOOKS, asset), 2026);
        const rows = computeAssetSchedule(books, editedAsset);
        expect(rows.filter(row => !scheduleRowSchema.safeParse(row).success)).toEqual([]);
      }),
      options,
    );
  });

  test.each(['2012-01-01', '2026-01-01'])(
    'every declining-balance rate for %s reaches ¥1 in its useful life',
    acquiredOn => {
      const lives = Array.from({length: 48}, (_, index) => index + 3);
      const yearCounts = lives.map(
        usefulLifeYears =>
          computeRows({
            acquiredOn,
            usefulLifeYears,
            costYen: 10_000_000,
            method: 'decliningBalance',
          }).length,
      );
      expect(yearCounts).toEqual(lives);
    },
  );
});
