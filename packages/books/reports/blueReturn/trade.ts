import {ACCOUNT_ID} from '../../accounts/defaultChart';
import {listMovementEntries} from '../../balances';
import {type Books, getAccount} from '../../books';
import {groupBy} from '../../collections';
import {type DateRange, getMonth} from '../../dates';
import {getSignedYen} from '../../entries/lines';
import type {EntryLine, PostedEntry} from '../../records/entry';
import {sortLargestFirst, sumAmounts} from '../accountAmounts';
import {MONTHS} from '../period';

const NAMED_COUNTERPARTY_COUNT = 4;

interface TradeLine {
  entry: PostedEntry;
  line: EntryLine;
  /** Negative for a return. */
  amountYen: number;
}

export interface TradeTotal {
  amountYen: number;
  entryIds: string[];
}

/** Line ① or ③, broken down as pages 2 and 3 ask. */
export interface TradeBreakdown {
  /** Twelve months, without the two accounts that have rows of their own. */
  months: TradeTotal[];
  ownConsumption: TradeTotal;
  miscellaneousIncome: TradeTotal;
  total: TradeTotal;
  reducedRate: TradeTotal;
  /** Largest first. */
  mainCounterparties: (TradeTotal & {counterpartyId: string})[];
  otherCounterparties: TradeTotal;
}

function sumTradeLines(lines: readonly TradeLine[]): TradeTotal {
  return {amountYen: sumAmounts(lines), entryIds: lines.map(({entry}) => entry.id)};
}

function isRegularTrade({line}: TradeLine): boolean {
  return (
    line.accountId !== ACCOUNT_ID.ownConsumption &&
    line.accountId !== ACCOUNT_ID.miscellaneousIncome
  );
}

function breakDownTrade(lines: readonly TradeLine[]): TradeBreakdown {
  const sumWhere = (isSelected: (tradeLine: TradeLine) => boolean) =>
    sumTradeLines(lines.filter(isSelected));
  const regularLines = lines.filter(isRegularTrade);
  const linesByMonth = groupBy(regularLines, ({entry}) => getMonth(entry.date));
  const counterpartyTotals = [...groupBy(regularLines, ({entry}) => entry.counterpartyId)].flatMap(
    ([counterpartyId, group]) =>
      counterpartyId === null ? [] : [{counterpartyId, ...sumTradeLines(group)}],
  );
  const mainCounterparties = sortLargestFirst(
    counterpartyTotals.filter(({amountYen}) => amountYen > 0),
  ).slice(0, NAMED_COUNTERPARTY_COUNT);
  const mainIds = new Set<string | null>(mainCounterparties.map(total => total.counterpartyId));
  return {
    months: MONTHS.map(month => sumTradeLines(linesByMonth.get(month) ?? [])),
    ownConsumption: sumWhere(({line}) => line.accountId === ACCOUNT_ID.ownConsumption),
    miscellaneousIncome: sumWhere(({line}) => line.accountId === ACCOUNT_ID.miscellaneousIncome),
    total: sumTradeLines(lines),
    reducedRate: sumWhere(({line}) => line.taxCategory === 'taxable8'),
    mainCounterparties,
    otherCounterparties: sumWhere(
      tradeLine => !isRegularTrade(tradeLine) || !mainIds.has(tradeLine.entry.counterpartyId),
    ),
  };
}

export function computeTradeBreakdowns(
  books: Books,
  range: DateRange,
): {sales: TradeBreakdown; purchases: TradeBreakdown} {
  const salesLines: TradeLine[] = [];
  const purchaseLines: TradeLine[] = [];
  for (const entry of listMovementEntries(books, range)) {
    if (entry.source === 'inventory') continue;
    for (const line of entry.lines) {
      const {id, type} = getAccount(books, line.accountId);
      if (id === ACCOUNT_ID.purchases)
        purchaseLines.push({entry, line, amountYen: getSignedYen(line)});
      if (type === 'revenue' && id !== ACCOUNT_ID.badDebtAllowanceReversal)
        salesLines.push({entry, line, amountYen: -getSignedYen(line)});
    }
  }
  return {sales: breakDownTrade(salesLines), purchases: breakDownTrade(purchaseLines)};
}
