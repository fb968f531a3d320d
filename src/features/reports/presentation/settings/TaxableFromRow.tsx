import {AmountField} from '@/components/form/AmountField';
import {DateField} from '@/components/form/DateField';
import {Button} from '@/components/ui/Button';
import {ListRow, OptionRow} from '@/components/ui/ListRow';
import {Sheet, type SheetControl} from '@/components/ui/Sheet';
import {useChangeYearSettings} from '@/features/yearEnd/presentation/useChangeYearSettings';
import {useSheet} from '@/hooks/useSheet';
import {useFormatters} from '@/i18n/useFormatters';
import {validateAmountText} from '@/i18n/validation';
import {getYear, getYearRange} from '@aotoji/books/dates';
import type {YearSettings} from '@aotoji/books/records/yearSettings';
import {findMidYearStart} from '@aotoji/books/tax/taxablePeriod';
import {formatNumber, parseYen} from '@aotoji/books/yen';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

const SHEET_HEIGHT = 560;

function TaxableFromSheet({settings, ...sheet}: SheetControl & {settings: YearSettings}) {
  const {t} = useTranslation();
  const {year, taxStatus} = settings;
  const {changeSettings} = useChangeYearSettings(year);
  const savedStart = findMidYearStart(settings);
  const [isMidYear, setIsMidYear] = useState(savedStart !== null);
  const [date, setDate] = useState(savedStart?.date ?? null);
  const [stockText, setStockText] = useState(
    savedStart?.stockYen ? formatNumber(savedStart.stockYen) : '',
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isDateValid = date !== null && getYear(date) === year;
  const stockError = validateAmountText(stockText, {isOptional: true});

  function saveTaxableFrom(): void {
    setHasSubmitted(true);
    if (!isMidYear)
      changeSettings({taxableFrom: {date: getYearRange(year).from, stockYen: 0}}, sheet.onClose);
    else if (isDateValid && stockError === null)
      changeSettings({taxableFrom: {date, stockYen: parseYen(stockText) ?? 0}}, sheet.onClose);
  }

  return (
    <Sheet
      {...sheet}
      title={t('reports.consumptionTax.taxableFrom.title')}
      height={SHEET_HEIGHT}
      footer={<Button className="flex-1" label={t('common.save')} onPress={saveTaxableFrom} />}
    >
      <View role="radiogroup" aria-label={t('reports.consumptionTax.taxableFrom.title')}>
        <OptionRow
          title={t('reports.consumptionTax.taxableFrom.wholeYear', {year})}
          isSelected={!isMidYear}
          onPress={() => setIsMidYear(false)}
        />
        <OptionRow
          title={t('reports.consumptionTax.taxableFrom.midYear', {year})}
          subtitle={t('reports.consumptionTax.taxableFrom.midYearHint')}
          isSelected={isMidYear}
          onPress={() => setIsMidYear(true)}
        />
      </View>
      {isMidYear && (
        <DateField
          label={t('reports.consumptionTax.taxableFrom.date')}
          value={date}
          error={
            hasSubmitted && !isDateValid
              ? t('reports.consumptionTax.taxableFrom.dateError', {year})
              : null
          }
          onChange={setDate}
        />
      )}
      {isMidYear && taxStatus === 'general' && (
        <AmountField
          label={t('reports.consumptionTax.taxableFrom.stock')}
          hint={t('reports.consumptionTax.taxableFrom.stockHint')}
          value={stockText}
          error={stockError}
          onChangeText={setStockText}
        />
      )}
    </Sheet>
  );
}

export function TaxableFromRow({settings}: {settings: YearSettings}) {
  const {t} = useTranslation();
  const {formatFullDate} = useFormatters();
  const {year} = settings;
  const {requireOpenYear} = useChangeYearSettings(year);
  const sheet = useSheet();
  const start = findMidYearStart(settings);
  const answer = start
    ? formatFullDate(start.date)
    : t('reports.consumptionTax.taxableFrom.wholeYear', {year});
  return (
    <>
      <ListRow
        title={t('reports.consumptionTax.taxableFrom.title')}
        subtitle={settings.taxableFrom ? answer : t('common.choose')}
        onPress={requireOpenYear(sheet.open)}
      />
      {sheet.control.isOpen && <TaxableFromSheet {...sheet.control} settings={settings} />}
    </>
  );
}
