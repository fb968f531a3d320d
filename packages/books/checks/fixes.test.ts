import fc from 'fast-check';
import {buildBooks} from '../../../test/support/books';
import {CHECKED_AT, listFindings, repeatMonthly} from '../../../test/support/checks';
import {computeClosingBalances, computeProfitYen} from '../balances';
import {applyWrites} from '../books';
import {voidEntry} from '../entries/entries';
import {assertWritesAllowed, parseWrite} from '../revisions/validation';
import {areWritesStale, buildUndoWrites, computeProfitChangeYen} from './fixEffects';
import {buildFixWrites, getAmountRange} from './fixes';

function buildFaultyBooks(yen) {
  const buildLines = (debit, credit, amountYen = yen) =>
    `${debit} ${amountYen} / ${credit} ${amountYen}`;
  return buildBooks(
    [
      `2026-01-10 住民税 | ${buildLines('租税公課', '現金')}`,
      `2026-02-10 公庫 返済 | 利子割引料 ${yen} + 支払手数料 330 / 普通預金 ${yen + 330}`,
      `2026-03-10 敷金ほか | ${buildLines('地代家賃', '普通預金')}`,
      `2026-04-10 仮払い | ${buildLines('仮払金', '普通預金')}`,
      `2026-05-10 請求 | ${buildLines('売掛金', '売上高')}`,
      `2026-06-10 振込 | ${buildLines('普通預金', '売上高', yen - 440)}`,
      '2026-07-10 原稿料 | 普通預金 99,790 / 売上高 99,790',
      `2026-08-10 ご祝儀 | ${buildLines('接待交際費', '普通預金')}`,
      `2026-09-10 カインズ | ${buildLines('消耗品費', '事業主借')}`,
      [`2026-09-11 CAINZ | ${buildLines('消耗品費', '未払金')}`, {source: 'import', batch: 'card'}],
      ...repeatMonthly(27, `回線 | ${buildLines('通信費', '普通預金')}`, {
        3: null,
        9: `回線 | ${buildLines('通信費', '普通預金', yen * 10)}`,
      }),
    ],
    {taxStatus: 'general', businessUse: {通信費: 60}},
  );
}

/** Calls assertFix for every fix of faulty books with arbitrary amounts and user input. */
function forEachFix(assertFix) {
  fc.assert(
    fc.property(fc.integer({min: 5000, max: 900_000_000}), fc.nat(), (yen, inputSeed) => {
      const books = buildFaultyBooks(yen);
      for (const finding of listFindings(books).filter(({fix}) => fix)) {
        const fix = {...finding.fix};
        const {minYen, maxYen} = getAmountRange(fix);
        if (fix.amountYen === null) fix.amountYen = minYen + (inputSeed % (maxYen - minYen + 1));
        if (fix.accountId === null) fix.accountId = 'travel';
        assertFix(books, buildFixWrites(books, fix, CHECKED_AT), finding);
      }
    }),
    {seed: 1, numRuns: 20},
  );
}

function computeYearProfitYen(books) {
  return computeProfitYen(books, computeClosingBalances(books, 2026));
}

test('the faulty books exercise every fix that edits entries', () => {
  const kinds = new Set(listFindings(buildFaultyBooks(50_000)).flatMap(({fix}) => fix?.kind ?? []));
  expect([...kinds].sort()).toEqual([
    'addEntry',
    'grossUp',
    'merge',
    'moveAccount',
    'payPrivately',
    'postStep',
    'setAmount',
    'setTaxCategory',
    'settleInvoice',
    'splitLine',
  ]);
});

test('every fix writes valid, balanced entries', () => {
  forEachFix((books, writes) =>
    expect(() => assertWritesAllowed(books, writes.map(parseWrite))).not.toThrow(),
  );
});

test('every fix removes its finding', () => {
  forEachFix((books, writes, {check, key}) => {
    expect(
      listFindings(applyWrites(books, writes), check).map(finding => finding.key),
    ).not.toContain(key);
  });
});

test('the previewed effect on profit is the real one', () => {
  forEachFix((books, writes) => {
    const changeYen =
      computeYearProfitYen(applyWrites(books, writes)) - computeYearProfitYen(books);
    expect(computeProfitChangeYen(books, writes)).toBe(changeYen);
  });
});

test('undo restores every balance', () => {
  forEachFix((books, writes) => {
    const restoredBooks = applyWrites(applyWrites(books, writes), buildUndoWrites(books, writes));
    expect(computeClosingBalances(restoredBooks, 2026)).toEqual(
      computeClosingBalances(books, 2026),
    );
  });
});

test('a principal above the instalment writes nothing', () => {
  const books = buildFaultyBooks(50_000);
  const [{fix}] = listFindings(books, 'loanPrincipal');
  expect(buildFixWrites(books, {...fix, amountYen: 50_001}, CHECKED_AT)).toEqual([]);
});

test('a fix is stale once another device has deleted its entry', () => {
  const books = buildFaultyBooks(50_000);
  const [{fix}] = listFindings(books, 'privateExpense');
  const currentBooks = applyWrites(books, [voidEntry(fix.entry)]);
  expect(areWritesStale(books, currentBooks, buildFixWrites(books, fix, CHECKED_AT))).toBe(true);
});
