import {IconButton} from '@/components/ui/Button';
import {Chip} from '@/components/ui/Chip';
import {ChoiceSheet} from '@/components/ui/ChoiceSheet';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {useSheet} from '@/hooks/useSheet';
import {useFormatters} from '@/i18n/useFormatters';
import {getToday} from '@/services/today';
import {getMonth, getMonthRange, getYear} from '@aotoji/books/dates';
import {MONTHS, type Period} from '@aotoji/books/reports/period';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

interface PeriodPickerProps extends Period {
  /** A month then stands for 1 January to its end. */
  isYearToDate: boolean;
  onChange: (month: number | null) => void;
}

function MonthStepper({year, month, isYearToDate, onChange}: PeriodPickerProps & {month: number}) {
  const {t} = useTranslation();
  const {formatMonth, formatYearMonth} = useFormatters();
  const sheet = useSheet();
  const getLabel = (labelledMonth: number) => {
    const {from} = getMonthRange(year, labelledMonth);
    return isYearToDate
      ? t('reports.period.through', {month: formatMonth(from)})
      : formatYearMonth(from);
  };
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        variant="secondary"
        icon={ChevronLeft}
        label={t('reports.period.previous')}
        isDisabled={month === 1}
        onPress={() => onChange(month - 1)}
      />
      <View className="flex-1">
        <Chip label={getLabel(month)} trailingIcon={ChevronDown} onPress={sheet.open} />
      </View>
      <IconButton
        variant="secondary"
        icon={ChevronRight}
        label={t('reports.period.next')}
        isDisabled={month === 12}
        onPress={() => onChange(month + 1)}
      />
      <ChoiceSheet
        {...sheet.control}
        title={t('reports.period.choose')}
        choices={MONTHS.map(value => ({value, label: getLabel(value)}))}
        value={month}
        onSelect={onChange}
      />
    </View>
  );
}

export function PeriodPicker(props: PeriodPickerProps) {
  const {t} = useTranslation();
  const {year, month, onChange} = props;
  const today = getToday();
  const latestMonth = getYear(today) === year ? getMonth(today) : 12;
  return (
    <>
      <SegmentedControl
        options={[
          {value: 'month', label: t('reports.period.month')},
          {value: 'year', label: t('reports.period.year')},
        ]}
        value={month === null ? 'year' : 'month'}
        onChange={unit => onChange(unit === 'year' ? null : (month ?? latestMonth))}
      />
      {month !== null && <MonthStepper {...props} month={month} />}
    </>
  );
}
