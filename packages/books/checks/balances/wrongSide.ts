import {ACCOUNT_ID} from '../../accounts/defaultChart';
import {isCashOrBankAccount} from '../../accounts/paymentMethods';
import {groupBy} from '../../collections';
import {getCounterpartyName} from '../../counterparties';
import type {PostedEntry} from '../../records/entry';
import {sumYen} from '../../yen';
import {createFinding, type Finding} from '../finding';
import type {CheckInput} from '../transactions';
import {type BalanceLedger, listBalanceLedgers} from './balanceLedgers';
import {SUSPENSE_ACCOUNT_IDS} from './openSuspense';
import {getYearEndReceivables} from './receivableLedgers';

interface Excess {
  /** The payment since which the counterparty's balance has been on the wrong side. */
  entry: PostedEntry;
  amountYen: number;
}

function listCustomerExcesses(input: CheckInput): Excess[] {
  const overpayments = getYearEndReceivables(input).listOverpayments();
  return [...groupBy(overpayments, ({entry}) => entry.counterpartyId).values()].flatMap(payments =>
    payments[0]?.entry.counterpartyId
      ? {entry: payments[0].entry, amountYen: sumYen(payments, payment => payment.unappliedYen)}
      : [],
  );
}

/** The opening balance and bills that name no supplier cover any supplier's payment. */
function listSupplierExcesses({openingYen, postings}: BalanceLedger): Excess[] {
  const owedYenBySupplier = new Map<string, number>();
  const excesses = new Map<string, Excess>();
  let unnamedYen = openingYen;
  for (const {entry, changeYen} of postings) {
    const supplierId = entry.counterpartyId;
    if (supplierId === null) {
      unnamedYen += changeYen;
      continue;
    }
    let owedYen = (owedYenBySupplier.get(supplierId) ?? 0) + changeYen;
    const coveredYen = Math.max(0, Math.min(-owedYen, unnamedYen));
    unnamedYen -= coveredYen;
    owedYen += coveredYen;
    owedYenBySupplier.set(supplierId, owedYen);
    const firstEntry = excesses.get(supplierId)?.entry ?? entry;
    if (owedYen < 0) excesses.set(supplierId, {entry: firstEntry, amountYen: -owedYen});
    else excesses.delete(supplierId);
  }
  return [...excesses.values()];
}

function listCounterpartyFindings(input: CheckInput, ledger: BalanceLedger): Finding[] {
  const accountId = ledger.account.id;
  const isReceivable = accountId === ACCOUNT_ID.accountsReceivable;
  if (!isReceivable && accountId !== ACCOUNT_ID.accountsPayable) return [];
  const excesses = isReceivable ? listCustomerExcesses(input) : listSupplierExcesses(ledger);
  return excesses.map(({entry, amountYen}) =>
    createFinding({
      cause: isReceivable ? 'overpaidByCustomer' : 'overpaidToSupplier',
      key: `${input.year}/${accountId}/${entry.counterpartyId}`,
      entries: [entry],
      accountId,
      amountYen,
      details: {payee: getCounterpartyName(input.books, entry)},
    }),
  );
}

function createBalanceFinding(year: number, {account, closingYen, postings}: BalanceLedger) {
  const lastCrossing = postings
    .filter(({balanceYen, changeYen}) => balanceYen < 0 && balanceYen - changeYen >= 0)
    .pop();
  return createFinding({
    cause: account.type === 'asset' ? 'negativeAsset' : 'overpaidLiability',
    key: `${year}/${account.id}`,
    entries: lastCrossing ? [lastCrossing.entry] : [],
    accountId: account.id,
    amountYen: -closingYen,
  });
}

/** Names the customer or supplier where it can, and otherwise the account. */
export function checkWrongSide(input: CheckInput): Finding[] {
  return listBalanceLedgers(input)
    .filter(({account}) => !isCashOrBankAccount(account))
    .filter(({account}) => !SUSPENSE_ACCOUNT_IDS.includes(account.id))
    .flatMap(ledger => {
      const findings = listCounterpartyFindings(input, ledger);
      return findings.length === 0 && ledger.closingYen < 0
        ? createBalanceFinding(input.year, ledger)
        : findings;
    });
}
