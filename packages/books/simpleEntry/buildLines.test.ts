import fc from 'fast-check';
import {buildBooks} from '../../../test/support/books';
import {computeImbalanceYen} from '../entries/lines';
import {entryLineSchema} from '../records/entry';
import {TAX_CATEGORIES} from '../records/fields';
import {ADJUSTMENT_RULES} from './adjustments';
import {buildTemplateLines, computeFormulaYen, computeRemainders, toEntryLines} from './buildLines';
import {areLinesEquivalent, parseLines} from './parseLines';
import {
  isMainAccount,
  listPaymentAccountIds,
  TRANSACTION_RULES,
  TRANSACTION_TYPES,
} from './transactionTypes';

const BOOKS = buildBooks();
const PROPERTY_OPTIONS = {seed: 1, numRuns: 1000};

function generateAccountId(isAllowed) {
  return fc.constantFrom(...[...BOOKS.accounts.values()].filter(isAllowed).map(({id}) => id));
}

function generateAdjustment(type, mainAccountId) {
  const {accountId = mainAccountId, isSelectableAccount} = ADJUSTMENT_RULES[type];
  return fc.record({
    type: fc.constant(type),
    accountId: isSelectableAccount
      ? generateAccountId(isSelectableAccount)
      : fc.constant(accountId),
    taxCategory: fc.constant(type === 'reducedRate' ? 'taxable8' : 'outside'),
    amountYen: fc.nat(100_000_000),
  });
}

/** Every type, account, payment method and combination of adjustments that the form accepts. */
const simpleEntries = fc.constantFrom(...TRANSACTION_TYPES).chain(type =>
  fc
    .tuple(
      generateAccountId(account => isMainAccount(type, account)),
      fc.subarray([...TRANSACTION_RULES[type].adjustmentTypes]),
    )
    .chain(([accountId, adjustmentTypes]) =>
      fc.record({
        type: fc.constant(type),
        accountId: fc.constant(accountId),
        taxCategory: fc.constantFrom(...TAX_CATEGORIES),
        paymentAccountId: fc.constantFrom(...listPaymentAccountIds(BOOKS, type)),
        amountYen: fc.integer({min: 1, max: 1_000_000_000}),
        adjustments: fc.tuple(
          ...adjustmentTypes.map(adjustmentType => generateAdjustment(adjustmentType, accountId)),
        ),
      }),
    )
    .filter(({amountYen, adjustments}) =>
      Object.values(computeRemainders(amountYen, adjustments)).every(yen => yen >= 0),
    ),
);

test('every simple entry balances, with valid lines', () => {
  fc.assert(
    fc.property(simpleEntries, entry => {
      const lines = toEntryLines(buildTemplateLines(entry));

      expect(computeImbalanceYen(lines)).toBe(0);
      expect(entryLineSchema.array().min(2).parse(lines)).toEqual(lines);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every simple entry reopens as a simple entry with the same lines', () => {
  fc.assert(
    fc.property(simpleEntries, entry => {
      const lines = buildTemplateLines(entry);

      const rebuiltLines = buildTemplateLines(parseLines(BOOKS, lines));

      expect(areLinesEquivalent(toEntryLines(rebuiltLines), toEntryLines(lines))).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [110_000, false, 10_210],
  [110_000, true, 11_231],
  [1_650_000, false, 204_200],
])('withholding on ¥%i with isTaxInBase %s is ¥%i', (amountYen, isTaxInBase, expectedYen) => {
  const sale = {type: 'sale', amountYen, taxCategory: 'taxable10'};

  expect(computeFormulaYen({type: 'withholding', isTaxInBase}, sale)).toBe(expectedYen);
});
