import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '../ui/Text';

interface TransactionSummaryProps {
  title: string;
  amountText: string;
  isIncoming: boolean;
  subtitle: string;
  isMuted?: boolean;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

/** The text of a draft's or statement's row. Badges go below it, so that they cannot narrow it. */
export function TransactionSummary({
  title,
  amountText,
  isIncoming,
  subtitle,
  isMuted = false,
  children,
}: TransactionSummaryProps) {
  const color = isMuted ? 'muted' : 'ink';
  return (
    <View className="flex-1 gap-0.5">
      <View className="flex-row gap-3">
        <Text variant="label" color={color} numberOfLines={2} className="min-w-0 flex-1">
          {title}
        </Text>
        <Text
          variant="label"
          color={isIncoming && !isMuted ? 'success' : color}
          className="shrink-0"
        >
          {amountText}
        </Text>
      </View>
      <Text variant="caption" color="muted">
        {subtitle}
      </Text>
      {children}
    </View>
  );
}
