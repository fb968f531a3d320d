import {applyDraftEdits, toAccountEdits} from '@/features/receipts/domain/draftEdits';
import {useBooks, useSaveChange} from '@/store/hooks';
import type {Advice} from '@aotoji/books/api/consult';
import {getAccount} from '@aotoji/books/books';
import {proposeEntry} from '@aotoji/books/drafts/proposal';
import {isAccountSelectable} from '@aotoji/books/drafts/selectableAccounts';
import {toEntryWrite} from '@aotoji/books/entries/entries';
import type {Account} from '@aotoji/books/records/account';
import {toAttachedDraft} from '../domain/attachedDraft';

/** `draft` is undefined without `draftId`, and once the draft is posted or discarded. */
export function useAttachedDraft(draftId: string | undefined) {
  const books = useBooks();
  const saveChange = useSaveChange();
  const entry = books.entries.get(draftId ?? '');
  const proposal = entry?.status === 'draft' ? proposeEntry(books, entry) : undefined;

  function findApplicableAccount({suggestedAccount}: Advice): Account | undefined {
    const account = books.accounts.get(suggestedAccount?.id ?? '');
    // A draft with lines of its own ignores draftFields.accountId.
    if (!proposal || !account || account.archived || entry?.lines.length) return undefined;
    return isAccountSelectable(proposal, account) ? account : undefined;
  }

  function saveAccount(account: Account): Promise<void> {
    return saveChange(({entries}) => {
      const current = entries.get(draftId ?? '');
      if (!proposal || current?.status !== 'draft') return [];
      const edits = toAccountEdits(getAccount(books, proposal.accountId), account);
      return [toEntryWrite(applyDraftEdits(current, edits))];
    });
  }

  return {draft: proposal && toAttachedDraft(proposal), findApplicableAccount, saveAccount};
}
