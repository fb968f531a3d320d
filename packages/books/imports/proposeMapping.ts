import type {Direction} from '../records/entry';
import type {ColumnMapping} from '../records/importPreset';
import {findNamedHeaderIndex, isTransactionLike} from './findHeader';
import {type HeaderRole, listRoleColumns, normalizeHeaderName} from './headerRoles';
import {
  inferAmountColumns,
  inferDateColumn,
  inferDescriptionColumn,
  inferDirectionColumn,
  inferDirectionFromBalance,
  isTextColumn,
  measureNegativeShare,
} from './inferColumns';
import type {IssuerPreset} from './issuerPresets';
import {formatRowText, getCell, type Table, type TableRow} from './table';

const SAMPLE_ROW_COUNT = 60;
const EXPENSE_WORDS = /経費|支出|出金|支払|利用|expense/i;
const SALES_WORDS = /売上|得意先|請求先|sales|income/i;

const EMPTY_MAPPING: ColumnMapping = {
  dateColumns: [],
  dateOrder: null,
  descriptionColumns: [],
  payeeColumn: null,
  amountLayout: 'signed',
  amountColumn: null,
  positiveDirection: 'out',
  directionColumn: null,
  outColumn: null,
  inColumn: null,
  balanceColumn: null,
  instalmentColumn: null,
};

interface Sample {
  headerCells: readonly string[];
  /** The header and the rows above it. */
  titleText: string;
  rows: readonly TableRow[];
}

/** A header may take two rows, as when 金額 spans 入金 and 出金. The lower name then counts. */
function joinHeaderRows(headerRow: TableRow | undefined, nextRow: TableRow | undefined): string[] {
  const lowerCells = nextRow && findNamedHeaderIndex([nextRow]) !== null ? nextRow.cells : [];
  return headerRow?.cells.map((cell, column) => lowerCells[column] || cell) ?? [];
}

function takeSample({rows}: Table, headerIndex: number | null): Sample {
  const bodyIndex = (headerIndex ?? -1) + 1;
  const bodyRows = rows.slice(bodyIndex, bodyIndex + SAMPLE_ROW_COUNT);
  const transactionRows = bodyRows.filter(isTransactionLike);
  return {
    headerCells: joinHeaderRows(rows[bodyIndex - 1], rows[bodyIndex]),
    titleText: rows.slice(0, bodyIndex).map(formatRowText).join(' '),
    rows: transactionRows.length > 0 ? transactionRows : bodyRows,
  };
}

function proposeDateColumns({headerCells, rows}: Sample): number[] {
  const [date, year, month, day] = (['date', 'year', 'month', 'day'] as const).map(
    role => listRoleColumns(headerCells, role)[0],
  );
  const columns =
    date === undefined && day !== undefined ? [year, month, day] : [date ?? inferDateColumn(rows)];
  return columns.filter(column => column !== undefined);
}

function proposeDescriptionColumns({headerCells, rows}: Sample): number[] {
  const namedColumns = listRoleColumns(headerCells, 'payee', 'description');
  if (namedColumns.length > 0) return namedColumns;
  const inferredColumn = inferDescriptionColumn(rows);
  const noteColumns = listRoleColumns(headerCells, 'note');
  return [...new Set([inferredColumn, ...noteColumns])].filter(column => column !== undefined);
}

function listFigureColumns({headerCells, rows}: Sample, ...roles: HeaderRole[]): number[] {
  return listRoleColumns(headerCells, ...roles).filter(column => !isTextColumn(rows, column));
}

/** The best-named column that most rows fill. Beside a tax column, 合計 is the amount with tax. */
function findSingleAmountColumn(sample: Sample): number | null {
  const {headerCells, rows} = sample;
  const columns = listFigureColumns(sample, 'signedIn', 'signedOut', 'out', 'in', 'amount');
  const hasTaxColumn = headerCells.some(cell => cell.includes('消費税'));
  return (
    columns.find(column => hasTaxColumn && headerCells[column]?.startsWith('合計')) ??
    columns.find(
      column => rows.filter(row => getCell(row, column) !== '').length * 2 > rows.length,
    ) ??
    columns[0] ??
    null
  );
}

