import {formatDate, getWeekday} from '@aotoji/books/dates';
import type {ReceiptReading} from '@aotoji/books/records/receiptReading';
import {computeIncludedTaxYen} from '@aotoji/books/tax/rates';
import {formatYen, sumYen} from '@aotoji/books/yen';
import {type PrintedLine, renderPhoto} from './renderPhoto';

export interface ReceiptItem {
  name: string;
  /** Includes tax. */
  amountYen: number;
  isReducedRate?: boolean;
}

export interface ReceiptContent {
  shop: string;
  date: string | null;
  items: readonly ReceiptItem[];
  /** Defaults to cash. */
  payment?: NonNullable<ReceiptReading['payment']>;
  /** The reader accepts it only with a valid check digit. */
  registrationNumber?: string;
  /** As printed, with hyphens. */
  phoneNumber?: string;
}

const CASHLESS_LABELS = {card: 'クレジット', emoney: '交通系電子マネー', qr: 'QRコード決済'};
const BANKNOTE_YEN = 1000;

function sumItems(items: readonly ReceiptItem[]): number {
  return sumYen(items, item => item.amountYen);
}

function listHeaderLines({
  shop,
  date,
  phoneNumber,
  registrationNumber,
}: ReceiptContent): PrintedLine[] {
  const details = [
    phoneNumber && `TEL ${phoneNumber}`,
    registrationNumber && `登録番号 ${registrationNumber}`,
    date &&
      `${formatDate(date, 'YYYY年M月D日')}(${'日月火水木金土'.charAt(getWeekday(date))}) 14:32`,
  ];
  return [
    {center: shop, isLarge: true},
    {},
    ...details.flatMap(center => (center ? [{center}] : [])),
    {},
    {center: '領 収 書'},
  ];
}

function listTaxLines(items: readonly ReceiptItem[]): PrintedLine[] {
  return ([10, 8] as const).flatMap(ratePercent => {
    const amountYen = sumItems(items.filter(item => (item.isReducedRate ? 8 : 10) === ratePercent));
    if (amountYen === 0) return [];
    const taxYen = computeIncludedTaxYen(amountYen, `taxable${ratePercent}`);
    return [
      {left: `(${ratePercent}%対象`, right: `${formatYen(amountYen)})`},
      {left: '(内消費税等', right: `${formatYen(taxYen)})`},
    ];
  });
}

function listPaymentLines({items, payment = 'cash'}: ReceiptContent): PrintedLine[] {
  const totalYen = sumItems(items);
  if (payment !== 'cash') return [{left: CASHLESS_LABELS[payment], right: formatYen(totalYen)}];
  const tenderedYen = Math.ceil(totalYen / BANKNOTE_YEN) * BANKNOTE_YEN;
  return [
    {left: 'お預り', right: formatYen(tenderedYen)},
    {left: 'お釣り', right: formatYen(tenderedYen - totalYen)},
  ];
}

/** A JPEG photo of a thermal receipt on a desk. Equal content gives equal bytes. */
export function renderReceipt(content: ReceiptContent): Promise<Buffer> {
  const {items} = content;
  const total = formatYen(sumItems(items));
  return renderPhoto([
    ...listHeaderLines(content),
    {isRule: true},
    ...items.map(({name, amountYen, isReducedRate}) => ({
      left: isReducedRate ? `${name} ※` : name,
      right: formatYen(amountYen),
    })),
    {isRule: true},
    {left: '小計', right: total},
    {left: '合計', right: total, isLarge: true},
    ...listTaxLines(items),
    ...listPaymentLines(content),
    {},
    ...(items.some(item => item.isReducedRate) ? [{center: '※印は軽減税率対象商品です'}] : []),
    {center: 'ありがとうございました'},
  ]);
}
