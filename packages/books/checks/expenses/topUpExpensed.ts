import {ACCOUNT_ID} from '../../accounts/defaultChart';
import {type Books, getAccount} from '../../books';
import type {Finding} from '../finding';
import {compileKeywords} from '../keywords';
import {createAccountFinding} from '../misclassified';
import {type CheckInput, type Expense, listExpenses} from '../transactions';

const STORED_VALUE = compileKeywords(String.raw`
  suica スイカ pasmo パスモ icoca イコカ toica トイカ manaca マナカ kitaca キタカ sugoca スゴカ nimoca ニモカ
  はやかけん ハヤカケン pitapa ピタパ sapica サピカ icsca \bic\b 交通系 電子マネー pay ペイ d払い nanaco ナナコ
  waon ワオン \bedy エディ kyash プリペイド スタバカード`);
const TOP_UP = compileKeywords(String.raw`
  (?<!サー|テーブル|ルーム|サービス|ミュージック)チャージ(?!ャー) 入金 積み?増 \bcharge\b top.?up`);
/** A card statement shows a top-up by the app's name alone. */
const TRANSIT_APP = compileKeywords(String.raw`
  (?:モバイル|mobile|スマート|smart)\s?(?:suica|スイカ|pasmo|パスモ|icoca|イコカ)`);
const PURCHASE = compileKeywords(`定期 テイキ グリーン 特急 新幹線 充電 手数料 残高で 残高から`);

function isPaidFromBalance(books: Books, {mainCredit}: Expense): boolean {
  return getAccount(books, mainCredit.accountId).paymentKind === 'prepaid';
}

function isTopUp({entry, searchText, amountYen, expenseLine, mainDebit}: Expense): boolean {
  if (expenseLine !== mainDebit) return false;
  const isDescribedAsTopUp = TOP_UP.test(searchText)
    ? expenseLine.accountId === ACCOUNT_ID.travel || STORED_VALUE.test(searchText)
    : entry.source === 'import' && amountYen % 500 === 0 && TRANSIT_APP.test(searchText);
  return isDescribedAsTopUp && !PURCHASE.test(searchText);
}

export function checkTopUpExpensed(input: CheckInput): Finding[] {
  const {books} = input;
  const expenses = listExpenses(input);
  const topUps = expenses.filter(expense => isTopUp(expense) && !isPaidFromBalance(books, expense));
  if (topUps.length === 0) return [];
  // A prepaid account that no ride is ever paid from would only grow.
  const accountId =
    expenses.find(expense => isPaidFromBalance(books, expense))?.mainCredit.accountId ??
    ACCOUNT_ID.ownerDrawings;
  return topUps.map(({entry, expenseLine}) =>
    createAccountFinding('topUpExpensed', entry, expenseLine, {accountId}),
  );
}
