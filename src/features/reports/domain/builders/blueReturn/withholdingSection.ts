import {sumAmounts} from '@aotoji/books/reports/accountAmounts';
import {computeWithheldTax} from '@aotoji/books/reports/blueReturn/withheldTax';
import {formatYen, sumYen} from '@aotoji/books/yen';
import type {Section} from '../../report';
import {linkToEntries, type ReportContext} from '../../reportContext';

export function buildWithholdingSection({
  books,
  range,
  t,
  createColumns,
  getCounterpartyLabel,
}: ReportContext): Section {
  const {payers, earlierSalesYen} = computeWithheldTax(books, range);
  const notes = [
    t('reports.blueReturn.withholding.note'),
    earlierSalesYen > 0
      ? t('reports.blueReturn.withholding.earlierNote', {amount: formatYen(earlierSalesYen)})
      : '',
    payers.some(payer => payer.unpaidYen > 0) ? t('reports.blueReturn.withholding.unpaidNote') : '',
  ];
  return {
    title: t('reports.blueReturn.withholding.title'),
    columns: createColumns({
      payer: 'title',
      income: 'detail',
      withheldTax: 'detail',
      unpaidInvoices: 'subtitle',
    }),
    rows: [
      ...payers.map(payer => ({
        cells: [
          getCounterpartyLabel(payer.counterpartyId),
          payer.revenueYen,
          payer.amountYen,
          payer.unpaidYen > 0
            ? t('reports.blueReturn.withholding.unpaid', {amount: formatYen(payer.unpaidYen)})
            : null,
        ],
        link: linkToEntries(payer.entryIds),
      })),
      {
        cells: [
          t('reports.total'),
          sumYen(payers, payer => payer.revenueYen) || null,
          sumAmounts(payers),
          null,
        ],
        link: linkToEntries(payers.flatMap(payer => payer.entryIds)),
        isTotal: true,
      },
    ],
    notes: notes.filter(note => note !== ''),
  };
}
