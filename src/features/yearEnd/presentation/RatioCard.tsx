import {getAccountIcon} from '@/components/books/accountIcons';
import {TextField} from '@/components/form/TextField';
import {Card} from '@/components/ui/Card';
import {ListRow} from '@/components/ui/ListRow';
import {ProgressBar} from '@/components/ui/ProgressBar';
import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/i18n/useFormatters';
import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import type {ApportionmentRow} from '@aotoji/books/closing/apportionment';
import {formatYen} from '@aotoji/books/yen';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {type RatioFormValues, validateRatioForm} from '../domain/apportionmentForm';
import {FigureRow} from './FigureRow';
import {UnitField} from './UnitField';

const BASIS_EXAMPLES: Partial<Record<string, 'area' | 'distance'>> = {
  [ACCOUNT_ID.rent]: 'area',
  [ACCOUNT_ID.vehicleCosts]: 'distance',
};

interface RatioCardProps {
  row: ApportionmentRow;
  values: RatioFormValues;
  isEditable: boolean;
  onChange: (values: RatioFormValues) => void;
}

export function RatioCard({row, values, isEditable, onChange}: RatioCardProps) {
  const {t} = useTranslation();
  const {formatAccount} = useFormatters();
  const accountName = formatAccount(row.account);
  const errors = validateRatioForm(values);
  const businessLabel = t('yearEnd.apportion.businessShare', {
    amount: formatYen(row.totalYen - row.privateYen),
  });
  return (
    <Card>
      <View className="-my-2">
        <ListRow
          icon={getAccountIcon(row.account)}
          title={accountName}
          subtitle={t('yearEnd.apportion.yearTotal', {amount: formatYen(row.totalYen)})}
        />
      </View>
      {isEditable ? (
        <UnitField
          label={t('yearEnd.businessUseRatio')}
          aria-label={`${accountName} ${t('yearEnd.businessUseRatio')}`}
          unit="%"
          value={values.ratioText}
          error={errors.ratio}
          onChangeText={ratioText => onChange({...values, ratioText})}
        />
      ) : (
        <FigureRow label={t('yearEnd.businessUseRatio')} value={`${row.ratio}%`} />
      )}
      <View className="gap-1">
        <ProgressBar fraction={row.ratio / 100} label={businessLabel} />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="captionStrong" color="accent">
            {businessLabel}
          </Text>
          <Text variant="caption" color="muted">
            {t('yearEnd.apportion.privateShare', {amount: formatYen(row.privateYen)})}
          </Text>
        </View>
      </View>
      {isEditable && (row.ratio < 100 || values.basis !== '') && (
        <TextField
          label={t('yearEnd.apportion.basis')}
          aria-label={`${accountName} ${t('yearEnd.apportion.basis')}`}
          placeholder={t(
            `yearEnd.apportion.basisExamples.${BASIS_EXAMPLES[row.account.id] ?? 'time'}`,
          )}
          value={values.basis}
          error={errors.basis}
          onChangeText={basis => onChange({...values, basis})}
        />
      )}
      {!isEditable && row.basis !== '' && (
        <FigureRow label={t('yearEnd.apportion.basis')} value={row.basis} />
      )}
    </Card>
  );
}
