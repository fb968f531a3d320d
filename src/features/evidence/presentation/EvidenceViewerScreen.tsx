import {IconButton} from '@/components/ui/Button';
import {EmptyState, ErrorState} from '@/components/ui/EmptyState';
import {Screen} from '@/components/ui/Screen';
import {Skeleton} from '@/components/ui/Skeleton';
import {useAction} from '@/hooks/useAction';
import {useFormatters} from '@/i18n/useFormatters';
import type {ScreenProps} from '@/navigation/routes';
import {useServices} from '@/services/context';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {EvidenceImage} from './EvidenceImage';
import {isImageEvidence, useEvidenceFile} from './useEvidenceFile';
import {ZoomableView} from './ZoomableView';

export function EvidenceViewerScreen({route}: ScreenProps<'EvidenceViewer'>) {
  const {evidence} = route.params;
  const {t} = useTranslation();
  const {formatTimestamp} = useFormatters();
  const {share} = useServices();
  const {data: file, error, isPending, refetch} = useEvidenceFile(evidence);
  const shareFile = useAction(async () => {
    if (file) await share.shareFile({uri: file.uri, name: evidence.fileName, mime: evidence.mime});
  });

  if (isImageEvidence(evidence) && !error) {
    return (
      <Screen
        title={t('evidence.title')}
        isScrollable={false}
        headerRight={
          <IconButton
            icon={Share}
            label={t('evidence.share')}
            isDisabled={!file}
            onPress={shareFile.run}
          />
        }
      >
        <ZoomableView>
          <EvidenceImage evidence={evidence} fit="whole" />
        </ZoomableView>
      </Screen>
    );
  }
  return (
    <Screen title={t('evidence.title')}>
      {isPending && <Skeleton heights={[240]} />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {file && (
        <EmptyState
          icon={FileText}
          title={evidence.fileName}
          message={formatTimestamp(evidence.capturedAt)}
          action={{label: t('evidence.openFile'), onPress: shareFile.run}}
        />
      )}
    </Screen>
  );
}
