import {FormField} from '@/components/form/FormField';
import {Card} from '@/components/ui/Card';
import {OptionRow} from '@/components/ui/ListRow';
import {useBooks} from '@/store/hooks';
import {usesUsefulLife} from '@aotoji/books/closing/assets';
import {findMethodProblem} from '@aotoji/books/closing/methods';
import {computeAssetSchedule} from '@aotoji/books/closing/schedule';
import type {DepreciationMethod} from '@aotoji/books/records/fixedAsset';
import {formatYen} from '@aotoji/books/yen';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {selectMethod} from '../../domain/assetForm';
import {buildAsset, isRatioChange} from '../../domain/evaluateAssetForm';
import {parseUsefulLifeYears} from '../../domain/numberText';
import {UnitField} from '../UnitField';
import type {AssetFieldProps} from './assetFieldProps';
import {BusinessMonthsField} from './BusinessMonthsField';

export function MethodFields({
  values,
  state,
  ratioYear,
  onChange,
}: AssetFieldProps & {ratioYear: number}) {
  const {t} = useTranslation();
  const books = useBooks();
  const {errors, facts, methods, origin, isLocked} = state;
  const isSmallAmount = values.method === 'smallAmount';
  const capProblem = facts && findMethodProblem(books, facts, 'smallAmount');
  const isOverCap = capProblem === 'overYearlyCap';
  const areMonthsRequired = isSmallAmount && capProblem === 'businessMonthsUnknown';
  const capHint = isOverCap ? t('yearEnd.asset.overCapHint') : undefined;

  function describeMethod(method: DepreciationMethod): string {
    const hint = t(`yearEnd.methodHints.${method}`);
    if (!facts || (usesUsefulLife({method}) && parseUsefulLifeYears(values.lifeText) === null))
      return hint;
    const asset = buildAsset(books, {...values, method}, facts, ratioYear);
    const row = computeAssetSchedule(books, asset).find(({year}) => year >= ratioYear);
    const expense = t('yearEnd.asset.methodExpense', {
      year: row?.year ?? ratioYear,
      amount: formatYen(row?.expenseYen ?? 0),
    });
    return `${hint}\n${expense}`;
  }

  return (
    <Card>
      <FormField
        label={t('yearEnd.asset.method')}
        hint={facts ? capHint : t('yearEnd.asset.methodPending')}
        error={areMonthsRequired ? null : errors.method}
      >
        {methods.length > 0 && (
          <View role="radiogroup" aria-label={t('yearEnd.asset.method')}>
            {methods.map(method => (
              <OptionRow
                key={method}
                title={t(`yearEnd.methods.${method}`)}
                subtitle={describeMethod(method)}
                isSelected={method === values.method}
                onPress={() =>
                  onChange(
                    selectMethod(values, method, isLocked || origin?.kind === 'alreadyBooked'),
                  )
                }
              />
            ))}
          </View>
        )}
      </FormField>
      {facts && (isOverCap || isSmallAmount) && (
        <BusinessMonthsField inServiceOn={facts.inServiceOn} isRequired={areMonthsRequired} />
      )}
      <UnitField
        label={t('yearEnd.businessUseRatio')}
        hint={
          isRatioChange(books, values.id, ratioYear)
            ? t('yearEnd.asset.ratioChangeHint', {year: ratioYear})
            : t('yearEnd.asset.ratioHint')
        }
        unit="%"
        value={values.ratioText}
        error={errors.ratio}
        onChangeText={ratioText => onChange({...values, ratioText})}
      />
    </Card>
  );
}
