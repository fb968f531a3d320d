import {countAccountUses} from '../accounts/accounts';
import {ACCOUNT_ID} from '../accounts/defaultChart';
import {listPaymentMethods} from '../accounts/paymentMethods';
import {type Books, getAccount} from '../books';
import {memoizeByIdentity} from '../collections';
import type {PaymentKind} from '../records/account';
import type {ImportBatch} from '../records/importBatch';
import {compareText, foldText} from '../text';
import type {StatementLayout} from './layout';

/** Stands for a private card, account or wallet, which the books do not track. */
export const PRIVATE_ACCOUNT_ID = ACCOUNT_ID.ownerContributions;

const listMethodsByUse = memoizeByIdentity((books: Books) =>
  listPaymentMethods(books, 'out')
    .map(method => ({...method, foldedName: foldText(getAccount(books, method.accountId).name)}))
    .sort(
      (left, right) =>
        countAccountUses(books, right.accountId) - countAccountUses(books, left.accountId),
    ),
);

/** The account of this kind that `text` names, else the most used one. */
export function findPaymentAccountId(
  books: Books,
  kind: PaymentKind,
  text: string,
): string | undefined {
  const methods = listMethodsByUse(books).filter(method => method.kind === kind);
  const foldedText = foldText(text);
  const namedMethod = methods.find(({foldedName}) => foldedName && foldedText.includes(foldedName));
  return (namedMethod ?? methods[0])?.accountId;
}

export function getPresetId({savedPreset, issuer}: StatementLayout): string | null {
  return savedPreset?.id ?? issuer?.id ?? null;
}

/** Newest first. */
export function listImportBatches(books: Books): ImportBatch[] {
  return [...books.importBatches.values()].sort((left, right) =>
    compareText(right.importedAt, left.importedAt),
  );
}

/** The account last chosen for this file or its format, else one of the issuer's kind. */
export function suggestStatementAccountId(
  books: Books,
  layout: StatementLayout,
  evidenceId: string,
): string | null {
  const presetId = getPresetId(layout);
  const batches = listImportBatches(books).filter(({accountId}) =>
    listMethodsByUse(books).some(method => method.accountId === accountId),
  );
  const previousBatch =
    batches.find(batch => batch.evidenceId === evidenceId) ??
    batches.find(batch => presetId !== null && batch.presetId === presetId);
  if (previousBatch) return previousBatch.accountId;
  const {issuer} = layout;
  return (issuer && findPaymentAccountId(books, issuer.accountKind, issuer.name)) ?? null;
}
