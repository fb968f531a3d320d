import {ApiError} from '../api/errors';
import {deriveId} from '../ids';
import {LIMITS} from '../limits';
import type {ColumnMapping, ImportPreset} from '../records/importPreset';
import {assertRowCount} from './csvTable';
import {findHeaderIndex} from './findHeader';
import {normalizeHeaderName} from './headerRoles';
import {ISSUER_PRESETS, type IssuerPreset} from './issuerPresets';
import {proposeMapping} from './proposeMapping';
import {listColumns, MAX_PREAMBLE_ROWS, type Table, truncateText} from './table';

/** Everything needed to turn a table into statement rows. */
export interface StatementLayout {
  /** An index into the table's rows; null for a file without a header. */
  headerIndex: number | null;
  issuer: IssuerPreset | null;
  /** The user's preset that supplied the mapping. */
  savedPreset: ImportPreset | null;
  mapping: ColumnMapping;
  /** The year of the newest row, as given by the user for dates without a year. */
  latestYear: number | null;
}

function findIssuerByHeader({rows}: Table): {issuer: IssuerPreset; headerIndex: number} | null {
  for (const [headerIndex, {cells}] of rows.slice(0, MAX_PREAMBLE_ROWS).entries()) {
    const names = new Set(cells.map(normalizeHeaderName));
    const issuer = ISSUER_PRESETS.find(({headerNames}) =>
      headerNames?.every(name => names.has(normalizeHeaderName(name))),
    );
    if (issuer) return {issuer, headerIndex};
  }
  return null;
}

function identifyFormat(table: Table): Pick<StatementLayout, 'issuer' | 'headerIndex'> {
  const match = findIssuerByHeader(table);
  if (match) return match;
  const rowTexts = table.rows.slice(0, MAX_PREAMBLE_ROWS).map(row => row.cells.join('\t'));
  const issuer = ISSUER_PRESETS.find(({rowPattern}) =>
    rowTexts.some(text => rowPattern?.test(text)),
  );
  return issuer && table.source === 'csv'
    ? {issuer, headerIndex: null}
    : {issuer: null, headerIndex: findHeaderIndex(table.rows)};
}

/** Files with equal names share a saved preset. Without a header, that is an equal column count. */
function listHeaderNames({rows}: Table, headerIndex: number | null): string[] {
  const headerCells = rows[headerIndex ?? -1]?.cells;
  if (!headerCells) return listColumns(rows).map(() => '');
  const names = headerCells.map(cell => truncateText(normalizeHeaderName(cell), LIMITS.nameLength));
  while (names.at(-1) === '') names.pop();
  return names;
}

/** Throws an ApiError if the table has no header and no dates, and so is no statement. */
export function proposeLayout(table: Table, savedPresets: Iterable<ImportPreset>): StatementLayout {
  const {issuer, headerIndex} = identifyFormat(table);
  assertRowCount(table.rows.length - ((headerIndex ?? -1) + 1));
  const headerKey = listHeaderNames(table, headerIndex).join('\t');
  const savedPreset =
    [...savedPresets].find(
      preset => !preset.archived && preset.headerNames.join('\t') === headerKey,
    ) ?? null;
  const mapping = savedPreset?.mapping ?? proposeMapping(table, headerIndex, issuer);
  if (headerIndex === null && mapping.dateColumns.length === 0)
    throw new ApiError('statement_not_found', 'File has neither a header nor a column of dates');
  return {headerIndex, issuer, savedPreset, mapping, latestYear: null};
}

/** The preset that gives later files with the same header this layout's mapping. */
export function createPreset(table: Table, layout: StatementLayout, name: string): ImportPreset {
  const headerNames = listHeaderNames(table, layout.headerIndex);
  return {
    id: deriveId('preset', ...headerNames),
    name: name.trim(),
    headerNames,
    mapping: layout.mapping,
    archived: false,
  };
}
