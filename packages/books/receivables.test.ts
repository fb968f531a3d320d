import fc from 'fast-check';
import {buildBooks} from '../../test/support/books';
import {startYear} from '../../test/support/checks';
import {computeClosingBalances} from './balances';
import {applyWrites} from './books';
import {closeYear} from './closing/closeYear';
import {addDays} from './dates';
import {buildReceivableLedger, listOpenInvoices, matchOpenInvoice} from './receivables';
import {sumYen} from './yen';

function buildInvoice(date, amountYen, counterparty = '北山書房') {
  return [`${date} 請求 | 売掛金 ${amountYen} / 売上高 ${amountYen}`, {counterparty}];
}

function buildPayment(date, amountYen, counterparty = '北山書房') {
  return [`${date} 入金 | 普通預金 ${amountYen} / 売掛金 ${amountYen}`, {counterparty}];
}

function describeOpenInvoices(books, asOfDate?) {
  return listOpenInvoices(books, asOfDate).map(
    ({entry, remainingYen}) => `${entry?.id ?? 'opening'} ${remainingYen}`,
  );
}

describe('listOpenInvoices', () => {
  test('a payment settles its customer’s oldest invoice first', () => {
    const books = buildBooks([
      buildInvoice('2026-04-01', 30_000, '西町商店'),
      buildInvoice('2026-04-30', 50_000),
      buildInvoice('2026-05-31', 70_000),
      buildPayment('2026-06-30', 60_000),
    ]);
    expect(describeOpenInvoices(books)).toEqual(['e1 30000', 'e3 60000']);
  });

  test('a payment equal to a later invoice settles that one', () => {
    const books = buildBooks([
      buildInvoice('2026-04-30', 50_000),
      buildInvoice('2026-05-31', 70_000),
      buildPayment('2026-06-30', 70_000),
    ]);
    expect(describeOpenInvoices(books)).toEqual(['e1 50000']);
  });

  test('payments after asOfDate are ignored', () => {
    const books = buildBooks([
      buildInvoice('2026-04-30', 50_000),
      buildPayment('2026-05-31', 50_000),
    ]);
    expect(describeOpenInvoices(books, '2026-05-30')).toEqual(['e1 50000']);
  });

  test('a January payment that fits no invoice settles the opening balance', () => {
    const books = buildBooks(
      [buildInvoice('2026-01-09', 150_000), buildPayment('2026-01-30', 80_000)],
      {opening: {売掛金: 100_000}},
    );
    expect(describeOpenInvoices(books)).toEqual(['opening 20000', 'e1 150000']);
  });

  test('a payment without a customer settles the invoice of its amount', () => {
    const books = buildBooks([
      buildInvoice('2026-04-01', 30_000, '西町商店'),
      buildInvoice('2026-04-30', 50_000),
      buildPayment('2026-05-31', 50_000, null),
    ]);
    expect(describeOpenInvoices(books)).toEqual(['e1 30000']);
  });

  test('a payment in the next year settles December’s invoice', () => {
    const books = buildBooks([
      buildInvoice('2026-12-20', 50_000),
      buildPayment('2027-01-07', 50_000),
    ]);
    expect(describeOpenInvoices(startYear(books, 2027))).toEqual([]);
  });

  test('an invoice of a year that is not loaded stays open as a balance brought forward', () => {
    let books = startYear(buildBooks([buildInvoice('2026-12-20', 50_000)]), 2027);
    for (const year of [2026, 2027]) books = applyWrites(books, closeYear(books, year));
    expect(describeOpenInvoices({...books, entries: new Map()})).toEqual(['opening 50000']);
  });

  test('open invoices less overpayments always equal the balance of 売掛金', () => {
    const entryArbitrary = fc
      .tuple(
        fc.constantFrom(buildInvoice, buildPayment),
        fc.nat(364),
        fc.integer({min: 1, max: 6}),
        fc.constantFrom('北山書房', '西町商店', null),
      )
      .map(([buildEntry, day, units, customer]) =>
        buildEntry(addDays('2026-01-01', day), units * 1000, customer),
      );
    fc.assert(
      fc.property(fc.array(entryArbitrary, {maxLength: 25}), fc.nat(8), (entries, openingUnits) => {
        const books = buildBooks(entries, {opening: {売掛金: openingUnits * 1000}});
        const ledger = buildReceivableLedger(books);
        const openYen = sumYen(ledger.listOpenInvoices(), invoice => invoice.remainingYen);
        const overpaidYen = sumYen(ledger.listOverpayments(), payment => payment.unappliedYen);
        expect(openYen - overpaidYen).toBe(
          computeClosingBalances(books, 2026).get('accountsReceivable') ?? 0,
        );
      }),
      {seed: 1},
    );
  });
});

describe('matchOpenInvoice', () => {
  const invoices = listOpenInvoices(buildBooks([buildInvoice('2026-04-30', 110_000)]));

  test.each([
    ['in full', 110_000, 0, 0],
    ['less withholding on the fee', 99_790, 10_210, 0],
    ['less withholding on the fee with tax', 98_769, 11_231, 0],
    ['less a bank fee', 109_560, 0, 440],
    ['less both', 99_350, 10_210, 440],
  ])('matches a deposit paid %s', (_, amountYen, withheldYen, feeYen) => {
    expect(matchOpenInvoice(invoices, {amountYen})).toMatchObject({withheldYen, feeYen});
  });

  test.each([
    ['of an unrelated amount', {amountYen: 105_000}],
    ['from another customer', {amountYen: 110_000, counterpartyId: 'other'}],
    ['made before the invoice', {amountYen: 110_000, date: '2026-04-29'}],
  ])('does not match a deposit %s', (_, deposit) => {
    expect(matchOpenInvoice(invoices, deposit)).toBeNull();
  });
});
