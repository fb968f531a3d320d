import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {EmptyState} from '@/components/ui/EmptyState';
import {ListRow} from '@/components/ui/ListRow';
import {Screen} from '@/components/ui/Screen';
import {Text} from '@/components/ui/Text';
import {showToast} from '@/components/ui/Toast';
import {useAction} from '@/hooks/useAction';
import {useFormatters} from '@/i18n/useFormatters';
import {useSaveChange} from '@/store/hooks';
import type {ResolvedFinding} from '@aotoji/books/checks/report';
import {reopenFinding} from '@aotoji/books/checks/resolutions';
import {FlashList} from '@shopify/flash-list';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CHECK_ICONS} from './checkIcons';
import {FindingEntries} from './EntryTiles';
import {ReportGate} from './ReportGate';
import {useFindingText} from './useFindingText';

function ResolvedCard({finding, resolution}: ResolvedFinding) {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormatters();
  const saveChange = useSaveChange();
  const {problem} = useFindingText(finding);
  const undoResolution = useAction(async () => {
    await saveChange(books => reopenFinding(books, finding));
    showToast({message: t('check.resolved.reopened')});
  });
  return (
    <View className="px-5 pb-3">
      <Card>
        <View className="-my-2.5">
          <ListRow
            icon={CHECK_ICONS[finding.check]}
            tone="neutral"
            title={t(`check.checks.${finding.check}`)}
            subtitle={formatTimestamp(resolution.resolvedAt)}
          />
        </View>
        <Text variant="secondary" color="muted">
          {problem}
        </Text>
        <FindingEntries finding={finding} />
        {resolution.reason !== '' && (
          <Text variant="secondary">{t('check.resolved.reason', {reason: resolution.reason})}</Text>
        )}
        <Button
          variant="secondary"
          size="compact"
          icon={Undo2}
          label={t('check.resolved.reopen')}
          onPress={undoResolution.run}
        />
      </Card>
    </View>
  );
}

export function ResolvedFindingsScreen() {
  const {t} = useTranslation();
  const title = t('check.resolved.title');
  return (
    <ReportGate title={title}>
      {({resolved}) => (
        <Screen title={title} isScrollable={resolved.length === 0}>
          {resolved.length === 0 ? (
            <EmptyState
              icon={CheckCheck}
              title={t('check.resolved.emptyTitle')}
              message={t('check.resolved.emptyMessage')}
            />
          ) : (
            <FlashList
              data={resolved}
              keyExtractor={({resolution}) => resolution.id}
              renderItem={({item}) => <ResolvedCard {...item} />}
            />
          )}
        </Screen>
      )}
    </ReportGate>
  );
}
