import {useAction} from '@/hooks/useAction';
import {useSheet} from '@/hooks/useSheet';
import {useMainNavigation} from '@/navigation/routes';
import {getToday} from '@/services/today';
import {useBooks, useSelectedYear, useSelectYear} from '@/store/hooks';
import {canStartYear, getYearState, listYears} from '@aotoji/books/years';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useTranslation} from 'react-i18next';
import {Chip} from '../ui/Chip';
import {ChoiceSheet} from '../ui/ChoiceSheet';

/** Chooses the year that useSelectedYear returns, for every screen. */
export function YearSwitch() {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const books = useBooks();
  const selectedYear = useSelectedYear();
  const selectYear = useAction(useSelectYear());
  const sheet = useSheet();

  const years = listYears(books);
  const startableYears = [Math.min(...years) - 1, Math.max(...years) + 1].filter(year =>
    canStartYear(books, year, getToday()),
  );
  const choices = [...years, ...startableYears]
    .sort((left, right) => right - left)
    .map(year => {
      const state = getYearState(books, year);
      return state === 'notStarted'
        ? {value: year, label: t('common.years.start', {year})}
        : {value: year, label: t('common.year', {year}), description: t(`common.years.${state}`)};
    });

  return (
    <>
      <Chip
        label={t('common.year', {year: selectedYear})}
        trailingIcon={ChevronDown}
        onPress={sheet.open}
      />
      <ChoiceSheet
        {...sheet.control}
        title={t('common.years.choose')}
        choices={choices}
        value={selectedYear}
        onSelect={year =>
          years.includes(year) ? selectYear.run(year) : navigation.navigate('StartYear', {year})
        }
      />
    </>
  );
}
