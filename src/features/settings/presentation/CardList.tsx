import {CardListItem} from '@/components/ui/CardListItem';
import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {View} from 'react-native';

interface CardListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  emptyState?: ReactNode;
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
      ListEmptyComponent={<View className="px-5 pt-1">{emptyState}</View>}
      renderItem={({item, index}) => (
        <CardListItem index={index} itemCount={items.length}>
          {renderRow(item)}
        </CardListItem>
      )}
    />
  );
}
