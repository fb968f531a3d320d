import {applyWrites} from '@aotoji/books/books';
import {getBusinessUseRatio} from '@aotoji/books/closing/assets';
import {createYearSettings} from '@aotoji/books/years';
import i18next from 'i18next';
import {buildBooks} from '../../../../test/support/books';
import {buildAsset, closeYears, saveAssets} from '../../../../test/support/yearEnd';
import {
  createAssetForm,
  readAssetForm,
  readExpenseForm,
  selectKind,
  setSecondHandAge,
} from './assetForm';
import {evaluateDisposalForm, readDisposalForm} from './disposalForm';
import {evaluateAssetForm} from './evaluateAssetForm';
import {evaluateInventoryForm, readInventoryForm} from './inventoryForm';

// Without resources, each message is its key.
beforeAll(() => i18next.init({lng: 'ja'}));

const BOOKS = buildBooks();

describe('the asset form', () => {
  const validValues = {
    ...selectKind(createAssetForm('pc'), 'computer'),
    name: 'パソコン',
    costText: '３００，０００円',
    acquiredOn: '2026-07-01',
    paymentAccountId: 'cash',
  };

  test('builds the asset from full-width input', () => {
    expect(evaluateAssetForm(BOOKS, validValues, 2026).asset).toEqual(
      buildAsset({origin: {kind: 'purchase', paymentAccountId: 'cash'}}),
    );
  });

  test.each([
    [{acquiredOn: '2007-03-31'}, 'yearEnd.validation.tooOld'],
    [{acquiredOn: '2062-07-01'}, 'errors.year_not_started'],
    [{inServiceOn: '2026-06-30'}, 'yearEnd.validation.usedBeforeAcquired'],
    [{costText: '99,999'}, 'yearEnd.methodProblems.costTooLow'],
    [{method: 'lumpSum3y'}, 'yearEnd.methodProblems.overLumpSumLimit'],
    [{lifeText: ''}, 'yearEnd.validation.life'],
    [{paymentAccountId: null}, 'yearEnd.validation.payment'],
    [{acquiredOn: '2025-07-01', filedBookValueText: '300,001'}, 'yearEnd.validation.overCost'],
  ])('refuses %j with %s', (changes, expectedError) => {
    const {asset, errors} = evaluateAssetForm(BOOKS, {...validValues, ...changes}, 2026);
    expect([asset, Object.values(errors).find(Boolean)]).toEqual([null, expectedError]);
  });

  test('shortens the life of a second-hand car', () => {
    expect(setSecondHandAge(selectKind(validValues, 'car'), '30').lifeText).toBe('4');
  });

  test('applies a ratio edited in a later year from that year on', () => {
    const books = applyWrites(saveAssets(BOOKS, buildAsset()), [
      {collection: 'yearSettings', record: createYearSettings(2027)},
    ]);
    const {asset} = evaluateAssetForm(
      books,
      {...readAssetForm(buildAsset(), 2027), ratioText: '70'},
      2027,
    );
    expect([2026, 2027].map(year => getBusinessUseRatio(asset, year))).toEqual([100, 70]);
  });

  test('offers no immediate write-off once a year with the asset is closed', () => {
    const books = closeYears(saveAssets(BOOKS, buildAsset()), 2026);
    expect(evaluateAssetForm(books, readAssetForm(buildAsset(), 2027), 2027).methods).toEqual([
      'straightLine',
      'decliningBalance',
    ]);
  });
});

describe('the asset form for an expense', () => {
  const books = buildBooks([
    '2026-07-01 パソコン2台 | 消耗品費 300,000 / 現金 300,000',
    '2026-07-01 売上 | 現金 300,000 / 売上高 300,000',
  ]);

  test('refuses a cost above the expense', () => {
    const values = {...readExpenseForm(books, 'e1'), costText: '300,001'};
    expect(evaluateAssetForm(books, values, 2026).errors.cost).toBe(
      'yearEnd.validation.overExpense',
    );
  });

  test('takes a second asset from the rest of the entry', () => {
    const firstValues = {...readExpenseForm(books, 'e1'), costText: '180,000', lifeText: '4'};
    const convertedBooks = saveAssets(books, evaluateAssetForm(books, firstValues, 2026).asset);
    const secondValues = readExpenseForm(convertedBooks, 'e1');
    expect(secondValues.costText).toBe('120,000');
    expect(secondValues.id).not.toBe(firstValues.id);
  });

  test('is not available for a sale', () => {
    expect(readExpenseForm(books, 'e2')).toBeNull();
  });
});

test.each([
  ['2026-06-30', 'yearEnd.validation.disposedBeforeUse'],
  ['2028-01-01', 'yearEnd.validation.yearNotOpen'],
])('a disposal on %s is refused with %s', (date, expectedError) => {
  const values = {...readDisposalForm(buildAsset()), date};
  expect(evaluateDisposalForm(BOOKS, buildAsset(), values).errors.date).toBe(expectedError);
});

test.each([
  [{}, 'yearEnd.validation.itemRequired'],
  [{mode: 'total', totalText: ''}, 'yearEnd.validation.totalRequired'],
  [{mode: 'total', totalText: '0'}, null],
])('the closing stock %j has the error %s', (changes, expectedError) => {
  const values = {...readInventoryForm(BOOKS, 2026), ...changes};
  expect(evaluateInventoryForm(BOOKS, 2026, values).errors.closing).toBe(expectedError);
});
