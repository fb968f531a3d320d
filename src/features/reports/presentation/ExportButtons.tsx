import {Button} from '@/components/ui/Button';
import {useAction} from '@/hooks/useAction';
import {useFormatters} from '@/i18n/useFormatters';
import {useServices} from '@/services/context';
import {useUserRuntime} from '@/store/hooks';
import palette from '@/theme/palette.json';
import {getBusiness} from '@aotoji/books/books';
import FileText from 'lucide-react-native/icons/file-text';
import Table from 'lucide-react-native/icons/table';
import {useTranslation} from 'react-i18next';
import {formatReportCsv} from '../domain/export/reportCsv';
import {renderReportHtml} from '../domain/export/reportHtml';
import type {Report} from '../domain/report';
import type {ReportContext} from '../domain/reportContext';

export function ExportButtons({context, report}: {context: ReportContext; report: Report}) {
  const {t} = useTranslation();
  const {formatFullDate} = useFormatters();
  const {files, share} = useServices();
  const {user} = useUserRuntime();
  const {books, year, range, request} = context;
  const title = {
    reportName: t(`reports.names.${request.reportId}`),
    businessName: getBusiness(books).name,
    periodLabel: t('reports.period.range', {
      from: formatFullDate(range.from),
      to: formatFullDate(range.to),
    }),
  };
  const fileStem = `${title.reportName.replaceAll(' ', '-')}_${request.month ? range.to.slice(0, 7) : year}`;

  const exportPdf = useAction(async () =>
    share.sharePdf({
      ...renderReportHtml(title, report, palette.light),
      fileName: `${fileStem}.pdf`,
    }),
  );
  const exportCsv = useAction(async () => {
    const name = `${fileStem}.csv`;
    const uri = await files.writeText(`${user.id}/exports/${name}`, formatReportCsv(title, report));
    await share.shareFile({uri, name, mime: 'text/csv'});
  });

  return (
    <>
      <Button
        className="flex-1"
        variant="secondary"
        icon={FileText}
        label="PDF"
        isLoading={exportPdf.isPending}
        onPress={exportPdf.run}
      />
      <Button
        className="flex-1"
        variant="secondary"
        icon={Table}
        label="CSV"
        isLoading={exportCsv.isPending}
        onPress={exportCsv.run}
      />
    </>
  );
}
