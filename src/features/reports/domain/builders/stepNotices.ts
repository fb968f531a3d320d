import type {PostingStep} from '@aotoji/books/closing/plannedEntry';
import {isPending, planStep} from '@aotoji/books/closing/steps';
import {getYearState} from '@aotoji/books/years';
import type {ReportNotice} from '../report';
import type {ReportContext} from '../reportContext';

/** Warns that the figures are incomplete while any of `steps` is unposted or out of date. */
export function listStepNotices(
  {books, year, t}: ReportContext,
  steps: readonly PostingStep[],
): ReportNotice[] {
  const isClosed = getYearState(books, year) === 'closed';
  const stepNames = steps
    .filter(step => isPending(planStep(books, year, step)))
    .map(step => t(`reports.blueReturn.steps.${step}`));
  if (stepNames.length === 0) return [];
  return [
    {
      tone: isClosed ? 'warning' : 'accent',
      message: t(`reports.blueReturn.${isClosed ? 'closedStepsNotice' : 'stepsNotice'}`, {
        steps: stepNames.join(t('common.formats.separator')),
      }),
      action: {label: t('common.years.openYearEnd'), link: {kind: 'screen', name: 'YearEnd'}},
    },
  ];
}
