import {ListCard} from '@/components/ui/Card';
import {Icon} from '@/components/ui/Icon';
import {ListRow} from '@/components/ui/ListRow';
import {useMainNavigation} from '@/navigation/routes';
import type {Evidence} from '@aotoji/books/records/evidence';
import FileText from 'lucide-react-native/icons/file-text';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {EvidenceImage} from './EvidenceImage';
import {isImageEvidence} from './useEvidenceFile';

/** A full-width card for one evidence file. Tapping it opens the viewer. */
export function EvidencePreview({evidence}: {evidence: Evidence}) {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const openViewer = () => navigation.navigate('EvidenceViewer', {evidence});
  if (!isImageEvidence(evidence)) {
    return (
      <ListCard>
        <ListRow
          icon={FileText}
          title={evidence.fileName}
          subtitle={t('evidence.title')}
          numberOfLines={1}
          onPress={openViewer}
        />
      </ListCard>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={t('evidence.enlarge')}
      onPress={openViewer}
      className="h-44 overflow-hidden rounded-2xl bg-hero-track active:opacity-80"
    >
      <EvidenceImage evidence={evidence} fit="fields" />
      <View className="absolute bottom-2 right-2 h-9 w-9 items-center justify-center rounded-full bg-hero">
        <Icon icon={Maximize2} color="on-primary" size={16} />
      </View>
    </Pressable>
  );
}
