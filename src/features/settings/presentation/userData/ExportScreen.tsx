import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {ErrorNotice} from '@/components/ui/ErrorNotice';
import {Notice} from '@/components/ui/Notice';
import {ProgressBar} from '@/components/ui/ProgressBar';
import {Screen} from '@/components/ui/Screen';
import {Text} from '@/components/ui/Text';
import {showErrorToast, useAction} from '@/hooks/useAction';
import {useServices} from '@/services/context';
import {getToday} from '@/services/today';
import {useUserRuntime} from '@/store/hooks';
import {useMutation} from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {downloadArchive, getArchivePath, getExportDirectory} from '../../data/dataExport';
import {ArchiveContents} from './ArchiveContents';
import {DeviceOnlyData} from './DeviceOnlyData';
import {useExportSummary} from './useExportSummary';

export function ExportScreen() {
  const {t} = useTranslation();
  const {files, share} = useServices();
  const runtime = useUserRuntime();
  const userId = runtime.user.id;
  const {summary, refetchSummary} = useExportSummary();
  // Null while syncing, before the download starts.
  const [percent, setPercent] = useState<number | null>(null);

  const shareArchive = useAction(async () => {
    const archivePath = getArchivePath(userId);
    const uri = await files.findUri(archivePath);
    if (!uri) throw new Error(`No file at "${archivePath}"`);
    await share.shareFile({uri, name: `aotoji-${getToday()}.zip`, mime: 'application/zip'});
  });
  const download = useMutation({
    mutationFn: () => downloadArchive(runtime, setPercent),
    // The screen may have been opened offline.
    onSuccess: () => refetchSummary(),
    onSettled: () => setPercent(null),
  });
  // The archive is as large as all the evidence together, so it is not kept.
  useEffect(
    () => () => void files.removePath(getExportDirectory(userId)).catch(showErrorToast),
    [files, userId],
  );

  const progressLabel =
    percent === null ? t('settings.export.syncing') : t('settings.export.downloading', {percent});
  return (
    <Screen
      title={t('settings.export.title')}
      footer={
        download.isSuccess ? (
          <Button
            className="flex-1"
            icon={Share}
            label={t('settings.export.share')}
            onPress={shareArchive.run}
          />
        ) : (
          <Button
            className="flex-1"
            icon={Download}
            label={t('settings.export.start')}
            isLoading={download.isPending}
            onPress={() => download.mutate(undefined, {onSuccess: () => shareArchive.run()})}
          />
        )
      }
    >
      {download.isPending && (
        <Card>
          <Text variant="label">{progressLabel}</Text>
          <ProgressBar fraction={(percent ?? 0) / 100} label={progressLabel} />
        </Card>
      )}
      {download.isSuccess && <Notice tone="success" message={t('settings.export.ready')} />}
      <ErrorNotice error={download.error} />
      <Text variant="secondary" color="label">
        {t('settings.export.explanation')}
      </Text>
      <ArchiveContents summary={summary} />
      <DeviceOnlyData refusedFiles={summary?.refusedFiles ?? []} />
      <Text variant="caption" color="muted">
        {t('settings.export.caution')}
      </Text>
    </Screen>
  );
}
