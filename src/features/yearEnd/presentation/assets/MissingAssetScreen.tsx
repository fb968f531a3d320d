import {EmptyState} from '@/components/ui/EmptyState';
import {Screen} from '@/components/ui/Screen';
import {useMainNavigation} from '@/navigation/routes';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';

/** Shown when the backend rejected the asset's change, or the expense cannot be converted. */
export function MissingAssetScreen({reason}: {reason: 'rejected' | 'notConvertible'}) {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  return (
    <Screen title={t('yearEnd.asset.title')}>
      <EmptyState
        icon={CircleAlert}
        tone="warning"
        title={t('common.loadFailed')}
        message={t(`yearEnd.asset.missing.${reason}`)}
        action={{label: t('common.close'), onPress: navigation.goBack}}
      />
    </Screen>
  );
}
