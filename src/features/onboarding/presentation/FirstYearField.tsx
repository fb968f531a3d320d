import {FormField} from '@/components/form/FormField';
import {ListCard} from '@/components/ui/Card';
import {OptionRow} from '@/components/ui/ListRow';
import {getToday} from '@/services/today';
import {getMonth, getYear} from '@aotoji/books/dates';
import {useTranslation} from 'react-i18next';

/** Last year's return is due in March. */
const LAST_FILING_MONTH = 3;

export function FirstYearField({
  value,
  onChange,
}: {
  value: number;
  onChange: (year: number) => void;
}) {
  const {t} = useTranslation();
  const today = getToday();
  const thisYear = {key: 'thisYear', year: getYear(today)} as const;
  const lastYear = {key: 'lastYear', year: getYear(today) - 1} as const;
  const options = getMonth(today) <= LAST_FILING_MONTH ? [thisYear, lastYear] : [thisYear];
  return (
    <FormField
      label={t('onboarding.business.year')}
      hint={t('onboarding.business.sideBusinessNote')}
    >
      <ListCard>
        {options.map(({key, year}) => (
          <OptionRow
            key={key}
            title={t(`onboarding.business.${key}`, {year})}
            subtitle={t(`onboarding.business.${key}Hint`)}
            isSelected={year === value}
            onPress={() => onChange(year)}
          />
        ))}
      </ListCard>
    </FormField>
  );
}
