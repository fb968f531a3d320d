import {SelectField} from '@/components/form/SelectField';
import {ListCard} from '@/components/ui/Card';
import {OptionRow} from '@/components/ui/ListRow';
import {taxStatusSchema, type YearSettings} from '@aotoji/books/records/yearSettings';
import {useTranslation} from 'react-i18next';

export type TaxChoice = Pick<YearSettings, 'taxStatus' | 'simplifiedCategory'>;

const SIMPLIFIED_CATEGORIES = [1, 2, 3, 4, 5, 6] as const;
const SERVICES_CATEGORY = 5;

export function TaxStatusFields({
  value,
  onChange,
}: {
  value: TaxChoice;
  onChange: (value: TaxChoice) => void;
}) {
  const {t} = useTranslation();
  return (
    <>
      <ListCard>
        {taxStatusSchema.options.map(taxStatus => (
          <OptionRow
            key={taxStatus}
            title={t(`onboarding.tax.statuses.${taxStatus}`)}
            subtitle={t(`onboarding.tax.statusHints.${taxStatus}`)}
            isSelected={taxStatus === value.taxStatus}
            onPress={() =>
              onChange({
                taxStatus,
                simplifiedCategory:
                  taxStatus === 'simplified'
                    ? (value.simplifiedCategory ?? SERVICES_CATEGORY)
                    : null,
              })
            }
          />
        ))}
      </ListCard>
      {value.taxStatus === 'simplified' && (
        <SelectField<number>
          label={t('onboarding.tax.category')}
          choices={SIMPLIFIED_CATEGORIES.map(category => ({
            value: category,
            label: t(`onboarding.tax.categories.${category}`),
          }))}
          value={value.simplifiedCategory}
          onChange={simplifiedCategory => onChange({taxStatus: 'simplified', simplifiedCategory})}
        />
      )}
    </>
  );
}
