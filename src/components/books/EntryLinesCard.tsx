import {useFormatters} from '@/i18n/useFormatters';
import {useBooks} from '@/store/hooks';
import {getAccount} from '@aotoji/books/books';
import {computeImbalanceYen} from '@aotoji/books/entries/lines';
import type {EntryLine, Side} from '@aotoji/books/records/entry';
import {formatNumber, formatYen} from '@aotoji/books/yen';
import Equal from 'lucide-react-native/icons/equal';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../ui/Badge';
import {Card} from '../ui/Card';
import {Text} from '../ui/Text';

function SideColumn({side, lines}: {side: Side; lines: readonly EntryLine[]}) {
  const {t} = useTranslation();
  const {formatAccount} = useFormatters();
  const books = useBooks();
  return (
    <View testID={`${side}-lines`} className="flex-1 gap-1">
      <Text variant="caption" color="muted">
        {t(`common.${side}`)}
      </Text>
      {lines
        .filter(line => line.side === side)
        .map((line, index) => (
          <View key={index}>
            <View className="flex-row flex-wrap items-baseline gap-x-2">
              <Text variant="secondary" className="shrink">
                {formatAccount(getAccount(books, line.accountId))}
              </Text>
              <Text variant="label" className="ml-auto">
                {formatNumber(line.amountYen)}
              </Text>
            </View>
            {line.taxCategory !== 'outside' && (
              <Text variant="caption" color="muted">
                {t(`accounts.taxCategories.${line.taxCategory}`)}
              </Text>
            )}
          </View>
        ))}
    </View>
  );
}

/** Debits beside credits, with a badge for balanced or for the difference. */
export function EntryLinesCard({lines, title}: {lines: readonly EntryLine[]; title?: string}) {
  const {t} = useTranslation();
  const imbalanceYen = Math.abs(computeImbalanceYen(lines));
  const badge =
    imbalanceYen === 0 ? (
      <Badge tone="success" icon={Equal} label={t('common.balanced')} />
    ) : (
      <Badge tone="danger" label={t('common.imbalance', {amount: formatYen(imbalanceYen)})} />
    );
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="label" color="label">
          {title ?? t('common.resultingEntry')}
        </Text>
        {lines.length > 0 && badge}
      </View>
      {lines.length === 0 ? (
        <Text variant="secondary" color="muted">
          {t('common.linesPending')}
        </Text>
      ) : (
        <View className="-mt-1 flex-row gap-3">
          <SideColumn side="debit" lines={lines} />
          <View className="w-px bg-border" />
          <SideColumn side="credit" lines={lines} />
        </View>
      )}
    </Card>
  );
}
