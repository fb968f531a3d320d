import {ACCOUNT_ID} from '../../accounts/defaultChart';
import {type Books, getAccount} from '../../books';
import {memoizeByIdentity} from '../../collections';
import type {EntryText} from '../../duplicates/entryText';
import {collectIncrementally, type Incremental} from '../../incremental';
import type {Account} from '../../records/account';
import type {EntryLine} from '../../records/entry';
import type {TaxCategory} from '../../records/fields';
import {isTaxable} from '../../tax/rates';
import {getFirstTaxableDate} from '../../tax/taxablePeriod';
import type {Cause, Finding} from '../finding';
import {compileKeywords} from '../keywords';
import {createTaxCategoryFinding} from '../misclassified';
import {getProfitLine} from '../patterns';
import {type CheckInput, listTransactions, type Transaction} from '../transactions';

const UNTAXED_ACCOUNT_CATEGORIES = new Map<string, TaxCategory>([
  [ACCOUNT_ID.wages, 'outside'],
  [ACCOUNT_ID.familyWages, 'outside'],
  [ACCOUNT_ID.taxesAndDues, 'outside'],
  [ACCOUNT_ID.depreciation, 'outside'],
  [ACCOUNT_ID.badDebtProvision, 'outside'],
  [ACCOUNT_ID.badDebtAllowanceReversal, 'outside'],
  [ACCOUNT_ID.accountsReceivable, 'outside'],
  [ACCOUNT_ID.merchandise, 'outside'],
  [ACCOUNT_ID.leaseDeposits, 'outside'],
  [ACCOUNT_ID.insurance, 'nontaxable'],
  [ACCOUNT_ID.interest, 'nontaxable'],
  [ACCOUNT_ID.land, 'nontaxable'],
]);
/** Neither food nor newspapers are booked to these. */
const STANDARD_RATE_ACCOUNT_IDS: readonly string[] = [
  ACCOUNT_ID.utilities,
  ACCOUNT_ID.communication,
  ACCOUNT_ID.shipping,
  ACCOUNT_ID.rent,
  ACCOUNT_ID.repairs,
  ACCOUNT_ID.outsourcing,
  ACCOUNT_ID.fees,
  ACCOUNT_ID.vehicleCosts,
];

const OUTSIDE_COST = compileKeywords(`
  祝儀(?!袋) 香典(?![袋返]) 霊前 見舞金 祝い?金 餞別 玉串料 初穂料 寄[付附]金 自動車税 重量税 固定資産税 事業税`);
const NONTAXABLE_COST = compileKeywords(String.raw`
  商品券(?![で払]) ギフト券(?![で払]) ギフトカード(?![で払]) クオカード quo\s?カード 図書カード ビール券 印紙 保険料 自賠責
  (?:任意|自動車|火災|賠償|責任)保険 住民票 印鑑証明 納税証明 登記簿 登記事項 信用保証料`);
const OUTSIDE_INCOME = compileKeywords(
  `補助金 助成金 給付金 支援金 協力金 保険金 賠償金 ホジョキン ジョセイキン`,
);
const PAID_SERVICE = compileKeywords(`報酬 代行 申請 相談 作成 サポート 車検`);
const COMMUTING_ALLOWANCE = /^[^給]*(?:通勤|交通費)/;
const HOME = compileKeywords(`自宅 住居 居住 社宅`);
const PARKING = compileKeywords(`駐車 ガレージ 倉庫`);
const STANDARD_RATE_GOODS = compileKeywords(String.raw`
  日本酒 清酒 地酒 純米 吟醸 焼酎 泡盛 梅酒 果実酒 発泡酒 洋酒 お酒 酒類 酒代 ビール ワイン ウィスキー ハイボール
  チューハイ シャンパン シードル リキュール ブランデー ラム酒 本みりん 店内飲食 イートイン 外食 ケータリング`);
const REDUCED_RATE_GOODS = compileKeywords(
  `ノンアル 粕 酢 ビネガー ゼリー ケーキ つまみ テイクアウト 持ち?帰`,
);

const TAKEAWAY_FOOD = compileKeywords(
  `弁当 テイクアウト 持ち帰り 仕出し 菓子折 (?:コーヒー|珈琲)豆`,
);
const FOOD_RELATED = compileKeywords(`
  容器 箱 袋 カップ 包材 資材 箸 ラベル シール チラシ メニュー デザイン 撮影 制作 記事 工事 配送 配達 教室 屋 店`);
