import {showToast} from '@/components/ui/Toast';
import {useAction} from '@/hooks/useAction';
import {useMainNavigation} from '@/navigation/routes';
import {useBooks, useSaveChange} from '@/store/hooks';
import type {YearSettings} from '@aotoji/books/records/yearSettings';
import {changeYearSettings, getYearState} from '@aotoji/books/years';
import {useTranslation} from 'react-i18next';

/** A closed year's settings are read-only, so an attempt to edit one explains how to reopen it. */
export function useChangeYearSettings(year: number) {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const saveChange = useSaveChange();
  const isClosed = getYearState(useBooks(), year) === 'closed';
  const saveSettings = useAction(async (fields: Partial<YearSettings>, onSaved?: () => void) => {
    await saveChange(books => [changeYearSettings(books, year, fields)]);
    onSaved?.();
  });
  const explainClosedYear = () =>
    showToast({
      isError: true,
      message: t('yearEnd.closedYearSettings', {year}),
      action: {label: t('common.years.openYearEnd'), onPress: () => navigation.push('YearEnd')},
    });
  return {
    changeSettings: isClosed ? explainClosedYear : saveSettings.run,
    /** Wraps the handler that opens a setting's sheet. */
    requireOpenYear: (openSheet: () => void) => (isClosed ? explainClosedYear : openSheet),
  };
}
