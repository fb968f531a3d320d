import type {Books, RecordWrite} from './books';
import {memoizeByIdentity} from './collections';
import {deriveId} from './ids';
import {type Counterparty, MAX_SHOP_IDENTIFIERS} from './records/counterparty';
import type {Entry} from './records/entry';
import type {ReceiptReading} from './records/receiptReading';
import {foldText} from './text';

/** A name made only of symbols folds to nothing, so it is its own key. */
function getNameKey(name: string): string {
  return foldText(name) || name.trim();
}

const indexByName = memoizeByIdentity(
  (counterparties: Books['counterparties']) =>
    new Map(
      [...counterparties.values()].map(counterparty => [
        getNameKey(counterparty.name),
        counterparty,
      ]),
    ),
);

export function findCounterpartyByName(books: Books, name: string): Counterparty | undefined {
  return indexByName(books.counterparties).get(getNameKey(name));
}

/** Returns "" for an entry without a counterparty. */
export function getCounterpartyName(
  books: Books,
  {counterpartyId}: Pick<Entry, 'counterpartyId'>,
): string {
  return counterpartyId === null ? '' : (books.counterparties.get(counterpartyId)?.name ?? '');
}

/** The phone number comes first: one company's registration number can cover several brands. */
export function listShopIdentifiers(reading: ReceiptReading): string[] {
  return [reading.phoneNumber, reading.registrationNumber].filter(
    identifier => identifier !== null,
  );
}

/** Replaces the read shop name with the one that the user confirmed for the same numbers. */
export function applyKnownShop(books: Books, reading: ReceiptReading): ReceiptReading {
  for (const identifier of listShopIdentifiers(reading)) {
    const [shop, ...otherShops] = [...books.counterparties.values()].filter(
      counterparty => !counterparty.archived && counterparty.shopIdentifiers.includes(identifier),
    );
    if (shop && otherShops.length === 0) {
      const fieldConfidence = {...reading.fieldConfidence, shop: 1};
      return {
        ...reading,
        shop: shop.name,
        fieldConfidence,
        confidence: Math.min(...Object.values(fieldConfidence)),
      };
    }
  }
  return reading;
}

function createCounterparty(books: Books, name: string): Counterparty {
  const baseId = deriveId('party', getNameKey(name));
  let id = baseId;
  // A renamed counterparty keeps the id derived from its old name.
  for (let counter = 2; books.counterparties.has(id); counter++) id = `${baseId}.${counter}`;
  return {
    id,
    name: name.trim(),
    shopIdentifiers: [],
    isUnregisteredSupplier: false,
    registeredOn: null,
    archived: false,
  };
}

/** Finds the counterparty with this name, or returns the write that creates it. */
export function ensureCounterparty(
  books: Books,
  name: string,
  shopIdentifiers: readonly string[] = [],
): {counterpartyId: string | null; writes: RecordWrite[]} {
  if (name.trim() === '') return {counterpartyId: null, writes: []};
  const existing = findCounterpartyByName(books, name);
  const counterparty = existing ?? createCounterparty(books, name);
  const newIdentifiers = shopIdentifiers.filter(
    identifier => !counterparty.shopIdentifiers.includes(identifier),
  );
  if (existing && newIdentifiers.length === 0) return {counterpartyId: existing.id, writes: []};
  const record = {
    ...counterparty,
    shopIdentifiers: [...counterparty.shopIdentifiers, ...newIdentifiers].slice(
      -MAX_SHOP_IDENTIFIERS,
    ),
  };
  return {counterpartyId: record.id, writes: [{collection: 'counterparties', record}]};
}
