import {
  listBlockPayees,
  type PayeeBlock,
  type PayeeTotal,
} from '@aotoji/books/reports/blueReturn/payees';
import {sumYen} from '@aotoji/books/yen';
import type {Cell, Column, Section} from '../../report';
import {linkToEntries, type ReportContext} from '../../reportContext';

type PayeeAmounts = Pick<PayeeTotal, 'paidYen' | 'expenseYen' | 'withheldYen'> &
  Partial<Pick<PayeeTotal, 'monthCount'>>;

/** A block's columns, and the cells that follow the payee's name. */
function getBlockLayout(
  {createColumns}: ReportContext,
  block: PayeeBlock,
): {columns: Column[]; listCells: (payee: PayeeAmounts) => Cell[]} {
  switch (block) {
    case 'wages':
    case 'familyWages':
      return {
        columns: createColumns({
          personName: 'title',
          paidMonths: 'detail',
          paid: 'amount',
          withheldFromPayee: 'detail',
        }),
        listCells: payee => [
          payee.monthCount?.toString() ?? null,
          payee.paidYen,
          payee.withheldYen,
        ],
      };
    case 'rent':
    case 'interest':
      return {
        columns: createColumns({payee: 'title', paid: 'detail', deductible: 'detail'}),
        listCells: payee => [payee.paidYen, payee.expenseYen],
      };
    case 'professionalFees':
      return {
        columns: createColumns({
          payee: 'title',
          paid: 'detail',
          deductible: 'detail',
          withheldFromPayee: 'detail',
        }),
        listCells: payee => [payee.paidYen, payee.expenseYen, payee.withheldYen],
      };
  }
}

function buildPayeeSection(
  context: ReportContext,
  block: PayeeBlock,
  payees: PayeeTotal[],
): Section {
  const {t, getCounterpartyLabel} = context;
  const {columns, listCells} = getBlockLayout(context, block);
  const rows = payees.map(payee => ({
    cells: [getCounterpartyLabel(payee.counterpartyId), ...listCells(payee)],
    link: linkToEntries(payee.entryIds),
  }));
  const totalCells = listCells({
    paidYen: sumYen(payees, payee => payee.paidYen),
    expenseYen: sumYen(payees, payee => payee.expenseYen),
    withheldYen: sumYen(payees, payee => payee.withheldYen),
  });
  return {
    title: t(`reports.blueReturn.payees.${block}`),
    columns,
    rows:
      rows.length > 1
        ? [
            ...rows,
            {
              cells: [t('reports.total'), ...totalCells],
              link: linkToEntries(payees.flatMap(payee => payee.entryIds)),
              isTotal: true,
            },
          ]
        : rows,
    notes: [t(`reports.blueReturn.payeeNotes.${block}`)],
  };
}

/** Omits the blocks without a payee. */
export function listPayeeSections(context: ReportContext, blocks: PayeeBlock[]): Section[] {
  return blocks.flatMap(block => {
    const payees = listBlockPayees(context.books, context.range, block);
    return payees.length > 0 ? [buildPayeeSection(context, block, payees)] : [];
  });
}
