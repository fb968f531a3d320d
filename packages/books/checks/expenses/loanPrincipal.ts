import {ACCOUNT_ID} from '../../accounts/defaultChart';
import {getAccount} from '../../books';
import {createFinding, type Finding} from '../finding';
import {compileKeywords} from '../keywords';
import {
  type CheckInput,
  type Expense,
  listExpenses,
  listTransactions,
  type Transaction,
} from '../transactions';

const REPAYMENT = compileKeywords(String.raw`
  返済 ヘンサイ 弁済 償還 元金 ガンキン 元本 元利 (?<![ドク])ローン 割賦 借入 カリイレ 融資 公庫 (?:キンユウ|セイサク)コウコ
  (?:^|\s)コウコ(?:\s|$) \bloan\b`);
const PRINCIPAL = compileKeywords(`元金 ガンキン 元本 元利 利息込 利息含`);
const BORROWING_COST = compileKeywords(
  `利息 リソク 利子 金利 保証料 手数料 印紙 証明 相談 報酬 申込 面談 書類 interest`,
);
const PRIVATE_LOAN = compileKeywords(`住宅ローン ジュウタクローン 奨学金`);
const MIN_INSTALMENT_YEN = 5000;

/** The principal of the lender's other instalments, if it is always the same. */
function findUsualPrincipalYen(expense: Expense, repayments: Transaction[]): number | null {
  const [principalYen, ...otherAmounts] = new Set(
    repayments
      .filter(repayment => repayment.payeeKey === expense.payeeKey)
      .map(repayment => repayment.mainDebit.amountYen),
  );
  if (principalYen === undefined || otherAmounts.length > 0) return null;
  return principalYen <= expense.expenseLine.amountYen ? principalYen : null;
}

export function checkLoanPrincipal(input: CheckInput): Finding[] {
  const repayments = listTransactions(input).filter(
    ({mainDebit}) => mainDebit.accountId === ACCOUNT_ID.loansPayable,
  );

  function includesPrincipal({entry, searchText, expenseLine, amountYen}: Expense): boolean {
    if (amountYen < MIN_INSTALMENT_YEN || !REPAYMENT.test(searchText)) return false;
    const isWhollyExpensed = entry.lines.every(
      line => line.side === 'credit' || getAccount(input.books, line.accountId).type === 'expense',
    );
    if (!isWhollyExpensed || PRIVATE_LOAN.test(searchText)) return false;
    // A bank may list an instalment's principal and interest as two rows.
    const isInterestRow =
      expenseLine.accountId === ACCOUNT_ID.interest &&
      repayments.some(other => other.entry.date === entry.date && !other.expenseLine);
    return !isInterestRow && (PRINCIPAL.test(searchText) || !BORROWING_COST.test(searchText));
  }

  return listExpenses(input)
    .filter(includesPrincipal)
    .map(expense => {
      const {entry, expenseLine: line} = expense;
      return createFinding({
        cause: 'loanPrincipal',
        entries: [entry],
        accountId: line.accountId,
        amountYen: line.amountYen,
        fix: {
          kind: 'splitLine',
          entry,
          line,
          amountYen: findUsualPrincipalYen(expense, repayments),
          targetAccountId: ACCOUNT_ID.loansPayable,
          remainderAccountId: ACCOUNT_ID.interest,
        },
      });
    });
}
