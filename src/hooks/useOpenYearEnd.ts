import type {ButtonAction} from '@/components/ui/Button';
import {useMainNavigation} from '@/navigation/routes';
import {useSelectYear} from '@/store/hooks';
import {useTranslation} from 'react-i18next';
import {useAction} from './useAction';

/** The action of a closed-year notice: it opens the screen on which `year` can be reopened. */
export function useOpenYearEnd(year: number): ButtonAction {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const selectYear = useSelectYear();
  const openYearEnd = useAction(async () => {
    await selectYear(year);
    navigation.navigate('YearEnd');
  });
  return {label: t('common.years.openYearEnd'), onPress: openYearEnd.run};
}
