import type {Tone} from '@/theme/colors';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {Icon, type IconComponent, IconDisc} from './Icon';
import {Text} from './Text';

const ROW_CLASS = 'min-h-14 flex-row items-center gap-3 py-2.5';

interface RowContent {
  title: string;
  subtitle?: string;
  /** Truncates the title and the subtitle. Use it for text that users wrote. */
  numberOfLines?: number;
  trailing?: ReactNode;
}

function RowBody({title, subtitle, numberOfLines, trailing}: RowContent) {
  return (
    <>
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={numberOfLines}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
}

interface ListRowProps extends RowContent {
  icon?: IconComponent;
  tone?: Tone;
  /** Replaces the icon disc. */
  leading?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
}

export function ListRow({
  icon,
  tone,
  leading,
  onPress,
  hasChevron = onPress !== undefined,
  ...content
}: ListRowProps) {
  const children = (
    <>
      {icon ? <IconDisc icon={icon} tone={tone} /> : leading}
      <RowBody {...content} />
      {hasChevron && <Icon icon={ChevronRight} color="muted" size={18} />}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS}>{children}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${ROW_CLASS} active:opacity-60`}>
      {children}
    </Pressable>
  );
}

interface OptionRowProps extends RowContent {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({role = 'radio', isSelected, onPress, ...content}: OptionRowProps) {
  const [emptyIcon, selectedIcon] =
    role === 'radio' ? [Circle, CircleCheck] : [Square, SquareCheck];
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`${ROW_CLASS} active:opacity-60`}
    >
      <Icon
        icon={isSelected ? selectedIcon : emptyIcon}
        color={isSelected ? 'accent' : 'muted'}
        size={22}
      />
      <RowBody {...content} />
    </Pressable>
  );
}

/** The whole row is the switch, so the touch target is not just the small track. */
export function SwitchRow({
  isOn,
  onChange,
  ...content
}: RowContent & {isOn: boolean; onChange: (isOn: boolean) => void}) {
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className={`${ROW_CLASS} active:opacity-60`}
    >
      <RowBody {...content} />
      <View
        className={`h-7 w-12 justify-center rounded-full border-2 ${isOn ? 'items-end border-primary bg-primary' : 'items-start border-muted bg-page'}`}
      >
        <View
          className={`rounded-full ${isOn ? 'h-6 w-6 bg-on-primary' : 'ml-1 h-4 w-4 bg-muted'}`}
        />
      </View>
    </Pressable>
  );
}
