import type {Books} from '@aotoji/books/books';

export const getConsumptionTaxYen: (books: Books, year: number) => number | null = () => null;
