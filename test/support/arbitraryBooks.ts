import {DEFAULT_ACCOUNTS} from '@aotoji/books/accounts/defaultChart';
import {addDays} from '@aotoji/books/dates';
import {TAX_CATEGORIES} from '@aotoji/books/records/fields';
import fc from 'fast-check';
import {addYearEndRecords, postAllSteps} from '../../dev/inspect/books/yearEnd';
import {buildBooks} from './books';
import {setYearSettings} from './reports';

const CUSTOM_ACCOUNTS = [
  {name: 'ネット預金', type: 'asset'},
  {name: 'リース債務', type: 'liability'},
  {name: '積立金', type: 'equity'},
  {name: '印税収入', type: 'revenue'},
  {name: '取材費', type: 'expense'},
];
const ASSETS = [
  {
    name: 'PC',
    account: '工具器具備品',
    acquiredOn: '2026-07-01',
    costYen: 300_000,
    usefulLifeYears: 4,
    method: 'straightLine',
    businessUseRatio: 80,
  },
];

const amountArbitrary = fc.integer({min: 1, max: 9_999_999_999});
const accountArbitrary = fc.oneof(
  fc.constantFrom(
    '現金',
    '普通預金',
    '売掛金',
    '買掛金',
    '売上高',
    '仕入高',
    '地代家賃',
    '事業主貸',
  ),
  fc.constantFrom(...[...DEFAULT_ACCOUNTS, ...CUSTOM_ACCOUNTS].map(account => account.name)),
);

const entryArbitrary = fc
  .record({
    dayOffset: fc.integer({min: 0, max: 729}),
    lines: fc.array(
      fc.tuple(accountArbitrary, amountArbitrary, fc.constantFrom(...TAX_CATEGORIES)),
      {minLength: 1, maxLength: 3},
    ),
    contraAccount: accountArbitrary,
    areLinesDebits: fc.boolean(),
    counterparty: fc.constantFrom(null, '甲', '乙', '丙', '丁', '戊'),
    status: fc.constantFrom('posted', 'posted', 'posted', 'draft', 'voided'),
  })
  .map(({dayOffset, lines, contraAccount, areLinesDebits, ...fields}) => {
    const totalYen = lines.reduce((total, [, amountYen]) => total + amountYen, 0);
    const sides = [lines.map(line => line.join(' ')).join(' + '), `${contraAccount} ${totalYen}`];
    return [
      `${addDays('2026-01-01', dayOffset)} 取引 | ${(areLinesDebits ? sides : sides.reverse()).join(' / ')}`,
      fields,
    ];
  });

/** Random balanced entries in 2026 and 2027, with the year-end steps of 2026 posted. */
export const booksArbitrary = fc
  .record({
    entries: fc.array(entryArbitrary, {maxLength: 60, size: 'max'}),
    cashYen: amountArbitrary,
    receivablesYen: amountArbitrary,
    inventory: fc.record({openingYen: amountArbitrary, closingYen: amountArbitrary}),
  })
  .map(({entries, cashYen, receivablesYen, inventory}) => {
    const books = buildBooks(entries, {
      taxStatus: 'general',
      accounts: CUSTOM_ACCOUNTS,
      opening: {現金: cashYen, 売掛金: receivablesYen, 商品: inventory.openingYen},
      businessUse: {地代家賃: 30, 仕入高: 90},
    });
    const finishedBooks = postAllSteps(
      addYearEndRecords(books, 2026, {assets: ASSETS, inventory}),
      2026,
    );
    return setYearSettings(finishedBooks, 2027, {
      taxStatus: 'simplified',
      simplifiedCategory: 5,
      isSpecialRuleEligible: true,
    });
  });

export const periodArbitrary = fc.record({
  year: fc.constantFrom(2026, 2027),
  month: fc.option(fc.integer({min: 1, max: 12}), {freq: 2}),
});
