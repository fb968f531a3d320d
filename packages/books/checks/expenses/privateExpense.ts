import {ACCOUNT_ID} from '../../accounts/defaultChart';
import {memoizeByIdentity} from '../../collections';
import type {EntryText} from '../../duplicates/entryText';
import {collectIncrementally, type Incremental} from '../../incremental';
import type {Cause, Finding} from '../finding';
import {compileKeywords} from '../keywords';
import {createAccountFinding} from '../misclassified';
import {type CheckInput, type Expense, listExpenses} from '../transactions';

interface Rule {
  cause: Cause;
  keywords: RegExp;
  exceptions: RegExp;
  /** Accounts in which the keywords name a client, a place or a subject instead of the cost. */
  exceptAccountIds: readonly string[];
}

const SERVICES = String.raw`
  報酬 税理士 社労士 相談 代行 作成 証明 書籍 の本 ガイド セミナー 講座 ソフト 郵送 取材 打ち?合わ?せ`;
const STAFF = `従業員 スタッフ パート アルバイト 社員 事業主負担 法定福利 厚生年金 協会けんぽ 雇用保険 中退共`;
const BUSINESS_INSURANCE = `賠償 火災 自動車 自賠責 店舗 貨物 工事 動産 セーフティ 倒産防止 組合費 会費`;

const SUBJECT_ACCOUNT_IDS = [
  ACCOUNT_ID.purchases,
  ACCOUNT_ID.publications,
  ACCOUNT_ID.training,
  ACCOUNT_ID.shipping,
  ACCOUNT_ID.meetings,
];
const PLACE_ACCOUNT_IDS = [...SUBJECT_ACCOUNT_IDS, ACCOUNT_ID.travel, ACCOUNT_ID.rent];

/** The first rule that matches decides. */
const RULES: readonly Rule[] = [
  {
    cause: 'staffTax',
    keywords: compileKeywords(`源泉.*納[付期] 納付.*源泉 特別徴収`),
    exceptions: compileKeywords(`延滞 加算税`),
    exceptAccountIds: PLACE_ACCOUNT_IDS,
  },
  {
    cause: 'privateTax',
    keywords: compileKeywords(`
      所得税 ショトクゼイ 源泉(?:徴収)?税 予定納税 ヨテイノウゼイ [住市県都区町村道府]民税 ミンゼイ 森林環境税
      相続税 ソウゾクゼイ 贈与税 ゾウヨゼイ (?:income|residen(?:t|ce)).?tax`),
    exceptions: compileKeywords(SERVICES),
    exceptAccountIds: PLACE_ACCOUNT_IDS,
  },
  {
    cause: 'fine',
    keywords: compileKeywords(`
      延滞税 エンタイゼイ 加算税 カサンゼイ 税.*延滞金 過怠税 罰金 バッキン 反則金 ハンソクキン 違反金 イハンキン
      (?<![超通経])過料 (?:駐車|交通|速度|スピード)違反 駐禁`),
    exceptions: compileKeywords(`レッカー`),
    exceptAccountIds: SUBJECT_ACCOUNT_IDS,
  },
  {
    cause: 'personalDeduction',
    keywords: compileKeywords(String.raw`
      年金 ネンキン 健康保険 ケンコウ\s?ホケン 健保 (?<![全四中])国保(?![証育]) (?<!ゼン|チュウ)コクホ(?!ウ|テル|ー)
      介護保険 カイゴホケン 後期高齢 \bideco\b イデコ 確定拠出 カクテイキョシュツ
      小規模(?:企業)?共済 ショウキボ 生命 セイメイ 生保 (?:医療|がん|ガン|癌|終身|養老|学資|死亡|定期|入院)保険
      イリョウホケン 所得補償 収入保障 就業不能 [県都府道]民共済 ミンキョウサイ こくみん共済 コープ共済 かんぽ アフラック
      メットライフ プルデンシャル 特別加入 一人親方.*労災 ふるさと納税 フルサトノウゼイ ふるさとチョイス
      フルサトチョイス さとふる サトフル ふるなび フルナビ pension (?:life|health).?insurance`),
    exceptions: compileKeywords(`${SERVICES} ${STAFF} ${BUSINESS_INSURANCE} 会食 手土産 ビル 様`),
    exceptAccountIds: [...PLACE_ACCOUNT_IDS, ACCOUNT_ID.outsourcing, ACCOUNT_ID.utilities],
  },
  {
    cause: 'ownPay',
    keywords: compileKeywords(String.raw`
      (?:事業主|店主|自分|本人|オーナー|代表者?|院長|所長|塾長|親方|社長|私)\s?(?:への|の|分|用)?\s?(?:お?給料|給与|月給|報酬|賞与|ボーナス|日当|手当|取り分)
      (?:給料|給与|報酬|賞与).*[\s(](?:事業主|店主|自分|本人|オーナー|代表者?|院長|親方)(?:分|用|へ)?(?:[\s)]|$)
      役員報酬 owner.{0,3}(?:salary|pay|draw)`),
    exceptions: compileKeywords(`専従者 個人事業主 一人親方 応援`),
    exceptAccountIds: SUBJECT_ACCOUNT_IDS,
  },
  {
    cause: 'livingCost',
    keywords: compileKeywords(`
      生活費 セイカツヒ 家計(?!簿) 小遣い こづかい 仕送り 住宅ローン ジュウタクローン 奨学金 保育料 給食費 学童
      医療費 治療費 人間ドック 健康診断 予防接種 家族旅行 私用 プライベート用`),
    exceptions: compileKeywords(`${SERVICES} ${STAFF} 除 按分`),
    exceptAccountIds: [...SUBJECT_ACCOUNT_IDS, ACCOUNT_ID.interest, ACCOUNT_ID.outsourcing],
  },
];

const STAFF_HEALTH_CARE = compileKeywords(`健康診断 予防接種`);
/** An entry with a line in one of these has set the private or withheld part aside already. */
const SET_ASIDE_ACCOUNT_IDS: readonly string[] = [
  ACCOUNT_ID.ownerDrawings,
  ACCOUNT_ID.depositsReceived,
];

const listMatchingRules = memoizeByIdentity(({searchText}: EntryText) =>
  RULES.filter(
    ({keywords, exceptions}) => keywords.test(searchText) && !exceptions.test(searchText),
  ),
);

function findRule({text, expenseLine}: Expense): Rule | undefined {
  return listMatchingRules(text).find(
    rule => !rule.exceptAccountIds.includes(expenseLine.accountId),
  );
}

export function checkPrivateExpense(input: CheckInput): Incremental<Finding[]> {
  const expenses = listExpenses(input);
  const hasStaff = expenses.some(({expenseLine}) => expenseLine.accountId === ACCOUNT_ID.wages);
  return collectIncrementally(expenses, expense => {
    const {entry, searchText, expenseLine} = expense;
    const cause = findRule(expense)?.cause;
    if (!cause || entry.lines.some(line => SET_ASIDE_ACCOUNT_IDS.includes(line.accountId)))
      return null;
    if (hasStaff && STAFF_HEALTH_CARE.test(searchText)) return null;
    const accountId = cause === 'staffTax' ? ACCOUNT_ID.depositsReceived : ACCOUNT_ID.ownerDrawings;
    return createAccountFinding(cause, entry, expenseLine, {accountId});
  });
}
