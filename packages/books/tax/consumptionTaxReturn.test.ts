import {computeTaxReturn} from './consumptionTaxReturn';

const GENERAL = {name: 'general'};

function createTotal(kind, ratePercent, amountYen, creditPercent = 100) {
  return {kind, taxCategory: `taxable${ratePercent}`, amountYen, creditPercent};
}

describe('published examples', () => {
  test('National Tax Agency: general method in a first taxable year', () => {
    const totals = [
      createTotal('sales', 8, 13_110_000),
      createTotal('sales', 10, 9_550_000),
      createTotal('purchases', 8, 8_736_000),
      createTotal('purchases', 10, 7_690_000),
      createTotal('purchases', 10, 1_650_000, 80),
      createTotal('openingStock', 10, 1_741_000),
    ];
    expect(computeTaxReturn(totals, GENERAL)).toMatchObject({
      creditYen: 1_267_088,
      nationalYen: 167_400,
      localYen: 47_200,
    });
  });

  test('National Tax Agency: simplified method with returns and a bad debt', () => {
    const totals = [
      createTotal('sales', 8, 19_192_000),
      createTotal('sales', 10, 11_516_000),
      createTotal('salesReturns', 8, 1_250_000),
      createTotal('salesReturns', 10, 756_000),
      createTotal('badDebts', 10, 560_000),
    ];
    expect(computeTaxReturn(totals, {name: 'simplified', creditPercent: 80})).toEqual({
      taxBaseYen: 28_239_000,
      salesTaxYen: 1_925_430,
      salesReturnsTaxYen: 125_829,
      creditYen: 1_439_680,
      badDebtTaxYen: 39_709,
      nationalYen: 320_200,
      localYen: 90_300,
      payableYen: 410_500,
    });
  });

  test('seido-keisan: the 30% rule', () => {
    const method = {name: 'thirtyPercent', creditPercent: 70};
    expect(computeTaxReturn([createTotal('sales', 10, 8_800_000)], method)).toMatchObject({
      salesTaxYen: 624_000,
      creditYen: 436_800,
      nationalYen: 187_200,
      localYen: 52_800,
    });
  });

  test('seido-keisan: general method with an unregistered supplier', () => {
    const totals = [
      createTotal('sales', 10, 8_800_000),
      createTotal('purchases', 10, 1_100_000),
      createTotal('purchases', 10, 550_000, 70),
    ];
    expect(computeTaxReturn(totals, GENERAL)).toMatchObject({
      creditYen: 105_300,
      nationalYen: 518_700,
      localYen: 146_300,
    });
  });

  test('seido-keisan: a refund', () => {
    const totals = [createTotal('sales', 10, 1_100_000), createTotal('purchases', 10, 3_300_000)];
    expect(computeTaxReturn(totals, GENERAL)).toMatchObject({
      nationalYen: -156_000,
      localYen: -44_000,
      payableYen: -200_000,
    });
  });
});

test('a refund is rounded down to ¥1, not to ¥100', () => {
  expect(computeTaxReturn([createTotal('purchases', 10, 9_900)], GENERAL)).toMatchObject({
    nationalYen: -702,
    localYen: -198,
  });
});

test.each([
  ['weights them with a category of 50%', 50, 8_800_000, 2_200_000, 405_600],
  ['keeps the 80% of a category with three quarters of sales', 80, 8_800_000, 2_200_000, 624_000],
  ['weights them with a category of 80% that has less', 80, 5_500_000, 5_500_000, 546_000],
  [
    'applies their 60% to all when they are three quarters of sales',
    50,
    2_200_000,
    8_800_000,
    468_000,
  ],
])(
  'with asset sales, the simplified method %s',
  (_, creditPercent, salesYen, assetSalesYen, expectedCreditYen) => {
    const totals = [
      createTotal('sales', 10, salesYen),
      createTotal('assetSales', 10, assetSalesYen),
    ];
    expect(computeTaxReturn(totals, {name: 'simplified', creditPercent}).creditYen).toBe(
      expectedCreditYen,
    );
  },
);

test('two of three categories with 75% of sales give the third the lower of their percentages', () => {
  const totals = [
    {...createTotal('sales', 10, 5_500_000), simplifiedCategory: 1},
    {...createTotal('sales', 10, 3_300_000), simplifiedCategory: 2},
    createTotal('sales', 10, 2_200_000),
  ];
  // 390,000 × 90% + 390,000 × 80%.
  expect(computeTaxReturn(totals, {name: 'simplified', creditPercent: 50}).creditYen).toBe(663_000);
});
