import {usePaymentChoices} from '@/components/books/choices';
import {CounterpartySuggestions} from '@/components/books/CounterpartySuggestions';
import {regroupAmountText} from '@/components/form/AmountField';
import {BareInput} from '@/components/form/TextField';
import {Badge} from '@/components/ui/Badge';
import {ListCard} from '@/components/ui/Card';
import {ChoiceSheet} from '@/components/ui/ChoiceSheet';
import {Text} from '@/components/ui/Text';
import {useSheet} from '@/hooks/useSheet';
import {useFormatters} from '@/i18n/useFormatters';
import {useServices} from '@/services/context';
import {useBooks} from '@/store/hooks';
import {getAccount} from '@aotoji/books/books';
import type {DraftReview} from '@aotoji/books/drafts/review';
import type {ReadingField} from '@aotoji/books/records/receiptReading';
import {formatNumber} from '@aotoji/books/yen';
import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FieldRow, PickerRow} from '@/components/form/FieldRow';
import {TaxCategorySheet} from './TaxCategorySheet';
import type {DraftForm} from './useDraftForm';

/** Longer amounts do not fit beside a badge in the large size on a narrow phone. */
const MAX_LARGE_AMOUNT_LENGTH = 6;

function ReadingBadge({review, field}: {review: DraftReview; field: ReadingField}) {
  const {t} = useTranslation();
  const {doubtfulFields, reading, amountYen} = review;
  if (field === 'amountYen' && amountYen === null)
    return <Badge tone="warning" label={t('common.flags.amountUnconfirmed')} />;
  if (doubtfulFields.includes(field))
    return <Badge tone="warning" label={t('common.flags.needsReview')} />;
  const isVerifiedTotal =
    field === 'amountYen' && reading?.isTotalVerified && reading.amountYen === amountYen;
  return isVerifiedTotal ? (
    <Badge tone="success" icon={Check} label={t('receipts.detail.verified')} />
  ) : null;
}

function PaymentAndTaxRow({form}: {form: DraftForm}) {
  const {t} = useTranslation();
  const {formatAccount} = useFormatters();
  const books = useBooks();
  const {direction, paymentAccountId, accountId, parts, isSplitUnconfirmed, entry} = form.review;
  const paymentChoices = usePaymentChoices(direction);
  const paymentSheet = useSheet();
  const taxSheet = useSheet();
  const paymentLabel =
    paymentChoices.find(choice => choice.value === paymentAccountId)?.label ??
    formatAccount(getAccount(books, paymentAccountId));
  const taxCategory =
    parts[0]?.taxCategory ??
    entry.draftFields?.taxCategory ??
    getAccount(books, accountId).taxDefault;
  const taxLabel =
    parts.length > 1 ? t('receipts.detail.mixedRates') : t(`accounts.taxCategories.${taxCategory}`);
  // Each row has a top border for when the two wrap. On the first line it lies on the card's divider.
  return (
    <View className="-mt-px flex-row flex-wrap gap-x-3">
      <PickerRow
        className="border-t border-border"
        label={t(direction === 'out' ? 'accounts.payment.label' : 'accounts.payment.inLabel')}
        value={paymentLabel}
        onPress={paymentSheet.open}
      />
      <PickerRow
        className="border-t border-border"
        label={t('accounts.taxCategory')}
        value={isSplitUnconfirmed ? t('common.choose') : taxLabel}
        error={isSplitUnconfirmed ? t('receipts.detail.splitUnconfirmed') : null}
        onPress={taxSheet.open}
      />
      <ChoiceSheet
        {...paymentSheet.control}
        title={t('accounts.payment.title')}
        choices={paymentChoices}
        value={paymentAccountId}
        onSelect={value => form.editDraft({paymentAccountId: value})}
      />
      {taxSheet.control.isOpen && (
        <TaxCategorySheet form={form} onClose={taxSheet.control.onClose} />
      )}
    </View>
  );
}

export function DraftFieldsCard({form}: {form: DraftForm}) {
  const {t} = useTranslation();
  const {formatFullDate} = useFormatters();
  const {DateInput} = useServices();
  const {review, edits, errors, editDraft} = form;
  const {date} = review.entry;
  const amountText =
    edits.amountText ?? (review.amountYen === null ? '' : formatNumber(review.amountYen));
  const isAmountLarge = amountText.length <= MAX_LARGE_AMOUNT_LENGTH;
  return (
    <ListCard testID="draft-fields">
      <FieldRow label={t('common.amount')} error={errors.amount}>
        <View className="min-h-14 flex-1 flex-row items-center">
          <Text variant={isAmountLarge ? 'title' : 'bodyStrong'}>¥</Text>
          <BareInput
            aria-label={t('common.amount')}
            variant={isAmountLarge ? 'figure' : 'bodyStrong'}
            inputMode="numeric"
            returnKeyType="done"
            placeholder="—"
            value={amountText}
            onChangeText={text => editDraft({amountText: regroupAmountText(text)})}
          />
        </View>
        {!errors.amount && <ReadingBadge review={review} field="amountYen" />}
      </FieldRow>
      <DateInput
        value={date}
        onChange={newDate => editDraft({date: newDate})}
        accessibilityLabel={t('common.date')}
      >
        <FieldRow label={t('common.date')} error={errors.date}>
          <Text variant="bodyStrong" color={date ? 'ink' : 'accent'} className="flex-1">
            {date ? formatFullDate(date) : t('receipts.detail.chooseDate')}
          </Text>
          <ReadingBadge review={review} field="date" />
        </FieldRow>
      </DateInput>
      <View className={edits.payee ? 'pb-1' : ''}>
        <FieldRow label={t('common.counterparty')} error={errors.payee}>
          <BareInput
            aria-label={t('common.counterparty')}
            variant={review.payee ? 'bodyStrong' : 'body'}
            placeholder={t('receipts.detail.payeePlaceholder')}
            value={edits.payee ?? review.payee}
            onChangeText={payee => editDraft({payee})}
          />
          <ReadingBadge review={review} field="shop" />
        </FieldRow>
        <CounterpartySuggestions text={edits.payee ?? ''} onSelect={payee => editDraft({payee})} />
      </View>
      <PaymentAndTaxRow form={form} />
    </ListCard>
  );
}
