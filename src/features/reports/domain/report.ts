import type {ColorToken, Tone} from '@/theme/colors';
import type {SalesGroup} from '@aotoji/books/tax/salesCategories';

export const REPORT_GROUPS = {
  statements: ['profitAndLoss', 'balanceSheet', 'monthlyTrend', 'cashFlow', 'capitalMovement'],
  filing: ['blueReturn', 'consumptionTax'],
  books: [
    'journal',
    'generalLedger',
    'trialBalance',
    'cashBook',
    'depositBook',
    'counterpartyLedger',
  ],
} as const;
export type ReportGroupId = keyof typeof REPORT_GROUPS;
export type ReportId = (typeof REPORT_GROUPS)[ReportGroupId][number];

/** Selects a report within a fiscal year. */
export interface ReportRequest {
  reportId: ReportId;
  /** Absent or null for the whole year. */
  month?: number | null;
  /** Narrows the general ledger, the cash book or the deposit book. */
  accountIds?: string[];
  /** Narrows the counterparty ledger. Null selects the entries without a counterparty. */
  counterpartyId?: string | null;
}

/** What a tap on a figure opens. */
export type ReportLink =
  | {kind: 'report'; request: ReportRequest}
  | {kind: 'entry'; entryId: string}
  | {kind: 'entries'; entryIds: string[]}
  | {kind: 'screen'; name: 'TaxSettings' | 'YearEnd'};

/** A number is always yen. */
export type Cell = string | number | null;

/**
 * Exports draw every column side by side. A phone is too narrow, so it draws each in a slot of the
 * row. 'totalDetail' is a 'detail' that only total rows show.
 */
export type ColumnSlot =
  | 'lineNumber'
  | 'title'
  | 'date'
  | 'entryNumber'
  | 'subtitle'
  | 'amount'
  | 'increase'
  | 'decrease'
  | 'belowAmount'
  | 'detail'
  | 'totalDetail'
  | 'debit'
  | 'credit'
  | 'exportOnly';

export interface Column {
  label: string;
  slot: ColumnSlot;
}

export interface Row {
  /** One for each column. */
  cells: Cell[];
  link?: ReportLink;
  isTotal?: boolean;
  /** Holds further lines of the entry in the row above. */
  isContinuation?: boolean;
}

export interface Section {
  title: string;
  columns: Column[];
  rows: Row[];
  notes?: string[];
}

export interface ReportPage {
  /** Set where the screen has a tab for each page. */
  heading?: {tab: string; title: string};
  /** Set on the ledgers behind an index, which the screen opens one at a time instead. */
  isExportOnly?: boolean;
  /** Called when the page is drawn, so that opening a report costs only its first page. */
  buildSections: () => Section[];
}

export interface Figure {
  label: string;
  amountYen: number;
  link?: ReportLink;
}

export interface Headline extends Figure {
  tiles: (Figure & {id: string; effect?: 'gain' | 'cost'})[];
}

export interface MonthlyChart {
  title: string;
  series: {
    label: string;
    color: ColorToken;
    /** January first. */
    valuesYen: number[];
    linkToMonth: (month: number) => ReportLink | undefined;
  }[];
}

export interface Breakdown {
  title: string;
  /** Largest first. */
  shares: (Figure & {link: ReportLink})[];
}

export interface ReportAction {
  label: string;
  link: ReportLink;
}

export interface ReportNotice {
  tone: Tone;
  message: string;
  action?: ReportAction;
}

/** The one model that the screen, the PDF and the CSV draw. Its text is already translated. */
export interface Report {
  /** Stays visible on screen and is printed on every page. */
  banner?: string;
  notices?: ReportNotice[];
  headline?: Headline;
  monthlyChart?: MonthlyChart;
  breakdown?: Breakdown;
  /** Empty where the period holds nothing to report. */
  pages: ReportPage[];
  /** Says why `pages` is empty, where the report does not apply to this business. */
  notApplicable?: {tone: Tone; title: string; message: string; action: ReportAction};
  /** Its figures get typed into a tax return, so a tap on one copies it. */
  isCopyable?: boolean;
  /** The sales for which the screen offers a choice of simplified category. */
  salesGroups?: SalesGroup[];
  /** The orientation of its PDF. */
  isLandscape?: boolean;
}

/** Identifies an exported report. */
export interface ReportTitle {
  reportName: string;
  businessName: string;
  periodLabel: string;
}
