import {SelectField} from '@/components/form/SelectField';
import {Card} from '@/components/ui/Card';
import {SwitchRow} from '@/components/ui/ListRow';
import {useFormatters} from '@/i18n/useFormatters';
import {useBooks} from '@/store/hooks';
import {getAccount} from '@aotoji/books/books';
import {isIntangibleAccount, listAssetAccounts} from '@aotoji/books/closing/assets';
import {type AssetKind, COMMON_ASSET_KINDS} from '@aotoji/books/closing/usefulLives';
import {useTranslation} from 'react-i18next';
import {selectKind, setSecondHandAge} from '../../domain/assetForm';
import {UnitField} from '../UnitField';
import type {AssetFieldProps} from './assetFieldProps';

const ASSET_KINDS = Object.keys(COMMON_ASSET_KINDS) as AssetKind[];

export function LifeFields({
  values,
  state: {errors, isLocked},
  hasSubmitted,
  onChange,
}: AssetFieldProps) {
  const {t} = useTranslation();
  const {formatAccount, explainAccount, joinParts} = useFormatters();
  const books = useBooks();
  const canBeSecondHand =
    values.kind !== null && !isIntangibleAccount(getAccount(books, values.accountId));
  const kindChoices = ASSET_KINDS.map(kind => {
    const {accountId, usefulLifeYears} = COMMON_ASSET_KINDS[kind];
    return {
      value: kind,
      label: t(`yearEnd.assetKinds.${kind}`),
      description: joinParts(
        t('yearEnd.asset.lifeYears', {years: usefulLifeYears}),
        formatAccount(getAccount(books, accountId)),
      ),
    };
  });
  return (
    <Card>
      {!isLocked && (
        <SelectField
          label={t('yearEnd.asset.kind')}
          hint={t('yearEnd.asset.kindHint')}
          choices={kindChoices}
          value={values.kind}
          onChange={kind => onChange(selectKind(values, kind))}
        />
      )}
      {canBeSecondHand && (
        <SwitchRow
          title={t('yearEnd.asset.secondHand')}
          isOn={values.ageMonthsText !== null}
          onChange={isOn => onChange(setSecondHandAge(values, isOn ? '' : null))}
        />
      )}
      {values.ageMonthsText !== null && (
        <UnitField
          label={t('yearEnd.asset.age')}
          hint={t('yearEnd.asset.ageHint')}
          unit={t('yearEnd.asset.monthUnit')}
          value={values.ageMonthsText}
          error={hasSubmitted ? errors.age : null}
          onChangeText={text => onChange(setSecondHandAge(values, text))}
        />
      )}
      <UnitField
        label={t('yearEnd.asset.life')}
        unit={t('yearEnd.asset.yearUnit')}
        value={values.lifeText}
        error={hasSubmitted ? errors.life : null}
        onChangeText={lifeText => onChange({...values, lifeText})}
      />
      {!isLocked && (
        <SelectField
          label={t('yearEnd.asset.account')}
          choices={listAssetAccounts(books).map(account => ({
            value: account.id,
            label: formatAccount(account),
            description: explainAccount(account),
          }))}
          value={values.accountId}
          onChange={accountId => onChange({...values, accountId})}
        />
      )}
    </Card>
  );
}
