import {SelectField} from '@/components/form/SelectField';
import {useBooks} from '@/store/hooks';
import {getBusinessMonthRange} from '@aotoji/books/closing/businessMonths';
import {computeSmallAmountCapYen} from '@aotoji/books/closing/methods';
import {getYear} from '@aotoji/books/dates';
import {MONTHS} from '@aotoji/books/reports/period';
import {isInOpenYear} from '@aotoji/books/years';
import {formatYen} from '@aotoji/books/yen';
import {useTranslation} from 'react-i18next';
import {useChangeYearSettings} from '../useChangeYearSettings';

interface BusinessMonthsFieldProps {
  inServiceOn: string;
  /** The claim may exceed the cap, so no default is assumed. */
  isRequired: boolean;
}

/** Decides the small-amount cap. It is a setting of the year, so it is saved at once. */
export function BusinessMonthsField({inServiceOn, isRequired}: BusinessMonthsFieldProps) {
  const {t} = useTranslation();
  const books = useBooks();
  const year = getYear(inServiceOn);
  const {changeSettings} = useChangeYearSettings(year);
  if (!isInOpenYear(books, inServiceOn)) return null;
  const {maxCount} = getBusinessMonthRange(books, inServiceOn);
  const formatCap = (count: number) => formatYen(computeSmallAmountCapYen(count));
  return (
    <SelectField
      label={t('yearEnd.asset.businessMonths', {year})}
      hint={t('yearEnd.asset.businessMonthsHint', {amount: formatCap(maxCount)})}
      error={isRequired ? t('yearEnd.methodProblems.businessMonthsUnknown') : null}
      choices={[...MONTHS].reverse().map(count => ({
        value: count,
        label: t('yearEnd.asset.businessMonthCount', {monthCount: count}),
        description: t('yearEnd.asset.smallAmountCap', {amount: formatCap(count)}),
      }))}
      value={isRequired ? null : maxCount}
      onChange={businessMonthCount => changeSettings({businessMonthCount})}
    />
  );
}
