import {groupBy} from '../../collections';
import {addMonths} from '../../dates';
import {compareEntryTexts} from '../../duplicates/similarity';
import {createEntry} from '../../entries/entries';
import {deriveId} from '../../ids';
import {createFinding, type Finding} from '../finding';
import type {Fix} from '../fixes';
import {findLargestGroup, listCostHistories} from '../patterns';
import {type CheckInput, getPayeeName, listExpenses, type Transaction} from '../transactions';
import {
  getEntryMonth,
  hasFixedAmount,
  listMissingMonths,
  listMonthlySeries,
  type Series,
} from './monthlySeries';

/** "5月分" becomes "6月分", and "第50回" becomes "第51回". */
function shiftDescription(description: string, monthCount: number): string {
  const shiftNumber = (digits: string) => Number(digits.normalize('NFKC')) + monthCount;
  return description
    .replace(/[\d０-９]{1,2}(?=月)/g, month => String(((shiftNumber(month) + 11) % 12) + 1))
    .replace(/第([\d０-９]+)回/g, (_, count: string) => `第${shiftNumber(count)}回`);
}

function createAddMonthFix(series: Series, model: Transaction, month: number) {
  const monthCount = month - getEntryMonth(model);
  const date = addMonths(model.entry.date, monthCount);
  const isFixed = hasFixedAmount(series);
  const entry = createEntry({
    // Derived, so that two devices adding the same month end with one entry.
    id: deriveId('month', model.entry.id, month),
    status: 'posted',
    source: 'manual',
    createdAt: model.entry.createdAt,
    description: shiftDescription(model.entry.description, monthCount),
    counterpartyId: model.entry.counterpartyId,
    lines: model.entry.lines,
  });
  return {kind: 'addEntry', entry, date, amountYen: isFixed ? model.amountYen : null} satisfies Fix;
}

function createMonthFinding({books, year}: CheckInput, series: Series, month: number): Finding[] {
  const costs = findLargestGroup(series, cost => cost.mainDebit.accountId);
  const neighbors = [
    costs.filter(cost => getEntryMonth(cost) < month).pop(),
    costs.find(cost => getEntryMonth(cost) > month),
  ].filter(cost => cost !== undefined);
  const [model] = neighbors;
  if (!model?.expenseLine) return [];
  const fix = createAddMonthFix(series, model, month);
  const isIdTaken = books.entries.get(fix.entry.id)?.status === 'posted';
  return [
    createFinding({
      cause: 'missingMonth',
      key: `${year}/${month}/${model.entry.id}`,
      entries: neighbors.map(cost => cost.entry),
      accountId: model.expenseLine.accountId,
      date: fix.date,
      amountYen: model.amountYen,
      details: {payee: getPayeeName(books, fix.entry)},
      fix: isIdTaken ? null : fix,
    }),
  ];
}

/** A one-off expense that could be the series' payment, typed in other words. */
function resemblesSeries(expense: Transaction, series: Series): boolean {
  const firstCharacters = expense.text.description.getWording().slice(0, 2);
  return series.some(
    ({entry, text, mainDebit, amountYen}) =>
      mainDebit.accountId === expense.mainDebit.accountId &&
      (entry.counterpartyId === null ||
        expense.entry.counterpartyId === null ||
        entry.counterpartyId === expense.entry.counterpartyId) &&
      (amountYen === expense.amountYen ||
        text.description.folded.includes(firstCharacters) ||
        compareEntryTexts(text, expense.text) === 'similar'),
  );
}

export function checkMissingMonth(input: CheckInput): Finding[] {
  const allSeries = listCostHistories(input).flatMap(listMonthlySeries);
  const gaps = allSeries.flatMap(series =>
    listMissingMonths(input, series).map(month => ({series, month})),
  );
  if (gaps.length === 0) return [];
  const recurringCosts = new Set(allSeries.flat());
  const oneOffsByMonth = groupBy(
    listExpenses(input).filter(expense => !recurringCosts.has(expense)),
    getEntryMonth,
  );
  return gaps
    .filter(
      ({series, month}) =>
        !oneOffsByMonth.get(month)?.some(expense => resemblesSeries(expense, series)),
    )
    .flatMap(({series, month}) => createMonthFinding(input, series, month));
}
