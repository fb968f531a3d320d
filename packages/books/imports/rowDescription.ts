import {LIMITS} from '../limits';
import type {PaymentKind} from '../records/account';
import type {Direction} from '../records/entry';
import type {StatementLayout} from './layout';
import {REFUND_WORDS} from './rowAmounts';
import {getCell, type TableRow, truncateText} from './table';

export interface RowDescription {
  description: string;
  /** The other party, or "" where the file does not single it out. */
  payee: string;
  /** "unnamedPurchase" is shopping with a transit card, which records no shop. */
  kind: 'fare' | 'topup' | 'unnamedPurchase' | 'other';
  /** What paid for a top-up, or for a purchase that bypassed the prepaid balance. */
  fundingKind: PaymentKind | null;
}

/** OCR reads a lone 入 as some other simple character. */
const GATE_WORD = /^(\*?(入|人|[^\u4e00-\u9fff])|窓?出|定)$/;
const TRANSIT_KIND = /^(物販|バス.*等|精|購|オート|カード|VIEW|現金|.*チャージ|.*入金)$/;
const TOPUP =
  /チ[ャヤ][ー?-]ジ(?![ァ-ヶ])|^モバイル ?(Suica|PASMO|ICOCA|スイカ|パスモ)(?!.*(定期|グリーン|特急))/i;
const SURCHARGE = /(サー|テーブル|サービス)チャージ/;
/** Bank kana for 株式会社 and the like, before or after a name: カ)ミホン, ミホン(ド. */
const BANK_LEGAL_FORM = /^[カユド]\) ?| ?\([カユド]\)?$/;
/** Card issuers add and drop these between downloads of the same row. */
const CHANNEL_PREFIX = /^((VISA|JCB|マスター)国内利用 ([A-Z]{2} )?|海外利用 \d+ )/;
const TRANSFER_PREFIX = /^(カード|パソコン)?(振込|口座振替|自払|送金)[A-Z\d]*[ *]+(.+)$/;

/** Bank kana writes the long vowel as a hyphen: カ-ド. */
function restoreLongVowels(row: TableRow): TableRow {
  return {...row, cells: row.cells.map(cell => cell.replace(/([ァ-ヲヴ])-/g, '$1ー'))};
}

function findFundingKind(rowText: string): PaymentKind {
  if (/現金|ATM/.test(rowText)) return 'cash';
  return /銀行|信金|信用金庫|口座/.test(rowText) ? 'bank' : 'card';
}

function describeTrip(parts: readonly string[], isTopup: boolean): string {
  const words = parts.filter(part => !GATE_WORD.test(part));
  const kind = words.filter(word => TRANSIT_KIND.test(word)).join(' ');
  const route = words.filter(word => !TRANSIT_KIND.test(word)).join(' → ');
  const label = isTopup && !kind.includes('チャージ') ? `${kind}チャージ` : kind;
  return `${label} ${route}`.trim();
}

function describeTravelRow(parts: string[], direction: Direction, isTransit: boolean) {
  const text = parts.join(' ');
  if (parts.includes('物販')) return {description: text, kind: 'unnamedPurchase'} as const;
  const isTopup = isTransit && direction === 'in' && !REFUND_WORDS.in.test(text);
  return {description: describeTrip(parts, isTopup), kind: isTopup ? 'topup' : 'fare'} as const;
}

function findPayee(row: TableRow, description: string, {mapping, issuer}: StatementLayout): string {
  if (issuer?.accountKind === 'card') return description;
  const {payeeColumn, descriptionColumns} = mapping;
  if (payeeColumn !== null && descriptionColumns.includes(payeeColumn))
    return getCell(row, payeeColumn);
  return TRANSFER_PREFIX.exec(description)?.[3] ?? '';
}

/** `isTopupColumn`: the figure stands in a column that is named for top-ups. */
export function describeRow(
  printedRow: TableRow,
  direction: Direction,
  layout: StatementLayout,
  isTopupColumn: boolean,
): RowDescription {
  const {mapping, issuer} = layout;
  const row = issuer?.accountKind === 'bank' ? restoreLongVowels(printedRow) : printedRow;
  const parts = mapping.descriptionColumns
    .map(column => getCell(row, column).replace(CHANNEL_PREFIX, ''))
    .filter(part => part !== '');
  const text = parts.join(' ');
  const isBalanceSpent = issuer?.accountKind === 'prepaid' && direction === 'out';
  const isTopup = isTopupColumn || (TOPUP.test(text) && !SURCHARGE.test(text) && !isBalanceSpent);
  const {description, kind} = issuer?.format
    ? describeTravelRow(parts, direction, issuer.format === 'transit')
    : ({description: text, kind: isTopup ? 'topup' : 'other'} as const);
  const payee = kind === 'other' ? findPayee(row, text, layout).replace(BANK_LEGAL_FORM, '') : '';
  const rowText = row.cells.join('\t');
  const purchaseFundingKind = issuer?.cardPaymentPattern?.test(rowText) ? 'card' : null;
  return {
    description: truncateText(description, LIMITS.descriptionLength),
    payee: truncateText(payee, LIMITS.nameLength),
    kind,
    fundingKind: kind === 'topup' ? findFundingKind(rowText) : purchaseFundingKind,
  };
}
