import {Button} from '@/components/ui/Button';
import {CameraMessage} from '@/features/evidence/presentation/CameraFrame';
import {useFormatters} from '@/i18n/useFormatters';
import {useMainNavigation} from '@/navigation/routes';
import type {Plan} from '@aotoji/books/api/plan';
import Gauge from 'lucide-react-native/icons/gauge';
import {useTranslation} from 'react-i18next';

export function QuotaMessage({plan}: {plan: Plan}) {
  const {t} = useTranslation();
  const {formatMonthDay} = useFormatters();
  const navigation = useMainNavigation();
  return (
    <CameraMessage
      icon={Gauge}
      title={t('receipts.camera.quotaTitle')}
      message={t('receipts.camera.quotaMessage', {
        limit: plan.limit,
        date: formatMonthDay(plan.resetsOn),
      })}
    >
      <Button label={t('receipts.viewPlans')} onPress={() => navigation.navigate('Plan')} />
      <Button
        variant="onDark"
        label={t('receipts.camera.typeInstead')}
        onPress={() => navigation.replace('SimpleEntry')}
      />
    </CameraMessage>
  );
}
