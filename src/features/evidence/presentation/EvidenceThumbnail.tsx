import {Icon} from '@/components/ui/Icon';
import type {Evidence} from '@aotoji/books/records/evidence';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import {Image, StyleSheet, View} from 'react-native';
import {isImageEvidence, useEvidenceFile} from './useEvidenceFile';

const HEIGHT_RATIO = 1.2;
const ICON_SIZE_RATIO = 0.45;

function PhotoThumbnail({evidence}: {evidence: Evidence}) {
  const {data: file} = useEvidenceFile(evidence);
  if (!file) return <Icon icon={ImageIcon} color="muted" />;
  return (
    <Image
      source={{uri: file.uri}}
      resizeMode="cover"
      resizeMethod="resize"
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Decorative; wrap it in a labelled control. */
export function EvidenceThumbnail({
  evidence,
  width,
}: {
  evidence: Evidence | undefined;
  width: number;
}) {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-lg border border-border bg-track"
      style={{width, height: width * HEIGHT_RATIO}}
    >
      {evidence && isImageEvidence(evidence) ? (
        <PhotoThumbnail evidence={evidence} />
      ) : (
        <Icon icon={FileText} color="muted" size={width * ICON_SIZE_RATIO} />
      )}
    </View>
  );
}
