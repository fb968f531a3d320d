/** What to keep as proof, by kind of cost. */
export const PROOFS = {
  receipt: {ja: '品名のわかるレシートか領収書', en: 'A receipt that names what you bought'},
  purchase: {ja: '領収書と、使い始めた日の記録', en: 'The receipt and the date of first use'},
  purpose: {
    ja: 'レシートと、どの仕事に使ったかのメモ',
    en: 'The receipt and a note of the work that it was for',
  },
  invoice: {
    ja: '請求書か領収書（データで届いたものはデータのまま）',
    en: 'The invoice or receipt, kept as a file if it came as one',
  },
  statement: {ja: '通帳や取引の明細', en: 'The bank or transaction statement'},
  contract: {ja: '契約書と支払いの記録', en: 'The contract and a record of payment'},
  policy: {ja: '保険証券や加入の書類と、支払いの記録', en: 'The policy and a record of payment'},
  loan: {
    ja: '元本と利息の内訳がわかる返済予定表',
    en: 'The repayment schedule, showing principal and interest',
  },
  taxNotice: {ja: '納税通知書や納付の控え', en: 'The tax notice or payment slip'},
  deduction: {
    ja: '控除証明書や領収書（確定申告で使います）',
    en: 'The deduction certificate or receipt, for your tax return',
  },
  area: {
    ja: '支払いの記録と、仕事に使う面積がわかる間取り図',
    en: 'A record of payment and a floor plan showing the work area',
  },
  usage: {
    ja: '利用明細と、仕事で使う割合の根拠（時間や日数）',
    en: 'The bills and the basis for your share, such as hours or days',
  },
  mileage: {
    ja: '領収書と、仕事で走った距離の記録',
    en: 'The receipt and a log of distance driven for work',
  },
  route: {
    ja: '領収書か利用履歴と、行き先・目的のメモ',
    en: 'The receipt or usage history, with destination and purpose',
  },
  trip: {
    ja: '領収書と、訪問先のわかる日程表',
    en: 'Receipts and an itinerary showing whom you visited',
  },
  attendees: {
    ja: 'レシートと、相手の名前・人数・用件のメモ',
    en: 'The receipt, with names, head count and purpose',
  },
  recipient: {
    ja: '領収書と、渡した相手・理由のメモ',
    en: 'The receipt and a note of who received it and why',
  },
  ceremony: {
    ja: '招待状や会葬礼状と、日付・相手・金額のメモ',
    en: 'The invitation or notice, with the date, recipient and amount',
  },
  event: {ja: '領収書と、内容のわかる案内や資料', en: 'The receipt and the programme or materials'},
  title: {ja: '書名のわかるレシートや購入履歴', en: 'A receipt or order history showing the title'},
  research: {
    ja: 'レシートと、それを使った記事・動画・作品や調査メモ',
    en: 'The receipt and the article, video, work or notes that came of it',
  },
  exclusive: {
    ja: 'レシートと、仕事で使った日の記録や写真',
    en: 'The receipt and a log or photos of its use at work',
  },
  stock: {
    ja: '納品書や領収書と、年末の棚卸表',
    en: 'Delivery notes or receipts, and the year-end count',
  },
  works: {ja: '作業の内容がわかる見積書や請求書', en: 'A quote or invoice that describes the work'},
  disposal: {
    ja: '日付と内容の記録、写真、処分や届出の控え',
    en: 'A dated record, photos and any disposal slip or report',
  },
  payroll: {
    ja: '給与明細や出勤簿と、支払いの記録',
    en: 'Payslips, attendance records and a record of payment',
  },
  staff: {
    ja: '領収書と、対象になった従業員の記録',
    en: 'The receipt and a list of the staff concerned',
  },
  familyWork: {
    ja: '届出書の控え、勤務の記録、振込の記録',
    en: 'A copy of the notice, work records and the transfers',
  },
  badDebt: {
    ja: '請求書、督促の記録、倒産などの通知',
    en: 'The invoice, your reminders and any bankruptcy notice',
  },
  startup: {
    ja: '開業前の領収書と、その一覧',
    en: 'The receipts from before opening and a list of them',
  },
  noReceipt: {
    ja: '日付・支払先・金額・内容のメモと、カードや通帳の明細',
    en: 'A note of the date, payee, amount and item, with any statement',
  },
};

export type ProofKind = keyof typeof PROOFS;
