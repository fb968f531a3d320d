import fc from 'fast-check';
import {postAllSteps} from '../../../dev/inspect/books/yearEnd';
import {buildBooks, formatLines} from '../../../test/support/books';
import {applyValidWrites, buildAsset, POSTED_AT, saveAssets} from '../../../test/support/yearEnd';
import {computeClosingBalances, computeOpeningBalances} from '../balances';
import {TAX_CATEGORIES} from '../records/fields';
import {createYearSettings} from '../years';
import {sumYen} from '../yen';
import {setBusinessUse} from './apportionment';
import {computeItemYen, computePostedStock, saveInventoryCount} from './inventory';
import {POSTING_STEPS} from './plannedEntry';
import {planStep, postStep} from './steps';

function formatPostedEntries(books, step) {
  return planStep(books, 2026, step).postedEntries.map(({lines}) => formatLines(books, lines));
}

test.each(POSTING_STEPS)('%s is not needed in empty books', step => {
  expect(planStep(buildBooks(), 2026, step).status).toBe('notNeeded');
});

describe('apportionment', () => {
  const unpostedBooks = buildBooks(['2026-04-01 電話 | 通信費 100,000 / 現金 100,000'], {
    businessUse: {通信費: 60},
  });
  const postedBooks = postAllSteps(unpostedBooks, 2026);

  function changeRatio(ratio) {
    return applyValidWrites(postedBooks, [
      setBusinessUse(postedBooks, 2026, {communication: {ratio, basis: ''}}),
    ]);
  }

  test('is to do until posted, and previews its effect on profit', () => {
    expect(planStep(unpostedBooks, 2026, 'apportion')).toMatchObject({
      status: 'todo',
      plannedProfitYen: 40_000,
    });
  });

  test('moves the private share to owner’s drawings', () => {
    expect(formatPostedEntries(postedBooks, 'apportion')).toEqual([
      '事業主貸 40000 / 通信費 40000',
    ]);
  });

  test('writes nothing when run again unchanged', () => {
    expect(postStep(postedBooks, 2026, 'apportion', POSTED_AT)).toEqual([]);
  });

  test('is out of date after the ratio changes', () => {
    expect(planStep(changeRatio(70), 2026, 'apportion').status).toBe('outOfDate');
  });

  test('replaces its entry from the unreduced total', () => {
    expect(formatPostedEntries(postAllSteps(changeRatio(70), 2026), 'apportion')).toEqual([
      '事業主貸 30000 / 通信費 30000',
    ]);
  });

  test('voids its entry when no private share is left', () => {
    expect(postAllSteps(changeRatio(100), 2026).entries.get('apportion:2026').status).toBe(
      'voided',
    );
  });

  test('carries the tax categories of what it reduces', () => {
    const books = buildBooks(
      ['2026-04-01 家賃と駐車場 | 地代家賃 100,001 nontaxable + 地代家賃 11,001 / 現金 111,002'],
      {businessUse: {地代家賃: 30}},
    );
    expect(formatPostedEntries(postAllSteps(books, 2026), 'apportion')).toEqual([
      '事業主貸 77701 / 地代家賃 70001 nontaxable + 地代家賃 7700',
    ]);
  });

  test('leaves depreciation alone, whatever its ratio', () => {
    const books = buildBooks(['2026-12-31 償却 | 減価償却費 50,000 / 車両運搬具 50,000'], {
      businessUse: {減価償却費: 60},
    });
    expect(planStep(books, 2026, 'apportion').status).toBe('notNeeded');
  });

  test('moves the rounded-down share of the net total, for any mix of categories and refunds', () => {
    const anyLine = fc.record({
      signedYen: fc.integer({min: -50_000, max: 900_000}).filter(Boolean),
      taxCategory: fc.constantFrom(...TAX_CATEGORIES),
    });
    fc.assert(
      fc.property(fc.array(anyLine), fc.nat(100), (lines, ratio) => {
        const entries = lines.map(({signedYen, taxCategory}) =>
          signedYen > 0
            ? `2026-04-01 支払 | 通信費 ${signedYen} ${taxCategory} / 現金 ${signedYen}`
            : `2026-04-01 返金 | 現金 ${-signedYen} / 通信費 ${-signedYen} ${taxCategory}`,
        );
        const books = buildBooks(entries, {businessUse: {通信費: ratio}});
        const balances = computeClosingBalances(
          applyValidWrites(books, postStep(books, 2026, 'apportion', POSTED_AT)),
          2026,
        );
        const totalYen = Math.max(
          sumYen(lines, line => line.signedYen),
          0,
        );
        expect(balances.get('ownerDrawings') ?? 0).toBe(
          Math.floor((totalYen * (100 - ratio)) / 100),
        );
      }),
      {seed: 7},
    );
  });
});

