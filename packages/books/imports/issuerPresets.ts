import type {PaymentKind} from '../records/account';
import type {ColumnMapping} from '../records/importPreset';

/** A known issuer's format. Columns that it does not name are found by their usual names. */
export interface IssuerPreset {
  id: string;
  name: string;
  accountKind: PaymentKind;
  format?: 'toll' | 'transit';
  /** The header has all of these. */
  headerNames?: readonly string[];
  /** For a format without a header: matches one of the first rows, its cells joined by tabs. */
  rowPattern?: RegExp;
  /** Candidates in order of preference. */
  dateNames?: readonly string[];
  /** Candidates for the signed amount, in order of preference. */
  amountNames?: readonly string[];
  /** Every column with one of these names is part of the description. */
  descriptionNames?: readonly string[];
  mapping?: Partial<ColumnMapping>;
  /** Read where the amount column is empty. */
  fallbackAmountColumn?: number;
  /** Matches the cells after the description, joined by tabs. Finds an unquoted comma in it. */
  tailPattern?: RegExp;
  /** A row with a description and no date belongs to the day of the row above. */
  hasUndatedRows?: boolean;
  /** The following patterns are matched against a row's cells joined by tabs. */
  pointsPattern?: RegExp;
  cardPaymentPattern?: RegExp;
}

const TRANSIT_DESCRIPTION_NAMES = ['種別', '利用駅', '利用場所'];

/** More specific formats come before those whose header names they share. */
export const ISSUER_PRESETS: readonly IssuerPreset[] = [
  {
    id: 'etc',
    name: 'ETC利用照会サービス',
    accountKind: 'card',
    format: 'toll',
    headerNames: ['利用年月日(至)', '通行料金'],
    dateNames: ['利用年月日(至)'],
    amountNames: ['後納料金', '通行料金'],
    descriptionNames: ['利用IC(自)', '利用IC(至)'],
    mapping: {positiveDirection: 'out'},
  },
  ...['入金・利用額', '差額'].map((amountName): IssuerPreset => ({
    id: 'transitCard',
    name: 'Suica・PASMO・ICOCA',
    accountKind: 'prepaid',
    format: 'transit',
    headerNames: ['種別', amountName],
    amountNames: [amountName],
    descriptionNames: TRANSIT_DESCRIPTION_NAMES,
    mapping: {positiveDirection: 'in'},
  })),
  {
    id: 'sfcardViewer',
    name: 'SFCard Viewer',
    accountKind: 'prepaid',
    format: 'transit',
    headerNames: ['入場駅/事業者名', '利用額(円)'],
    amountNames: ['利用額(円)'],
    descriptionNames: ['入場駅/事業者名', '出場駅/降車場所', 'メモ'],
    mapping: {positiveDirection: 'out'},
  },
  {
    id: 'paypayCard',
    name: 'PayPayカード',
    accountKind: 'card',
    headerNames: ['利用日/キャンセル日', '利用店名・商品名', '利用金額'],
    amountNames: ['利用金額'],
    mapping: {positiveDirection: 'out'},
  },
  {
    id: 'rakutenCard',
    name: '楽天カード',
    accountKind: 'card',
    headerNames: ['利用日', '利用店名・商品名', '利用者', '支払方法', '利用金額'],
    amountNames: ['利用金額'],
    mapping: {positiveDirection: 'out'},
  },
  {
    id: 'jcb',
    name: 'JCBカード',
    accountKind: 'card',
    headerNames: ['ご利用日', 'ご利用先など', '今回回数'],
    amountNames: ['ご利用金額(¥)', 'ご利用金額(\\)'],
    descriptionNames: ['ご利用先など'],
    mapping: {positiveDirection: 'out'},
  },
  {
    id: 'amex',
    name: 'American Express',
    accountKind: 'card',
    headerNames: ['ご利用日', 'データ処理日', 'ご利用内容', '金額'],
    amountNames: ['金額'],
    mapping: {positiveDirection: 'out'},
  },
  {
    id: 'viewCard',
    name: 'ビューカード',
    accountKind: 'card',
    headerNames: ['ご利用年月日', 'ご利用箇所', 'ご利用額', '払戻額'],
  },
  {
    id: 'paypay',
    name: 'PayPay',
    accountKind: 'prepaid',
    headerNames: ['取引日', '出金金額(円)', '入金金額(円)', '取引内容', '取引先', '取引方法'],
    pointsPattern:
      /ポイント、残高の(獲得|取消)|ポイントの期限切れ|^(?=.*\t投資\t).*\tPayPayポイント(\t|$)/,
    cardPaymentPattern: /(^|\t)(クレジット |PayPayカード|PayPayクレジット)[^\t,]*(\t|$)/,
  },
  {
    id: 'mufg',
    name: '三菱UFJ銀行',
    accountKind: 'bank',
    headerNames: ['日付', '摘要', '摘要内容', '支払い金額', '預かり金額'],
  },
  {
    id: 'smbcBank',
    name: '三井住友銀行',
    accountKind: 'bank',
    headerNames: ['お引出し', 'お預入れ', 'お取り扱い内容'],
  },
  {
    id: 'mizuho',
    name: 'みずほ銀行',
    accountKind: 'bank',
    headerNames: ['明細通番', '日付', 'お引出金額', 'お預入金額'],
  },
  {
    id: 'yucho',
    name: 'ゆうちょ銀行',
    accountKind: 'bank',
    headerNames: ['取引日', '受入金額(円)', '払出金額(円)', '詳細1'],
  },
  ...['入出金内容', '入出金先内容'].map((descriptionName): IssuerPreset => ({
    id: 'rakutenBank',
    name: '楽天銀行',
    accountKind: 'bank',
    headerNames: ['取引日', '入出金(円)', descriptionName],
    amountNames: ['入出金(円)'],
    mapping: {positiveDirection: 'in'},
  })),
  {
    id: 'sumishinSbi',
    name: '住信SBIネット銀行',
    accountKind: 'bank',
    headerNames: ['日付', '内容', '出金金額(円)', '入金金額(円)', '残高(円)', 'メモ'],
  },
  {
    id: 'smbcCardPending',
    name: '三井住友カード',
    accountKind: 'card',
    rowPattern: /^\d[^\t]*\t.+\t(ご本人|ご家族)\t[^\t]*\t[^\t]*\t[^\t]+\t[^\t]*\d/,
    mapping: {dateColumns: [0], descriptionColumns: [1], amountColumn: 6, positiveDirection: 'out'},
    fallbackAmountColumn: 7,
    tailPattern: /^(ご本人|ご家族)\t/,
  },
  {
    id: 'smbcCard',
    name: '三井住友カード',
    accountKind: 'card',
    rowPattern: /^[^\t]*様\t[\d*]{4}-[\d*-]+\t|^\d{4}\/[^\t]+\t[^\t]+\t(-?\d+)\t1\t1\t\1(\t|$)/,
    mapping: {
      dateColumns: [0],
      descriptionColumns: [1],
      amountColumn: 2,
      positiveDirection: 'out',
      instalmentColumn: 4,
    },
    fallbackAmountColumn: 5,
    tailPattern: /^[\d,-]*\t(\d{0,2}|[^\d\t]+)\t\d{0,2}\t[\d,-]*(\t|$)/,
    hasUndatedRows: true,
  },
];
