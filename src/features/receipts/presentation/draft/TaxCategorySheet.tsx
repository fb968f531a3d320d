import {useTaxCategoryChoices} from '@/components/books/choices';
import {AmountField} from '@/components/form/AmountField';
import {Button} from '@/components/ui/Button';
import {OptionRow} from '@/components/ui/ListRow';
import {Sheet} from '@/components/ui/Sheet';
import {validateAmountText} from '@/i18n/validation';
import {formatNumber, formatYen, parseYen, sumYen} from '@aotoji/books/yen';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DraftForm} from './useDraftForm';

export function TaxCategorySheet({form, onClose}: {form: DraftForm; onClose: () => void}) {
  const {t} = useTranslation();
  const choices = useTaxCategoryChoices();
  const {parts, isSplitUnconfirmed, reading} = form.review;
  const proposedParts = isSplitUnconfirmed && reading ? reading.parts : parts;
  const reducedRatePart =
    proposedParts.length > 1
      ? proposedParts.find(part => part.taxCategory === 'taxable8')
      : undefined;
  const initialText = reducedRatePart ? formatNumber(reducedRatePart.amountYen) : '';
  const [reducedRateText, setReducedRateText] = useState(initialText);

  const totalYen = sumYen(parts, part => part.amountYen);
  const reducedRateYen = parseYen(reducedRateText) ?? 0;
  const error =
    reducedRateYen > totalYen
      ? t('receipts.detail.reducedRateTooLarge', {max: formatYen(totalYen)})
      : validateAmountText(reducedRateText, {isOptional: true});

  function applySplit() {
    const isPrintedPartAccepted = isSplitUnconfirmed && reducedRateYen > 0;
    if (reducedRateText !== initialText || isPrintedPartAccepted)
      form.editDraft({taxCategory: 'taxable10', reducedRateYen});
    onClose();
  }

  const reducedRateField = (
    <AmountField
      label={t('receipts.detail.reducedRatePart')}
      hint={t('receipts.detail.reducedRateHint')}
      error={error}
      value={reducedRateText}
      onChangeText={setReducedRateText}
    />
  );
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('accounts.taxCategory')}
      height={610}
      footer={
        <Button
          className="flex-1"
          label={t('common.done')}
          isDisabled={error !== null}
          onPress={applySplit}
        />
      }
    >
      {reducedRatePart && reducedRateField}
      <View role="radiogroup">
        {choices.map(({value, label, description}) => (
          <OptionRow
            key={value}
            title={label}
            subtitle={description}
            isSelected={proposedParts.length === 1 && proposedParts[0]?.taxCategory === value}
            onPress={() => {
              form.editDraft({taxCategory: value, reducedRateYen: 0});
              onClose();
            }}
          />
        ))}
      </View>
      {!reducedRatePart && reducedRateField}
    </Sheet>
  );
}
