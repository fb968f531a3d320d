import {type CsvCell, formatCsv} from '@aotoji/books/csv';
import type {Report, ReportPage, ReportTitle, Section} from '../report';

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

function listPageRows({heading, buildSections}: ReportPage): CsvCell[][] {
  return [...(heading ? [[], [heading.title]] : []), ...buildSections().flatMap(listSectionRows)];
}

/** A title row, any banner and notices, then each table after an empty row. */
export function formatReportCsv(title: ReportTitle, {banner, notices = [], pages}: Report): string {
  return formatCsv([
    [title.reportName, title.businessName, title.periodLabel],
    ...toTextRows([banner, ...notices.map(notice => notice.message)]),
    ...pages.flatMap(listPageRows),
  ]);
}
