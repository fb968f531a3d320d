import type {Books} from '../books';
import type {TaxFacts} from '../records/yearClosing';

export function isExemptYear(books: Books, year: number): boolean {
  return books.yearSettings.get(String(year))?.taxStatus === 'exempt';
}

/** A closed year returns the facts stored at its closing, so later edits cannot change its tax. */
export function getTaxFacts(books: Books, year: number): TaxFacts {
  const closing = books.yearClosings.get(String(year));
  if (closing?.status === 'closed') return closing.taxFacts;
  return {
    unregisteredSuppliers: [...books.counterparties.values()]
      .filter(counterparty => counterparty.isUnregisteredSupplier)
      .map(({id, registeredOn}) => ({id, registeredOn})),
    isNextYearExempt: isExemptYear(books, year + 1),
  };
}
