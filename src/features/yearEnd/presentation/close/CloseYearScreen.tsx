import {useIsOnline} from '@/api/network';
import {Button} from '@/components/ui/Button';
import {confirmAction} from '@/components/ui/Dialog';
import {HeroCard} from '@/components/ui/HeroCard';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import {Text} from '@/components/ui/Text';
import {useAction} from '@/hooks/useAction';
import type {ScreenProps} from '@/navigation/routes';
import {getToday} from '@/services/today';
import {useBooks, useSelectedYear, useSelectYear} from '@/store/hooks';
import {listYearDrafts} from '@aotoji/books/checks/unfinished/yearDrafts';
import {findCloseProblem} from '@aotoji/books/closing/closeYear';
import {isPending} from '@aotoji/books/closing/steps';
import {getYear} from '@aotoji/books/dates';
import {isYearTaxEstimated} from '@aotoji/books/reports/consumptionTaxQuestions';
import {getYearState} from '@aotoji/books/years';
import {formatYen} from '@aotoji/books/yen';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StepBadge} from '../StepBadge';
import {useYearEndSteps} from '../useYearEndSteps';
import {ClosingHistory} from './ClosingHistory';
import {OpenItems} from './OpenItems';
import {ReopenCard} from './ReopenCard';
import {RolloverCards} from './RolloverCards';
import {useYearRequests} from './useYearRequests';

export function CloseYearScreen({navigation}: ScreenProps<'CloseYear'>) {
  const {t} = useTranslation();
  const books = useBooks();
  const year = useSelectedYear();
  const selectYear = useSelectYear();
  const isOnline = useIsOnline();
  const {steps, profitYen} = useYearEndSteps(year);
  const {closeRequest} = useYearRequests(year);

  const nextYear = year + 1;
  const isClosed = getYearState(books, year) === 'closed';
  const problem = findCloseProblem(books, year, getToday());
  const pendingSteps = steps.filter(step => step.id !== 'close' && isPending(step));
  const draftCount = listYearDrafts({books, year}).length;
  const isTaxEstimated = useMemo(() => isYearTaxEstimated(books, year), [books, year]);
  const hasOpenItems = pendingSteps.length > 0 || draftCount > 0 || isTaxEstimated;
  const isRunning = year === getYear(getToday());

  async function confirmClosing() {
    const messages = [
      isRunning && t('yearEnd.close.runningYear', {year}),
      hasOpenItems && t('yearEnd.close.confirmUnfinished'),
      t('yearEnd.close.confirmMessage'),
    ];
    const isConfirmed = await confirmAction({
      title: t('yearEnd.close.confirmTitle', {year}),
      message: messages.filter(Boolean).join('\n\n'),
      confirmLabel: t('yearEnd.close.confirm'),
    });
    if (isConfirmed) closeRequest.mutate();
  }

  const openNextYear = useAction(async () => {
    await selectYear(nextYear);
    navigation.popToTop();
  });

  return (
    <Screen
      title={t('yearEnd.steps.close.title')}
      headerRight={<StepBadge status={isClosed ? 'done' : 'todo'} />}
      footer={
        isClosed ? (
          <Button
            className="flex-1"
            label={t('yearEnd.close.openNextYear', {nextYear})}
            onPress={openNextYear.run}
          />
        ) : (
          <Button
            className="flex-1"
            icon={Lock}
            label={t('yearEnd.close.action', {year})}
            isDisabled={!isOnline || problem !== null}
            isLoading={closeRequest.isPending}
            onPress={confirmClosing}
          />
        )
      }
    >
      <HeroCard label={t('yearEnd.profit', {year})} value={formatYen(profitYen)}>
        <Text variant="caption" color="hero-label">
          {t(isClosed ? 'yearEnd.close.closedExplanation' : 'yearEnd.close.explanation', {
            year,
            nextYear,
          })}
        </Text>
      </HeroCard>
      {!isOnline && <Notice tone="warning" icon={CloudOff} message={t('yearEnd.close.offline')} />}
      {!isClosed && (
        <>
          {problem && (
            <Notice
              tone="warning"
              message={t(
                problem === 'year_not_started' ? 'yearEnd.close.futureYear' : `errors.${problem}`,
              )}
            />
          )}
          {isRunning && <Notice tone="warning" message={t('yearEnd.close.runningYear', {year})} />}
          {hasOpenItems ? (
            <OpenItems
              steps={pendingSteps}
              draftCount={draftCount}
              isTaxEstimated={isTaxEstimated}
            />
          ) : (
            <Notice tone="success" message={t('yearEnd.close.ready')} />
          )}
        </>
      )}
      <RolloverCards year={year} />
      <ClosingHistory year={year} />
      {isClosed && <ReopenCard year={year} />}
    </Screen>
  );
}
