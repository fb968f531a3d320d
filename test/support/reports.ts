import {applyWrites} from '@aotoji/books/books';
import {createYearSettings} from '@aotoji/books/years';
import {createInstance} from 'i18next';
import {buildReport} from '../../src/features/reports/domain/buildReport';
import {createReportContext} from '../../src/features/reports/domain/reportContext';
import {ja} from '../../src/i18n/ja';

const i18n = createInstance();
void i18n.init({
  lng: 'ja',
  resources: {ja: {translation: ja}},
  initAsync: false,
  interpolation: {escapeValue: false},
});

/** The model of one report, in Japanese. */
export function buildTestReport(books, reportId, {year = 2026, ...request} = {}) {
  return buildReport(
    createReportContext({books, year, request: {reportId, ...request}, language: 'ja', t: i18n.t}),
  );
}

export function listSections(report) {
  return report.pages.flatMap(page => page.buildSections());
}

/** The cells of every row in the section with this title. */
export function listSectionCells(report, title) {
  return listSections(report)
    .find(section => section.title === title)
    .rows.map(row => row.cells);
}

/** Changes a year's settings, and starts the year if the books do not have it yet. */
export function setYearSettings(books, year, fields = {}) {
  const record = {...createYearSettings(year), ...books.yearSettings.get(String(year)), ...fields};
  return applyWrites(books, [{collection: 'yearSettings', record}]);
}
