import {useOpenYearEnd} from '@/hooks/useOpenYearEnd';
import {useMainNavigation} from '@/navigation/routes';
import {getToday} from '@/services/today';
import {useBooks} from '@/store/hooks';
import {getYear} from '@aotoji/books/dates';
import {canStartYear, getYearState, listOpenYears} from '@aotoji/books/years';
import {useTranslation} from 'react-i18next';
import {Notice} from '../ui/Notice';

interface YearNoticeProps {
  date: string;
  /** Replaces the closed-year message where the user cannot change the date. */
  closedMessage?: string;
}

/** Explains a date outside the open years and offers the remedy. Renders nothing otherwise. */
export function YearNotice({date, closedMessage}: YearNoticeProps) {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const books = useBooks();
  const year = getYear(date);
  const openYearEnd = useOpenYearEnd(year);

  const yearState = getYearState(books, year);
  if (yearState === 'open') return null;
  if (yearState === 'closed') {
    return (
      <Notice
        tone="warning"
        message={closedMessage ?? t('common.years.closedNotice', {year})}
        action={openYearEnd}
      />
    );
  }
  if (canStartYear(books, year, getToday())) {
    return (
      <Notice
        tone="warning"
        message={t('common.years.notStartedNotice', {year})}
        action={{
          label: t('common.years.start', {year}),
          onPress: () => navigation.navigate('StartYear', {year}),
        }}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      message={t('common.years.outOfRangeNotice', {
        year,
        openYears: listOpenYears(books).join(', '),
      })}
    />
  );
}
