import {Icon, IconDisc} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {useIsNarrowScreen} from '@/hooks/useIsNarrowScreen';
import {useMainNavigation} from '@/navigation/routes';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileDown from 'lucide-react-native/icons/file-down';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

const INPUT_SHORTCUTS = [
  {labelKey: 'home.simpleEntry', icon: PencilLine, screen: 'SimpleEntry'},
  {labelKey: 'home.import', icon: FileDown, screen: 'Import'},
  {labelKey: 'home.transport', icon: CalendarDays, screen: 'TransportCalendar'},
] as const;

const SECTION_SHORTCUTS = [
  {labelKey: 'home.journal', icon: BookOpen, screen: 'Journal'},
  {labelKey: 'home.reports', icon: ChartColumn, screen: 'Reports'},
  {labelKey: 'home.yearEnd', icon: CalendarCheck, screen: 'YearEnd'},
  {labelKey: 'home.consult', icon: MessageCircleQuestionMark, screen: 'Consult'},
  {labelKey: 'home.templates', icon: Bookmark, screen: 'Templates'},
] as const;

export function InputShortcuts() {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const isNarrow = useIsNarrowScreen();
  return (
    <View className="flex-row gap-2">
      {INPUT_SHORTCUTS.map(({labelKey, icon, screen}) => (
        <Pressable
          key={screen}
          role="button"
          onPress={() => navigation.navigate(screen)}
          className="flex-1 items-center gap-1.5 rounded-2xl border border-border bg-card py-3 active:opacity-60"
        >
          <IconDisc icon={icon} size={36} />
          <Text variant={isNarrow ? 'captionStrong' : 'label'} className="text-center">
            {t(labelKey)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

export function SectionShortcuts() {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  return (
    <View className="-mx-3 flex-row">
      {SECTION_SHORTCUTS.map(({labelKey, icon, screen}) => (
        <Pressable
          key={screen}
          role="button"
          onPress={() => navigation.navigate(screen)}
          className="flex-1 items-center gap-1 active:opacity-60"
        >
          <View className="h-11 w-11 items-center justify-center rounded-full border border-border bg-card">
            <Icon icon={icon} color="label" />
          </View>
          <Text variant="caption" color="label" className="text-center">
            {t(labelKey)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
