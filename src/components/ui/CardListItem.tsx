import type {ReactNode} from 'react';
import {View} from 'react-native';

/** One item of a virtualized list, drawn so that all items together look like a ListCard. */
export function CardListItem({
  index,
  itemCount,
  children,
}: {
  index: number;
  itemCount: number;
  children: ReactNode;
}) {
  const topClass = index === 0 ? 'rounded-t-2xl border-t' : '';
  const isLast = index === itemCount - 1;
  return (
    <View className={isLast ? 'px-5 pb-6' : 'px-5'}>
      <View
        className={`border-x border-border bg-card px-4 ${topClass} ${isLast ? 'rounded-b-2xl border-b' : ''}`}
      >
        <View className={index > 0 ? 'border-t border-border' : ''}>{children}</View>
      </View>
    </View>
  );
}
