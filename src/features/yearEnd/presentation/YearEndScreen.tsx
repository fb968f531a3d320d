import {YearSwitch} from '@/components/books/YearSwitch';
import {Button} from '@/components/ui/Button';
import {ListCard} from '@/components/ui/Card';
import {HeroCard} from '@/components/ui/HeroCard';
import {Notice} from '@/components/ui/Notice';
import {ProgressBar} from '@/components/ui/ProgressBar';
import {Screen} from '@/components/ui/Screen';
import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/i18n/useFormatters';
import {getToday} from '@/services/today';
import {useBooks, useSelectedYear} from '@/store/hooks';
import {isPending} from '@aotoji/books/closing/steps';
import {getYear} from '@aotoji/books/dates';
import {getYearState} from '@aotoji/books/years';
import {formatYen} from '@aotoji/books/yen';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {StepRow} from './StepRow';
import {useYearEndSteps} from './useYearEndSteps';

export function YearEndScreen() {
  const {t} = useTranslation();
  const {joinParts} = useFormatters();
  const year = useSelectedYear();
  const isClosed = getYearState(useBooks(), year) === 'closed';
  const {steps, profitYen, projectedProfitYen} = useYearEndSteps(year);
  const pendingSteps = steps.filter(isPending);
  const nextStep = isClosed ? undefined : pendingSteps[0];
  const doneCount = steps.length - pendingSteps.length;
  const progressLabel = t('yearEnd.progress', {doneCount, stepCount: steps.length});

  return (
    <Screen
      title={t('yearEnd.title')}
      headerRight={<YearSwitch />}
      footer={
        nextStep && (
          <Button
            className="flex-1"
            label={t('yearEnd.nextStep', {step: t(`yearEnd.steps.${nextStep.id}.title`)})}
            onPress={nextStep.open}
          />
        )
      }
    >
      <HeroCard
        testID="year-profit"
        label={t('yearEnd.profit', {year})}
        value={formatYen(profitYen)}
      >
        <ProgressBar isOnHero fraction={doneCount / steps.length} label={progressLabel} />
        <Text variant="caption" color="hero-label">
          {joinParts(
            progressLabel,
            !isClosed &&
              projectedProfitYen !== profitYen &&
              t('yearEnd.projectedProfit', {amount: formatYen(projectedProfitYen)}),
          )}
        </Text>
      </HeroCard>
      {isClosed && (
        <Notice tone="success" icon={Lock} message={t('yearEnd.closedNotice', {year})} />
      )}
      {!isClosed && year >= getYear(getToday()) && (
        <Notice message={t('yearEnd.runningYearNotice', {year})} />
      )}
      <ListCard>
        {steps.map(step => (
          <StepRow key={step.id} step={step} />
        ))}
      </ListCard>
      {!isClosed && (
        <Text variant="caption" color="muted">
          {t('yearEnd.guide')}
        </Text>
      )}
    </Screen>
  );
}
