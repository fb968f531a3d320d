import {IconDisc, Spinner} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {EvidenceThumbnail} from '@/features/evidence/presentation/EvidenceThumbnail';
import {useBooks} from '@/store/hooks';
import {type DraftReview, isReadyToConfirm} from '@aotoji/books/drafts/review';
import {listEvidence} from '@aotoji/books/entries/readings';
import {formatYen} from '@aotoji/books/yen';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, View} from 'react-native';
import {type ReadingProgress, useReadingProgress} from '../useReadingProgress';

function StateDisc({progress, isReady}: {progress: ReadingProgress | null; isReady: boolean}) {
  if (!progress)
    return (
      <IconDisc
        size={26}
        icon={isReady ? Check : TriangleAlert}
        tone={isReady ? 'success' : 'warning'}
      />
    );
  if (progress.state === 'failed') return <IconDisc size={26} icon={X} tone="danger" />;
  if (progress.state !== 'reading') return <IconDisc size={26} icon={Clock} tone="neutral" />;
  return (
    <View className="rounded-full bg-accent-tint p-[3px]">
      <Spinner />
    </View>
  );
}

function Shot({
  review,
  position,
  onPress,
}: {
  review: DraftReview;
  position: number;
  onPress: () => void;
}) {
  const {t} = useTranslation();
  const books = useBooks();
  const progress = useReadingProgress(review);
  const isReady = isReadyToConfirm(review);
  const resultLabel = isReady ? formatYen(review.amountYen ?? 0) : t('common.flags.needsReview');
  const state = progress ? t(`receipts.states.${progress.state}`) : resultLabel;
  return (
    <Pressable
      role="button"
      aria-label={t('receipts.camera.shot', {position, state})}
      onPress={onPress}
      className="items-center gap-1 active:opacity-60"
    >
      <View>
        <EvidenceThumbnail evidence={listEvidence(books, review.entry)[0]} width={60} />
        <View className="absolute bottom-0.5 right-0.5">
          <StateDisc progress={progress} isReady={isReady} />
        </View>
      </View>
      <Text variant="caption" color="on-primary">
        {state}
      </Text>
    </Pressable>
  );
}

export function ShotStrip({
  reviews,
  onOpen,
}: {
  reviews: readonly DraftReview[];
  onOpen: (draftId: string) => void;
}) {
  const scrollRef = useRef<ScrollView>(null);
  return (
    <View className="min-h-24">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2"
        onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
      >
        {reviews.map((review, index) => (
          <Shot
            key={review.entry.id}
            review={review}
            position={index + 1}
            onPress={() => onOpen(review.entry.id)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
