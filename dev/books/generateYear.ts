import {addDays} from '@aotoji/books/dates';
import {hash} from 'node:crypto';
import {type EntryNotation, parseEntryNotation} from './notation';
import type {YearFile} from './yearFile';

const EXPENSE_ACCOUNT_NAMES = [
  '消耗品費',
  '旅費交通費',
  '通信費',
  '会議費',
  '新聞図書費',
  '荷造運賃',
  '仕入高',
  '支払手数料',
];
const PAYEE_PREFIXES = [
  'みなと',
  'あおば',
  'さくら',
  'ひかり',
  '北山',
  '西町',
  'ｺﾓﾚﾋﾞ',
  'MARU',
  '松風',
  '若葉',
  '大通',
  '川辺',
];
const PAYEE_SUFFIXES = ['文具店', '交通', '通信', '珈琲', '書房', '運輸', '食品', 'サービス'];

/** A deterministic year of any size for benchmarks: receipts, card rows, fares, sales and payments. */
export function generateYear(year: number, entryCount: number, seed = 1): YearFile {
  const entries = Array.from({length: entryCount}, (_, index): EntryNotation => {
    const digest = hash('sha256', `${seed}/${year}/${index}`, 'buffer');
    const pickInteger = (byteOffset: number, limit: number) =>
      digest.readUInt32BE(byteOffset) % limit;
    // As long as the UUIDs that the app generates.
    const ref = digest.toString('hex', 0, 18);
    const evidence = digest.toString('hex', 14, 32);
    const date = addDays(`${year}-01-01`, Math.floor((index * 365) / entryCount));
    const month = date.slice(0, 7);
    const tradeIndex = pickInteger(0, PAYEE_SUFFIXES.length);
    const counterparty = `${PAYEE_PREFIXES[pickInteger(4, PAYEE_PREFIXES.length)]}${PAYEE_SUFFIXES[tradeIndex]}`;
    const amountYen = 200 + pickInteger(8, 9_000);
    const expense = `${EXPENSE_ACCOUNT_NAMES[tradeIndex]} ${amountYen}`;
    const saleYen = amountYen * 11;

    const kind = pickInteger(12, 20);
    if (kind < 7)
      return [
        `${date} ${counterparty} | ${expense} / 現金 ${amountYen}`,
        {ref, counterparty, evidence, source: 'ocr'},
      ];
    if (kind < 13)
      return [
        `${date} ${counterparty} ${pickInteger(16, 40)}号店 | ${expense} / 未払金 ${amountYen}`,
        {ref, source: 'import', batch: `card-${month}`, evidence: `card-${month}`},
      ];
    if (kind < 16)
      return [
        `${date} 三鷹 ⇔ 渋谷 | 旅費交通費 420 / 事業主借 420`,
        {ref, source: 'calendar', batch: `fares-${month}`},
      ];
    if (kind < 17) return [`${date} 店頭売上 | 現金 ${saleYen} / 売上高 ${saleYen}`, {ref}];
    if (kind < 19)
      return [
        `${date} 請求 No.${index} | 売掛金 ${saleYen} / 売上高 ${saleYen}`,
        {ref, counterparty},
      ];
    return [`${date} 入金 | 普通預金 ${saleYen} / 売掛金 ${saleYen}`, {ref, counterparty}];
  });
  return {
    business: {name: 'みなと制作室', year, taxStatus: 'general'},
    opening: {現金: 500_000, 普通預金: 3_000_000, 売掛金: 800_000},
    entries: entries.map(parseEntryNotation),
  };
}
