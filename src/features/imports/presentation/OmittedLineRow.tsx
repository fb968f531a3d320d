import {Text} from '@/components/ui/Text';
import type {OmittedLine} from '@aotoji/books/imports/readStatement';
import type {SkipReason} from '@aotoji/books/imports/rowFilters';
import type {UnreadReason} from '@aotoji/books/imports/rowOutcome';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

const MAX_SHOWN_TEXT_LENGTH = 200;

export function OmittedLineRow({
  omittedLine: {line, text, reason},
  isUnread,
}: {
  omittedLine: OmittedLine<UnreadReason | SkipReason>;
  isUnread: boolean;
}) {
  const {t} = useTranslation();
  return (
    <View className="gap-0.5 py-3">
      <Text variant="label" color={isUnread ? 'danger' : 'ink'}>
        {t('imports.lineReason', {line, reason: t(`imports.reasons.${reason}`)})}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={3}>
        {text.slice(0, MAX_SHOWN_TEXT_LENGTH)}
      </Text>
    </View>
  );
}
