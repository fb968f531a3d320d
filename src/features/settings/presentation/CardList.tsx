import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface CardListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  emptyState?: ReactElement;
}

/** A virtualized list that looks like one ListCard. */
export function CardList<Item>({items, getKey, renderRow, emptyState}: CardListProps<Item>) {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      keyboardShouldPersistTaps="handled"
      // After a change of filter, the list starts from its first row.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
      ListEmptyComponent={emptyState}
      renderItem={({item, index}) => (
        <View
          className={`border-x border-border bg-card px-4 ${index === 0 ? 'rounded-t-2xl border-t' : ''} ${index === items.length - 1 ? 'rounded-b-2xl border-b' : ''}`}
        >
          <View className={`border-border ${index > 0 ? 'border-t' : ''}`}>{renderRow(item)}</View>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({content: {paddingHorizontal: 20, paddingBottom: 24}});
