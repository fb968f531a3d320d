import {ACCOUNT_ID} from '../../accounts/defaultChart';
import {type Books, getAccount} from '../../books';
import type {Account} from '../../records/account';
import type {EntryLine} from '../../records/entry';
import type {TaxCategory} from '../../records/fields';
import {isTaxable} from '../../tax/rates';
import {getYearSettings} from '../../years';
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

function isTakeawayFood(description: string, {accountId}: EntryLine): boolean {
  return (
    FOOD_ACCOUNT_IDS.includes(accountId) &&
    TAKEAWAY_FOOD.test(description) &&
    !FOOD_RELATED.test(description) &&
    !STANDARD_RATE_GOODS.test(description)
  );
}

function findCategoryByAccount(account: Account, line: EntryLine): TaxCategory | undefined {
  if (account.paymentKind || account.type === 'liability' || account.type === 'equity')
    return 'outside';
  if (line.taxCategory === 'taxable8' && STANDARD_RATE_ACCOUNT_IDS.includes(account.id))
    return 'taxable10';
  return UNTAXED_ACCOUNT_CATEGORIES.get(account.id);
}

function findCategoryByText({text}: Transaction, line: EntryLine): TaxCategory | undefined {
  const description = text.description.normalized;
  if (line.taxCategory === 'taxable8') {
    // A liquor shop's name says nothing about the juice that it sold.
    const goods = description.replace(text.counterparty?.normalized ?? '', '');
    if (STANDARD_RATE_GOODS.test(goods) && !REDUCED_RATE_GOODS.test(goods)) return 'taxable10';
  }
  if (line.taxCategory === 'taxable10' && isTakeawayFood(description, line)) return 'taxable8';
  if (line.accountId === ACCOUNT_ID.rent)
    return HOME.test(description) && !PARKING.test(description) ? 'nontaxable' : undefined;
  const isOutside = (line.side === 'credit' ? OUTSIDE_INCOME : OUTSIDE_COST).test(description);
  const isNontaxable = line.side === 'debit' && NONTAXABLE_COST.test(description);
  if (!(isOutside || isNontaxable) || PAID_SERVICE.test(description)) return undefined;
  return isOutside ? 'outside' : 'nontaxable';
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
export function checkWrongTaxCategory(input: CheckInput): Finding[] {
  if (getYearSettings(input.books, input.year).taxStatus === 'exempt') return [];
  const findings: Finding[] = [];
  for (const transaction of listTransactions(input)) {
    for (const line of transaction.entry.lines) {
      if (!isTaxable(line.taxCategory)) continue;
      const category = findExpectedCategory(input.books, transaction, line);
      if (!category) continue;
      const cause = RATE_CAUSES[category] ?? 'untaxedItem';
      findings.push(createTaxCategoryFinding(cause, transaction.entry, line, category));
      break;
    }
  }
  return findings;
}
