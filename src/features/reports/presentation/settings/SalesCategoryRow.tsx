import {ChoiceSheet} from '@/components/ui/ChoiceSheet';
import {ListRow} from '@/components/ui/ListRow';
import {useChangeYearSettings} from '@/features/yearEnd/presentation/useChangeYearSettings';
import {useSheet} from '@/hooks/useSheet';
import {useFormatters} from '@/i18n/useFormatters';
import {useBooks} from '@/store/hooks';
import {getAccount} from '@aotoji/books/books';
import type {YearSettings} from '@aotoji/books/records/yearSettings';
import {
  findSalesCategory,
  type SalesGroup,
  setSalesCategory,
} from '@aotoji/books/tax/salesCategories';
import {useTranslation} from 'react-i18next';

const SIMPLIFIED_CATEGORIES = [1, 2, 3, 4, 5, 6] as const;

export function SalesCategoryRow({settings, group}: {settings: YearSettings; group: SalesGroup}) {
  const {t} = useTranslation();
  const {formatAccount} = useFormatters();
  const {changeSettings, requireOpenYear} = useChangeYearSettings(settings.year);
  const sheet = useSheet();
  const title = t('reports.consumptionTax.salesCategory', {
    account: formatAccount(getAccount(useBooks(), group.accountId)),
    rate: t(`accounts.taxCategories.${group.taxCategory}`),
  });
  const choices = SIMPLIFIED_CATEGORIES.map(value => ({
    value,
    label: t(`onboarding.tax.categories.${value}`),
  }));
  const category = findSalesCategory(settings, group) ?? settings.simplifiedCategory;
  return (
    <>
      <ListRow
        title={title}
        subtitle={choices.find(choice => choice.value === category)?.label}
        onPress={requireOpenYear(sheet.open)}
      />
      <ChoiceSheet
        {...sheet.control}
        title={t('onboarding.tax.category')}
        choices={choices}
        value={category}
        onSelect={simplifiedCategory =>
          changeSettings({
            salesCategories: setSalesCategory(settings, {...group, simplifiedCategory}),
          })
        }
      />
    </>
  );
}
