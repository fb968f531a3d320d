import type {ColorToken} from '@/theme/colors';
import {Pressable} from 'react-native';
import {Icon, type IconComponent, Spinner} from './Icon';
import {Text} from './Text';

const VARIANTS = {
  primary: {containerClass: 'bg-primary', color: 'on-primary'},
  secondary: {containerClass: 'border border-border bg-card', color: 'ink'},
  danger: {containerClass: 'border border-danger-border bg-card', color: 'danger'},
  text: {containerClass: '', color: 'accent'},
  onDark: {containerClass: 'bg-hero-track', color: 'on-primary'},
} satisfies Record<string, {containerClass: string; color: ColorToken}>;

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  /** "compact" is 44 high, for buttons inside cards. */
  size?: 'regular' | 'compact';
  icon?: IconComponent;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
  className = '',
}: ButtonProps) {
  const {containerClass, color} = VARIANTS[variant];
  const sizeClass = size === 'regular' ? 'min-h-14 px-5' : 'min-h-11 px-3';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-xl py-2 active:opacity-70 ${sizeClass} ${containerClass} ${isDisabled ? 'opacity-50' : ''} ${className}`}
    >
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon icon={icon} color={color} size={size === 'regular' ? 20 : 18} />
      )}
      <Text
        variant={size === 'regular' ? 'bodyStrong' : 'label'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps extends ButtonAction {
  icon: IconComponent;
  variant?: keyof typeof VARIANTS | 'plain';
  isDisabled?: boolean;
}

/** `label` is read by screen readers and not shown. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
}: IconButtonProps) {
  const {containerClass, color} =
    variant === 'plain' ? ({containerClass: '', color: 'ink'} as const) : VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${containerClass} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon icon={icon} color={color} size={22} />
    </Pressable>
  );
}
