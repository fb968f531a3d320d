import {Notice} from '@/components/ui/Notice';
import {useTranslation} from 'react-i18next';

export function ClosedYearNotice({year}: {year: number}) {
  const {t} = useTranslation();
  return <Notice tone="warning" message={t('settings.yearClosed', {year})} />;
}
