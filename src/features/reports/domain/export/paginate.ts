import type {Report, Row, Section} from '../report';
import {
  computeTableLayout,
  estimateLineCount,
  estimateRowHeightPt,
  LINE_HEIGHT_EM,
  type TableLayout,
} from './tableLayout';

export const TEXT_SIZE_PT = 9;
export const BLOCK_MARGIN_PT = 8;

export type Block =
  | {kind: 'heading' | 'paragraph'; text: string}
  | {kind: 'table'; section: Section; layout: TableLayout; rows: Row[]};

export interface Sheet {
  /** The title of the report page that this sheet belongs to. */
  subtitle: string | undefined;
  blocks: Block[];
}

export interface SheetSize {
  widthPt: number;
  heightPt: number;
  maxColumnCount: number;
}

/** Prints a table with too many columns as two, which both start with its first column. */
function splitWideSection(section: Section, maxColumnCount: number): Section[] {
  if (section.columns.length <= maxColumnCount) return [section];
  const selectColumns = (isSelected: (columnIndex: number) => boolean) => ({
    title: section.title,
    columns: section.columns.filter((_, index) => isSelected(index)),
    rows: section.rows.map(row => ({
      ...row,
      cells: row.cells.filter((_, index) => isSelected(index)),
    })),
  });
  const middleIndex = section.columns.length / 2;
  return [
    selectColumns(index => index <= middleIndex),
    {...selectColumns(index => index === 0 || index > middleIndex), notes: section.notes},
  ];
}

/** Fills sheets from top to bottom, by estimated heights. */
class SheetWriter {
  readonly sheets: Sheet[] = [];
  private blocks: Block[] = [];
  private remainingHeightPt = 0;

  constructor(
    private readonly size: SheetSize,
    private readonly subtitle: string | undefined,
  ) {}

  addText(kind: 'heading' | 'paragraph', text: string): void {
    const heightPt = this.estimateTextHeightPt(text);
    this.ensureHeight(heightPt);
    this.blocks.push({kind, text});
    this.remainingHeightPt -= heightPt;
  }

  addSection(section: Section): void {
    const layout = computeTableLayout(section, this.size.widthPt);
    const headerHeightPt = estimateRowHeightPt(
      section.columns.map(column => column.label),
      layout,
    );
    let rows: Row[] | undefined;
    for (const row of section.rows) {
      const rowHeightPt = estimateRowHeightPt(row.cells, layout);
      if (!rows || rowHeightPt > this.remainingHeightPt) {
        this.ensureHeight(this.estimateTextHeightPt(section.title) + headerHeightPt + rowHeightPt);
        this.addText('heading', section.title);
        rows = [];
        this.blocks.push({kind: 'table', section, layout, rows});
        this.remainingHeightPt -= headerHeightPt;
      }
      rows.push(row);
      this.remainingHeightPt -= rowHeightPt;
    }
    for (const note of section.notes ?? []) this.addText('paragraph', note);
  }

  private estimateTextHeightPt(text: string): number {
    const lineCount = estimateLineCount(text, this.size.widthPt / TEXT_SIZE_PT);
    return lineCount * LINE_HEIGHT_EM * TEXT_SIZE_PT + BLOCK_MARGIN_PT;
  }

  private ensureHeight(heightPt: number): void {
    if (heightPt <= this.remainingHeightPt) return;
    this.blocks = [];
    this.sheets.push({subtitle: this.subtitle, blocks: this.blocks});
    this.remainingHeightPt = this.size.heightPt;
  }
}

/**
 * Splits a report into sheets that each repeat the table's title and column headings. The WebView
 * cannot be left to do it: WebKit, which prints on iOS, does not repeat a <thead>.
 */
export function paginateReport({notices = [], pages}: Report, size: SheetSize): Sheet[] {
  return pages.flatMap(({heading, buildSections}, pageIndex) => {
    const writer = new SheetWriter(size, heading?.title);
    if (pageIndex === 0) for (const {message} of notices) writer.addText('paragraph', message);
    const printedSections = buildSections().flatMap(section =>
      splitWideSection(section, size.maxColumnCount),
    );
    for (const section of printedSections) writer.addSection(section);
    return writer.sheets;
  });
}
