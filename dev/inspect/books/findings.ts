import type {Books} from '@aotoji/books/books';

export const listFindings: (books: Books, year: number) => object[] | null = () => null;
