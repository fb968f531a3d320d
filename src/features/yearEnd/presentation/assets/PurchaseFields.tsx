import {AmountField} from '@/components/form/AmountField';
import {DateField} from '@/components/form/DateField';
import {TextField} from '@/components/form/TextField';
import {Card} from '@/components/ui/Card';
import {SwitchRow} from '@/components/ui/ListRow';
import {useTranslation} from 'react-i18next';
import type {AssetFieldProps} from './assetFieldProps';

export function PurchaseFields({
  values,
  state: {errors, isLocked},
  hasSubmitted,
  onChange,
}: AssetFieldProps) {
  const {t} = useTranslation();
  const {acquiredOn, inServiceOn} = values;
  const acquisitionError = errors.acquiredOn ?? (inServiceOn === null ? errors.inServiceOn : null);
  return (
    <Card>
      <TextField
        label={t('yearEnd.asset.name')}
        placeholder={t('yearEnd.asset.namePlaceholder')}
        value={values.name}
        error={hasSubmitted ? errors.name : null}
        onChangeText={name => onChange({...values, name})}
      />
      <AmountField
        label={t('yearEnd.asset.cost')}
        hint={t('yearEnd.asset.costHint')}
        value={values.costText}
        error={hasSubmitted || values.costText !== '' ? errors.cost : null}
        onChangeText={costText => onChange({...values, costText})}
      />
      {!isLocked && (
        <DateField
          label={t('yearEnd.asset.acquiredOn')}
          value={acquiredOn}
          error={hasSubmitted || acquiredOn ? acquisitionError : null}
          onChange={date => onChange({...values, acquiredOn: date})}
        />
      )}
      {!isLocked && acquiredOn !== null && (
        <SwitchRow
          title={t('yearEnd.asset.usedLater')}
          isOn={inServiceOn !== null}
          onChange={isOn => onChange({...values, inServiceOn: isOn ? acquiredOn : null})}
        />
      )}
      {!isLocked && inServiceOn !== null && (
        <DateField
          label={t('yearEnd.asset.inServiceOn')}
          hint={t('yearEnd.asset.inServiceHint')}
          value={inServiceOn}
          error={errors.inServiceOn}
          onChange={date => onChange({...values, inServiceOn: date})}
        />
      )}
    </Card>
  );
}
