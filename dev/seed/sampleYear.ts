import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import type {Books, RecordWrite} from '@aotoji/books/books';
import {createFixedAsset} from '@aotoji/books/closing/assets';
import {saveAsset} from '@aotoji/books/closing/saveAsset';
import {createLine} from '@aotoji/books/entries/lines';
import {computeWithholdingYen} from '@aotoji/books/tax/withholding';
import {createYearSettings, getYearSettings} from '@aotoji/books/years';
import {type EntryNotation, parseEntryNotation} from '../books/notation';
import type {YearFile} from '../books/yearFile';

const CLIENTS = ['株式会社かもめ出版', '青葉フーズ株式会社', '合同会社ひだまり'];
const JOBS = ['装丁デザイン', 'パッケージ制作', 'ロゴ制作'];
/** Index 0 is the previous December, whose invoice is an opening receivable. */
const MONTHLY_FEES_YEN = [420, 380, 460, 620, 350, 480, 540, 410, 360, 580, 500, 450, 520].map(
  thousands => thousands * 1000,
);
const RECEIPTS = [
  {day: '04', shop: 'みなと文具店', item: 'コピー用紙', account: '消耗品費', baseYen: 880},
  {day: '09', shop: '喫茶こもれび', item: 'コーヒー 2杯', account: '会議費', baseYen: 1100},
  {day: '14', shop: 'つばめ書店', item: 'デザイン資料', account: '新聞図書費', baseYen: 2420},
  {day: '19', shop: 'しおかぜタクシー', item: '運賃', account: '旅費交通費', baseYen: 1700},
];
const ROUTE_DAYS = ['06', '13', '17', '22'];
const PHONE_BILL_YEN = 6_380;
const SOFTWARE_FEE_YEN = 7_780;
const CARD_BILL_YEN = PHONE_BILL_YEN + SOFTWARE_FEE_YEN;

function getInvoice(month: number) {
  const feeYen = MONTHLY_FEES_YEN[month] ?? 0;
  return {
    totalYen: feeYen + feeYen / 10,
    withheldYen: computeWithholdingYen(feeYen),
    client: CLIENTS[month % 3],
    job: JOBS[month % 3],
  };
}

function listMonthEntries(year: number, month: number): EntryNotation[] {
  const prefix = `${year}-${String(month).padStart(2, '0')}`;
  const bankRow = {
    source: 'import',
    batch: `bank-${prefix}`,
    evidence: `bank-${prefix}.csv`,
  } as const;
  const cardRow = {
    source: 'import',
    batch: `card-${prefix}`,
    evidence: `card-${prefix}.csv`,
  } as const;
  const invoice = getInvoice(month);
  const paid = getInvoice(month - 1);
  const electricityYen = 6_200 + Math.abs((month % 6) - 4) * 830 + month * 17;
  return [
    [
      `${prefix}-01 デザインソフト 月額 | 支払手数料 ${SOFTWARE_FEE_YEN} / 未払金 ${SOFTWARE_FEE_YEN}`,
      cardRow,
    ],
    [`${prefix}-03 ATM 引き出し | 現金 10000 / 普通預金 10000`, bankRow],
    [`${prefix}-05 生活費へ振替 | 事業主貸 230000 / 普通預金 230000`, bankRow],
    [
      `${prefix}-10 カード引き落とし | 未払金 ${CARD_BILL_YEN} / 普通預金 ${CARD_BILL_YEN}`,
      bankRow,
    ],
    [`${prefix}-11 スマホ料金 | 通信費 ${PHONE_BILL_YEN} / 未払金 ${PHONE_BILL_YEN}`, cardRow],
    [`${prefix}-12 電気料金 | 水道光熱費 ${electricityYen} / 普通預金 ${electricityYen}`, bankRow],
    [
      `${prefix}-20 ${invoice.job} | 売掛金 ${invoice.totalYen} / 売上高 ${invoice.totalYen}`,
      {counterparty: invoice.client},
    ],
    [
      `${prefix}-25 ${paid.job}の入金 | 普通預金 ${paid.totalYen - paid.withheldYen} + 事業主貸 ${paid.withheldYen} / 売掛金 ${paid.totalYen}`,
      {...bankRow, counterparty: paid.client},
    ],
    [
      `${prefix}-27 家賃 | 地代家賃 98000 nontaxable / 普通預金 98000`,
      {...bankRow, counterparty: '三鷹ハウジング'},
    ],
    ...ROUTE_DAYS.map((day): EntryNotation => [
      `${prefix}-${day} 三鷹 ⇔ 渋谷 | 旅費交通費 420 / 事業主借 420`,
      {source: 'calendar', batch: `fares-${prefix}`},
    ]),
    ...RECEIPTS.map(({day, shop, item, account, baseYen}): EntryNotation => {
      const amountYen = baseYen + ((month * 7) % 5) * 110;
      return [
        `${prefix}-${day} ${item} | ${account} ${amountYen} / 現金 ${amountYen}`,
        {source: 'ocr', counterparty: shop, evidence: `receipt-${prefix}-${day}.jpg`},
      ];
    }),
  ];
}

