import {type CsvCell, formatCsv} from '@aotoji/books/csv';
import {
  listExportedPages,
  type Report,
  type ReportPage,
  type ReportTitle,
  type Section,
} from '../report';

function toTextRows(texts: readonly (string | undefined)[]): CsvCell[][] {
  return texts.filter(text => text !== undefined).map(text => [text]);
}

function listSectionRows({title, columns, rows, notes = []}: Section): CsvCell[][] {
  return [
    [],
    [title],
    columns.map(column => column.label),
    ...rows.map(row => row.cells),
    ...toTextRows(notes),
  ];
}

function listPageRows({heading, sections}: ReportPage): CsvCell[][] {
  return [...(heading ? [[], [heading.title]] : []), ...sections.flatMap(listSectionRows)];
}

/** A title row, any banner and notices, then each table after an empty row. */
export function formatReportCsv(title: ReportTitle, report: Report): string {
  const {banner, notices = []} = report;
  return formatCsv([
    [title.reportName, title.businessName, title.periodLabel],
    ...toTextRows([banner, ...notices.map(notice => notice.message)]),
    ...listExportedPages(report).flatMap(listPageRows),
  ]);
}
