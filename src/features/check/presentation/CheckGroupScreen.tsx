import {Badge} from '@/components/ui/Badge';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {Screen} from '@/components/ui/Screen';
import type {ScreenProps} from '@/navigation/routes';
import type {CheckId} from '@aotoji/books/checks/catalog';
import {type CheckReport, listOpenFindings} from '@aotoji/books/checks/report';
import {formatNumber} from '@aotoji/books/yen';
import {FlashList} from '@shopify/flash-list';
import CheckCheck from 'lucide-react-native/icons/check-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FindingDetails} from './FindingDetails';
import {PassedState} from './PassedState';
import {ReportGate} from './ReportGate';
import {useFindingActions} from './useFindingActions';

function FindingList({report, check}: {report: CheckReport; check: CheckId}) {
  const {t} = useTranslation();
  const {actions, sheets} = useFindingActions(report);
  const findings = listOpenFindings(report, check);
  const count = findings.length;
  return (
    <Screen
      title={t(`check.checks.${check}`)}
      headerRight={count > 0 && <Badge tone="warning" label={t('common.itemCount', {count})} />}
      isScrollable={false}
      footer={
        count > 1 && (
          <Button
            variant="secondary"
            className="flex-1"
            icon={CheckCheck}
            label={t('check.resolve.all', {total: formatNumber(count)})}
            onPress={() => actions.openResolve(findings)}
          />
        )
      }
    >
      <FlashList
        keyboardShouldPersistTaps="handled"
        data={findings}
        keyExtractor={finding => finding.key}
        ListEmptyComponent={PassedState}
        renderItem={({item}) => (
          <View className="px-5 pb-3">
            <Card testID="finding" isAlert={item.isError}>
              <FindingDetails finding={item} actions={actions} />
            </Card>
          </View>
        )}
      />
      {sheets}
    </Screen>
  );
}

export function CheckGroupScreen({route}: ScreenProps<'CheckGroup'>) {
  const {t} = useTranslation();
  const {check} = route.params;
  return (
    <ReportGate title={t(`check.checks.${check}`)}>
      {report => <FindingList report={report} check={check} />}
    </ReportGate>
  );
}
