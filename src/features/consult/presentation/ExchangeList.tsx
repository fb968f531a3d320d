import {Button} from '@/components/ui/Button';
import {Spinner} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/i18n/useFormatters';
import type {Exchange} from '@aotoji/books/api/consult';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactNode, useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {QuestionBubble} from './QuestionBubble';
import type {Conversation} from './useConversation';

function PendingExchange({question}: {question: string}) {
  const {t} = useTranslation();
  return (
    <View className="gap-3 px-5 pb-4">
      <QuestionBubble text={question} />
      <View className="flex-row items-center gap-2">
        <Spinner />
        <Text variant="secondary" color="muted">
          {t('consult.thinking')}
        </Text>
      </View>
    </View>
  );
}

interface ExchangeListProps {
  conversation: Conversation;
  renderAnswer: (exchange: Exchange) => ReactNode;
}

export function ExchangeList({
  conversation: {exchanges, history, ask},
  renderAnswer,
}: ExchangeListProps) {
  const {t} = useTranslation();
  const {formatTimestamp, joinParts} = useFormatters();
  const listRef = useRef<FlashListRef<Exchange>>(null);
  const [initialIndex] = useState(exchanges.length > 0 ? exchanges.length - 1 : undefined);

  // An answer is scrolled to its start, not its end, so that the verdict is in view.
  const scrollToLatest = useEffectEvent(() => {
    if (ask.isPending) listRef.current?.scrollToEnd({animated: false});
    else if (ask.isSuccess) listRef.current?.scrollToIndex({index: exchanges.length - 1});
  });
  useEffect(() => scrollToLatest(), [ask.isPending, ask.data]);

  return (
    <FlashList
      ref={listRef}
      data={exchanges}
      keyExtractor={exchange => exchange.id}
      initialScrollIndex={initialIndex}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        history.hasNextPage ? (
          <Button
            variant="text"
            size="compact"
            label={t('consult.showEarlier')}
            isLoading={history.isFetchingNextPage}
            onPress={history.fetchNextPage}
          />
        ) : null
      }
      ListFooterComponent={ask.isPending ? <PendingExchange question={ask.variables} /> : null}
      renderItem={({item}) => (
        <View className="gap-3 px-5 pb-4">
          <QuestionBubble
            text={item.question}
            caption={joinParts(item.entryId && t('consult.aboutDraft'), formatTimestamp(item.at))}
          />
          {renderAnswer(item)}
        </View>
      )}
    />
  );
}
