import {type Tone, TONES} from '@/theme/colors';
import {View} from 'react-native';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}) {
  const {color, backgroundClass} = TONES[tone];
  return (
    <View className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${backgroundClass}`}>
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </View>
  );
}
