import {HeroCard} from '@/components/ui/HeroCard';
import {ProgressBar} from '@/components/ui/ProgressBar';
import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/i18n/useFormatters';
import {CHECK_IDS} from '@aotoji/books/checks/catalog';
import {getFilingDeadline} from '@aotoji/books/checks/filingDeadline';
import type {CheckReport} from '@aotoji/books/checks/report';
import {hasYearEnded} from '@aotoji/books/checks/transactions';
import {toEpochDay} from '@aotoji/books/dates';
import {formatNumber} from '@aotoji/books/yen';
import {useTranslation} from 'react-i18next';

export function ReadinessCard({report}: {report: CheckReport}) {
  const {t} = useTranslation();
  const {formatMonthDay, formatFullDate} = useFormatters();
  const {input, groups, openCount, errorCount, resolved} = report;
  const total = CHECK_IDS.length;
  const passed = total - groups.length;

  function describeDeadline(): string {
    const deadline = getFilingDeadline(input.year);
    const dayCount = toEpochDay(deadline) - toEpochDay(input.today);
    if (!hasYearEnded(input) || dayCount < 0)
      return t('check.readiness.deadline', {date: formatFullDate(deadline)});
    const date = formatMonthDay(deadline);
    return dayCount === 0
      ? t('check.readiness.dueToday', {date})
      : t('check.readiness.daysLeft', {date, count: dayCount});
  }

  function describeReadiness(): string {
    if (openCount > 0) return t('check.readiness.remaining', {total: formatNumber(openCount)});
    return t(hasYearEnded(input) ? 'check.readiness.ready' : 'check.readiness.clearSoFar');
  }

  return (
    <HeroCard testID="readiness" label={describeDeadline()} value={describeReadiness()}>
      <ProgressBar
        isOnHero
        fraction={passed / total}
        label={t('check.readiness.passed', {passed, total})}
      />
      <Text variant="caption" color="hero-label">
        {t('check.readiness.counts', {
          errors: formatNumber(errorCount),
          warnings: formatNumber(openCount - errorCount),
          resolved: formatNumber(resolved.length),
        })}
      </Text>
    </HeroCard>
  );
}
