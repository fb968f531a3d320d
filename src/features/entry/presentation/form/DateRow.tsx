import {YearNotice} from '@/components/books/YearNotice';
import {FieldRow} from '@/components/form/FieldRow';
import {IconButton} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {useIsNarrowScreen} from '@/hooks/useIsNarrowScreen';
import {useFormatters} from '@/i18n/useFormatters';
import {useServices} from '@/services/context';
import {useBooks} from '@/store/hooks';
import {addDays} from '@aotoji/books/dates';
import {isInOpenYear} from '@aotoji/books/years';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

/** Tapping the date opens the picker; the arrows move it by a day. */
export function DateRow({date, onChange}: {date: string; onChange: (date: string) => void}) {
  const {t} = useTranslation();
  const {formatFullDate} = useFormatters();
  const {DateInput} = useServices();
  const isNarrow = useIsNarrowScreen();
  return (
    <View className={isInOpenYear(useBooks(), date) ? '' : 'pb-3'}>
      <View className="-mr-3 flex-row items-center">
        <View className="flex-1">
          <DateInput value={date} onChange={onChange} accessibilityLabel={t('common.date')}>
            <FieldRow label={t('common.date')}>
              <Text variant={isNarrow ? 'label' : 'bodyStrong'} className="flex-1">
                {formatFullDate(date)}
              </Text>
            </FieldRow>
          </DateInput>
        </View>
        <IconButton
          icon={ChevronLeft}
          label={t('entry.form.previousDay')}
          onPress={() => onChange(addDays(date, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('entry.form.nextDay')}
          onPress={() => onChange(addDays(date, 1))}
        />
      </View>
      <YearNotice date={date} />
    </View>
  );
}
