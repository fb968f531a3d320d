import {getAccount} from '../../books';
import {listBalanceLedgers} from '../balances/balanceLedgers';
import {createFinding, type Finding} from '../finding';
import {compileKeywords} from '../keywords';
import {createAccountFinding} from '../misclassified';
import {type CheckInput, type Expense, listExpenses, listTransactions} from '../transactions';

const CARD_BILL = compileKeywords(String.raw`
  (?:カード|クレジット|クレカ|card|visa|master).*(?:引き?落|ヒキオトシ|振替|フリカエ|請求|利用分|利用代金|利用額|月分|支払分)
  (?:^|\s)(?:クレジット)?カード(?:代金?|の?支払い?|精算)(?:\s|$) クレカ代
  (?:三井住友|ミツイスミトモ|楽天|ラクテン|イオン|エポス|ビュー|セブン|ライフ|ポケット|ペイペイ|paypay|ufj|トヨタ|出光|イデミツ|りそな|リソナ|東急|トウキュウ|ヤフー|visa|\b(?:uc|dc|d|mi|jal|ana))\s?カード
  ラクテンカード カードサービス \bjcb\b ジェーシービー ジェイシービー \bamex\b アメックス アメリカン.?エ[キク]スプレス
  american\s?express ダイナース トラストクラブ セゾン(?!自動車) ニコス nicos オリコ(?![ンミ]) オリエントコーポ ジャックス
  jaccs アプラス セディナ イオンフィナンシャル イオンクレジット ユーシーカード`);
/** The card's own charges, single-purpose cards, and payments that a card company only collects. */
const OTHER_CHARGE = compileKeywords(String.raw`
  会費 カイヒ 手数料 テスウリョウ 利息 デビット debit \betc ガソリン 給油 燃料 リース ローン 家賃 ヤチン 保険 ギフト 印刷
  端末 加盟店 リーダー システム`);

/** An expense paid from a bank account to a card issuer. */
export function checkCardBillExpensed(input: CheckInput): Finding[] {
  const bills = listExpenses(input).filter(
    ({searchText, expenseLine, mainDebit, mainCredit}) =>
      expenseLine === mainDebit &&
      getAccount(input.books, mainCredit.accountId).paymentKind === 'bank' &&
      CARD_BILL.test(searchText) &&
      !OTHER_CHARGE.test(searchText),
  );
  if (bills.length === 0) return [];
  const owedYenByCard = new Map(
    listBalanceLedgers(input)
      .filter(({account}) => account.paymentKind === 'card')
      .map(({account, closingYen}) => [account.id, closingYen]),
  );
  const cardIdsByPayee = new Map(
    listTransactions(input)
      .filter(({mainDebit}) => owedYenByCard.has(mainDebit.accountId))
      .map(({payeeKey, mainDebit}) => [payeeKey, mainDebit.accountId]),
  );

  /** A card owing less than the bill never had its purchases booked, so the bill repeats nothing. */
  function claimCardBalance({payeeKey, amountYen}: Expense): string | null {
    const usualCardId = cardIdsByPayee.get(payeeKey);
    for (const [cardId, owedYen] of owedYenByCard) {
      if (owedYen < amountYen || (usualCardId && cardId !== usualCardId)) continue;
      owedYenByCard.set(cardId, owedYen - amountYen);
      return cardId;
    }
    return null;
  }

  return bills.map(bill => {
    const {entry, amountYen, expenseLine} = bill;
    const accountId = claimCardBalance(bill);
    return accountId === null
      ? createFinding({cause: 'cardBillUnitemized', entries: [entry], amountYen})
      : createAccountFinding('cardBillExpensed', entry, expenseLine, {accountId});
  });
}
