import {ListCard} from '@/components/ui/Card';
import {ListRow, SwitchRow} from '@/components/ui/ListRow';
import {useChangeYearSettings} from '@/features/yearEnd/presentation/useChangeYearSettings';
import {useMainNavigation} from '@/navigation/routes';
import {useBooks} from '@/store/hooks';
import {findSpecialRule} from '@aotoji/books/tax/creditRates';
import type {SalesGroup} from '@aotoji/books/tax/salesCategories';
import {mayBeFirstTaxableYear} from '@aotoji/books/tax/taxablePeriod';
import {getTaxFacts, isExemptYear} from '@aotoji/books/tax/taxFacts';
import {getYearSettings} from '@aotoji/books/years';
import {useTranslation} from 'react-i18next';
import {InterimTaxRow} from './InterimTaxRow';
import {SalesCategoryRow} from './SalesCategoryRow';
import {TaxableFromRow} from './TaxableFromRow';

/** What the consumption tax depends on. */
export function ConsumptionTaxSettings({
  year,
  salesGroups = [],
}: {
  year: number;
  salesGroups?: SalesGroup[];
}) {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const books = useBooks();
  const {changeSettings} = useChangeYearSettings(year);
  const settings = getYearSettings(books, year);
  const specialRule = findSpecialRule(year);
  const {unregisteredSuppliers} = getTaxFacts(books, year);
  return (
    <ListCard>
      <ListRow
        title={t('reports.consumptionTax.openSettings')}
        subtitle={t(`onboarding.tax.statuses.${settings.taxStatus}`)}
        onPress={() => navigation.push('TaxSettings')}
      />
      {(mayBeFirstTaxableYear(books, year) || settings.taxableFrom) && (
        <TaxableFromRow settings={settings} />
      )}
      {salesGroups.map(group => (
        <SalesCategoryRow
          key={`${group.accountId}/${group.taxCategory}`}
          settings={settings}
          group={group}
        />
      ))}
      {(!isExemptYear(books, year - 1) || settings.interimTax) && (
        <InterimTaxRow settings={settings} />
      )}
      {settings.taxStatus === 'general' && (
        <ListRow
          title={t('reports.consumptionTax.suppliers')}
          subtitle={t('reports.consumptionTax.suppliersHint', {
            count: unregisteredSuppliers.length,
          })}
          onPress={() => navigation.push('Counterparties')}
        />
      )}
      {specialRule && (
        <SwitchRow
          title={t('reports.consumptionTax.eligibility', {
            method: t(`reports.consumptionTax.methods.${specialRule.name}`),
          })}
          subtitle={t('reports.consumptionTax.eligibilityHint')}
          isOn={settings.isSpecialRuleEligible}
          onChange={isSpecialRuleEligible => changeSettings({isSpecialRuleEligible})}
        />
      )}
    </ListCard>
  );
}
