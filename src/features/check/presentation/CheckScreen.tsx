import {YearSwitch} from '@/components/books/YearSwitch';
import {Badge} from '@/components/ui/Badge';
import {Button} from '@/components/ui/Button';
import {Card, ListCard} from '@/components/ui/Card';
import {EmptyState} from '@/components/ui/EmptyState';
import {IconDisc} from '@/components/ui/Icon';
import {ListRow} from '@/components/ui/ListRow';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import {Text} from '@/components/ui/Text';
import {useMainNavigation} from '@/navigation/routes';
import {CHECK_IDS, type CheckId} from '@aotoji/books/checks/catalog';
import type {CheckReport, FindingGroup} from '@aotoji/books/checks/report';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CheckCheck from 'lucide-react-native/icons/check-check';
import {formatNumber} from '@aotoji/books/yen';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CHECK_ICONS} from './checkIcons';
import {CheckRow} from './CheckRow';
import {FindingDetails} from './FindingDetails';
import {ReadinessCard} from './ReadinessCard';
import {ReportGate} from './ReportGate';
import {type FindingActions, useFindingActions} from './useFindingActions';

/** Routine work with many items: a row that opens the list. */
const ROW_CHECKS: readonly CheckId[] = ['needsReview', 'amountUnconfirmed', 'noEvidence'];
const ALWAYS_SHOWN_CHECKS: readonly CheckId[] = [...ROW_CHECKS, 'duplicate'];

/** A check's most urgent finding, and a link to its others. */
function GroupCard({group, actions}: {group: FindingGroup; actions: FindingActions}) {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const {check, findings, isError} = group;
  const tone = isError ? 'danger' : 'warning';
  return (
    <Card testID={`check-${check}`} isAlert={isError}>
      <View className="flex-row items-center gap-3">
        <IconDisc icon={CHECK_ICONS[check]} tone={tone} />
        <Text role="heading" aria-level={2} variant="bodyStrong" className="flex-1">
          {t(`check.checks.${check}`)}
        </Text>
        {isError && <Badge tone={tone} label={t('check.mustFix')} />}
        {!isError && findings.length > 1 && (
          <Badge tone={tone} label={t('common.itemCount', {count: findings.length})} />
        )}
      </View>
      {findings[0] && <FindingDetails finding={findings[0]} actions={actions} />}
      {findings.length > 1 && (
        <Button
          variant="text"
          size="compact"
          className="-my-2"
          label={t('check.seeOthers', {total: formatNumber(findings.length - 1)})}
          onPress={() => navigation.navigate('CheckGroup', {check})}
        />
      )}
    </Card>
  );
}

function CheckOverview({report}: {report: CheckReport}) {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const {actions, sheets} = useFindingActions(report);
  const isAllClear = report.openCount === 0;
  const cardGroups = report.groups.filter(group => !ROW_CHECKS.includes(group.check));
  const rowChecks = ALWAYS_SHOWN_CHECKS.filter(
    check => !cardGroups.some(group => group.check === check),
  );
  return (
    <Screen
      title={t('check.title')}
      headerRight={<YearSwitch />}
      footer={
        isAllClear && (
          <Button
            className="flex-1"
            icon={ChartColumn}
            label={t('check.allClear.openReports')}
            onPress={() => navigation.navigate('Reports')}
          />
        )
      }
    >
      <ReadinessCard report={report} />
      {!actions.canFix && !isAllClear && (
        <Notice
          tone="neutral"
          message={t('check.closedYear', {year: actions.year})}
          action={{
            label: t('common.years.openYearEnd'),
            onPress: () => navigation.navigate('YearEnd'),
          }}
        />
      )}
      {isAllClear && (
        <EmptyState
          icon={BadgeCheck}
          tone="success"
          title={t('check.allClear.title')}
          message={t('check.allClear.message', {count: CHECK_IDS.length})}
        />
      )}
      {cardGroups.map(group => (
        <GroupCard key={group.check} group={group} actions={actions} />
      ))}
      <ListCard>
        {rowChecks.map(check => (
          <CheckRow
            key={check}
            report={report}
            check={check}
            onOpen={() => navigation.navigate('CheckGroup', {check})}
          />
        ))}
      </ListCard>
      <ListCard>
        <ListRow
          icon={CheckCheck}
          tone="neutral"
          title={t('check.resolved.title')}
          trailing={<Badge label={t('common.itemCount', {count: report.resolved.length})} />}
          onPress={() => navigation.navigate('ResolvedFindings')}
        />
      </ListCard>
      {sheets}
    </Screen>
  );
}

export function CheckScreen() {
  const {t} = useTranslation();
  return (
    <ReportGate title={t('check.title')}>{report => <CheckOverview report={report} />}</ReportGate>
  );
}
