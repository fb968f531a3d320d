import {SLOW_REQUEST_TIMEOUT_MS} from '@/api/client';
import {useFormatters} from '@/i18n/useFormatters';
import {useApi} from '@/store/hooks';
import {
  askEndpoint,
  type AttachedDraft,
  consultHistoryEndpoint,
  type Exchange,
} from '@aotoji/books/api/consult';
import {useInfiniteQuery, useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';

const HISTORY_QUERY_KEY = ['consultHistory'];

/** The exchanges about `draft`, or all of them without one, and the means to add one. */
export function useConversation(draft: AttachedDraft | undefined) {
  const api = useApi();
  const queryClient = useQueryClient();
  const {language} = useFormatters();
  // Kept apart from the history, so that an answer shows even if the history failed to load.
  const [newExchanges, setNewExchanges] = useState<Exchange[]>([]);

  const history = useInfiniteQuery({
    queryKey: [...HISTORY_QUERY_KEY, draft?.id],
    queryFn: ({pageParam, signal}) =>
      api.call(consultHistoryEndpoint, {entryId: draft?.id, beforeId: pageParam}, {signal}),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => (page.hasMore ? page.exchanges.at(-1)?.id : undefined),
  });

  const ask = useMutation({
    mutationFn: (text: string) =>
      api.call(askEndpoint, {text, language, draft}, {timeoutMs: SLOW_REQUEST_TIMEOUT_MS}),
    onSuccess(exchange) {
      setNewExchanges(current => [...current, exchange]);
      AccessibilityInfo.announceForAccessibility(exchange.text);
      if (history.isError) void history.refetch();
      return queryClient.invalidateQueries({queryKey: HISTORY_QUERY_KEY, refetchType: 'none'});
    },
  });

  const storedExchanges = (history.data?.pages ?? [])
    .flatMap(page => page.exchanges)
    .filter(({id}) => !newExchanges.some(exchange => exchange.id === id))
    .reverse();
  return {exchanges: [...storedExchanges, ...newExchanges], history, ask};
}

export type Conversation = ReturnType<typeof useConversation>;
