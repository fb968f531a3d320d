import type {ButtonAction} from '@/components/ui/Button';
import {showToast} from '@/components/ui/Toast';
import {useFormatters} from '@/i18n/useFormatters';
import {useSelectedYear, useSelectYear} from '@/store/hooks';
import {getYear} from '@aotoji/books/dates';
import {useTranslation} from 'react-i18next';

/**
 * Confirms entries saved on `dates`. Home and the journal list the selected year only, so the
 * toast names any other year, and the selection follows if no date is in the selected year.
 */
export function usePostedToast() {
  const {t} = useTranslation();
  const {joinParts} = useFormatters();
  const selectedYear = useSelectedYear();
  const selectYear = useSelectYear();

  return async function showPostedToast(
    dates: readonly string[],
    message: string,
    action?: ButtonAction,
  ): Promise<void> {
    const years = [...new Set(dates.map(getYear))].sort((left, right) => left - right);
    const shownYear = years.includes(selectedYear) ? selectedYear : (years.at(-1) ?? selectedYear);
    const otherYearNames = years
      .filter(year => year !== shownYear)
      .map(year => t('common.year', {year}));
    const lines = [message];
    if (shownYear !== selectedYear) lines.push(t('common.years.switched', {year: shownYear}));
    if (otherYearNames.length > 0)
      lines.push(t('common.years.postedElsewhere', {years: joinParts(...otherYearNames)}));
    showToast({message: lines.join('\n'), action});
    if (shownYear !== selectedYear) await selectYear(shownYear);
  };
}
