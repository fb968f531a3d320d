import {useDescribeEntry} from '@/components/books/useDescribeEntry';
import {Badge} from '@/components/ui/Badge';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/i18n/useFormatters';
import {useBooks} from '@/store/hooks';
import {getAccount} from '@aotoji/books/books';
import type {PreviewRow} from '@aotoji/books/imports/preview';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {StatementRowContent} from '../StatementRowContent';

interface PreviewRowItemProps {
  row: PreviewRow;
  isChosen: boolean;
  /** Chosen, but past the quota. */
  isDeferred: boolean;
  onChange: (isChosen: boolean) => void;
}

export function PreviewRowItem({row, isChosen, isDeferred, onChange}: PreviewRowItemProps) {
  const {t} = useTranslation();
  const {formatMonthDay, formatAccount, joinParts} = useFormatters();
  const books = useBooks();
  const describeEntry = useDescribeEntry();
  const {importRow, category, exclusionReason, duplicate} = row;
  const flags = exclusionReason ? [] : importRow.flags;
  const isAccountGuessed = row.isAccountGuessed && !exclusionReason;
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChosen}
      onPress={() => onChange(!isChosen)}
      className="min-h-14 flex-row gap-3 py-3 active:opacity-60"
    >
      <Icon
        icon={isChosen ? SquareCheck : Square}
        color={isChosen ? 'accent' : 'muted'}
        size={22}
      />
      <StatementRowContent
        row={importRow}
        isMuted={!isChosen}
        subtitle={joinParts(
          formatMonthDay(importRow.date),
          category !== 'ordinary' && category !== 'fare' && t(`imports.categories.${category}`),
          formatAccount(getAccount(books, row.accountId)),
        )}
      >
        {(exclusionReason || isDeferred || isAccountGuessed || flags.length > 0) && (
          <View className="flex-row flex-wrap gap-1 pt-0.5">
            {exclusionReason && <Badge label={t(`imports.exclusions.${exclusionReason}`)} />}
            {isDeferred && <Badge label={t('imports.unprocessed')} />}
            {isAccountGuessed && <Badge tone="warning" label={t('imports.accountGuessed')} />}
            {flags.map(flag => (
              <Badge key={flag} tone="warning" label={t(`common.flags.${flag}`)} />
            ))}
          </View>
        )}
        {duplicate && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {t('imports.preview.duplicateOf', {summary: describeEntry(duplicate)})}
          </Text>
        )}
      </StatementRowContent>
    </Pressable>
  );
}
