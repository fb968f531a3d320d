import type {ScreenProps} from '@/navigation/routes';
import {useBooks} from '@/store/hooks';
import {listDraftProposals} from '@aotoji/books/drafts/proposal';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {DraftEditor} from './DraftEditor';

/** The ids from `firstId` to the end, then those before it. */
function rotateIds(ids: readonly string[], firstId: string): string[] {
  const index = ids.indexOf(firstId);
  return index < 0 ? [] : [...ids.slice(index), ...ids.slice(0, index)];
}

/** Shows the given draft, then each other draft in turn as the shown one is posted or discarded. */
export function DraftDetailScreen({navigation, route}: ScreenProps<'DraftDetail'>) {
  const books = useBooks();
  const isFocused = useIsFocused();
  const [queuedIds] = useState(() =>
    rotateIds(
      listDraftProposals(books).map(proposal => proposal.entry.id),
      route.params.entryId,
    ),
  );
  const remainingDrafts = queuedIds
    .map(id => books.entries.get(id))
    .filter(entry => entry?.status === 'draft');
  const [draft] = remainingDrafts;
  const isFinished = !draft;

  useEffect(() => {
    if (isFinished && isFocused) navigation.goBack();
  }, [isFinished, isFocused, navigation]);

  if (!draft) return null;
  return (
    <DraftEditor
      key={draft.id}
      draft={draft}
      position={queuedIds.length - remainingDrafts.length + 1}
      draftCount={queuedIds.length}
    />
  );
}
