import {HeroCard, HeroTiles} from '@/components/ui/HeroCard';
import {Notice} from '@/components/ui/Notice';
import {Text} from '@/components/ui/Text';
import {useBooks} from '@/store/hooks';
import {computeClosingBalances, computeProfitYen} from '@aotoji/books/balances';
import type {PostingStep} from '@aotoji/books/closing/plannedEntry';
import type {StepPlan} from '@aotoji/books/closing/steps';
import {getYearState} from '@aotoji/books/years';
import {formatYen} from '@aotoji/books/yen';
import Lock from 'lucide-react-native/icons/lock';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {formatSignedYen} from '../domain/numberText';

interface StepSummaryProps {
  step: PostingStep;
  year: number;
  plan: StepPlan;
}

/** The top of a step's screen: its effect on profit, what it is for, and why it needs attention. */
export function StepSummary({step, year, plan}: StepSummaryProps) {
  const {t} = useTranslation();
  const books = useBooks();
  const profitYen = useMemo(
    () => computeProfitYen(books, computeClosingBalances(books, year)),
    [books, year],
  );
  const profitBeforeYen = profitYen - plan.postedProfitYen;
  const isClosed = getYearState(books, year) === 'closed';
  return (
    <>
      <HeroCard
        testID="profit-effect"
        label={t('yearEnd.step.effect', {year})}
        value={formatSignedYen(plan.plannedProfitYen)}
      >
        <HeroTiles
          tiles={[
            {label: t('yearEnd.step.profitBefore'), value: formatYen(profitBeforeYen)},
            {
              label: t('yearEnd.step.profitAfter'),
              value: formatYen(profitBeforeYen + plan.plannedProfitYen),
            },
          ]}
        />
      </HeroCard>
      <Text variant="secondary" color="label">
        {t(`yearEnd.steps.${step}.explanation`)}
      </Text>
      {isClosed && (
        <Notice tone="neutral" icon={Lock} message={t('yearEnd.closedNotice', {year})} />
      )}
      {!isClosed && plan.status === 'outOfDate' && (
        <Notice
          tone="warning"
          message={t('yearEnd.step.outOfDate', {amount: formatSignedYen(plan.postedProfitYen)})}
        />
      )}
    </>
  );
}
