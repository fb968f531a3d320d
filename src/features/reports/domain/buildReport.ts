import {buildBalanceSheet} from './builders/balanceSheet';
import {buildCapitalMovement} from './builders/capitalMovement';
import {buildJournal} from './builders/journal';
import {buildGeneralLedger, buildMoneyBook} from './builders/ledgers';
import {buildMonthlyTrend} from './builders/monthlyTrend';
import {buildProfitAndLoss} from './builders/profitAndLoss';
import {buildTrialBalance} from './builders/trialBalance';
import type {Report, ReportId} from './report';
import type {ReportContext} from './reportContext';

export const BUILDERS: Partial<Record<ReportId, (context: ReportContext) => Report>> = {
  profitAndLoss: buildProfitAndLoss,
  balanceSheet: buildBalanceSheet,
  monthlyTrend: buildMonthlyTrend,
  capitalMovement: buildCapitalMovement,
  journal: buildJournal,
  generalLedger: buildGeneralLedger,
  trialBalance: buildTrialBalance,
  cashBook: context => buildMoneyBook(context, 'cash'),
  depositBook: context => buildMoneyBook(context, 'bank'),
};

export function buildReport(context: ReportContext): Report {
  return BUILDERS[context.request.reportId]?.(context) ?? {pages: []};
}
