import type {Books} from '@aotoji/books/books';
import {hasBusinessUseRatios, listApportionmentRows} from '@aotoji/books/closing/apportionment';
import type {PostingStep} from '@aotoji/books/closing/plannedEntry';
import {
  listLedgerDifferences,
  sumManualDepreciationYen,
} from '@aotoji/books/closing/reconciliation';
import type {StepStatus} from '@aotoji/books/closing/steps';
import {isShownByDefault} from './apportionmentForm';

function hasUnreviewedHouseholdCosts(books: Books, year: number): boolean {
  return (
    !hasBusinessUseRatios(books, year) && listApportionmentRows(books, year).some(isShownByDefault)
  );
}

function hasUnregisteredAssets(books: Books, year: number): boolean {
  return (
    sumManualDepreciationYen(books, year) === 0 && listLedgerDifferences(books, year).length > 0
  );
}

/** A step with nothing to post is still to do where the books suggest that its input is missing. */
export function getGuidedStatus(
  books: Books,
  year: number,
  step: PostingStep,
  status: StepStatus,
): StepStatus {
  if (status !== 'notNeeded') return status;
  if (step === 'apportion' && hasUnreviewedHouseholdCosts(books, year)) return 'todo';
  return step === 'depreciation' && hasUnregisteredAssets(books, year) ? 'todo' : status;
}
