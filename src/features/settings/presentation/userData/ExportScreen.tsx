import {Badge} from '@/components/ui/Badge';
import {Button} from '@/components/ui/Button';
import {Card, ListCard} from '@/components/ui/Card';
import {ListRow} from '@/components/ui/ListRow';
import {Notice} from '@/components/ui/Notice';
import {ProgressBar} from '@/components/ui/ProgressBar';
import {Screen} from '@/components/ui/Screen';
import {Text} from '@/components/ui/Text';
import {ErrorNotice} from '@/features/auth/presentation/form/ErrorNotice';
import {showErrorToast, useAction} from '@/hooks/useAction';
import {useServices} from '@/services/context';
import {getToday} from '@/services/today';
import {useApi, useLocalBooksState, useUserRuntime} from '@/store/hooks';
import {exportSummaryEndpoint} from '@aotoji/books/api/userData';
import {formatNumber} from '@aotoji/books/yen';
import {keepPreviousData, useMutation, useQuery} from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Share from 'lucide-react-native/icons/share';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {downloadArchive, getArchivePath} from '../../data/userData';

const CONTENTS = [
  {key: 'postedEntryCount', icon: BookOpen},
  {key: 'revisionCount', icon: Clock},
  {key: 'fileCount', icon: Paperclip},
] as const;

function ArchiveContents() {
  const {t} = useTranslation();
  const api = useApi();
  const cursor = useLocalBooksState(state => state.cursor);
  const evidenceJobs = useLocalBooksState(state => state.evidenceJobs);
  const {data: summary} = useQuery({
    queryKey: ['exportSummary', cursor, evidenceJobs.length],
    queryFn: () => api.call(exportSummaryEndpoint, undefined),
    placeholderData: keepPreviousData,
  });
  const rejectedRevisionCount = useLocalBooksState(
    state => state.conflicts.filter(({reason}) => reason !== 'lost').length,
  );
  const refusedFileCount = evidenceJobs.filter(job => !job.isUploaded && job.errorCode).length;
  return (
    <>
      <ListCard>
        {CONTENTS.map(({key, icon}) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`settings.export.contents.${key}`)}
            subtitle={t(`settings.export.contentHints.${key}`)}
            trailing={
              summary && (
                <Badge
                  label={t('settings.export.itemCount', {
                    formattedCount: formatNumber(summary[key]),
                  })}
                />
              )
            }
          />
        ))}
      </ListCard>
      {refusedFileCount > 0 && (
        <Notice
          tone="warning"
          message={t('settings.export.refusedFiles', {count: refusedFileCount})}
        />
      )}
      {rejectedRevisionCount > 0 && (
        <Notice
          tone="neutral"
          message={t('settings.export.rejectedChanges', {count: rejectedRevisionCount})}
        />
      )}
    </>
  );
}

export function ExportScreen() {
  const {t} = useTranslation();
  const {files, share} = useServices();
  const runtime = useUserRuntime();
  const archivePath = getArchivePath(runtime.user.id);
  // Null while syncing, before the download starts.
  const [percent, setPercent] = useState<number | null>(null);

  const shareArchive = useAction(async () => {
    const uri = await files.findUri(archivePath);
    if (!uri) throw new Error(`No file at "${archivePath}"`);
    await share.shareFile({uri, name: `aotoji-${getToday()}.zip`, mime: 'application/zip'});
  });
  const download = useMutation({
    mutationFn: () => downloadArchive(runtime, setPercent),
    onSettled: () => setPercent(null),
  });
  // The archive is as large as all the evidence together, so it is not kept.
  useEffect(
    () => () => void files.removePath(archivePath).catch(showErrorToast),
    [files, archivePath],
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
      <ArchiveContents />
      <Text variant="caption" color="muted">
        {t('settings.export.caution')}
      </Text>
    </Screen>
  );
}
