import {EmptyState} from '@/components/ui/EmptyState';
import {useMainNavigation} from '@/navigation/routes';
import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

/** What a list of findings shows once its last item is dealt with. */
export function PassedState() {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  return (
    <View className="px-5">
      <EmptyState
        icon={Check}
        tone="success"
        title={t('check.group.emptyTitle')}
        message={t('check.group.emptyMessage')}
        action={{label: t('check.group.backToCheck'), onPress: navigation.goBack}}
      />
    </View>
  );
}
