import {TransactionSummary} from '@/components/books/TransactionSummary';
import {Badge} from '@/components/ui/Badge';
import {Button} from '@/components/ui/Button';
import {ListCard} from '@/components/ui/Card';
import {EmptyState} from '@/components/ui/EmptyState';
import {Screen} from '@/components/ui/Screen';
import {EvidenceThumbnail} from '@/features/evidence/presentation/EvidenceThumbnail';
import {useAction} from '@/hooks/useAction';
import {usePostedToast} from '@/hooks/usePostedToast';
import {useFormatters} from '@/i18n/useFormatters';
import type {ScreenProps} from '@/navigation/routes';
import {useBooks, useSaveChange} from '@/store/hooks';
import {getAccount} from '@aotoji/books/books';
import {
  confirmDrafts,
  type DraftReview,
  isReadyToConfirm,
  listDraftReviews,
} from '@aotoji/books/drafts/review';
import {listEvidence} from '@aotoji/books/entries/readings';
import {LIMITS} from '@aotoji/books/limits';
import {formatYen} from '@aotoji/books/yen';
import {FlashList} from '@shopify/flash-list';
import CheckCheck from 'lucide-react-native/icons/check-check';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useReadingProgress} from './useReadingProgress';

/** Each draft may also write a counterparty. */
const DRAFTS_PER_CHANGE = LIMITS.changeRevisions / 2;

function DraftBadge({review}: {review: DraftReview}) {
  const {t} = useTranslation();
  const progress = useReadingProgress(review);
  if (progress)
    return (
      <Badge
        tone={progress.state === 'failed' ? 'danger' : 'neutral'}
        label={t(`receipts.states.${progress.state}`)}
      />
    );
  // The later flags are the more specific ones.
  return (
    <Badge tone="warning" label={t(`common.flags.${review.entry.flags.at(-1) ?? 'needsReview'}`)} />
  );
}

function DraftRow({review, onPress}: {review: DraftReview; onPress: () => void}) {
  const {t} = useTranslation();
  const {formatFullDate, formatAccount, joinParts} = useFormatters();
  const books = useBooks();
  const {entry, amountYen, accountId, direction} = review;
  const isIncoming = direction === 'in';
  return (
    <View className="px-5 pb-2">
      <ListCard>
        <Pressable
          role="button"
          onPress={() => onPress()}
          className="flex-row items-center gap-3 py-3 active:opacity-60"
        >
          <EvidenceThumbnail evidence={listEvidence(books, entry)[0]} width={44} />
          <TransactionSummary
            title={entry.description || t('receipts.list.untitled')}
            amountText={amountYen === null ? '' : (isIncoming ? '+' : '') + formatYen(amountYen)}
            isIncoming={isIncoming}
            subtitle={joinParts(
              entry.date ? formatFullDate(entry.date) : t('common.noDate'),
              amountYen !== null && formatAccount(getAccount(books, accountId)),
            )}
          >
            {!isReadyToConfirm(review) && (
              <View className="flex-row pt-0.5">
                <DraftBadge review={review} />
              </View>
            )}
          </TransactionSummary>
        </Pressable>
      </ListCard>
    </View>
  );
}

export function DraftListScreen({navigation}: ScreenProps<'DraftList'>) {
  const {t} = useTranslation();
  const saveChange = useSaveChange();
  const showPostedToast = usePostedToast();
  const reviews = listDraftReviews(useBooks());
  const readyReviews = reviews.filter(isReadyToConfirm);

  const confirmReadyDrafts = useAction(async () => {
    for (let start = 0; start < readyReviews.length; start += DRAFTS_PER_CHANGE) {
      await saveChange(books =>
        confirmDrafts(books, readyReviews.slice(start, start + DRAFTS_PER_CHANGE)),
      );
    }
    await showPostedToast(
      readyReviews.flatMap(review => review.entry.date ?? []),
      t('receipts.list.confirmedAll', {count: readyReviews.length}),
    );
  });

  if (reviews.length === 0) {
    return (
      <Screen title={t('receipts.list.title')}>
        <EmptyState
          icon={CheckCheck}
          tone="success"
          title={t('receipts.list.emptyTitle')}
          message={t('receipts.list.emptyMessage')}
          action={{label: t('home.scan'), onPress: () => navigation.replace('Camera')}}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('receipts.list.title')}
      headerRight={<Badge tone="accent" label={t('common.itemCount', {count: reviews.length})} />}
      isScrollable={false}
      footer={
        readyReviews.length > 0 && (
          <Button
            className="flex-1"
            label={t('receipts.list.confirmAll', {count: readyReviews.length})}
            isLoading={confirmReadyDrafts.isPending}
            onPress={confirmReadyDrafts.run}
          />
        )
      }
    >
      <FlashList
        data={reviews}
        keyExtractor={review => review.entry.id}
        renderItem={({item}) => (
          <DraftRow
            review={item}
            onPress={() => navigation.navigate('DraftDetail', {entryId: item.entry.id})}
          />
        )}
      />
    </Screen>
  );
}
