import {FieldError} from '@/components/form/FormField';
import {IconButton} from '@/components/ui/Button';
import {Chip, ChipRow} from '@/components/ui/Chip';
import {ChoiceSheet} from '@/components/ui/ChoiceSheet';
import {Text} from '@/components/ui/Text';
import {useSheet} from '@/hooks/useSheet';
import {useBooks} from '@/store/hooks';
import type {Formula} from '@aotoji/books/records/template';
import {ADJUSTMENT_RULES, type AdjustmentType} from '@aotoji/books/simpleEntry/adjustments';
import isEqual from 'fast-deep-equal';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {removeAt, updateAt} from '../../domain/listEdits';
import {
  type AdjustmentForm,
  createAdjustmentForm,
  getAdjustmentYen,
  hasTaxCategory,
  listAddableAdjustments,
  toAmountText,
} from '../../domain/simpleForm';
import {editSimpleForm} from '../../domain/transactionForm';
import type {FormControl} from './formControl';
import {AccountRow, AmountRow, TaxCategoryRow} from './rows';

const CHIP_COUNT = 2;

function AdjustmentCard({
  form,
  errors,
  onChange,
  adjustment,
}: FormControl & {adjustment: AdjustmentForm}) {
  const {t} = useTranslation();
  const books = useBooks();
  const {adjustments} = form.simple;
  const index = adjustments.indexOf(adjustment);
  const {type, formula} = adjustment;
  const {formulas, isSelectableAccount} = ADJUSTMENT_RULES[type];
  const name = t(`entry.adjustments.${type}.name`);
  const overlapsPrivateShare =
    type === 'reducedRate' && adjustments.some(other => other.type === 'privateShare');
  const amountText = formula
    ? toAmountText(getAdjustmentYen(form.simple, adjustment))
    : adjustment.amountText;

  function editAdjustment(fields: Partial<AdjustmentForm>) {
    onChange(editSimpleForm(form, {adjustments: updateAt(adjustments, index, fields)}));
  }

  function formatFormula(option: Formula): string {
    if (option.type === 'percent') return `${option.percent}%`;
    return t(option.isTaxInBase ? 'entry.form.baseWithTax' : 'entry.form.baseWithoutTax');
  }

  return (
    <View className="rounded-2xl border border-border bg-card px-4 pb-1">
      <View className="-mr-3 flex-row">
        <View className="flex-1 pt-3">
          <Text variant="label">{name}</Text>
          <Text variant="caption" color="muted">
            {t(
              overlapsPrivateShare
                ? 'entry.form.businessShareOnly'
                : `entry.adjustments.${type}.hint`,
            )}
          </Text>
        </View>
        <IconButton
          icon={X}
          label={t('entry.form.remove', {name})}
          onPress={() =>
            onChange(editSimpleForm(form, {adjustments: removeAt(adjustments, index)}))
          }
        />
      </View>
      {isSelectableAccount && (
        <AccountRow
          value={adjustment}
          error={errors[`account.${index}`]}
          isSelectable={isSelectableAccount}
          onChange={editAdjustment}
        />
      )}
      <AmountRow
        accessibilityLabel={name}
        value={{...adjustment, amountText}}
        error={errors[`amount.${index}`]}
        onChange={fields => editAdjustment({...fields, formula: undefined})}
      />
      {type !== 'reducedRate' && hasTaxCategory(books, adjustment) && (
        <TaxCategoryRow value={adjustment} onChange={editAdjustment} />
      )}
      {formulas && (
        <View className="pb-3">
          <ChipRow>
            {formulas.map(option => (
              <Chip
                key={formatFormula(option)}
                label={formatFormula(option)}
                isSelected={isEqual(option, formula)}
                onPress={() => editAdjustment({formula: option})}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  );
}

/** The added splits and deductions, and chips to add more. */
export function Adjustments(control: FormControl) {
  const {t} = useTranslation();
  const books = useBooks();
  const sheet = useSheet();
  const {form, errors, onChange} = control;
  const {adjustments} = form.simple;
  const choices = listAddableAdjustments(form.simple).map(value => ({
    value,
    label: t(`entry.adjustments.${value}.name`),
    description: t(`entry.adjustments.${value}.hint`),
  }));

  function addAdjustment(type: AdjustmentType) {
    const adjustment = createAdjustmentForm(books, type);
    onChange(editSimpleForm(form, {adjustments: [...adjustments, adjustment]}));
  }

  return (
    <>
      {adjustments.map((adjustment, index) => (
        <AdjustmentCard key={index} adjustment={adjustment} {...control} />
      ))}
      <FieldError error={errors.total} />
      {choices.length > 0 && (
        <ChipRow>
          {choices.slice(0, CHIP_COUNT).map(({value, label}) => (
            <Chip
              key={value}
              label={label}
              trailingIcon={Plus}
              onPress={() => addAdjustment(value)}
            />
          ))}
          {choices.length > CHIP_COUNT && (
            <Chip label={t('entry.form.moreAdjustments')} onPress={sheet.open} />
          )}
        </ChipRow>
      )}
      <ChoiceSheet
        {...sheet.control}
        title={t('entry.form.addAdjustment')}
        choices={choices}
        value={null}
        onSelect={addAdjustment}
      />
    </>
  );
}
