import {addDays} from '@aotoji/books/dates';
import type {ReceiptContent} from './renderReceipt';

/** Receipts of invented shops, dated shortly before `today`. The last one has no date. */
export function listSampleReceipts(today: string): ReceiptContent[] {
  return [
    {
      shop: 'みなと文具店',
      date: addDays(today, -1),
      items: [
        {name: 'コピー用紙 A4', amountYen: 660},
        {name: 'ボールペン 黒', amountYen: 330},
        {name: 'クリアファイル', amountYen: 330},
      ],
      payment: 'cash',
      registrationNumber: 'T2999912345678',
      phoneNumber: '03-0123-4567',
    },
    {
      shop: 'スーパーあおば',
      date: addDays(today, -2),
      items: [
        {name: '緑茶 2L', amountYen: 216, isReducedRate: true},
        {name: '来客用 茶菓子', amountYen: 864, isReducedRate: true},
        {name: '乾電池 単3', amountYen: 550},
        {name: 'ゴミ袋', amountYen: 220},
      ],
      payment: 'card',
      registrationNumber: 'T8999823456781',
      phoneNumber: '03-0234-5678',
    },
    {
      shop: '喫茶こもれび',
      date: addDays(today, -2),
      items: [
        {name: 'ブレンドコーヒー', amountYen: 550},
        {name: 'カフェラテ', amountYen: 620},
      ],
      payment: 'qr',
      registrationNumber: 'T4999734567812',
      phoneNumber: '03-0345-6789',
    },
    {
      shop: 'しおかぜタクシー',
      date: addDays(today, -3),
      items: [
        {name: '運賃', amountYen: 2100},
        {name: '迎車料金', amountYen: 400},
      ],
      payment: 'emoney',
      registrationNumber: 'T1999645678123',
      phoneNumber: '03-0456-7890',
    },
    {
      shop: 'つばめ書店',
      date: null,
      items: [{name: '書籍 配色の基本', amountYen: 2420}],
      payment: 'cash',
      phoneNumber: '03-0567-8901',
    },
  ];
}
