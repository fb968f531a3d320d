import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import type {ButtonAction} from './Button';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';

interface ChipProps extends ButtonAction {
  /** Given, the chip is a radio option; omitted, a button. */
  isSelected?: boolean;
  trailingIcon?: IconComponent;
}

export function Chip({label, onPress, isSelected, trailingIcon}: ChipProps) {
  const color = isSelected ? 'on-primary' : 'ink';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1 rounded-3xl border px-3 py-1 active:opacity-70 ${isSelected ? 'border-primary bg-primary' : 'border-border bg-card'}`}
    >
      <Text variant={isSelected ? 'label' : 'secondary'} color={color} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
    </Pressable>
  );
}

export function ChipRow({children}: {children: ReactNode}) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
