import {AccountPicker} from '@/components/books/AccountPicker';
import {useTaxCategoryChoices} from '@/components/books/choices';
import {regroupAmountText} from '@/components/form/AmountField';
import {FieldRow, PickerRow} from '@/components/form/FieldRow';
import {FieldError} from '@/components/form/FormField';
import {BareInput} from '@/components/form/TextField';
import {type Choice, ChoiceSheet} from '@/components/ui/ChoiceSheet';
import {Text} from '@/components/ui/Text';
import {useSheet} from '@/hooks/useSheet';
import {useFormatters} from '@/i18n/useFormatters';
import {useBooks} from '@/store/hooks';
import type {Account} from '@aotoji/books/records/account';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {type AmountForm, toAccountFields} from '../../domain/simpleForm';

interface ChoiceRowProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

export function ChoiceRow<Value extends string>({label, ...props}: ChoiceRowProps<Value>) {
  const sheet = useSheet();
  const selected = props.choices.find(choice => choice.value === props.value);
  return (
    <>
      <PickerRow label={label} value={selected?.label ?? ''} onPress={sheet.open} />
      <ChoiceSheet {...sheet.control} title={label} {...props} />
    </>
  );
}

interface AmountFormRowProps {
  value: AmountForm;
  error?: string | null;
  onChange: (fields: Partial<AmountForm>) => void;
}

export function TaxCategoryRow({value: {taxCategory}, onChange}: AmountFormRowProps) {
  const {t} = useTranslation();
  const choices = useTaxCategoryChoices();
  return (
    <ChoiceRow
      label={t('accounts.taxCategory')}
      choices={choices}
      value={taxCategory}
      onSelect={newCategory => onChange({taxCategory: newCategory})}
    />
  );
}

export function AccountRow({
  value: {accountId},
  error,
  isSelectable,
  onChange,
}: AmountFormRowProps & {isSelectable?: (account: Account) => boolean}) {
  const {t} = useTranslation();
  const {formatAccount} = useFormatters();
  const books = useBooks();
  const picker = useSheet();
  const account = books.accounts.get(accountId ?? '');
  return (
    <View className="shrink grow">
      <PickerRow
        label={t('entry.form.account')}
        value={account ? formatAccount(account) : t('common.choose')}
        onPress={picker.open}
      />
      <FieldError error={error} />
      <AccountPicker
        {...picker.control}
        books={books}
        selectedAccountId={accountId}
        isSelectable={isSelectable}
        onSelect={selected => selected.id !== accountId && onChange(toAccountFields(selected))}
      />
    </View>
  );
}

export function AmountRow({
  value: {amountText},
  error,
  accessibilityLabel,
  onChange,
}: AmountFormRowProps & {accessibilityLabel: string}) {
  const {t} = useTranslation();
  return (
    <FieldRow label={t('common.amount')} error={error}>
      <Text variant="bodyStrong">¥</Text>
      <BareInput
        aria-label={accessibilityLabel}
        variant="bodyStrong"
        inputMode="numeric"
        returnKeyType="done"
        placeholder="—"
        value={amountText}
        onChangeText={text => onChange({amountText: regroupAmountText(text)})}
      />
    </FieldRow>
  );
}
