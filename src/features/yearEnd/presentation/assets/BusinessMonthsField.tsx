import {SelectField} from '@/components/form/SelectField';
import {useBooks} from '@/store/hooks';
import {countBusinessMonths} from '@aotoji/books/closing/businessMonths';
import {computeSmallAmountCapYen} from '@aotoji/books/closing/methods';
import {getYear} from '@aotoji/books/dates';
import {MONTHS} from '@aotoji/books/reports/period';
import {isInOpenYear} from '@aotoji/books/years';
import {formatYen} from '@aotoji/books/yen';
import {useTranslation} from 'react-i18next';
import {useChangeYearSettings} from '../useChangeYearSettings';

/** Decides the small-amount cap. It is a setting of the year, so it is saved at once. */
export function BusinessMonthsField({inServiceOn}: {inServiceOn: string}) {
  const {t} = useTranslation();
  const books = useBooks();
  const year = getYear(inServiceOn);
  const {changeSettings} = useChangeYearSettings(year);
  if (!isInOpenYear(books, inServiceOn)) return null;
  const monthCount = countBusinessMonths(books, inServiceOn);
  const formatCap = (count: number) => formatYen(computeSmallAmountCapYen(count));
  return (
    <SelectField
      label={t('yearEnd.asset.businessMonths', {year})}
      hint={t('yearEnd.asset.businessMonthsHint', {amount: formatCap(monthCount)})}
      choices={[...MONTHS].reverse().map(count => ({
        value: count,
        label: t('yearEnd.asset.businessMonthCount', {monthCount: count}),
        description: t('yearEnd.asset.smallAmountCap', {amount: formatCap(count)}),
      }))}
      value={monthCount}
      onChange={businessMonthCount => changeSettings({businessMonthCount})}
    />
  );
}
