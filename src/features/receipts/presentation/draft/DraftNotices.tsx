import {DuplicateNotice} from '@/components/books/DuplicateNotice';
import {QuotaNotice} from '@/components/books/QuotaNotice';
import {YearNotice} from '@/components/books/YearNotice';
import {Notice} from '@/components/ui/Notice';
import {useAction} from '@/hooks/useAction';
import {describeErrorCode} from '@/i18n/describeError';
import {useUserRuntime} from '@/store/hooks';
import type {DraftReview} from '@aotoji/books/drafts/review';
import {useTranslation} from 'react-i18next';
import {recordReadingRequest} from '../usePlanOnRefusal';
import {useReadingProgress} from '../useReadingProgress';

function ReadingNotice({review}: {review: DraftReview}) {
  const {t} = useTranslation();
  const {localBooks} = useUserRuntime();
  const progress = useReadingProgress(review);
  const retryReading = useAction(async () => {
    recordReadingRequest(review.entry.id);
    await localBooks.updateEvidenceJobs(job => job.draftId === review.entry.id, {errorCode: null});
  });

  if (!progress) return null;
  if (progress.state === 'failed') {
    return (
      <Notice
        tone="danger"
        message={describeErrorCode(progress.errorCode)}
        action={{label: t('receipts.notices.retryReading'), onPress: retryReading.run}}
      />
    );
  }
  if (progress.state === 'quotaExceeded') {
    return <QuotaNotice message={t('receipts.notices.quotaExceeded')} />;
  }
  return <Notice message={t(`receipts.notices.${progress.state}`)} />;
}

export function DraftNotices({review}: {review: DraftReview}) {
  const [duplicate] = review.duplicates;
  return (
    <>
      <ReadingNotice review={review} />
      {review.entry.date !== null && <YearNotice date={review.entry.date} />}
      {duplicate && <DuplicateNotice duplicate={duplicate} />}
    </>
  );
}
