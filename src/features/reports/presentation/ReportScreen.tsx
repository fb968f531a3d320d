import {YearSwitch} from '@/components/books/YearSwitch';
import {EmptyState} from '@/components/ui/EmptyState';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/i18n/useFormatters';
import type {ScreenProps} from '@/navigation/routes';
import {useBooks, useSelectedYear} from '@/store/hooks';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {buildReport} from '../domain/buildReport';
import {createReportContext, isYearToDateReport} from '../domain/reportContext';
import {DraftNotice} from './DraftNotice';
import {ExportButtons} from './ExportButtons';
import {PeriodPicker} from './PeriodPicker';
import {ReportSummary} from './ReportSummary';
import {ReportTables} from './ReportTables';
import {ConsumptionTaxSettings} from './settings/ConsumptionTaxSettings';
import {DeductionSettings} from './settings/DeductionSettings';
import {useOpenReportLink} from './useOpenReportLink';

export function ReportScreen({navigation, route: {params: request}}: ScreenProps<'Report'>) {
  const {t} = useTranslation();
  const {language} = useFormatters();
  const books = useBooks();
  const year = useSelectedYear();
  const openLink = useOpenReportLink();
  const [pageIndex, setPageIndex] = useState(0);
  const context = useMemo(
    () => createReportContext({books, year, request, language, t}),
    [books, year, request, language, t],
  );
  const report = useMemo(() => buildReport(context), [context]);
  const {reportId, month = null} = request;
  const pages = report.pages.filter(({isExportOnly}) => !isExportOnly);
  const page = pages[pageIndex];
  const nextHeading = pages[pageIndex + 1]?.heading;

  if (report.notApplicable) {
    const {action, ...explanation} = report.notApplicable;
    return (
      <Screen title={t(`reports.names.${reportId}`)} headerRight={<YearSwitch />}>
        <EmptyState
          icon={explanation.tone === 'success' ? CircleCheck : TriangleAlert}
          {...explanation}
          action={{label: action.label, onPress: () => openLink(action.link)}}
        />
      </Screen>
    );
  }

  const header = (
    <View className="gap-3 px-5">
      <Text variant="secondary" color="muted">
        {t(`reports.purposes.${reportId}`)}
      </Text>
      <PeriodPicker
        year={year}
        month={month}
        isYearToDate={isYearToDateReport(reportId)}
        onChange={selectedMonth => navigation.setParams({month: selectedMonth})}
      />
      <ReportSummary context={context} report={report} />
      {reportId === 'blueReturn' && <DeductionSettings year={year} />}
      {reportId === 'consumptionTax' && (
        <ConsumptionTaxSettings year={year} salesGroups={report.salesGroups} />
      )}
      <DraftNotice range={context.range} />
      {!page && (
        <EmptyState
          icon={NotebookPen}
          title={t('reports.emptyTitle')}
          message={t('reports.emptyMessage')}
          action={{label: t('home.simpleEntry'), onPress: () => navigation.navigate('SimpleEntry')}}
        />
      )}
      {page?.heading && (
        <>
          <SegmentedControl
            options={pages.map(({heading}, index) => ({
              value: index,
              label: heading?.tab ?? '',
            }))}
            value={pageIndex}
            onChange={setPageIndex}
          />
          <Text role="heading" aria-level={2} variant="heading" className="-mb-2">
            {page.heading.title}
          </Text>
        </>
      )}
    </View>
  );
  return (
    <Screen
      title={t(`reports.names.${reportId}`)}
      headerRight={<YearSwitch />}
      isScrollable={false}
      footer={page && <ExportButtons context={context} report={report} />}
    >
      {report.banner !== undefined && (
        <View className="px-5 pb-2">
          <Notice tone="warning" message={report.banner} />
        </View>
      )}
      <ReportTables
        page={page}
        isCopyable={report.isCopyable ?? false}
        header={header}
        nextPage={
          nextHeading && {
            label: t('reports.nextPage', {tab: nextHeading.tab}),
            onPress: () => setPageIndex(pageIndex + 1),
          }
        }
      />
    </Screen>
  );
}
