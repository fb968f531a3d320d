import type {Books} from '@aotoji/books/books';
import type {YearFile} from '../../books/yearFile';

export const postYearEndSteps: (books: Books, yearFile: YearFile) => Books = books => books;
