import {FieldError} from '@/components/form/FormField';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

/** A compact field: the label on the left, the control beside it and the error below. */
export function FieldRow({
  label,
  error,
  children,
}: {
  label: string;
  error?: string | null;
  children: ReactNode;
}) {
  return (
    <View className={error ? 'pb-2' : ''}>
      <View className="min-h-12 flex-row items-center gap-2">
        <Text variant="secondary" color="muted" className="min-w-12 shrink-0">
          {label}
        </Text>
        {children}
      </View>
      <FieldError error={error} />
    </View>
  );
}

export function PickerRow({
  label,
  value,
  error,
  className = '',
  onPress,
}: {
  label: string;
  value: string;
  error?: string | null;
  className?: string;
  onPress: () => void;
}) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      className={`max-w-full grow active:opacity-60 ${className}`}
    >
      <FieldRow label={label} error={error}>
        <Text variant="bodyStrong" className="shrink grow py-1.5">
          {value}
        </Text>
        <Icon icon={ChevronRight} color="muted" size={18} />
      </FieldRow>
    </Pressable>
  );
}
