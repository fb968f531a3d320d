import {ENTRY_FLAGS, ENTRY_SOURCES, ENTRY_STATUSES} from '@aotoji/books/records/entry';
import {TAX_CATEGORIES} from '@aotoji/books/records/fields';
import fc from 'fast-check';
import {decodeRows, encodeRows} from './rowCodec';

// "null" checks that a string is never confused with the value that it spells.
const textArbitrary = fc.oneof(
  fc.string({unit: 'grapheme'}),
  fc.constantFrom('', 'null', '文具店'),
);
const yenArbitrary = fc.integer({min: 0, max: 99_999_999_999});

function createRecordArbitrary(requiredFields, optionalFields) {
  return fc.record(
    {...requiredFields, ...optionalFields},
    {requiredKeys: Object.keys(requiredFields)},
  );
}

const lineArbitrary = createRecordArbitrary(
  {
    accountId: textArbitrary,
    side: fc.constantFrom('debit', 'credit'),
    amountYen: yenArbitrary,
    taxCategory: fc.constantFrom(...TAX_CATEGORIES),
    taxAmountYen: yenArbitrary,
  },
  {isWithholding: fc.constant(true)},
);

const entryArbitrary = createRecordArbitrary(
  {
    id: fc.uuid(),
    date: fc.constantFrom(null, '2026-01-01', '2026-12-31'),
    description: textArbitrary,
    counterpartyId: fc.option(textArbitrary),
    status: fc.constantFrom(...ENTRY_STATUSES),
    source: fc.constantFrom(...ENTRY_SOURCES),
    flags: fc.subarray([...ENTRY_FLAGS]),
    evidenceIds: fc.array(textArbitrary, {maxLength: 3}),
    importBatchId: fc.option(textArbitrary),
    lines: fc.array(lineArbitrary, {maxLength: 4}),
    createdAt: textArbitrary,
  },
  {
    entryNumber: fc.integer({min: 1}),
    importRowKey: textArbitrary,
    draftFields: fc.record({
      payee: textArbitrary,
      deductions: fc.array(lineArbitrary, {maxLength: 2}),
    }),
  },
);

test('entries are unchanged by encoding, JSON and decoding', () => {
  fc.assert(
    fc.property(fc.array(entryArbitrary), entries => {
      const storedText = JSON.stringify(encodeRows('entries', entries));
      expect(decodeRows('entries', JSON.parse(storedText))).toEqual(entries);
    }),
    {seed: 1},
  );
});
