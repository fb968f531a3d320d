import {type Tone, TONES} from '@/theme/colors';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';
import {Button, type ButtonAction} from './Button';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';

const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: ButtonAction;
}

/** An inline message. Give it an action wherever the user has to do something. */
export function Notice({message, tone = 'accent', icon = TONE_ICONS[tone], action}: NoticeProps) {
  const {color, backgroundClass} = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`gap-2 rounded-xl p-3 ${backgroundClass}`}
    >
      <View className="flex-row gap-2">
        <View className="pt-0.5">
          <Icon icon={icon} color={color} size={18} />
        </View>
        <Text variant="secondary" color={color} className="flex-1">
          {message}
        </Text>
      </View>
      {action && <Button variant="secondary" size="compact" {...action} />}
    </View>
  );
}
