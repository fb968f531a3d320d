import {regroupAmountText} from '@/components/form/AmountField';
import {BareInput} from '@/components/form/TextField';
import {IconButton} from '@/components/ui/Button';
import {ChoiceSheet} from '@/components/ui/ChoiceSheet';
import {HeroTiles} from '@/components/ui/HeroCard';
import {Icon} from '@/components/ui/Icon';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {Text} from '@/components/ui/Text';
import {useSheet} from '@/hooks/useSheet';
import {useBooks} from '@/store/hooks';
import {useColors} from '@/theme/colors';
import {ENTRY_KINDS, type EntryKind} from '@aotoji/books/records/template';
import {
  getMainSide,
  listTransactionTypes,
  TRANSACTION_RULES,
} from '@aotoji/books/simpleEntry/transactionTypes';
import {formatYen} from '@aotoji/books/yen';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, type TextInput, View} from 'react-native';
import {editAmount, editTransactionType} from '../../domain/prefill';
import {computeFormRemainders, readAmountYen} from '../../domain/simpleForm';
import type {FormControl} from './formControl';

/** These kinds have no usual type, so choosing one asks which. */
const AMBIGUOUS_KINDS: readonly EntryKind[] = ['transfer', 'owner'];
/** A longer amount does not fit beside the clear button on a narrow phone. */
const MAX_CLEARABLE_LENGTH = '99,999,999'.length;

export function TypeAndAmountCard({
  form,
  errors,
  onChange,
  autoFocus,
}: FormControl & {autoFocus: boolean}) {
  const {t} = useTranslation();
  const colors = useColors();
  const books = useBooks();
  const typeSheet = useSheet();
  const amountRef = useRef<TextInput>(null);
  const {type, amountText} = form.simple;
  const {kind} = TRANSACTION_RULES[type];
  const {paymentYen} = computeFormRemainders(form.simple);
  const paymentLabel = t(`entry.form.settledAmount.${getMainSide(type)}`);

  function clearAmount() {
    onChange(editAmount(form, ''));
    amountRef.current?.focus();
  }

  function selectKind(newKind: EntryKind) {
    const [defaultType] = listTransactionTypes(newKind);
    if (newKind !== kind && defaultType) onChange(editTransactionType(books, form, defaultType));
    if (AMBIGUOUS_KINDS.includes(newKind)) typeSheet.open();
  }

  return (
    <>
      <SegmentedControl
        options={ENTRY_KINDS.map(value => ({value, label: t(`entry.kinds.${value}`)}))}
        value={kind}
        onChange={selectKind}
      />
      <View className="gap-1 rounded-3xl bg-hero px-5 pb-4 pt-2">
        <Pressable
          role="button"
          aria-label={`${t('entry.form.type')}: ${t(`entry.types.${type}.name`)}`}
          onPress={typeSheet.open}
          className="-mb-2 min-h-11 flex-row items-center gap-1 active:opacity-60"
        >
          <Text variant="label" color="hero-accent" className="shrink">
            {t(`entry.types.${type}.name`)}
          </Text>
          <Icon icon={ChevronDown} color="hero-accent" size={16} />
        </Pressable>
        <View className="flex-row items-center gap-1 border-b border-hero-track">
          <Text variant="figure" color="on-primary">
            ¥
          </Text>
          <BareInput
            ref={amountRef}
            aria-label={t('common.amount')}
            className="min-h-14 min-w-0 flex-1 p-0 font-strong text-[30px] text-on-primary outline-none"
            inputMode="numeric"
            returnKeyType="done"
            placeholder="0"
            placeholderTextColor={colors['hero-label']}
            autoFocus={autoFocus}
            value={amountText}
            onChangeText={text => onChange(editAmount(form, regroupAmountText(text)))}
          />
          {amountText !== '' && amountText.length <= MAX_CLEARABLE_LENGTH && (
            <IconButton variant="onDark" icon={X} label={t('common.clear')} onPress={clearAmount} />
          )}
        </View>
        <Text
          role={errors.amount ? 'alert' : undefined}
          variant="caption"
          color={errors.amount ? 'hero-loss' : 'hero-label'}
          className="py-0.5"
        >
          {errors.amount ?? t(`entry.types.${type}.amountHint`)}
        </Text>
        {paymentYen >= 0 && paymentYen !== readAmountYen(amountText) && (
          <HeroTiles
            tiles={[{testID: 'settled-amount', label: paymentLabel, value: formatYen(paymentYen)}]}
          />
        )}
      </View>
      <ChoiceSheet
        {...typeSheet.control}
        title={t('entry.form.type')}
        choices={listTransactionTypes(kind).map(value => ({
          value,
          label: t(`entry.types.${value}.name`),
          description: t(`entry.types.${value}.hint`),
        }))}
        value={type}
        onSelect={newType => onChange(editTransactionType(books, form, newType))}
      />
    </>
  );
}
