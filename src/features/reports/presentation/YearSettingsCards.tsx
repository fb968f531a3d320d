import {ListCard} from '@/components/ui/Card';
import {ChoiceSheet} from '@/components/ui/ChoiceSheet';
import {ListRow, SwitchRow} from '@/components/ui/ListRow';
import {showToast} from '@/components/ui/Toast';
import {useAction} from '@/hooks/useAction';
import {useSheet} from '@/hooks/useSheet';
import {useMainNavigation} from '@/navigation/routes';
import {useBooks, useSaveChange} from '@/store/hooks';
import {filingRouteSchema, type YearSettings} from '@aotoji/books/records/yearSettings';
import {getBlueDeductionLimitYen} from '@aotoji/books/tax/blueDeduction';
import {findSpecialRule} from '@aotoji/books/tax/creditRates';
import {getTaxFacts} from '@aotoji/books/tax/taxFacts';
import {getYearSettings, getYearState} from '@aotoji/books/years';
import {formatYen} from '@aotoji/books/yen';
import {useTranslation} from 'react-i18next';

/** A closed year's settings are read-only, so changing one explains how to reopen the year. */
function useChangeYearSettings(year: number): (fields: Partial<YearSettings>) => void {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const saveChange = useSaveChange();
  const isClosed = getYearState(useBooks(), year) === 'closed';
  const saveSettings = useAction((fields: Partial<YearSettings>) =>
    saveChange(books => [
      {collection: 'yearSettings', record: {...getYearSettings(books, year), ...fields}},
    ]),
  );
  const explainClosedYear = () =>
    showToast({
      isError: true,
      message: t('reports.closedYearSettings', {year}),
      action: {label: t('common.years.openYearEnd'), onPress: () => navigation.push('YearEnd')},
    });
  return isClosed ? explainClosedYear : saveSettings.run;
}

/** What the blue-return deduction depends on. */
export function DeductionSettings({year}: {year: number}) {
  const {t} = useTranslation();
  const settings = getYearSettings(useBooks(), year);
  const changeSettings = useChangeYearSettings(year);
  const sheet = useSheet();
  const getLimitYen = (fields: Partial<YearSettings>) =>
    getBlueDeductionLimitYen({...settings, ...fields});
  const doesNoticeRaiseLimit =
    getLimitYen({hasQualifiedBooksNotice: true}) > getLimitYen({hasQualifiedBooksNotice: false});
  return (
    <>
      <ListCard>
        <ListRow
          title={t('reports.blueReturn.filingRoute')}
          subtitle={t(`reports.blueReturn.filingRoutes.${settings.filingRoute}`)}
          onPress={sheet.open}
        />
        {doesNoticeRaiseLimit && (
          <SwitchRow
            title={t('reports.blueReturn.qualifiedBooks')}
            subtitle={t('reports.blueReturn.qualifiedBooksHint')}
            isOn={settings.hasQualifiedBooksNotice}
            onChange={hasQualifiedBooksNotice => changeSettings({hasQualifiedBooksNotice})}
          />
        )}
      </ListCard>
      <ChoiceSheet
        {...sheet.control}
        title={t('reports.blueReturn.filingRoute')}
        choices={filingRouteSchema.options.map(filingRoute => ({
          value: filingRoute,
          label: t(`reports.blueReturn.filingRoutes.${filingRoute}`),
          description: t('reports.blueReturn.upTo', {
            amount: formatYen(getLimitYen({filingRoute})),
          }),
        }))}
        value={settings.filingRoute}
        onSelect={filingRoute => changeSettings({filingRoute})}
      />
    </>
  );
}

/** What the consumption tax depends on. */
export function ConsumptionTaxSettings({year}: {year: number}) {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const books = useBooks();
  const changeSettings = useChangeYearSettings(year);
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
