import {AmountField} from '@/components/form/AmountField';
import {Card} from '@/components/ui/Card';
import {HeroCard} from '@/components/ui/HeroCard';
import {Notice} from '@/components/ui/Notice';
import {Text} from '@/components/ui/Text';
import {useBooks} from '@/store/hooks';
import {getFirstYear} from '@aotoji/books/closing/openingAdjustment';
import {formatYen} from '@aotoji/books/yen';
import {useTranslation} from 'react-i18next';
import type {InventoryFormValues} from '../../domain/inventoryForm';
import {StageHeader} from './StageHeader';

interface OpeningStageProps {
  year: number;
  values: InventoryFormValues;
  openingYen: number;
  error: string | null;
  isEditable: boolean;
  onChange: (values: InventoryFormValues) => void;
}

export function OpeningStage({
  year,
  values,
  openingYen,
  error,
  isEditable,
  onChange,
}: OpeningStageProps) {
  const {t} = useTranslation();
  const isFirstYear = year === getFirstYear(useBooks());
  return (
    <>
      <StageHeader stage="opening" />
      <HeroCard
        label={t('yearEnd.inventory.openingStock', {year})}
        value={formatYen(error ? 0 : openingYen)}
      />
      <Text variant="secondary" color="label">
        {t('yearEnd.inventory.introduction')}
      </Text>
      {!isFirstYear && (
        <Notice message={t('yearEnd.inventory.openingInherited', {previousYear: year - 1})} />
      )}
      {isFirstYear && isEditable && (
        <Card>
          <AmountField
            label={t('yearEnd.inventory.openingField')}
            hint={t('yearEnd.inventory.openingHint')}
            value={values.openingText}
            error={error}
            onChangeText={openingText => onChange({...values, openingText})}
          />
        </Card>
      )}
    </>
  );
}
