import {ListCard} from '@/components/ui/Card';
import {Icon} from '@/components/ui/Icon';
import {ListRow} from '@/components/ui/ListRow';
import {Notice} from '@/components/ui/Notice';
import {useAction} from '@/hooks/useAction';
import {useFormatters} from '@/i18n/useFormatters';
import {useServices} from '@/services/context';
import {getToday} from '@/services/today';
import {useLocalBooksState, useUserRuntime} from '@/store/hooks';
import {formatNumber} from '@aotoji/books/yen';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useTranslation} from 'react-i18next';
import {formatRejectedRevisions, getExportDirectory, type RefusedFile} from '../../data/dataExport';

/** Changes and files that the backend refused, and that its archive therefore lacks. */
export function DeviceOnlyData({refusedFiles}: {refusedFiles: readonly RefusedFile[]}) {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormatters();
  const {files, share} = useServices();
  const {user} = useUserRuntime();
  const rejections = useLocalBooksState(state => state.conflicts).filter(
    ({reason}) => reason !== 'lost',
  );

  const shareFile = useAction((file: RefusedFile) => share.shareFile(file));
  const shareRejections = useAction(async () => {
    const name = `aotoji-${getToday()}-rejected.json`;
    const path = `${getExportDirectory(user.id)}/${name}`;
    const uri = await files.writeText(path, formatRejectedRevisions(rejections));
    await share.shareFile({uri, name, mime: 'application/json'});
  });

  if (rejections.length === 0 && refusedFiles.length === 0) return null;
  const shareIndicator = {hasChevron: false, trailing: <Icon icon={Share} color="accent" />};
  return (
    <>
      <Notice tone="warning" icon={Smartphone} message={t('settings.export.deviceOnly')} />
      <ListCard>
        {rejections.length > 0 && (
          <ListRow
            {...shareIndicator}
            title={t('settings.export.rejectedChanges')}
            subtitle={t('settings.export.rejectedChangesHint', {
              formattedCount: formatNumber(rejections.length),
            })}
            onPress={shareRejections.run}
          />
        )}
        {refusedFiles.map(file => (
          <ListRow
            key={file.evidenceId}
            {...shareIndicator}
            title={file.name}
            subtitle={formatTimestamp(file.capturedAt)}
            numberOfLines={2}
            onPress={() => shareFile.run(file)}
          />
        ))}
      </ListCard>
    </>
  );
}
