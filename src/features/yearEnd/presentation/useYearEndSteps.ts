import {useOpenFindingCount} from '@/features/check/presentation/useOpenFindingCount';
import {showErrorToast} from '@/hooks/useAction';
import {useMainNavigation} from '@/navigation/routes';
import {useBooks, useSaveChange} from '@/store/hooks';
import {computeClosingBalances, computeProfitYen} from '@aotoji/books/balances';
import type {Books} from '@aotoji/books/books';
import {POSTING_STEPS, type PostingStep} from '@aotoji/books/closing/plannedEntry';
import {getStatementStatus, markStatementReviewed} from '@aotoji/books/closing/statementReview';
import {planStep, type StepStatus} from '@aotoji/books/closing/steps';
import {getYearState} from '@aotoji/books/years';
import {sumYen} from '@aotoji/books/yen';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {getGuidedStatus} from '../domain/guidedStatus';
import {formatSignedYen} from '../domain/numberText';

export interface YearEndStep {
  id: PostingStep | 'check' | 'statement' | 'close';
  status: StepStatus;
  /** Replaces the step's standard summary. */
  detail?: string;
  open: () => void;
}

const STEP_SCREENS = {
  apportion: 'Apportionment',
  depreciation: 'FixedAssets',
  inventory: 'Inventory',
} as const;

function summarizeYear(books: Books, year: number) {
  return {
    plans: POSTING_STEPS.map(step => {
      const plan = planStep(books, year, step);
      return {...plan, step, status: getGuidedStatus(books, year, step, plan.status)};
    }),
    profitYen: computeProfitYen(books, computeClosingBalances(books, year)),
    statementStatus: getStatementStatus(books, year),
  };
}

/** The six steps in order, and the profit now and after the pending ones are posted. */
export function useYearEndSteps(year: number) {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const books = useBooks();
  const saveChange = useSaveChange();
  const findingCount = useOpenFindingCount(year);
  const {plans, profitYen, statementStatus} = useMemo(
    () => summarizeYear(books, year),
    [books, year],
  );

  const steps: YearEndStep[] = [
    ...plans.map(({step, status, plannedProfitYen}) => ({
      id: step,
      status,
      detail:
        plannedProfitYen === 0
          ? undefined
          : t('yearEnd.profitEffect', {amount: formatSignedYen(plannedProfitYen)}),
      open: () => navigation.navigate(STEP_SCREENS[step]),
    })),
    {
      id: 'check',
      status: findingCount === 0 ? 'done' : 'todo',
      detail: findingCount ? t('yearEnd.findingCount', {count: findingCount}) : undefined,
      open: () => navigation.navigate('Check'),
    },
    {
      id: 'statement',
      status: statementStatus,
      open() {
        saveChange((currentBooks, {now}) => markStatementReviewed(currentBooks, year, now)).catch(
          showErrorToast,
        );
        navigation.navigate('Report', {reportId: 'blueReturn'});
      },
    },
    {
      id: 'close',
      status: getYearState(books, year) === 'closed' ? 'done' : 'todo',
      open: () => navigation.navigate('CloseYear'),
    },
  ];
  const pendingProfitYen = sumYen(plans, plan => plan.plannedProfitYen - plan.postedProfitYen);
  return {steps, profitYen, projectedProfitYen: profitYen + pendingProfitYen};
}
