import {createLine, getOppositeSide} from '@aotoji/books/entries/lines';
import type {Side} from '@aotoji/books/records/entry';
import type {TemplateLine} from '@aotoji/books/records/template';
import {getAdjustmentSide} from '@aotoji/books/simpleEntry/buildLines';
import {getMainSide} from '@aotoji/books/simpleEntry/transactionTypes';
import {sumYen} from '@aotoji/books/yen';
import {
  type AmountForm,
  computeFormRemainders,
  getAdjustmentYen,
  readAmountYen,
  type SimpleForm,
  toAmountText,
} from './simpleForm';

/** One line of advanced mode. */
export interface LineForm extends AmountForm {
  side: Side;
  isWithholding: boolean;
}

export function createLineForm(side: Side): LineForm {
  return {side, accountId: null, taxCategory: 'outside', amountText: '', isWithholding: false};
}

/** A line that was added and never filled in is ignored. */
export function isBlankLine({accountId, amountText}: LineForm): boolean {
  return accountId === null && amountText.trim() === '';
}

export function sumSideYen(lines: readonly LineForm[], side: Side): number {
  return sumYen(lines, line => (line.side === side ? readAmountYen(line.amountText) : 0));
}

export function computeDifferenceYen(lines: readonly LineForm[]): number {
  return Math.abs(sumSideYen(lines, 'debit') - sumSideYen(lines, 'credit'));
}

export function toLineForm(line: TemplateLine): LineForm {
  const {side, accountId, taxCategory, isWithholding = false} = line;
  return {side, accountId, taxCategory, isWithholding, amountText: toAmountText(line.amountYen)};
}

/** Null while a line has an amount but no account. */
export function readLineForms(forms: readonly LineForm[]): TemplateLine[] | null {
  const lines: TemplateLine[] = [];
  for (const form of forms.filter(candidate => !isBlankLine(candidate))) {
    if (form.accountId === null) return null;
    lines.push({
      ...createLine(form.side, form.accountId, readAmountYen(form.amountText), form.taxCategory),
      ...(form.isWithholding && {isWithholding: true}),
    });
  }
  return lines;
}

/** The lines that advanced mode starts with. The simple form may be incomplete. */
export function expandSimpleForm(form: SimpleForm): LineForm[] {
  const mainSide = getMainSide(form.type);
  const {mainYen, paymentYen} = computeFormRemainders(form);
  const {accountId, taxCategory} = form;
  return [
    {...createLineForm(mainSide), accountId, taxCategory, amountText: toAmountText(mainYen)},
    {
      ...createLineForm(getOppositeSide(mainSide)),
      accountId: form.paymentAccountId,
      amountText: toAmountText(paymentYen),
    },
    ...form.adjustments.map(adjustment => ({
      side: getAdjustmentSide(form.type, adjustment.type),
      accountId: adjustment.type === 'reducedRate' ? accountId : adjustment.accountId,
      taxCategory: adjustment.taxCategory,
      amountText: toAmountText(getAdjustmentYen(form, adjustment)),
      isWithholding: adjustment.type === 'withholding',
    })),
  ];
}
