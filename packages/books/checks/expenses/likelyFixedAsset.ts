import {ACCOUNT_ID} from '../../accounts/defaultChart';
import {type Books, getAccount} from '../../books';
import {MIN_ASSET_COST_YEN} from '../../closing/methods';
import {sumYen} from '../../yen';
import {createFinding, type Finding} from '../finding';
import {isSameAccountAndSide} from '../fixes';
import {compileKeywords} from '../keywords';
import {type CheckInput, type Expense, listExpenses} from '../transactions';

/** Matches the built-in 消耗品費 and 雑費, and accounts that users add for the same purpose. */
const SUPPLIES_ACCOUNT_NAME = /消耗|雑費|備品|事務用品|工具|器具|機材/;
const SUPPLIES_ACCOUNT_IDS: readonly string[] = [ACCOUNT_ID.supplies, ACCOUNT_ID.miscellaneous];
/** In these, a large amount is an asset only if its description names one. */
const RELATED_ACCOUNT_IDS: readonly string[] = [
  ACCOUNT_ID.repairs,
  ACCOUNT_ID.communication,
  ACCOUNT_ID.vehicleCosts,
  ACCOUNT_ID.advertising,
  ACCOUNT_ID.employeeBenefits,
  ACCOUNT_ID.fees,
];
const DURABLE_GOODS = compileKeywords(String.raw`
  パソコン \bpc\b macbook imac ipad iphone スマホ スマートフォン タブレット カメラ レンズ モニター プリンタ 複合機
  エアコン 冷蔵庫 冷凍庫 洗濯機 オーブン ミシン ドローン 看板 中古車 新車 軽トラ 軽バン バイク 自転車 カーナビ 本体 新設
  新品 買い?替 [1一]台`);
const RUNNING_COST = compileKeywords(`
  (?:修理|修繕|点検|整備|清掃)(?![機用]) 車検 保険 レンタル リース 利用料 掲載 出稿 月分 年分 年額 サブスク まとめ買い`);
const QUANTITY =
  /(\d[\d,]*)\s?(?:枚|個|本|箱|部|冊|袋|巻|台|脚|点|着|足|缶|丁|ケース|セット)(?![組入刃]|セット)/;

function isLikelyAsset(books: Books, {searchText, expenseLine}: Expense, costYen: number): boolean {
  const quantity = Number(QUANTITY.exec(searchText)?.[1]?.replaceAll(',', '') ?? 1);
  if (costYen < MIN_ASSET_COST_YEN * Math.max(1, quantity) || RUNNING_COST.test(searchText))
    return false;
  const {id, name} = getAccount(books, expenseLine.accountId);
  if (SUPPLIES_ACCOUNT_IDS.includes(id) || SUPPLIES_ACCOUNT_NAME.test(name)) return true;
  return RELATED_ACCOUNT_IDS.includes(id) && DURABLE_GOODS.test(searchText);
}

export function checkLikelyFixedAsset(input: CheckInput): Finding[] {
  return listExpenses(input)
    .filter(expense => expense.amountYen >= MIN_ASSET_COST_YEN)
    .flatMap(expense => {
      const {entry, expenseLine} = expense;
      const lines = entry.lines.filter(line => isSameAccountAndSide(line, expenseLine));
      const amountYen = sumYen(lines, line => line.amountYen);
      if (!isLikelyAsset(input.books, expense, amountYen)) return [];
      const {accountId} = expenseLine;
      return createFinding({cause: 'likelyFixedAsset', entries: [entry], accountId, amountYen});
    });
}
