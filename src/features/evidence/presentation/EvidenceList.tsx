import {IconButton} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {describeErrorCode} from '@/i18n/describeError';
import {useFormatters} from '@/i18n/useFormatters';
import {useMainNavigation} from '@/navigation/routes';
import {useLocalBooksState} from '@/store/hooks';
import type {Evidence} from '@aotoji/books/records/evidence';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {EvidenceThumbnail} from './EvidenceThumbnail';
import {isImageEvidence} from './useEvidenceFile';

/** One row per file. Tapping a row opens the viewer. */
export function EvidenceList({
  items,
  onRemove,
}: {
  items: readonly Evidence[];
  onRemove?: (evidence: Evidence) => void;
}) {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormatters();
  const navigation = useMainNavigation();
  const jobs = useLocalBooksState(state => state.evidenceJobs);
  return items.map((evidence, index) => {
    const uploadErrorCode = jobs.find(
      job => job.evidenceId === evidence.id && !job.isUploaded,
    )?.errorCode;
    return (
      <View key={evidence.id} className="flex-row items-center">
        <Pressable
          role="button"
          aria-label={t('evidence.view', {position: index + 1})}
          onPress={() => navigation.navigate('EvidenceViewer', {evidence})}
          className="flex-1 flex-row items-center gap-3 active:opacity-60"
        >
          <EvidenceThumbnail evidence={evidence} width={48} />
          <View className="flex-1">
            <Text variant="label" numberOfLines={1}>
              {isImageEvidence(evidence) ? t('evidence.photo') : evidence.fileName}
            </Text>
            <Text variant="caption" color={uploadErrorCode ? 'danger' : 'muted'}>
              {uploadErrorCode
                ? describeErrorCode(uploadErrorCode)
                : formatTimestamp(evidence.capturedAt)}
            </Text>
          </View>
        </Pressable>
        {onRemove && (
          <IconButton
            icon={X}
            label={t('evidence.remove', {position: index + 1})}
            onPress={() => onRemove(evidence)}
          />
        )}
      </View>
    );
  });
}
