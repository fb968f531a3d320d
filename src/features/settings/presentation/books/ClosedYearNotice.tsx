import {Notice} from '@/components/ui/Notice';
import {useOpenYearEnd} from '@/hooks/useOpenYearEnd';
import {useTranslation} from 'react-i18next';

export function ClosedYearNotice({year}: {year: number}) {
  const {t} = useTranslation();
  const openYearEnd = useOpenYearEnd(year);
  return <Notice tone="warning" message={t('settings.yearClosed', {year})} action={openYearEnd} />;
}
