import {useOpenFindingCount} from '@/features/check/presentation/useOpenFindingCount';
import {useMainNavigation} from '@/navigation/routes';
import {useBooks, useUserRuntime} from '@/store/hooks';
import {computeClosingBalances, computeProfitYen} from '@aotoji/books/balances';
import type {Books} from '@aotoji/books/books';
import {POSTING_STEPS, type PostingStep} from '@aotoji/books/closing/plannedEntry';
import {planStep, type StepStatus} from '@aotoji/books/closing/steps';
import {deriveId} from '@aotoji/books/ids';
import {getYearState} from '@aotoji/books/years';
import {sumYen} from '@aotoji/books/yen';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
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

export function isPending({status}: {status: StepStatus}): boolean {
  return status === 'todo' || status === 'outOfDate';
}

function summarizeYear(books: Books, year: number) {
  const balances = computeClosingBalances(books, year);
  const balanceTexts = [...balances].filter(([, balanceYen]) => balanceYen !== 0).map(String);
  return {
    plans: POSTING_STEPS.map(step => {
      const plan = planStep(books, year, step);
      return {...plan, step, status: getGuidedStatus(books, year, step, plan.status)};
    }),
    profitYen: computeProfitYen(books, balances),
    balancesHash: deriveId('balances', ...balanceTexts.sort()),
  };
}

/** The six steps in order, and the profit now and after the pending ones are posted. */
export function useYearEndSteps(year: number) {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const books = useBooks();
  const {preferences} = useUserRuntime();
  const statementHashes = useStore(preferences, state => state.statementHashes);
  const findingCount = useOpenFindingCount(year);
  const {plans, profitYen, balancesHash} = useMemo(() => summarizeYear(books, year), [books, year]);
  const viewedStatementStatus = statementHashes[year] === balancesHash ? 'done' : 'outOfDate';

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
      status: statementHashes[year] === undefined ? 'todo' : viewedStatementStatus,
      open() {
        preferences.setState({statementHashes: {...statementHashes, [year]: balancesHash}});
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