/** Typical mistakes, so that the pre-filing check has something to show. */
function listMistakes(year: number): EntryNotation[] {
  return [
    [
      `${year}-04-08 外付けSSD | 消耗品費 8980 / 未払金 8980`,
      {source: 'ocr', counterparty: 'ヨドバシカメラ', evidence: 'receipt-ssd.jpg'},
    ],
    [
      `${year}-04-09 ﾖﾄﾞﾊﾞｼｶﾒﾗ | 消耗品費 8980 / 未払金 8980`,
      {source: 'import', batch: `card-${year}-04`, evidence: `card-${year}-04.csv`},
    ],
    `${year}-06-30 住民税 第1期 | 租税公課 64000 / 普通預金 64000`,
    `${year}-08-17 普通預金 利息 | 普通預金 412 / 雑収入 412`,
    [
      `${year}-09-02 液晶ペンタブレット | 消耗品費 168300 / 事業主借 168300`,
      {source: 'ocr', counterparty: 'ひかり電器', evidence: 'receipt-tablet.jpg'},
    ],
  ];
}

/** A year in the books of an invented freelance designer. */
export function buildSampleYear(year: number): YearFile {
  const entries = [
    ...Array.from({length: 12}, (_, index) => listMonthEntries(year, index + 1)).flat(),
    ...listMistakes(year),
  ];
  return {
    business: {name: 'こもれび図案室', year, taxStatus: 'exempt'},
    opening: {
      現金: 24_000,
      普通預金: 1_264_300,
      売掛金: getInvoice(0).totalYen,
      未払金: -CARD_BILL_YEN,
    },
    businessUse: {地代家賃: 30, 水道光熱費: 25, 通信費: 60},
    entries: entries
      .map(parseEntryNotation)
      .sort((left, right) => left.date.localeCompare(right.date)),
  };
}

/** What the designer has besides entries: the next year, a fare route and a fixed asset. */
export function listSampleRecords(books: Books, year: number): RecordWrite[] {
  const routeName = '三鷹 ⇔ 渋谷';
  const laptop = createFixedAsset({
    id: 'laptop',
    name: 'ノートパソコン',
    accountId: ACCOUNT_ID.equipment,
    acquiredOn: `${year}-08-06`,
    costYen: 448_800,
    usefulLifeYears: 4,
    method: 'straightLine',
    businessUseRatio: 85,
    origin: {kind: 'purchase', paymentAccountId: ACCOUNT_ID.ordinaryDeposit},
  });
  return [
    {
      collection: 'yearSettings',
      record: createYearSettings(year + 1, getYearSettings(books, year)),
    },
    {
      collection: 'templates',
      record: {
        id: 'route',
        name: routeName,
        kind: 'expense',
        description: routeName,
        payee: '',
        lines: [
          createLine('debit', ACCOUNT_ID.travel, 420, 'taxable10'),
          createLine('credit', ACCOUNT_ID.ownerContributions, 420),
        ],
        isTransportRoute: true,
        archived: false,
      },
    },
    ...saveAsset(books, laptop, `${year}-08-06T03:00:00.000Z`),
  ];
}
