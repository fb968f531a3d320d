import {useMainNavigation} from '@/navigation/routes';
import {useTranslation} from 'react-i18next';
import {Notice} from '../ui/Notice';

/** Says what the monthly quota prevents, and links to the Plan screen. */
export function QuotaNotice({message}: {message: string}) {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  return (
    <Notice
      tone="warning"
      message={message}
      action={{label: t('receipts.viewPlans'), onPress: () => navigation.navigate('Plan')}}
    />
  );
}
