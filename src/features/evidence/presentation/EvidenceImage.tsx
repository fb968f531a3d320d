import {Icon, Spinner} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {describeError} from '@/i18n/describeError';
import {useColors} from '@/theme/colors';
import type {Evidence} from '@aotoji/books/records/evidence';
import {
  isFieldTrusted,
  READING_FIELDS,
  type ReceiptReading,
} from '@aotoji/books/records/receiptReading';
import ImageOff from 'lucide-react-native/icons/image-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {fitRegion, getEnclosingRegion, type Size, WHOLE_IMAGE} from '../domain/imageLayout';
import {useEvidenceFile} from './useEvidenceFile';

const MARK_PADDING = 2;
const MARK_FILL_ALPHA = '22';

function FieldMarks({reading, size}: {reading: ReceiptReading; size: Size}) {
  const colors = useColors();
  return READING_FIELDS.map(field => {
    const box = reading.fieldBoxes[field];
    if (!box) return null;
    const color = isFieldTrusted(reading, field) ? colors.primary : colors.highlight;
    return (
      <View
        key={field}
        testID={`field-mark-${field}`}
        className="absolute rounded border"
        style={{
          left: box.x * size.width - MARK_PADDING,
          top: box.y * size.height - MARK_PADDING,
          width: box.width * size.width + 2 * MARK_PADDING,
          height: box.height * size.height + 2 * MARK_PADDING,
          borderColor: color,
          backgroundColor: color + MARK_FILL_ALPHA,
        }}
      />
    );
  });
}

interface EvidenceImageProps {
  evidence: Evidence;
  /** "fields" enlarges the part that holds the read fields. */
  fit: 'whole' | 'fields';
}

/** A photo with the read fields marked on it. Fills its parent, which must be dark. */
export function EvidenceImage({evidence, fit}: EvidenceImageProps) {
  const {t} = useTranslation();
  const {data: file, error} = useEvidenceFile(evidence);
  const [frame, setFrame] = useState<Size | null>(null);
  const region =
    fit === 'fields'
      ? getEnclosingRegion(Object.values(evidence.extracted?.fieldBoxes ?? {}))
      : WHOLE_IMAGE;
  const layout = file?.imageSize && frame && fitRegion(file.imageSize, region, frame);
  return (
    <View
      className="flex-1 items-center justify-center gap-2"
      onLayout={event => setFrame(event.nativeEvent.layout)}
    >
      {layout && (
        <View className="absolute" style={layout}>
          <Image
            source={{uri: file.uri}}
            accessible
            accessibilityLabel={t('evidence.photo')}
            style={StyleSheet.absoluteFill}
          />
          {evidence.extracted && <FieldMarks reading={evidence.extracted} size={layout} />}
        </View>
      )}
      {error && (
        <>
          <Icon icon={ImageOff} color="on-primary" size={28} />
          <Text variant="secondary" color="on-primary" className="px-6 text-center">
            {describeError(error)}
          </Text>
        </>
      )}
      {!file && !error && <Spinner color="on-primary" />}
    </View>
  );
}
