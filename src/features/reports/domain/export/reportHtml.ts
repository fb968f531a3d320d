import type {ColorToken} from '@/theme/colors';
import type {Cell, Report, ReportTitle, Row} from '../report';
import {
  type Block,
  BLOCK_MARGIN_PT,
  paginateReport,
  type SheetSize,
  TEXT_SIZE_PT,
} from './paginate';
import {CELL_PADDING_X_EM, CELL_PADDING_Y_EM, formatCell, LINE_HEIGHT_EM} from './tableLayout';

type Orientation = 'portrait' | 'landscape';
type Colors = Record<ColorToken, string>;

/**
 * A4 inside its 12 mm margins and below the sheet's header, less 7%: iOS prints a CSS pixel as
 * 0.8 pt rather than 0.75.
 */
const SHEET_SIZES: Record<Orientation, SheetSize> = {
  portrait: {widthPt: 490, heightPt: 675, maxColumnCount: 9},
  landscape: {widthPt: 720, heightPt: 445, maxColumnCount: 14},
};

const HTML_ENTITIES: Record<string, string> = {'&': '&amp;', '<': '&lt;', '>': '&gt;'};

/** For element content only; no text is written into an attribute. */
function escapeHtml(text: string): string {
  return text.replace(/[&<>]/g, character => HTML_ENTITIES[character] ?? character);
}

/** The phone prints offline, so the fonts are those that iOS and Android ship. */
function renderStyles(orientation: Orientation, colors: Colors): string {
  const {ink, muted, outline, track, page, danger} = colors;
  return `
    @page { size: A4 ${orientation}; margin: 12mm; }
    html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; }
    body { margin: 0; color: ${ink}; font: ${TEXT_SIZE_PT}pt/${LINE_HEIGHT_EM} "Hiragino Sans", "Noto Sans CJK JP", sans-serif; }
    section + section { page-break-before: always; }
    header { border-bottom: 1pt solid ${ink}; padding-bottom: 2pt; }
    header div { display: flex; align-items: center; gap: 1em; white-space: nowrap; }
    h1 { margin: 0 auto 0 0; font-size: 13pt; }
    h1, .business { overflow: hidden; text-overflow: ellipsis; }
    .business { margin-right: auto; }
    .banner { border: 1pt solid ${danger}; padding: 0 0.5em; color: ${danger}; }
    h2, p { margin: ${BLOCK_MARGIN_PT - 2}pt 0 0; padding-bottom: 2pt; font-size: inherit; }
    p { color: ${muted}; }
    table { width: 100%; table-layout: fixed; border-collapse: collapse; }
    tr { page-break-inside: avoid; }
    th, td { border-bottom: 0.5pt solid ${outline}; padding: ${CELL_PADDING_Y_EM}em ${CELL_PADDING_X_EM}em; text-align: left; vertical-align: top; overflow-wrap: anywhere; }
    th { background: ${track}; vertical-align: bottom; }
    .amount { text-align: right; }
    td.amount { white-space: nowrap; }
    .total { background: ${page}; font-weight: bold; }`;
}

function renderCell(tag: 'th' | 'td', cell: Cell, isAmount = false): string {
  return `<${tag}${isAmount ? ' class="amount"' : ''}>${escapeHtml(formatCell(cell))}</${tag}>`;
}

function renderRow({cells, isTotal}: Row): string {
  const content = cells.map(cell => renderCell('td', cell, typeof cell === 'number')).join('');
  return `<tr${isTotal ? ' class="total"' : ''}>${content}</tr>`;
}

function renderBlock(block: Block): string {
  if (block.kind !== 'table') {
    const tag = block.kind === 'heading' ? 'h2' : 'p';
    return `<${tag}>${escapeHtml(block.text)}</${tag}>`;
  }
  const {section, layout, rows} = block;
  const totalWidthEm = layout.columnWidthsEm.reduce((total, widthEm) => total + widthEm, 0);
  const columnTags = layout.columnWidthsEm.map(
    widthEm => `<col style="width: ${((widthEm / totalWidthEm) * 100).toFixed(2)}%">`,
  );
  const headings = section.columns.map(({label}, index) =>
    renderCell('th', label, layout.areAmountColumns[index]),
  );
  return `<table style="font-size: ${layout.fontSizePt.toFixed(2)}pt">
    <colgroup>${columnTags.join('')}</colgroup>
    <thead><tr>${headings.join('')}</tr></thead>
    <tbody>${rows.map(renderRow).join('')}</tbody>
  </table>`;
}

/** A complete A4 document that loads nothing from the network. */
export function renderReportHtml(
  title: ReportTitle,
  report: Report,
  colors: Colors,
): {html: string; orientation: Orientation} {
  const orientation = report.isLandscape ? 'landscape' : 'portrait';
  const banner = report.banner
    ? `<strong class="banner">${escapeHtml(report.banner)}</strong>`
    : '';
  const sheets = paginateReport(report, SHEET_SIZES[orientation]);
  const sheetTags = sheets.map(
    ({subtitle = '', blocks}, index) => `<section>
      <header>
        <div><h1>${escapeHtml(`${title.reportName}\u3000${subtitle}`)}</h1>${banner}</div>
        <div>
          <span class="business">${escapeHtml(title.businessName)}</span>
          <span>${escapeHtml(title.periodLabel)}</span>
          <span>${index + 1} / ${sheets.length}</span>
        </div>
      </header>
      ${blocks.map(renderBlock).join('')}
    </section>`,
  );
  // lang="ja" in English too: it selects Japanese rather than Chinese glyphs for kanji.
  const html = `<!DOCTYPE html>
    <html lang="ja">
      <head>
        <meta charset="utf-8">
        <title>${escapeHtml(`${title.reportName} ${title.periodLabel}`)}</title>
        <style>${renderStyles(orientation, colors)}</style>
      </head>
      <body>${sheetTags.join('')}</body>
    </html>`;
  return {html, orientation};
}