function proposeAmountColumns(sample: Sample): Partial<ColumnMapping> {
  const findColumn = (role: HeaderRole) => listFigureColumns(sample, role)[0] ?? null;
  const balanceColumn = findColumn('balance');
  const inColumn = findColumn('in');
  // On a card statement 支払金額 is this month's instalment, and 利用金額 the price.
  const outColumn = findColumn('signedOut') ?? findColumn('out');
  if (outColumn !== null && inColumn !== null)
    return {amountLayout: 'split', outColumn, inColumn, balanceColumn};

  const inferredColumns = inferAmountColumns(sample.rows);
  const amountColumn = findSingleAmountColumn(sample);
  if (amountColumn === null) {
    const hasOnlyBalance = balanceColumn !== null && inferredColumns.amountColumn === balanceColumn;
    return hasOnlyBalance ? {amountLayout: 'balance', balanceColumn} : inferredColumns;
  }
  // One column of a pair has a known name and the other does not.
  const pair = [inferredColumns.outColumn, inferredColumns.inColumn];
  const otherColumn = pair.find(column => column !== amountColumn);
  if (otherColumn === undefined || !pair.includes(amountColumn))
    return {amountColumn, balanceColumn};
  return amountColumn === inColumn
    ? {amountLayout: 'split', outColumn: otherColumn, inColumn, balanceColumn}
    : {amountLayout: 'split', outColumn: amountColumn, inColumn: otherColumn, balanceColumn};
}

function proposePositiveDirection(
  {headerCells, titleText, rows}: Sample,
  {amountColumn = null, balanceColumn = null}: Partial<ColumnMapping>,
): Direction {
  if (amountColumn === null) return 'out';
  const balanceDirection = inferDirectionFromBalance(rows, amountColumn, balanceColumn);
  if (balanceDirection) return balanceDirection;
  const hasRole = (role: HeaderRole) => listRoleColumns(headerCells, role).includes(amountColumn);
  if (hasRole('signedIn') || hasRole('in')) return 'in';
  const isExpenseList = EXPENSE_WORDS.test(titleText);
  if (!isExpenseList && SALES_WORDS.test(titleText)) return 'in';
  // In a list of costs a minus is a rare refund. Where minus is common, it marks the costs.
  return measureNegativeShare(rows, amountColumn) > (isExpenseList ? 1 / 2 : 1 / 3) ? 'in' : 'out';
}

function mapIssuerColumns(
  {dateNames = [], amountNames = [], descriptionNames = []}: IssuerPreset,
  headerCells: readonly string[],
): Partial<ColumnMapping> {
  const headerNames = headerCells.map(normalizeHeaderName);
  const listNamedColumns = (names: readonly string[]) =>
    names
      .map(normalizeHeaderName)
      .flatMap(name =>
        headerNames.flatMap((headerName, column) => (headerName === name ? column : [])),
      );
  const [dateColumn] = listNamedColumns(dateNames);
  const [amountColumn] = listNamedColumns(amountNames);
  const descriptionColumns = listNamedColumns(descriptionNames);
  return {
    ...(dateColumn !== undefined && {dateColumns: [dateColumn]}),
    ...(amountColumn !== undefined && {
      amountLayout: 'signed',
      amountColumn,
      directionColumn: null,
    }),
    ...(descriptionColumns.length > 0 && {descriptionColumns}),
  };
}

/** Maps columns by their names and, where those are unknown or absent, by their cells. */
export function proposeMapping(
  table: Table,
  headerIndex: number | null,
  issuer: IssuerPreset | null,
): ColumnMapping {
  if (issuer?.rowPattern) return {...EMPTY_MAPPING, ...issuer.mapping};
  const sample = takeSample(table, headerIndex);
  const {headerCells, rows} = sample;
  const amountColumns = proposeAmountColumns(sample);
  return {
    ...EMPTY_MAPPING,
    dateColumns: proposeDateColumns(sample),
    descriptionColumns: proposeDescriptionColumns(sample),
    payeeColumn: listRoleColumns(headerCells, 'payee')[0] ?? null,
    ...amountColumns,
    positiveDirection: proposePositiveDirection(sample, amountColumns),
    directionColumn: inferDirectionColumn(rows) ?? null,
    instalmentColumn: listRoleColumns(headerCells, 'instalment')[0] ?? null,
    ...(issuer && {...mapIssuerColumns(issuer, headerCells), ...issuer.mapping}),
  };
}
