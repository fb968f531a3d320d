import {Badge} from '@/components/ui/Badge';
import {ListCard} from '@/components/ui/Card';
import {ListRow} from '@/components/ui/ListRow';
import {ProgressBar} from '@/components/ui/ProgressBar';
import {Text} from '@/components/ui/Text';
import {useOpenFindingCount} from '@/features/check/presentation/useOpenFindingCount';
import {useIsNarrowScreen} from '@/hooks/useIsNarrowScreen';
import {useMainNavigation} from '@/navigation/routes';
import {usePlan} from '@/store/usePlan';
import type {Books} from '@aotoji/books/books';
import {formatNumber} from '@aotoji/books/yen';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ReceiptJapaneseYen from 'lucide-react-native/icons/receipt-japanese-yen';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

function QuotaRow() {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const {plan, remainingCount} = usePlan();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Plan')}
      className="min-h-11 gap-1 py-3 active:opacity-60"
    >
      <View className="flex-row justify-between gap-2">
        <Text variant="caption" color="muted" className="shrink">
          {t('home.quota')}
        </Text>
        <Text testID="quota-usage" variant="captionStrong">
          {plan
            ? t('plan.usage', {used: formatNumber(plan.used), limit: formatNumber(plan.limit)})
            : '—'}
        </Text>
      </View>
      <ProgressBar
        isWarning={remainingCount === 0}
        fraction={plan ? plan.used / plan.limit : 0}
        label={t('home.quota')}
      />
    </Pressable>
  );
}

/** What is waiting for the user: drafts, pre-filing findings and the month's quota. */
export function StatusCard({entries, year}: {entries: Books['entries']; year: number}) {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const draftCount = useMemo(
    () => [...entries.values()].filter(entry => entry.status === 'draft').length,
    [entries],
  );
  const findingCount = useOpenFindingCount(year);
  const hasChevron = !useIsNarrowScreen();
  const checkTone = findingCount ? 'warning' : 'success';
  return (
    <ListCard>
      <ListRow
        hasChevron={hasChevron}
        icon={ReceiptJapaneseYen}
        title={t('home.drafts')}
        trailing={
          draftCount > 0 ? (
            <Badge tone="accent" label={t('common.itemCount', {count: draftCount})} />
          ) : (
            <Text variant="caption" color="muted">
              {t('home.none')}
            </Text>
          )
        }
        onPress={() => navigation.navigate('DraftList')}
      />
      <ListRow
        hasChevron={hasChevron}
        icon={ListChecks}
        tone={findingCount === null ? 'neutral' : checkTone}
        title={t('home.check')}
        trailing={
          findingCount !== null && (
            <Badge
              tone={checkTone}
              label={
                findingCount > 0
                  ? t('common.itemCount', {count: findingCount})
                  : t('home.checkClear')
              }
            />
          )
        }
        onPress={() => navigation.navigate('Check')}
      />
      <QuotaRow />
    </ListCard>
  );
}
