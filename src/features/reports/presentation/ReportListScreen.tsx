import {YearSwitch} from '@/components/books/YearSwitch';
import {ListCard} from '@/components/ui/Card';
import type {IconComponent} from '@/components/ui/Icon';
import {ListRow} from '@/components/ui/ListRow';
import {Screen} from '@/components/ui/Screen';
import {SectionHeader} from '@/components/ui/SectionHeader';
import type {ScreenProps} from '@/navigation/routes';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Percent from 'lucide-react-native/icons/percent';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Scale from 'lucide-react-native/icons/scale';
import Sigma from 'lucide-react-native/icons/sigma';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {REPORT_GROUPS, type ReportGroupId, type ReportId} from '../domain/report';

const REPORT_ICONS: Record<ReportId, IconComponent> = {
  profitAndLoss: TrendingUp,
  balanceSheet: Scale,
  monthlyTrend: ChartColumn,
  cashFlow: ArrowLeftRight,
  capitalMovement: PiggyBank,
  blueReturn: FileText,
  consumptionTax: Percent,
  journal: BookOpen,
  generalLedger: LibraryBig,
  trialBalance: Sigma,
  cashBook: Wallet,
  depositBook: Landmark,
  counterpartyLedger: Users,
};

export function ReportListScreen({navigation}: ScreenProps<'Reports'>) {
  const {t} = useTranslation();
  return (
    <Screen title={t('reports.title')} headerRight={<YearSwitch />}>
      {Object.entries(REPORT_GROUPS).map(([groupId, reportIds]) => (
        <Fragment key={groupId}>
          <SectionHeader title={t(`reports.groups.${groupId as ReportGroupId}`)} />
          <ListCard>
            {reportIds.map(reportId => (
              <ListRow
                key={reportId}
                icon={REPORT_ICONS[reportId]}
                title={t(`reports.names.${reportId}`)}
                subtitle={t(`reports.purposes.${reportId}`)}
                onPress={() => navigation.navigate('Report', {reportId})}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </Screen>
  );
}
