import {ListCard} from '@/components/ui/Card';
import {ChoiceSheet} from '@/components/ui/ChoiceSheet';
import {ListRow, SwitchRow} from '@/components/ui/ListRow';
import {useChangeYearSettings} from '@/features/yearEnd/presentation/useChangeYearSettings';
import {useSheet} from '@/hooks/useSheet';
import {useBooks} from '@/store/hooks';
import {filingRouteSchema, type YearSettings} from '@aotoji/books/records/yearSettings';
import {getBlueDeductionLimitYen} from '@aotoji/books/tax/blueDeduction';
import {getYearSettings} from '@aotoji/books/years';
import {formatYen} from '@aotoji/books/yen';
import {useTranslation} from 'react-i18next';

/** What the blue-return deduction depends on. */
export function DeductionSettings({year}: {year: number}) {
  const {t} = useTranslation();
  const settings = getYearSettings(useBooks(), year);
  const {changeSettings, requireOpenYear} = useChangeYearSettings(year);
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
          onPress={requireOpenYear(sheet.open)}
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
