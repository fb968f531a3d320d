import fc from 'fast-check';
import {buildBooks, buildReading, formatLines} from '../../../test/support/books';
import {applyWrites} from '../books';
import {createEntry, toEntryWrite} from '../entries/entries';
import {computeImbalanceYen, getEntryAmountYen} from '../entries/lines';
import {LIMITS} from '../limits';
import {TAX_CATEGORIES} from '../records/fields';
import {confirmDrafts, listDraftReviews} from './review';

const createdAt = '2027-01-08T01:00:00.000Z';
const MIXED_PARTS = [
  {amountYen: 780, taxCategory: 'taxable10'},
  {amountYen: 540, taxCategory: 'taxable8'},
];

function addReceipt(books, extracted, draftFields = {}, id = 'receipt') {
  return applyWrites(books, [
    {collection: 'evidence', record: {id, sha256: id, mime: 'image/jpeg', extracted}},
    toEntryWrite(
      createEntry({id, status: 'draft', source: 'ocr', evidenceIds: [id], createdAt, draftFields}),
    ),
  ]);
}

function reviewReceipt(extracted, draftFields = {}, books = buildBooks()) {
  const [review] = listDraftReviews(addReceipt(books, extracted, draftFields));
  return {...review, linesText: formatLines(books, review.entry.lines)};
}

function confirmAll(books) {
  return applyWrites(books, confirmDrafts(books, listDraftReviews(books)));
}

test('a confidently read receipt becomes a balanced entry without flags', () => {
  expect(reviewReceipt(buildReading())).toMatchObject({
    linesText: '消耗品費 1320 / 現金 1320',
    blocker: null,
    entry: {date: '2026-12-18', flags: []},
  });
});

test.each([
  ['a missing date', {date: null}, ['needsReview']],
  ['a missing shop', {shop: null}, ['needsReview']],
  ['a missing amount', {amountYen: null}, ['needsReview', 'amountUnconfirmed']],
  ['confidence 0.69', {fieldConfidence: {date: 1, shop: 1, amountYen: 0.69}}, ['needsReview']],
  ['confidence 0.7', {fieldConfidence: {date: 1, shop: 1, amountYen: 0.7}}, []],
])('%s sets the expected flags', (_name, fields, expectedFlags) => {
  expect(reviewReceipt(buildReading(fields)).entry.flags).toEqual(expectedFlags);
});

test('an unread draft has no date, amount or lines', () => {
  expect(reviewReceipt(null)).toMatchObject({
    amountYen: null,
    blocker: 'amountMissing',
    entry: {date: null, lines: []},
  });
});

test('printed 8% and 10% parts become two debit lines', () => {
  expect(reviewReceipt(buildReading({parts: MIXED_PARTS})).linesText).toBe(
    '消耗品費 780 + 消耗品費 540 taxable8 / 現金 1320',
  );
});

test('a corrected total that breaks the printed split blocks confirmation', () => {
  expect(reviewReceipt(buildReading({parts: MIXED_PARTS}), {amountYen: 990})).toMatchObject({
    blocker: 'splitUnconfirmed',
    entry: {flags: ['needsReview']},
  });
});

test('a typed split unblocks a corrected total', () => {
  expect(
    reviewReceipt(buildReading({parts: MIXED_PARTS}), {amountYen: 990, reducedRateYen: 540}),
  ).toMatchObject({blocker: null, linesText: '消耗品費 450 + 消耗品費 540 taxable8 / 現金 990'});
});

test('a corrected total keeps a single printed rate', () => {
  const parts = [{amountYen: 1320, taxCategory: 'taxable8'}];

  expect(reviewReceipt(buildReading({parts}), {amountYen: 990})).toMatchObject({
    blocker: null,
    linesText: '消耗品費 990 taxable8 / 現金 990',
  });
});

test('a private purchase carries no consumption tax, whatever the receipt prints', () => {
  expect(
    reviewReceipt(buildReading({parts: MIXED_PARTS}), {accountId: 'ownerDrawings'}).linesText,
  ).toBe('事業主貸 1320 / 現金 1320');
});

test('the account confirmed for a shop is suggested first next time', () => {
  const books = confirmAll(
    addReceipt(
      buildBooks(),
      buildReading({date: '2026-01-10'}),
      {accountId: 'advertising'},
      'earlier',
    ),
  );

  expect(reviewReceipt(buildReading(), {}, books).suggestions[0]).toEqual({
    accountId: 'advertising',
    reason: 'history',
  });
});

test('the payment method confirmed for a card receipt is proposed for the next one', () => {
  const books = confirmAll(
    addReceipt(
      buildBooks(),
      buildReading({payment: 'card'}),
      {paymentAccountId: 'ownerContributions'},
      'earlier',
    ),
  );

  expect(
    reviewReceipt(buildReading({shop: 'つばめ書店', payment: 'card'}), {}, books).paymentAccountId,
  ).toBe('ownerContributions');
});

test.each([
  [undefined, ['needsReview']],
  ['supplies', []],
])(
  'a statement row of an unknown payee with account %s has the flags %j',
  (accountId, expectedFlags) => {
    const draft = createEntry({
      id: 'row',
      status: 'draft',
      source: 'import',
      date: '2026-12-18',
      description: 'ズズズ',
      createdAt,
      draftFields: {amountYen: 5000, accountId},
    });

    const [review] = listDraftReviews(applyWrites(buildBooks(), [toEntryWrite(draft)]));

    expect(review.entry.flags).toEqual(expectedFlags);
  },
);

test('the description of a statement row suggests an account that its payee does not', () => {
  const draft = createEntry({
    id: 'row',
    status: 'draft',
    source: 'import',
    description: 'タクシー代',
    createdAt,
    draftFields: {payee: 'ズズズ'},
  });

  const [review] = listDraftReviews(applyWrites(buildBooks(), [toEntryWrite(draft)]));

  expect(review).toMatchObject({accountId: 'travel', isAccountGuessed: false});
});

test('confirming the same proposal twice writes nothing the second time', () => {
  const books = addReceipt(buildBooks(), buildReading());

  expect(confirmDrafts(confirmAll(books), listDraftReviews(books))).toEqual([]);
});

test('whatever is typed, the lines balance and total the amount', () => {
  const fieldsArbitrary = fc.record(
    {
      amountYen: fc.integer({min: 1, max: LIMITS.amountYen}),
      reducedRateYen: fc.nat(),
      taxCategory: fc.constantFrom(...TAX_CATEGORIES),
      direction: fc.constantFrom('out', 'in'),
      accountId: fc.constantFrom('supplies', 'taxesAndDues', 'sales'),
    },
    {requiredKeys: ['amountYen']},
  );
  fc.assert(
    fc.property(fieldsArbitrary, fields => {
      const {entry} = reviewReceipt(buildReading({parts: MIXED_PARTS}), fields);
      expect([computeImbalanceYen(entry.lines), getEntryAmountYen(entry)]).toEqual([
        0,
        fields.amountYen,
      ]);
    }),
    {seed: 4},
  );
});