const FOOD_ACCOUNT_IDS: readonly string[] = [
  ACCOUNT_ID.sales,
  ACCOUNT_ID.purchases,
  ACCOUNT_ID.meetings,
  ACCOUNT_ID.entertainment,
  ACCOUNT_ID.employeeBenefits,
];
const RATE_CAUSES: Partial<Record<TaxCategory, Cause>> = {
  taxable10: 'standardRateItem',
  taxable8: 'reducedRateItem',
};

const describeText = memoizeByIdentity((text: EntryText) => {
  const description = text.description.normalized;
  // A liquor shop's name says nothing about the juice that it sold.
  const goods = description.replace(text.counterparty?.normalized ?? '', '');
  const namesUntaxedItem = (keywords: RegExp) =>
    keywords.test(description) && !PAID_SERVICE.test(description);
  return {
    isStandardRateGoods: STANDARD_RATE_GOODS.test(goods) && !REDUCED_RATE_GOODS.test(goods),
    isTakeawayFood:
      TAKEAWAY_FOOD.test(description) &&
      !FOOD_RELATED.test(description) &&
      !STANDARD_RATE_GOODS.test(description),
    isHome: HOME.test(description) && !PARKING.test(description),
    isOutsideIncome: namesUntaxedItem(OUTSIDE_INCOME),
    isOutsideCost: namesUntaxedItem(OUTSIDE_COST),
    isNontaxableCost: namesUntaxedItem(NONTAXABLE_COST),
  };
});

function findCategoryByAccount(account: Account, line: EntryLine): TaxCategory | undefined {
  if (account.paymentKind || account.type === 'liability' || account.type === 'equity')
    return 'outside';
  if (line.taxCategory === 'taxable8' && STANDARD_RATE_ACCOUNT_IDS.includes(account.id))
    return 'taxable10';
  return UNTAXED_ACCOUNT_CATEGORIES.get(account.id);
}

function findCategoryByText({text}: Transaction, line: EntryLine): TaxCategory | undefined {
  const facts = describeText(text);
  if (line.taxCategory === 'taxable8' && facts.isStandardRateGoods) return 'taxable10';
  if (
    line.taxCategory === 'taxable10' &&
    facts.isTakeawayFood &&
    FOOD_ACCOUNT_IDS.includes(line.accountId)
  )
    return 'taxable8';
  if (line.accountId === ACCOUNT_ID.rent) return facts.isHome ? 'nontaxable' : undefined;
  if (line.side === 'credit') return facts.isOutsideIncome ? 'outside' : undefined;
  if (facts.isOutsideCost) return 'outside';
  return facts.isNontaxableCost ? 'nontaxable' : undefined;
}

function findExpectedCategory(books: Books, transaction: Transaction, line: EntryLine) {
  const account = getAccount(books, line.accountId);
  const isMainLine = line === getProfitLine(transaction);
  // A commuting allowance is the one taxable part of wages.
  if (
    account.id === ACCOUNT_ID.wages &&
    (!isMainLine || COMMUTING_ALLOWANCE.test(transaction.searchText))
  )
    return undefined;
  const category = findCategoryByAccount(account, line);
  if (category || !isMainLine) return category;
  // In an entry with several categories, the description may be about another line.
  const isSplit = transaction.entry.lines.some(
    other =>
      other.side === line.side &&
      other.taxCategory !== line.taxCategory &&
      getAccount(books, other.accountId).type === account.type,
  );
  return isSplit ? undefined : findCategoryByText(transaction, line);
}

/** A taxable category that the account or the goods rule out. At most one finding per entry. */
export function checkWrongTaxCategory(input: CheckInput): Finding[] | Incremental<Finding[]> {
  const firstTaxableDate = getFirstTaxableDate(input.books, input.year);
  if (firstTaxableDate === null) return [];
  return collectIncrementally(listTransactions(input), transaction => {
    const {entry} = transaction;
    if (entry.date < firstTaxableDate) return null;
    for (const line of entry.lines) {
      if (!isTaxable(line.taxCategory)) continue;
      const category = findExpectedCategory(input.books, transaction, line);
      if (category)
        return createTaxCategoryFinding(
          RATE_CAUSES[category] ?? 'untaxedItem',
          entry,
          line,
          category,
        );
    }
    return null;
  });
}
