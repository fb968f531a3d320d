import {buildBooks, buildReading} from '../../test/support/books';
import {applyWrites} from './books';
import {applyKnownShop, ensureCounterparty} from './counterparties';

const REGISTRATION_NUMBER = 'T2999912345678';

function addCounterparty(books, name, identifiers = []) {
  return applyWrites(books, ensureCounterparty(books, name, identifiers).writes);
}

test('two devices derive one id for two spellings of a name', () => {
  expect(ensureCounterparty(buildBooks(), 'ﾐﾅﾄ文具店').counterpartyId).toBe(
    ensureCounterparty(buildBooks(), 'みなと文具店').counterpartyId,
  );
});

test('the old name of a renamed counterparty gets a new id', () => {
  const [write] = ensureCounterparty(buildBooks(), 'みなと文具店').writes;
  const books = applyWrites(buildBooks(), [
    {...write, record: {...write.record, name: 'あおば文具店'}},
  ]);

  expect(ensureCounterparty(books, 'みなと文具店').counterpartyId).toBe(`${write.record.id}.2`);
});

test('a confirmed registration number identifies a misread shop', () => {
  const books = addCounterparty(buildBooks(), 'みなと文具店', [REGISTRATION_NUMBER]);

  expect(
    applyKnownShop(
      books,
      buildReading({shop: 'みなヒ文貝', registrationNumber: REGISTRATION_NUMBER}),
    ).shop,
  ).toBe('みなと文具店');
});

test('a number confirmed for two shops identifies neither', () => {
  const books = addCounterparty(
    addCounterparty(buildBooks(), '喫茶こもれび', [REGISTRATION_NUMBER]),
    'こもれび食堂',
    [REGISTRATION_NUMBER],
  );

  expect(
    applyKnownShop(books, buildReading({shop: null, registrationNumber: REGISTRATION_NUMBER})).shop,
  ).toBeNull();
});
