import {useIsNarrowScreen} from '@/hooks/useIsNarrowScreen';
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

interface SideLinesProps {
  side: Side;
  lines: readonly EntryLine[];
  isColumn: boolean;
}

function SideLines({side, lines, isColumn}: SideLinesProps) {
  const {t} = useTranslation();
  const {formatAccount} = useFormatters();
  const books = useBooks();
  return (
    <View testID={`${side}-lines`} className={`gap-1 ${isColumn ? 'flex-1' : ''}`}>
      <Text variant="caption" color="muted">
        {t(`common.${side}`)}
      </Text>
      {lines
        .filter(line => line.side === side)
        .map((line, index) => (
          <View key={index}>
            <View className={`flex-row items-baseline gap-x-2 ${isColumn ? 'flex-wrap' : ''}`}>
              <Text variant="secondary" className="shrink">
                {formatAccount(getAccount(books, line.accountId))}
              </Text>
              <Text variant="label" className="ml-auto">
                {formatNumber(line.amountYen)}
              </Text>
            </View>
            {line.taxCategory !== 'outside' && (
              <Text variant="caption" color="muted">
                {t('journal.lineTax', {category: t(`accounts.taxCategories.${line.taxCategory}`)})}
              </Text>
            )}
          </View>
        ))}
    </View>
  );
}

/** An English account name includes the Japanese one, so it needs the card's whole width. */
function BothSides({lines}: {lines: readonly EntryLine[]}) {
  const {language} = useFormatters();
  const isNarrow = useIsNarrowScreen();
  const isColumn = language === 'ja' && !isNarrow;
  return (
    <View className={`-mt-1 ${isColumn ? 'flex-row gap-3' : 'gap-2'}`}>
      <SideLines side="debit" lines={lines} isColumn={isColumn} />
      <View className={`bg-border ${isColumn ? 'w-px' : 'h-px'}`} />
      <SideLines side="credit" lines={lines} isColumn={isColumn} />
    </View>
  );
}

/** Debits and credits, with a badge for balanced or for the difference. */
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
        <BothSides lines={lines} />
      )}
    </Card>
  );
}
