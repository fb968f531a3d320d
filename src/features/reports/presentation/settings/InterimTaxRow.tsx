import {AmountField} from '@/components/form/AmountField';
import {Button} from '@/components/ui/Button';
import {ListRow} from '@/components/ui/ListRow';
import {Sheet, type SheetControl} from '@/components/ui/Sheet';
import {Text} from '@/components/ui/Text';
import {useChangeYearSettings} from '@/features/yearEnd/presentation/useChangeYearSettings';
import {useSheet} from '@/hooks/useSheet';
import {validateAmountText} from '@/i18n/validation';
import type {YearSettings} from '@aotoji/books/records/yearSettings';
import {formatNumber, formatYen, parseYen} from '@aotoji/books/yen';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

const SHEET_HEIGHT = 460;

function InterimTaxSheet({settings, ...sheet}: SheetControl & {settings: YearSettings}) {
  const {t} = useTranslation();
  const {year, interimTax} = settings;
  const {changeSettings} = useChangeYearSettings(year);
  const [nationalText, setNationalText] = useState(
    interimTax ? formatNumber(interimTax.nationalYen) : '',
  );
  const [localText, setLocalText] = useState(interimTax ? formatNumber(interimTax.localYen) : '');
  const nationalError = validateAmountText(nationalText, {isOptional: true});
  const localError = validateAmountText(localText, {isOptional: true});
  const amounts = {nationalYen: parseYen(nationalText) ?? 0, localYen: parseYen(localText) ?? 0};
  return (
    <Sheet
      {...sheet}
      title={t('reports.consumptionTax.interim.title')}
      height={SHEET_HEIGHT}
      footer={
        <Button
          className="flex-1"
          label={t('common.save')}
          isDisabled={nationalError !== null || localError !== null}
          onPress={() => changeSettings({interimTax: amounts}, sheet.onClose)}
        />
      }
    >
      <Text variant="secondary" color="muted">
        {t('reports.consumptionTax.interim.explanation')}
      </Text>
      <AmountField
        label={t('reports.consumptionTax.national')}
        value={nationalText}
        error={nationalError}
        onChangeText={setNationalText}
      />
      <AmountField
        label={t('reports.consumptionTax.local')}
        value={localText}
        error={localError}
        onChangeText={setLocalText}
      />
    </Sheet>
  );
}

export function InterimTaxRow({settings}: {settings: YearSettings}) {
  const {t} = useTranslation();
  const {requireOpenYear} = useChangeYearSettings(settings.year);
  const sheet = useSheet();
  const {nationalYen = 0, localYen = 0} = settings.interimTax ?? {};
  const totalYen = nationalYen + localYen;
  return (
    <>
      <ListRow
        title={t('reports.consumptionTax.interim.title')}
        subtitle={totalYen > 0 ? formatYen(totalYen) : t('reports.consumptionTax.interim.none')}
        onPress={requireOpenYear(sheet.open)}
      />
      {sheet.control.isOpen && <InterimTaxSheet {...sheet.control} settings={settings} />}
    </>
  );
}
