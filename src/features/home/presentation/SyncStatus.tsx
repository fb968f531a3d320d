import {NetworkError} from '@/api/client';
import {useIsOnline} from '@/api/network';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {useLocalBooksState, useUserRuntime} from '@/store/hooks';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

const APPEARANCES = {
  synced: {icon: CloudCheck, color: 'muted'},
  syncing: {icon: CloudUpload, color: 'muted'},
  offline: {icon: CloudOff, color: 'warning'},
  offlinePending: {icon: CloudOff, color: 'warning'},
  failed: {icon: CloudAlert, color: 'danger'},
} as const;

export function SyncStatus() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const error = useStore(useUserRuntime().recordSync.store, state => state.error);
  const pendingChangeCount = useLocalBooksState(state => state.pendingChangeCount);
  const isUploading = useLocalBooksState(state =>
    state.evidenceJobs.some(job => !job.isUploaded && job.errorCode === null),
  );

  function getStatus(): keyof typeof APPEARANCES {
    if (!isOnline || error instanceof NetworkError)
      return pendingChangeCount > 0 ? 'offlinePending' : 'offline';
    if (error) return 'failed';
    return pendingChangeCount > 0 || isUploading ? 'syncing' : 'synced';
  }

  const status = getStatus();
  const {icon, color} = APPEARANCES[status];
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={icon} color={color} size={14} />
      <Text testID="sync-status" variant="caption" color={color} className="shrink">
        {t(`common.sync.${status}`, {count: pendingChangeCount})}
      </Text>
    </View>
  );
}
