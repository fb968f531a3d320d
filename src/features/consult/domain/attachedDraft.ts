import type {AttachedDraft} from '@aotoji/books/api/consult';
import type {DraftProposal} from '@aotoji/books/drafts/proposal';
import {LIMITS} from '@aotoji/books/limits';

export function toAttachedDraft({entry, payee, amountYen}: DraftProposal): AttachedDraft {
  // A statement row names its shop in the description; a receipt's description is the user's note.
  const hasNote = entry.source !== 'import' && entry.description !== payee;
  const shop = payee || (hasNote ? '' : entry.description);
  return {
    id: entry.id,
    shop: shop.slice(0, LIMITS.nameLength),
    description: hasNote ? entry.description : '',
    amountYen,
    date: entry.date,
  };
}
