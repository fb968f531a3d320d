import {DuplicateNotice} from '@/components/books/DuplicateNotice';
import {QuotaNotice} from '@/components/books/QuotaNotice';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {Screen} from '@/components/ui/Screen';
import {Text} from '@/components/ui/Text';
import {EvidenceThumbnail} from '@/features/evidence/presentation/EvidenceThumbnail';
import {useAddStoredReceipt} from '@/features/receipts/presentation/useAddReceipt';
import {useAction} from '@/hooks/useAction';
import {describeErrorCode} from '@/i18n/describeError';
import {useMainNavigation} from '@/navigation/routes';
import {useBooks} from '@/store/hooks';
import {usePlan} from '@/store/usePlan';
import {listEvidence} from '@aotoji/books/entries/readings';
import type {Evidence} from '@aotoji/books/records/evidence';
import {useTranslation} from 'react-i18next';

/** A file that turned out to be one receipt or invoice is read like a photographed one. */
export function ReceiptStep({evidence}: {evidence: Evidence}) {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const books = useBooks();
  const isQuotaExhausted = usePlan().remainingCount === 0;
  const addStoredReceipt = useAddStoredReceipt();
  const createDraft = useAction(async () =>
    navigation.replace('DraftDetail', {entryId: await addStoredReceipt(evidence)}),
  );
  const duplicate = [...books.entries.values()].find(
    entry =>
      entry.status !== 'voided' &&
      listEvidence(books, entry).some(
        ({id, sha256}) => id !== evidence.id && sha256 === evidence.sha256,
      ),
  );
  return (
    <Screen
      title={t('imports.title')}
      footer={
        <Button
          className="flex-1"
          label={t('imports.preview.save', {count: 1})}
          isDisabled={isQuotaExhausted}
          isLoading={createDraft.isPending}
          onPress={createDraft.run}
        />
      }
    >
      <Card className="items-center">
        <EvidenceThumbnail evidence={evidence} width={120} />
        <Text variant="bodyStrong" className="text-center">
          {t('imports.receipt.title')}
        </Text>
        <Text variant="secondary" color="muted" className="text-center">
          {t('imports.receipt.message', {fileName: evidence.fileName})}
        </Text>
      </Card>
      {duplicate && <DuplicateNotice duplicate={duplicate} />}
      {isQuotaExhausted && <QuotaNotice message={describeErrorCode('quota_exceeded')} />}
    </Screen>
  );
}
