import {buildBalanceSheet} from './builders/balanceSheet';
import {buildBlueReturn} from './builders/blueReturn/blueReturn';
import {buildCapitalMovement} from './builders/capitalMovement';
import {buildCashFlow} from './builders/cashFlow';
import {buildConsumptionTax} from './builders/consumptionTax/consumptionTax';
import {buildCounterpartyLedger} from './builders/counterpartyLedger';
import {buildJournal} from './builders/journal';
import {buildGeneralLedger, buildMoneyBook} from './builders/ledgers';
import {buildMonthlyTrend} from './builders/monthlyTrend';
import {buildProfitAndLoss} from './builders/profitAndLoss';
import {buildTrialBalance} from './builders/trialBalance';
import type {Report, ReportId} from './report';
import type {ReportContext} from './reportContext';

const BUILDERS: Record<ReportId, (context: ReportContext) => Report> = {
  profitAndLoss: buildProfitAndLoss,
  balanceSheet: buildBalanceSheet,
  monthlyTrend: buildMonthlyTrend,
  cashFlow: buildCashFlow,
  capitalMovement: buildCapitalMovement,
  blueReturn: buildBlueReturn,
  consumptionTax: buildConsumptionTax,
  journal: buildJournal,
  generalLedger: buildGeneralLedger,
  trialBalance: buildTrialBalance,
  cashBook: context => buildMoneyBook(context, 'cash'),
  depositBook: context => buildMoneyBook(context, 'bank'),
  counterpartyLedger: buildCounterpartyLedger,
};

export function buildReport(context: ReportContext): Report {
  return BUILDERS[context.request.reportId](context);
}
