import {ACCOUNT_ID} from '../accounts/defaultChart';
import type {Account} from '../records/account';
import type {DraftProposal} from './proposal';

/** Whether the account may stand opposite the draft's payment account. */
export function isAccountSelectable(
  {entry, paymentAccountId}: Pick<DraftProposal, 'entry' | 'paymentAccountId'>,
  {id, type}: Account,
): boolean {
  const isRevenueOnReceipt = type === 'revenue' && entry.source === 'ocr';
  return id !== paymentAccountId && id !== ACCOUNT_ID.ownerCapital && !isRevenueOnReceipt;
}
