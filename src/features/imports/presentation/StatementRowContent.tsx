import {Text} from '@/components/ui/Text';
import type {StatementRow} from '@aotoji/books/imports/readStatement';
import {formatYen} from '@aotoji/books/yen';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

interface StatementRowContentProps {
  row: Pick<StatementRow, 'description' | 'direction' | 'amountYen'>;
  subtitle: string;
  isMuted?: boolean;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

export function StatementRowContent({
  row,
  subtitle,
  isMuted = false,
  children,
}: StatementRowContentProps) {
  const {t} = useTranslation();
  const isIn = row.direction === 'in';
  const color = isMuted ? 'muted' : 'ink';
  return (
    <View className="flex-1 gap-0.5">
      <View className="flex-row gap-3">
        <Text variant="label" color={color} numberOfLines={2} className="min-w-0 flex-1">
          {row.description || t('imports.noDescription')}
        </Text>
        <Text variant="label" color={isIn && !isMuted ? 'success' : color} className="shrink-0">
          {(isIn ? '+' : '−') + formatYen(row.amountYen)}
        </Text>
      </View>
      <Text variant="caption" color="muted">
        {subtitle}
      </Text>
      {children}
    </View>
  );
}
