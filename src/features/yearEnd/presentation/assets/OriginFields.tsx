import {AmountField} from '@/components/form/AmountField';
import {FormField} from '@/components/form/FormField';
import {Card} from '@/components/ui/Card';
import {Chip, ChipRow} from '@/components/ui/Chip';
import {OptionRow} from '@/components/ui/ListRow';
import {useFormatters} from '@/i18n/useFormatters';
import {useBooks} from '@/store/hooks';
import {getAccount} from '@aotoji/books/books';
import {isBroughtForward} from '@aotoji/books/closing/acquisition';
import {findScheduleRow} from '@aotoji/books/closing/schedule';
import type {AssetOrigin} from '@aotoji/books/records/fixedAsset';
import {formatNumber} from '@aotoji/books/yen';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {buildAsset, getFiledYear} from '../../domain/evaluateAssetForm';
import type {AssetFieldProps} from './assetFieldProps';
import {useAssetPaymentChoices} from './useAssetPaymentChoices';

/** How the asset's value reaches its account. Renders nothing until the cost and date are known. */
export function OriginFields({values, state, hasSubmitted, onChange}: AssetFieldProps) {
  const {t} = useTranslation();
  const {formatAccount, formatMonthDay, joinParts} = useFormatters();
  const books = useBooks();
  const paymentChoices = useAssetPaymentChoices('out');
  const {errors, facts, origins, origin, isLocked} = state;
  if (!facts || isLocked) return null;
  const filedYear = getFiledYear(books, values.id);
  const computedRow = findScheduleRow(
    books,
    buildAsset(books, {...values, filedBookValueText: ''}, facts, filedYear),
    filedYear,
  );
  const canBook = origins.some(({kind}) => kind !== 'alreadyBooked');

  function describeOrigin(option: AssetOrigin): string {
    if (option.kind !== 'expense') return t(`yearEnd.origins.${option.kind}.hint`);
    const entry = books.entries.get(option.entryId);
    return joinParts(
      entry?.date && formatMonthDay(entry.date),
      formatAccount(getAccount(books, option.expenseAccountId)),
      entry?.description,
    );
  }

  return (
    <Card>
      {isBroughtForward(books, facts.acquiredOn) && (
        <AmountField
          label={t('yearEnd.asset.filedBookValue', {year: filedYear})}
          hint={t('yearEnd.asset.filedBookValueHint')}
          placeholder={errors.life ? '' : formatNumber(computedRow?.openingYen ?? 0)}
          value={values.filedBookValueText}
          error={errors.filedBookValue}
          onChangeText={filedBookValueText => onChange({...values, filedBookValueText})}
        />
      )}
      <FormField
        label={t('yearEnd.asset.origin')}
        hint={canBook ? undefined : t('yearEnd.asset.originClosed')}
      >
        <View role="radiogroup" aria-label={t('yearEnd.asset.origin')}>
          {origins.map(option => (
            <OptionRow
              key={option.kind}
              title={t(`yearEnd.origins.${option.kind}.title`)}
              subtitle={describeOrigin(option)}
              isSelected={option === origin}
              onPress={() => onChange({...values, originKind: option.kind})}
            />
          ))}
        </View>
      </FormField>
      {origin?.kind === 'purchase' && (
        <FormField label={t('accounts.payment.title')} error={hasSubmitted ? errors.payment : null}>
          <ChipRow>
            {paymentChoices.map(({value, label}) => (
              <Chip
                key={value}
                label={label}
                isSelected={value === values.paymentAccountId}
                onPress={() => onChange({...values, paymentAccountId: value})}
              />
            ))}
          </ChipRow>
        </FormField>
      )}
    </Card>
  );
}
