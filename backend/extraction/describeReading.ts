import type {Extraction} from '@aotoji/books/api/evidence';
import {type Books, getAccount} from '@aotoji/books/books';
import {isReviewNeeded, type ReceiptReading} from '@aotoji/books/records/receiptReading';
import {suggestAccounts} from '@aotoji/books/suggestions/suggestAccounts';

/** Adds the review flag and the account suggestions to a reading. */
export function describeReading(books: Books, reading: ReceiptReading): Extraction {
  const suggestions = suggestAccounts(books, {
    payee: reading.shop ?? '',
    keywordAccountIds: reading.keywordAccountIds,
  });
  return {
    ...reading,
    needsReview: isReviewNeeded(reading),
    accounts: suggestions.map(suggestion => ({
      ...suggestion,
      name: getAccount(books, suggestion.accountId).name,
    })),
  };
}
