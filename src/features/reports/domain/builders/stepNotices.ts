import type {PostingStep} from '@aotoji/books/closing/plannedEntry';
import {planStep} from '@aotoji/books/closing/steps';
import {getYearState} from '@aotoji/books/years';
import type {ReportNotice} from '../report';
import type {ReportContext} from '../reportContext';

/** Warns that the figures will change while any of `steps` is unposted or out of date. */
export function listStepNotices(
  {books, year, t}: ReportContext,
  steps: readonly PostingStep[],
): ReportNotice[] {
  if (getYearState(books, year) === 'closed') return [];
  const stepNames = steps
    .filter(step => ['todo', 'outOfDate'].includes(planStep(books, year, step).status))
    .map(step => t(`reports.blueReturn.steps.${step}`));
  if (stepNames.length === 0) return [];
  return [
    {
      tone: 'accent',
      message: t('reports.blueReturn.stepsNotice', {
        steps: stepNames.join(t('common.formats.separator')),
      }),
      action: {label: t('common.years.openYearEnd'), link: {kind: 'screen', name: 'YearEnd'}},
    },
  ];
}
