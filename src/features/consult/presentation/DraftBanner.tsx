import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/i18n/useFormatters';
import type {AttachedDraft} from '@aotoji/books/api/consult';
import {formatYen} from '@aotoji/books/yen';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

export function DraftBanner({draft: {shop, amountYen, date}}: {draft: AttachedDraft}) {
  const {t} = useTranslation();
  const {formatMonthDay, joinParts} = useFormatters();
  return (
    <View testID="attached-draft" className="rounded-2xl bg-hero px-4 py-2.5">
      <Text variant="caption" color="hero-label">
        {joinParts(t('consult.attachedDraft'), date && formatMonthDay(date))}
      </Text>
      <View className="flex-row items-center gap-3">
        <Text variant="bodyStrong" color="on-primary" numberOfLines={1} className="flex-1">
          {shop || t('consult.noShop')}
        </Text>
        <Text variant="bodyStrong" color="on-primary">
          {amountYen === null ? t('common.flags.amountUnconfirmed') : formatYen(amountYen)}
        </Text>
      </View>
    </View>
  );
}
