import {HeroCard, HeroTiles} from '@/components/ui/HeroCard';
import {Notice} from '@/components/ui/Notice';
import {ProgressBar} from '@/components/ui/ProgressBar';
import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/i18n/useFormatters';
import {usePlan} from '@/store/usePlan';
import type {Plan} from '@aotoji/books/api/plan';
import {formatNumber} from '@aotoji/books/yen';
import {useTranslation} from 'react-i18next';

export function PlanSummary({plan, isReadingRefused}: {plan: Plan; isReadingRefused: boolean}) {
  const {t} = useTranslation();
  const {formatMonthDay, formatFullDate} = useFormatters();
  const {remainingCount, error, refetch} = usePlan();
  const isExhausted = remainingCount === 0;
  const usage = t('plan.usage', {used: formatNumber(plan.used), limit: formatNumber(plan.limit)});
  return (
    <>
      {isExhausted && (
        <Notice
          tone="warning"
          message={t(isReadingRefused ? 'plan.readingRefused' : 'plan.errors.quota_exceeded')}
        />
      )}
      <HeroCard testID="plan-tier" label={t('plan.current')} value={t(`plan.tiers.${plan.tier}`)}>
        <ProgressBar
          isOnHero
          isWarning={isExhausted}
          fraction={plan.used / plan.limit}
          label={t('plan.usageLabel')}
        />
        <HeroTiles
          tiles={[
            {testID: 'plan-usage', label: t('plan.usageLabel'), value: usage},
            {
              testID: 'plan-reset-date',
              label: t('plan.resetsOn'),
              value: formatMonthDay(plan.resetsOn),
            },
          ]}
        />
        {plan.paidUntil && (
          <Text variant="caption" color="hero-label">
            {t('plan.paidUntil', {date: formatFullDate(plan.paidUntil)})}
          </Text>
        )}
      </HeroCard>
      {error && (
        <Notice
          tone="warning"
          message={t('plan.stale')}
          action={{label: t('common.retry'), onPress: refetch}}
        />
      )}
      <Text variant="secondary" color="label">
        {t('plan.explanation')}
      </Text>
    </>
  );
}
