import {ACCOUNT_ID} from '../../accounts/defaultChart';
import {getAccount} from '../../books';
import type {Finding} from '../finding';
import {compileKeywords} from '../keywords';
import {createAccountFinding} from '../misclassified';
import {type CheckInput, listExpenses} from '../transactions';

const DEPOSIT = compileKeywords(String.raw`
  敷金 シキキン 保証金 ホショウキン 預託金 預け金 デポジット security\s?deposit`);
const FORFEITED = compileKeywords(`償却 敷引 返還されない 返還なし 返金なし 原状回復 充当 相殺`);
const OTHER_COSTS = compileKeywords(`礼金 仲介 手数料 前家賃 初期費用 ほか 等 など 込 含`);

export function checkDepositExpensed(input: CheckInput): Finding[] {
  const targetAccountId = ACCOUNT_ID.leaseDeposits;
  return listExpenses(input)
    .filter(({searchText}) => DEPOSIT.test(searchText) && !FORFEITED.test(searchText))
    .filter(({entry}) =>
      entry.lines.every(line => {
        const {type, paymentKind} = getAccount(input.books, line.accountId);
        return type !== 'asset' || paymentKind !== null;
      }),
    )
    .map(({entry, searchText, expenseLine: line}) => ({
      ...createAccountFinding('depositExpensed', entry, line, {accountId: targetAccountId}),
      fix: {
        kind: 'splitLine',
        entry,
        line,
        amountYen: OTHER_COSTS.test(searchText) ? null : line.amountYen,
        targetAccountId,
        remainderAccountId: line.accountId,
      },
    }));
}
