import {CounterpartySuggestions} from '@/components/books/CounterpartySuggestions';
import {FieldRow} from '@/components/form/FieldRow';
import {FieldError} from '@/components/form/FormField';
import {BareInput} from '@/components/form/TextField';
import {ListCard} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/i18n/useFormatters';
import {useBooks} from '@/store/hooks';
import {getMainSide} from '@aotoji/books/simpleEntry/transactionTypes';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {editPayee} from '../../domain/prefill';
import {hasTaxCategory} from '../../domain/simpleForm';
import {editDescription, editSimpleForm} from '../../domain/transactionForm';
import type {FormControl} from './formControl';
import {ChoiceRow, TaxCategoryRow} from './rows';
import {usePaymentOptions} from './usePaymentOptions';

function PaymentRow({form, errors, onChange}: FormControl) {
  const {t} = useTranslation();
  const {simple} = form;
  const labelKey = simple.type === 'moneyTransfer' ? simple.type : getMainSide(simple.type);
  return (
    <View className={errors.payment ? 'pb-2' : ''}>
      <ChoiceRow
        label={t(`entry.form.paymentLabels.${labelKey}`)}
        choices={usePaymentOptions(simple)}
        value={simple.paymentAccountId}
        onSelect={paymentAccountId => onChange(editSimpleForm(form, {paymentAccountId}))}
      />
      <FieldError error={errors.payment} />
    </View>
  );
}

function PayeeRow({form, errors, onChange}: FormControl) {
  const {t} = useTranslation();
  const {formatMonthDay} = useFormatters();
  const books = useBooks();
  const [isTyping, setIsTyping] = useState(false);

  function changePayee(payee: string, {isTyped}: {isTyped: boolean}) {
    setIsTyping(isTyped);
    onChange(editPayee(books, form, payee));
  }

  return (
    <View className={isTyping ? 'pb-1' : ''}>
      <FieldRow label={t('common.counterparty')} error={errors.payee}>
        <BareInput
          aria-label={t('common.counterparty')}
          variant={form.payee ? 'bodyStrong' : 'body'}
          placeholder={t('entry.form.payeePlaceholder')}
          value={form.payee}
          onChangeText={payee => changePayee(payee, {isTyped: true})}
        />
      </FieldRow>
      {form.prefilledFromDate !== null && (
        <Text variant="caption" color="success" className="pb-2">
          {t('entry.form.prefilled', {date: formatMonthDay(form.prefilledFromDate)})}
        </Text>
      )}
      {isTyping && (
        <CounterpartySuggestions
          text={form.payee}
          onSelect={payee => changePayee(payee, {isTyped: false})}
        />
      )}
    </View>
  );
}

export function DetailsCard({dateRow, ...control}: FormControl & {dateRow?: ReactNode}) {
  const {t} = useTranslation();
  const books = useBooks();
  const {form, errors, onChange} = control;
  return (
    <ListCard>
      {!form.advancedLines && <PaymentRow {...control} />}
      {!form.advancedLines && hasTaxCategory(books, form.simple) && (
        <TaxCategoryRow
          value={form.simple}
          onChange={fields => onChange(editSimpleForm(form, fields))}
        />
      )}
      {dateRow}
      <PayeeRow {...control} />
      <FieldRow label={t('common.description')} error={errors.description}>
        <BareInput
          aria-label={t('common.description')}
          variant={form.description ? 'bodyStrong' : 'body'}
          placeholder={t('entry.form.descriptionPlaceholder')}
          value={form.description}
          onChangeText={description => onChange(editDescription(form, description))}
        />
      </FieldRow>
    </ListCard>
  );
}
