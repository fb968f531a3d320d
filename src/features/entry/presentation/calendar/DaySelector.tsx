import {YearNotice} from '@/components/books/YearNotice';
import {Button, IconButton} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/i18n/useFormatters';
import {getToday} from '@/services/today';
import {useBooks, useSelectedYear} from '@/store/hooks';
import {addMonths} from '@aotoji/books/dates';
import type {FareMark} from '@aotoji/books/simpleEntry/fares';
import {isInOpenYear} from '@aotoji/books/years';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {getInitialMonth, listWeekdayDates} from '../../domain/calendarMonth';
import {MonthGrid} from './MonthGrid';

/** Below this window width, seven 44-point cells fit only without the screen's gutters. */
const MIN_INSET_WIDTH = 366;

interface DaySelectorProps {
  marks: ReadonlyMap<string, FareMark>;
  /** May span several months. */
  selectedDates: readonly string[];
  onChange: (dates: string[]) => void;
}

export function DaySelector({marks, selectedDates, onChange}: DaySelectorProps) {
  const {t} = useTranslation();
  const {formatYearMonth} = useFormatters();
  const isNarrow = useWindowDimensions().width < MIN_INSET_WIDTH;
  const year = useSelectedYear();
  const [firstDay, setFirstDay] = useState(() => getInitialMonth(year, getToday()));
  const isYearOpen = isInOpenYear(useBooks(), firstDay);

  function toggleDate(date: string) {
    const otherDates = selectedDates.filter(other => other !== date);
    onChange(selectedDates.includes(date) ? otherDates : [...otherDates, date]);
  }

  function selectWeekdays() {
    const dates = listWeekdayDates(firstDay).filter(date => marks.get(date) !== 'sameRoute');
    onChange([...new Set([...selectedDates, ...dates])]);
  }

  return (
    <>
      <View
        className={`gap-1 border-border bg-card pb-3 pt-1 ${isNarrow ? '-mx-5 border-y px-1' : 'rounded-2xl border px-2'}`}
      >
        <View className="flex-row items-center">
          <IconButton
            icon={ChevronLeft}
            label={t('entry.calendar.previousMonth')}
            onPress={() => setFirstDay(addMonths(firstDay, -1))}
          />
          <Text role="heading" aria-level={2} variant="bodyStrong" className="flex-1 text-center">
            {formatYearMonth(firstDay)}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('entry.calendar.nextMonth')}
            onPress={() => setFirstDay(addMonths(firstDay, 1))}
          />
        </View>
        <MonthGrid
          firstDay={firstDay}
          marks={marks}
          selectedDates={selectedDates}
          isDisabled={!isYearOpen}
          onToggle={toggleDate}
        />
      </View>
      <YearNotice date={firstDay} />
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          size="compact"
          className="flex-1"
          label={t('entry.calendar.selectWeekdays')}
          isDisabled={!isYearOpen}
          onPress={selectWeekdays}
        />
        <Button
          variant="secondary"
          size="compact"
          className="min-w-24"
          label={t('common.clear')}
          isDisabled={selectedDates.length === 0}
          onPress={() => onChange([])}
        />
      </View>
    </>
  );
}
