import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/i18n/useFormatters';
import type {ColorToken} from '@/theme/colors';
import {getDayOfMonth} from '@aotoji/books/dates';
import type {FareMark} from '@aotoji/books/simpleEntry/fares';
import Check from 'lucide-react-native/icons/check';
import CircleSmall from 'lucide-react-native/icons/circle-small';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {buildMonthGrid} from '../../domain/calendarMonth';

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
type Weekday = (typeof WEEKDAYS)[number];

const WEEKEND_COLORS: Partial<Record<Weekday, ColorToken>> = {sun: 'danger', sat: 'accent'};
const MARK_ICONS = {
  sameRoute: {icon: Check, color: 'success'},
  otherFare: {icon: CircleSmall, color: 'muted'},
} as const;

interface DayCellProps {
  date: string;
  weekday: Weekday;
  mark: FareMark | undefined;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function DayCell({date, weekday, mark, isSelected, isDisabled, onPress}: DayCellProps) {
  const {t} = useTranslation();
  const {formatMonthDay, joinParts} = useFormatters();
  const weekendColor = WEEKEND_COLORS[weekday];
  const restingClass = weekendColor ? 'bg-page' : 'bg-card';
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={joinParts(
        formatMonthDay(date),
        t(`entry.calendar.weekdays.${weekday}`),
        mark && t(`entry.calendar.marks.${mark}`),
      )}
      disabled={isDisabled}
      onPress={onPress}
      className={`flex-1 p-0.5 active:opacity-60 ${isDisabled ? 'opacity-50' : ''}`}
    >
      <View
        className={`min-h-11 items-center rounded-xl pt-1 ${isSelected ? 'bg-primary' : restingClass}`}
      >
        <Text
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'on-primary' : weekendColor}
        >
          {getDayOfMonth(date)}
        </Text>
        {mark && (
          <Icon
            icon={MARK_ICONS[mark].icon}
            color={isSelected ? 'on-primary' : MARK_ICONS[mark].color}
            size={14}
          />
        )}
      </View>
    </Pressable>
  );
}

interface MonthGridProps {
  firstDay: string;
  marks: ReadonlyMap<string, FareMark>;
  selectedDates: readonly string[];
  isDisabled: boolean;
  onToggle: (date: string) => void;
}

export function MonthGrid({firstDay, marks, selectedDates, isDisabled, onToggle}: MonthGridProps) {
  const {t} = useTranslation();
  return (
    <View>
      <View className="flex-row pb-1">
        {WEEKDAYS.map(weekday => (
          <Text
            key={weekday}
            variant="captionStrong"
            color={WEEKEND_COLORS[weekday] ?? 'muted'}
            className="flex-1 text-center"
          >
            {t(`entry.calendar.weekdays.${weekday}`)}
          </Text>
        ))}
      </View>
      {buildMonthGrid(firstDay).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {WEEKDAYS.map((weekday, index) => {
            const date = week[index];
            return date ? (
              <DayCell
                key={weekday}
                date={date}
                weekday={weekday}
                mark={marks.get(date)}
                isSelected={selectedDates.includes(date)}
                isDisabled={isDisabled}
                onPress={() => onToggle(date)}
              />
            ) : (
              <View key={weekday} className="flex-1 p-0.5" />
            );
          })}
        </View>
      ))}
      <View className="flex-row flex-wrap justify-center gap-x-4 pt-1">
        {(['sameRoute', 'otherFare'] as const).map(mark => (
          <View key={mark} className="flex-row items-center gap-1">
            <Icon {...MARK_ICONS[mark]} size={14} />
            <Text variant="caption" color="muted">
              {t(`entry.calendar.marks.${mark}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
