import {ACCOUNT_ID} from '../../accounts/defaultChart';
import type {Finding} from '../finding';
import {compileKeywords} from '../keywords';
import {createAccountFinding} from '../misclassified';
import {type CheckInput, listRevenues} from '../transactions';

const RULES = [
  {
    cause: 'interestAsRevenue',
    accountId: ACCOUNT_ID.ownerContributions,
    keywords: compileKeywords(String.raw`
      利息 リソク (?:^|\s|受取|預金|貯金|税引後?)利子 (?:^|\s|ウケトリ)リシ(?:\s|$) 配当 ハイトウ 分配金
      \binterest\b dividend`),
  },
  {
    cause: 'taxRefundAsRevenue',
    accountId: ACCOUNT_ID.ownerContributions,
    keywords: compileKeywords(String.raw`
      還付 カンプキン ゼイ\s?カンプ 国税 コクゼイ 税務署 ゼイムショ 過誤納 (?:所得税|住民税|税金).*(?:戻|返金)
      tax\s?refund`),
  },
  {
    cause: 'loanAsRevenue',
    accountId: ACCOUNT_ID.loansPayable,
    keywords: compileKeywords(String.raw`
      借入 借り入れ カリイレ 融資 (?:^|\s)ゴ?ユウシ(?:\s|$|キン|ジッコウ) 貸付実行 証書貸付 金融公庫 キンユウコウコ`),
  },
  {
    cause: 'privateIncomeAsRevenue',
    accountId: ACCOUNT_ID.ownerContributions,
    keywords: compileKeywords(String.raw`
      給与 給料 キュウヨ キュウリョウ 賞与 児童手当 ジドウテアテ 扶養手当 年金 ネンキン 出産育児 育児休業 傷病手当
      高額療養費 入院給付 満期保険金 解約返戻 自己資金 (?:家計|個人|生活費?)(?:の?口座)?(?:から|より) 仕送り`),
  },
] as const;

/** Work about those subjects, subsidies, and a consumption-tax refund are business income. */
const BUSINESS_INCOME = compileKeywords(`
  消費税 ショウヒゼイ 利子補給 補助金 助成金 報酬 顧問 代行 計算 相談 サポート 支援 作成 制作 開発 原稿 執筆 監修
  講師 講座 講演 セミナー コンサル 手続 申請 様 さん`);

export function checkNonBusinessIncome(input: CheckInput): Finding[] {
  const findings: Finding[] = [];
  for (const {entry, searchText, mainDebit, revenueLine} of listRevenues(input)) {
    if (mainDebit.accountId === ACCOUNT_ID.accountsReceivable) continue;
    const rule = RULES.find(({keywords}) => keywords.test(searchText));
    if (rule && !BUSINESS_INCOME.test(searchText))
      findings.push(createAccountFinding(rule.cause, entry, revenueLine, rule));
  }
  return findings;
}
