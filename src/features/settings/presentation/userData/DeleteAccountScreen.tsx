import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import type {ScreenProps} from '@/navigation/routes';
import {useBooks} from '@/store/hooks';
import {usePlan} from '@/store/usePlan';
import {listYears} from '@aotoji/books/years';
import Archive from 'lucide-react-native/icons/archive';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useTranslation} from 'react-i18next';

/** Seven years from the filing deadline, which is in March of the following year. */
const RETENTION_YEAR_OFFSET = 8;

export function DeleteAccountScreen({navigation}: ScreenProps<'DeleteAccount'>) {
  const {t} = useTranslation();
  const {plan} = usePlan();
  const year = Math.max(...listYears(useBooks()));
  return (
    <Screen
      title={t('settings.deletion.title')}
      footer={
        <Button
          className="flex-1"
          variant="danger"
          label={t('settings.deletion.proceed')}
          onPress={() => navigation.navigate('ConfirmDeletion')}
        />
      }
    >
      <EmptyState
        icon={Archive}
        tone="warning"
        title={t('settings.deletion.retentionTitle')}
        message={t('settings.deletion.retention', {year, endYear: year + RETENTION_YEAR_OFFSET})}
        action={{
          label: t('settings.deletion.exportFirst'),
          onPress: () => navigation.navigate('DataExport'),
        }}
      />
      {plan?.source === 'store' && (
        <Notice tone="warning" message={t('settings.deletion.storePlan')} />
      )}
      {plan?.source === 'web' && <Notice tone="warning" message={t('settings.deletion.webPlan')} />}
      <Notice tone="neutral" icon={Smartphone} message={t('settings.deletion.otherDevices')} />
    </Screen>
  );
}