describe('depreciation', () => {
  const postedBooks = postAllSteps(
    saveAssets(buildBooks(), buildAsset({businessUseRatio: 85})),
    2026,
  );

  test('sends the private share to owner’s drawings', () => {
    expect(formatPostedEntries(postedBooks, 'depreciation')).toEqual([
      '減価償却費 31875 + 事業主貸 5625 / 工具器具備品 37500 outside',
    ]);
  });

  test('is out of date after another asset is registered', () => {
    expect(
      planStep(saveAssets(postedBooks, buildAsset({id: 'camera'})), 2026, 'depreciation').status,
    ).toBe('outOfDate');
  });

  test('stays done when an asset is renamed', () => {
    const books = saveAssets(postedBooks, buildAsset({businessUseRatio: 85, name: 'ノート'}));
    expect(planStep(books, 2026, 'depreciation').status).toBe('done');
  });
});

describe('inventory', () => {
  const shopBooks = buildBooks(['2026-04-01 仕入 | 仕入高 500,000 / 現金 500,000'], {
    opening: {商品: 80_000},
  });

  function saveCount(books, fields = {}) {
    const count = {
      year: 2026,
      openingYen: 80_000,
      closingYen: 66_000,
      items: [],
      posted: true,
      ...fields,
    };
    return applyValidWrites(books, saveInventoryCount(books, count, POSTED_AT));
  }

  test('is to do for a business with purchases', () => {
    expect(planStep(shopBooks, 2026, 'inventory').status).toBe('todo');
  });

  test('moves opening stock into purchases and closing stock out', () => {
    expect(formatPostedEntries(saveCount(shopBooks), 'inventory')).toEqual([
      '仕入高 80000 outside + 商品 66000 / 商品 80000 + 仕入高 66000 outside',
    ]);
  });

  test('reports opening and closing stock apart', () => {
    expect(computePostedStock(saveCount(shopBooks), 2026)).toEqual({
      openingYen: 80_000,
      closingYen: 66_000,
    });
  });

  test('an unfinished count posts nothing', () => {
    expect(planStep(saveCount(shopBooks, {posted: false}), 2026, 'inventory')).toMatchObject({
      status: 'todo',
      postedEntries: [],
    });
  });

  test('a confirmed count of zero is done without an entry', () => {
    const books = saveCount(shopBooks, {openingYen: 0, closingYen: 0});
    expect(planStep(books, 2026, 'inventory')).toMatchObject({status: 'done', postedEntries: []});
  });

  test('the first year’s opening stock becomes the opening balance', () => {
    const books = saveCount(shopBooks, {openingYen: 90_000});
    expect(Object.fromEntries(computeOpeningBalances(books, 2026))).toEqual({
      merchandise: 90_000,
      ownerCapital: -90_000,
    });
  });

  test('a corrected count makes the next year’s posting out of date', () => {
    const twoYearBooks = applyValidWrites(saveCount(shopBooks), [
      {collection: 'yearSettings', record: createYearSettings(2027)},
    ]);
    const books = saveCount(twoYearBooks, {year: 2027, openingYen: 66_000});
    expect(planStep(saveCount(books, {closingYen: 70_000}), 2027, 'inventory').status).toBe(
      'outOfDate',
    );
  });

  test('an item’s value is rounded down', () => {
    expect(computeItemYen({name: '珈琲豆', quantityThousandths: 2_500, unitCostYen: 1_333})).toBe(
      3_332,
    );
  });
});
